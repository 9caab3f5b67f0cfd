"""Turns hatchlings into animal profiles named `<prefix>-<year>-<number>`, such as KP-26-03."""

from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal, AnimalOrigin
from sonnenplatz.animals.parentage import check_parentage
from sonnenplatz.animals.schemas import AnimalContent
from sonnenplatz.animals.service import apply_content, check_can_add_animals
from sonnenplatz.breeding.checks import check_action, check_dates, count_profiles
from sonnenplatz.breeding.clutches import update_clutch
from sonnenplatz.breeding.models import Clutch, Hatchling, Mating
from sonnenplatz.breeding.schemas import (
    MAX_NAME_PREFIX_LENGTH,
    ClutchAction,
    ClutchContent,
    CreateHatchlingsRequest,
)

NUMBERED_NAME_PATTERN = rf"^.{{1,{MAX_NAME_PREFIX_LENGTH}}}-\d\d-\d+$"


async def create_hatchlings(
    session: AsyncSession, *, owner: User, clutch: Clutch, request: CreateHatchlingsRequest
) -> None:
    """Create the profiles that `clutch` still lacks, all or none. `owner` must be locked."""
    check_action(clutch, ClutchAction.CREATE_PROFILES)
    profile_count = await count_profiles(session, clutch=clutch)
    missing_count = clutch.hatched_count - profile_count
    if missing_count == 0:
        return
    await check_can_add_animals(session, owner=owner, added_count=missing_count)
    await _set_hatch_date(session, clutch, request.hatch_date)

    prefix = request.name_prefix or await suggest_name_prefix(session, mating=clutch.mating)
    name_stem = f"{prefix}-{request.hatch_date:%y}-"
    first_number = await _find_next_number(session, owner.id, name_stem)
    animals = []
    for number in range(first_number, first_number + missing_count):
        animal = Animal(owner=owner, client_id=uuid4())
        content = _build_content(clutch.mating, request, name=f"{name_stem}{number:02}")
        await apply_content(session, animal=animal, content=content)
        animals.append(animal)
    # The siblings share their parents and their birth date, so one check covers all.
    await check_parentage(session, animal=animals[0])
    session.add_all(animals)
    await session.flush()
    session.add_all(Hatchling(animal_id=animal.id, clutch_id=clutch.id) for animal in animals)


async def list_hatchling_ids(session: AsyncSession, *, clutch: Clutch) -> list[UUID]:
    statement = select(Hatchling.animal_id).where(Hatchling.clutch_id == clutch.id)
    return list(await session.scalars(statement.order_by(Hatchling.animal_id)))


async def suggest_name_prefix(session: AsyncSession, *, mating: Mating) -> str:
    """Return the owner's latest prefix for the species, or else the species' initials."""
    latest_name = await session.scalar(
        select(Animal.name)
        .where(
            Animal.owner_id == mating.owner_id,
            Animal.species == mating.species,
            Animal.custom_species_name == mating.custom_species_name,
            Animal.name.regexp_match(NUMBERED_NAME_PATTERN),
        )
        .order_by(Animal.created_at.desc())
        .limit(1)
    )
    if latest_name:
        return latest_name.rsplit("-", maxsplit=2)[0]
    species_name = mating.species.scientific_name if mating.species else mating.custom_species_name
    return "".join(word[0] for word in (species_name or "").split()[:2]).upper()


async def _set_hatch_date(session: AsyncSession, clutch: Clutch, hatch_date: date) -> None:
    if clutch.is_litter:
        content = ClutchContent(
            laid_date=hatch_date, born_count=clutch.hatched_count, note=clutch.note
        )
        await update_clutch(session, clutch=clutch, content=content)
    else:
        clutch.hatch_date = hatch_date
        check_dates(clutch, field="hatchDate")


async def _find_next_number(session: AsyncSession, owner_id: UUID, name_stem: str) -> int:
    names = await session.scalars(
        select(Animal.name).where(
            Animal.owner_id == owner_id, Animal.name.istartswith(name_stem, autoescape=True)
        )
    )
    suffixes = (name[len(name_stem) :] for name in names)
    return max((int(suffix) for suffix in suffixes if suffix.isdecimal()), default=0) + 1


def _build_content(mating: Mating, request: CreateHatchlingsRequest, *, name: str) -> AnimalContent:
    return AnimalContent(
        name=name,
        species_id=mating.species.id if mating.species else None,
        custom_species_name=mating.custom_species_name,
        subspecies=mating.female.subspecies if mating.female else None,
        morph=request.morph,
        birth_date=request.hatch_date,
        enclosure=request.enclosure,
        feeding_interval_days=request.feeding_interval_days,
        origin=AnimalOrigin.OWN_BREEDING,
        father_id=mating.male_id,
        external_father=mating.external_male,
        mother_id=mating.female_id,
        external_mother=mating.deleted_female_name,
    )
