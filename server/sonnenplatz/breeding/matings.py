"""Changes to matings. The owner of a passed `mating` is locked."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.animals.parentage import check_parent_roles
from sonnenplatz.animals.service import get_own_animal
from sonnenplatz.breeding.access import check_breeding_tier, select_own_matings
from sonnenplatz.breeding.errors import ClutchBeforeMatingError
from sonnenplatz.breeding.models import Clutch, Mating
from sonnenplatz.breeding.reminders import withdraw_reminder
from sonnenplatz.breeding.schemas import CreateMatingRequest, MatingContent
from sonnenplatz.errors import RequiredError
from sonnenplatz.idempotency import find_replayed_row


async def create_mating(
    session: AsyncSession, *, owner_id: UUID, request: CreateMatingRequest
) -> Mating:
    own_matings = select_own_matings(owner_id=owner_id)
    if replayed_mating := await find_replayed_row(
        session, own_matings, client_id=request.client_id
    ):
        return replayed_mating
    check_breeding_tier(await lock_user(session, user_id=owner_id))
    mating = Mating(owner_id=owner_id, client_id=request.client_id)
    await _save_content(session, mating, request)
    return mating


async def update_mating(session: AsyncSession, *, mating: Mating, content: MatingContent) -> None:
    first_laid_date = await session.scalar(
        select(func.min(Clutch.laid_date)).where(Clutch.mating_id == mating.id)
    )
    if first_laid_date and first_laid_date < content.date:
        raise ClutchBeforeMatingError(
            f"date {content.date} is after the first laidDate {first_laid_date}", field="date"
        )
    await _save_content(session, mating, content)


async def delete_mating(session: AsyncSession, *, mating: Mating) -> None:
    """Delete `mating` with its clutches. The profiles of their hatchlings stay."""
    for clutch in await session.scalars(select(Clutch).where(Clutch.mating_id == mating.id)):
        await withdraw_reminder(session, clutch=clutch)
    await session.delete(mating)


async def _save_content(session: AsyncSession, mating: Mating, content: MatingContent) -> None:
    if content.female_id is None and mating.deleted_female_name is None:
        raise RequiredError("femaleId is required", field="femaleId")
    male = female = None
    if content.male_id:
        male = await get_own_animal(session, owner_id=mating.owner_id, animal_id=content.male_id)
    if content.female_id:
        female = await get_own_animal(
            session, owner_id=mating.owner_id, animal_id=content.female_id
        )
    check_parent_roles(father=male, mother=female)

    mating.male = male
    mating.external_male = None if male else content.external_male
    if female:
        mating.female = female
        mating.deleted_female_name = None
        mating.deleted_female_species = None
        mating.deleted_female_custom_species_name = None
    mating.date = content.date
    mating.note = content.note
    session.add(mating)
    await session.flush()
