from typing import Annotated
from uuid import UUID

from fastapi import Depends

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.animals import service
from sonnenplatz.animals.models import Animal
from sonnenplatz.database import SessionDependency


async def get_own_animal(animal_id: UUID, session: SessionDependency, user: CurrentUser) -> Animal:
    return await service.get_own_animal(session, owner_id=user.id, animal_id=animal_id)


OwnAnimal = Annotated[Animal, Depends(get_own_animal)]


async def lock_own_animal(animal_id: UUID, session: SessionDependency, user: CurrentUser) -> Animal:
    return await service.lock_own_animal(session, owner_id=user.id, animal_id=animal_id)


LockedOwnAnimal = Annotated[Animal, Depends(lock_own_animal)]
