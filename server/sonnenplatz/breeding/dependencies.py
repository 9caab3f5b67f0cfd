"""A change locks the owner first, as every change of their animals does."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.breeding import access
from sonnenplatz.breeding.models import Clutch, Mating
from sonnenplatz.database import SessionDependency


async def get_own_mating(mating_id: UUID, session: SessionDependency, user: CurrentUser) -> Mating:
    return await access.get_own_mating(session, owner_id=user.id, mating_id=mating_id)


async def lock_own_mating(mating_id: UUID, session: SessionDependency, user: CurrentUser) -> Mating:
    await lock_user(session, user_id=user.id)
    return await get_own_mating(mating_id, session, user)


async def get_own_clutch(clutch_id: UUID, session: SessionDependency, user: CurrentUser) -> Clutch:
    return await access.get_own_clutch(session, owner_id=user.id, clutch_id=clutch_id)


async def lock_own_clutch(clutch_id: UUID, session: SessionDependency, user: CurrentUser) -> Clutch:
    await lock_user(session, user_id=user.id)
    return await get_own_clutch(clutch_id, session, user)


OwnMating = Annotated[Mating, Depends(get_own_mating)]
LockedOwnMating = Annotated[Mating, Depends(lock_own_mating)]
OwnClutch = Annotated[Clutch, Depends(get_own_clutch)]
LockedOwnClutch = Annotated[Clutch, Depends(lock_own_clutch)]
