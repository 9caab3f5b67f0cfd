"""Who may breed, and the lookup of own matings and clutches."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.breeding.errors import BreedingRequiresProError
from sonnenplatz.breeding.models import Clutch, Mating
from sonnenplatz.errors import NotFoundError


def check_breeding_tier(user: User) -> None:
    if not user.limits.has_breeding:
        raise BreedingRequiresProError(f"Tier {user.tier} allows no new mating or clutch")


def select_own_matings(*, owner_id: UUID) -> Select[Mating]:
    return (
        select(Mating)
        .where(Mating.owner_id == owner_id)
        .options(
            joinedload(Mating.male),
            joinedload(Mating.female).joinedload(Animal.species),
            joinedload(Mating.deleted_female_species),
        )
    )


def select_own_clutches(*, owner_id: UUID) -> Select[Clutch]:
    return (
        select(Clutch)
        .where(Clutch.owner_id == owner_id)
        .options(
            joinedload(Clutch.mating).joinedload(Mating.male),
            joinedload(Clutch.mating).joinedload(Mating.female).joinedload(Animal.species),
            joinedload(Clutch.mating).joinedload(Mating.deleted_female_species),
        )
    )


async def get_own_mating(session: AsyncSession, *, owner_id: UUID, mating_id: UUID) -> Mating:
    statement = select_own_matings(owner_id=owner_id).where(Mating.id == mating_id)
    mating = await session.scalar(statement)
    if mating is None:
        raise NotFoundError(f"Mating {mating_id} does not exist")
    return mating


async def get_own_clutch(session: AsyncSession, *, owner_id: UUID, clutch_id: UUID) -> Clutch:
    statement = select_own_clutches(owner_id=owner_id).where(Clutch.id == clutch_id)
    clutch = await session.scalar(statement)
    if clutch is None:
        raise NotFoundError(f"Clutch {clutch_id} does not exist")
    return clutch
