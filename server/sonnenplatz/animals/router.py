from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.animals import editing
from sonnenplatz.animals.dependencies import LockedOwnAnimal, OwnAnimal
from sonnenplatz.animals.schemas import (
    AnimalProfile,
    CreateAnimalRequest,
    UpdateAnimalRequest,
    UpdateHusbandryRequest,
)
from sonnenplatz.database import SessionDependency

router = APIRouter(tags=["animals"])


@router.post("/animals", status_code=201)
async def create_animal(
    body: CreateAnimalRequest, session: SessionDependency, user: CurrentUser
) -> AnimalProfile:
    animal = await editing.create_animal(session, owner_id=user.id, request=body)
    return AnimalProfile.model_validate(animal)


@router.patch("/animals", status_code=204)
async def update_husbandry(
    body: UpdateHusbandryRequest, session: SessionDependency, user: CurrentUser
) -> None:
    """Change several animals, all or none."""
    await editing.update_husbandry(session, owner_id=user.id, request=body)


@router.get("/animals/{animal_id}")
async def get_animal(animal: OwnAnimal) -> AnimalProfile:
    return AnimalProfile.model_validate(animal)


@router.patch("/animals/{animal_id}")
async def update_animal(
    animal: LockedOwnAnimal, body: UpdateAnimalRequest, session: SessionDependency
) -> AnimalProfile:
    await editing.update_animal(session, animal=animal, request=body)
    return AnimalProfile.model_validate(animal)


@router.post("/animals/{animal_id}/archive")
async def archive_animal(animal: LockedOwnAnimal) -> AnimalProfile:
    editing.archive_animal(animal)
    return AnimalProfile.model_validate(animal)


@router.post("/animals/{animal_id}/restore")
async def restore_animal(animal: LockedOwnAnimal, session: SessionDependency) -> AnimalProfile:
    await editing.restore_animal(session, animal=animal)
    return AnimalProfile.model_validate(animal)


@router.delete("/animals/{animal_id}", status_code=204)
async def delete_animal(animal: LockedOwnAnimal, session: SessionDependency) -> None:
    await editing.delete_animal(session, animal=animal)
