"""Own-animal lookup, the tier's quota, and creation."""

from uuid import UUID

from sqlalchemy import BindParameter, Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.animals.errors import (
    AnimalLimitReachedError,
    AnimalReadOnlyError,
    StoredAnimalLimitReachedError,
)
from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.schemas import AnimalContent
from sonnenplatz.birth_dates import normalize_birth_date
from sonnenplatz.errors import NotFoundError, RequiredError
from sonnenplatz.species.service import get_optional_species

# Includes archived animals and applies to every tier.
MAX_STORED_ANIMAL_COUNT = 50_000

# Each pair holds either a reference or a typed name.
NAME_FIELDS_BY_ID_FIELD = {
    "species_id": "custom_species_name",
    "father_id": "external_father",
    "mother_id": "external_mother",
}


def select_own_animals(*, owner_id: UUID | BindParameter[UUID]) -> Select[Animal]:
    return select(Animal).where(Animal.owner_id == owner_id).options(joinedload(Animal.species))


async def get_own_animals(
    session: AsyncSession, *, owner_id: UUID, animal_ids: list[UUID]
) -> list[Animal]:
    """Return the animals in the order of `animal_ids`, with their `owner` and `species` loaded."""
    animals = await session.scalars(
        select_own_animals(owner_id=owner_id)
        .where(Animal.id.in_(animal_ids))
        .options(joinedload(Animal.owner))
        .execution_options(populate_existing=True)
    )
    animals_by_id = {animal.id: animal for animal in animals}
    if missing_ids := set(animal_ids) - animals_by_id.keys():
        raise NotFoundError(f"Animal {min(missing_ids)} does not exist")
    return [animals_by_id[animal_id] for animal_id in animal_ids]


async def get_own_animal(session: AsyncSession, *, owner_id: UUID, animal_id: UUID) -> Animal:
    [animal] = await get_own_animals(session, owner_id=owner_id, animal_ids=[animal_id])
    return animal


async def lock_own_animals(
    session: AsyncSession, *, owner_id: UUID, animal_ids: list[UUID]
) -> list[Animal]:
    """Lock the owner, which serialises all changes to their animals, and return the animals."""
    await lock_user(session, user_id=owner_id)
    return await get_own_animals(session, owner_id=owner_id, animal_ids=animal_ids)


async def lock_own_animal(session: AsyncSession, *, owner_id: UUID, animal_id: UUID) -> Animal:
    [animal] = await lock_own_animals(session, owner_id=owner_id, animal_ids=[animal_id])
    return animal


async def find_writable_ids(session: AsyncSession, *, owner: User) -> list[UUID] | None:
    """Return the oldest unarchived animals if `owner` is above the limit, else None for all."""
    limit = owner.limits.animals
    if limit is None:
        return None
    statement = (
        select(Animal.id)
        .where(Animal.owner_id == owner.id, ~Animal.archived)
        .order_by(Animal.created_at, Animal.id)
        .limit(limit + 1)
    )
    oldest_ids = list(await session.scalars(statement))
    return oldest_ids[:limit] if len(oldest_ids) > limit else None


async def is_animal_writable(session: AsyncSession, *, animal: Animal) -> bool:
    writable_ids = await find_writable_ids(session, owner=animal.owner)
    return writable_ids is None or animal.id in writable_ids


async def check_animal_is_writable(session: AsyncSession, *, animal: Animal) -> None:
    if not await is_animal_writable(session, animal=animal):
        raise AnimalReadOnlyError(
            f"Animal {animal.id} is above the limit of tier {animal.owner.tier}"
        )


async def check_animal_limit(session: AsyncSession, *, owner: User, added_count: int = 1) -> None:
    """Refuse `added_count` more unarchived animals above the limit. `owner` must be locked."""
    limit = owner.limits.animals
    if limit is None:
        return
    statement = select(func.count()).where(Animal.owner_id == owner.id, ~Animal.archived)
    used_count = (await session.scalars(statement)).one()
    if used_count + added_count > limit:
        raise AnimalLimitReachedError(
            f"Tier {owner.tier} allows {limit} animals; {used_count} are used"
            f" and {added_count} requested"
        )


async def check_can_add_animals(
    session: AsyncSession, *, owner: User, added_count: int = 1
) -> None:
    """Check the tier's limit and that of all stored animals. `owner` must be locked."""
    await check_animal_limit(session, owner=owner, added_count=added_count)
    statement = select(func.count()).where(Animal.owner_id == owner.id)
    if (await session.scalars(statement)).one() + added_count > MAX_STORED_ANIMAL_COUNT:
        raise StoredAnimalLimitReachedError(
            f"A keeper can store at most {MAX_STORED_ANIMAL_COUNT} animals"
        )


async def insert_animal(
    session: AsyncSession, *, owner: User, client_id: UUID, content: AnimalContent
) -> Animal:
    """Store an animal. The caller locks `owner`, checks limit and parents, and retains photos."""
    animal = Animal(owner=owner, client_id=client_id)
    await apply_content(session, animal=animal, content=content)
    session.add(animal)
    await session.flush()
    return animal


async def apply_content(session: AsyncSession, *, animal: Animal, content: AnimalContent) -> None:
    """Set every field of `content` on `animal`, without a flush."""
    species = await get_optional_species(session, species_id=content.species_id)
    if species is None and content.custom_species_name is None:
        raise RequiredError("speciesId or customSpeciesName is required", field="speciesId")

    values = content.model_dump(include=set(AnimalContent.model_fields), by_alias=False)
    values["birth_date"], values["birth_date_precision"] = normalize_birth_date(
        content.birth_date, content.birth_date_precision
    )
    for id_field, name_field in NAME_FIELDS_BY_ID_FIELD.items():
        if values[id_field]:
            values[name_field] = None
    for field, value in values.items():
        setattr(animal, field, value)
    animal.species = species
