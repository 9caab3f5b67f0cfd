"""A keeper's changes to their animals. `animal` comes from `lock_own_animal`."""

from uuid import UUID

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.animals.ancestry import detach_snapshot_photos, drop_replaced_snapshots
from sonnenplatz.animals.errors import AnimalReadOnlyError
from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.parentage import check_parentage
from sonnenplatz.animals.schemas import (
    AnimalContent,
    CreateAnimalRequest,
    UpdateAnimalRequest,
    UpdateHusbandryRequest,
)
from sonnenplatz.animals.service import (
    NAME_FIELDS_BY_ID_FIELD,
    apply_content,
    check_animal_is_writable,
    check_animal_limit,
    check_can_add_animals,
    find_writable_ids,
    get_own_animals,
    select_own_animals,
)
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.media.service import detach_media, replace_attached_media


async def create_animal(
    session: AsyncSession, *, owner_id: UUID, request: CreateAnimalRequest
) -> Animal:
    own_animals = select_own_animals(owner_id=owner_id)
    if replayed_animal := await find_replayed_row(
        session, own_animals, client_id=request.client_id
    ):
        return replayed_animal
    owner = await lock_user(session, user_id=owner_id)
    await check_can_add_animals(session, owner=owner)
    animal = Animal(owner_id=owner.id, owner=owner, client_id=request.client_id, photo_ids=[])
    await _save_content(session, animal, request)
    return animal


async def update_animal(
    session: AsyncSession, *, animal: Animal, request: UpdateAnimalRequest
) -> None:
    await check_animal_is_writable(session, animal=animal)
    changes = request.model_dump(exclude_unset=True, by_alias=False)
    for id_field, name_field in NAME_FIELDS_BY_ID_FIELD.items():
        if changes.get(name_field):
            changes.setdefault(id_field, None)
    content = AnimalContent.model_validate(animal).model_copy(update=changes)
    _set_brumation(animal, is_brumating=content.is_brumating)
    await _save_content(session, animal, content)
    await drop_replaced_snapshots(session, animal=animal)


async def update_husbandry(
    session: AsyncSession, *, owner_id: UUID, request: UpdateHusbandryRequest
) -> None:
    owner = await lock_user(session, user_id=owner_id)
    animals = await get_own_animals(session, owner_id=owner_id, animal_ids=request.animal_ids)
    writable_ids = await find_writable_ids(session, owner=owner)
    if writable_ids is not None and not set(request.animal_ids).issubset(writable_ids):
        raise AnimalReadOnlyError(f"animalIds has an animal above the limit of tier {owner.tier}")
    for animal in animals:
        if "enclosure" in request.model_fields_set:
            animal.enclosure = request.enclosure
        if "feeding_interval_days" in request.model_fields_set:
            animal.feeding_interval_days = request.feeding_interval_days
        if "is_brumating" in request.model_fields_set:
            _set_brumation(animal, is_brumating=request.is_brumating)


def archive_animal(animal: Animal) -> None:
    animal.archived = True


async def restore_animal(session: AsyncSession, *, animal: Animal) -> None:
    if animal.archived:
        await check_animal_limit(session, owner=animal.owner)
        animal.archived = False
        animal.successor_id = None


async def delete_animal(session: AsyncSession, *, animal: Animal) -> None:
    """Delete `animal` with its records. Its offspring keep its name as an external parent."""
    await session.execute(
        update(Animal)
        .where(Animal.father_id == animal.id)
        .values(father_id=None, external_father=animal.name)
    )
    await session.execute(
        update(Animal)
        .where(Animal.mother_id == animal.id)
        .values(mother_id=None, external_mother=animal.name)
    )
    await detach_media(session, media_ids=animal.photo_ids)
    await detach_snapshot_photos(session, animal.father_snapshot, animal.mother_snapshot)
    await session.delete(animal)


def _set_brumation(animal: Animal, *, is_brumating: bool) -> None:
    if animal.is_brumating and not is_brumating:
        animal.brumation_ended_on = get_current_berlin_date()
    animal.is_brumating = is_brumating


async def _save_content(session: AsyncSession, animal: Animal, content: AnimalContent) -> None:
    await replace_attached_media(
        session,
        owner_id=animal.owner_id,
        previous_ids=animal.photo_ids,
        media_ids=content.photo_ids,
        purposes={MediaPurpose.ANIMAL},
    )
    await apply_content(session, animal=animal, content=content)
    await check_parentage(session, animal=animal)
    session.add(animal)
    await session.flush()
