"""Changes to clutches and litters. The owner of a passed `clutch` is locked."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.breeding.access import check_breeding_tier, get_own_mating, select_own_clutches
from sonnenplatz.breeding.checks import (
    check_action,
    check_dates,
    check_egg_counts,
    check_profile_count,
)
from sonnenplatz.breeding.models import Clutch, ClutchStatus
from sonnenplatz.breeding.reminders import withdraw_reminder
from sonnenplatz.breeding.schemas import (
    ClutchAction,
    ClutchContent,
    CreateClutchRequest,
    RecordHatchRequest,
)
from sonnenplatz.errors import InvalidValueError, RequiredError
from sonnenplatz.idempotency import find_replayed_row


async def create_clutch(
    session: AsyncSession, *, owner_id: UUID, request: CreateClutchRequest
) -> Clutch:
    own_clutches = select_own_clutches(owner_id=owner_id)
    if replayed_clutch := await find_replayed_row(
        session, own_clutches, client_id=request.client_id
    ):
        return replayed_clutch
    owner = await lock_user(session, user_id=owner_id)
    mating = await get_own_mating(session, owner_id=owner_id, mating_id=request.mating_id)
    check_breeding_tier(owner)
    clutch = Clutch(owner_id=owner_id, client_id=request.client_id, mating=mating, hatched_count=0)
    await _save_content(session, clutch, request, is_litter=mating.is_live_bearing)
    return clutch


async def update_clutch(session: AsyncSession, *, clutch: Clutch, content: ClutchContent) -> None:
    await _save_content(session, clutch, content, is_litter=clutch.is_litter)
    await check_profile_count(session, clutch=clutch, field="bornCount")


async def record_hatch(
    session: AsyncSession, *, clutch: Clutch, request: RecordHatchRequest
) -> None:
    """Set the total hatched so far. A later call corrects it."""
    check_action(clutch, ClutchAction.RECORD_HATCH)
    clutch.status = ClutchStatus.HATCHED
    clutch.hatched_count = request.hatched_count
    clutch.hatch_date = request.hatch_date
    check_egg_counts(clutch, field="hatchedCount")
    check_dates(clutch, field="hatchDate")
    await check_profile_count(session, clutch=clutch, field="hatchedCount")


def fail_clutch(clutch: Clutch) -> None:
    if clutch.status != ClutchStatus.FAILED:
        check_action(clutch, ClutchAction.FAIL)
        clutch.status = ClutchStatus.FAILED


async def reopen_clutch(session: AsyncSession, *, clutch: Clutch) -> None:
    if clutch.status != ClutchStatus.INCUBATING:
        check_action(clutch, ClutchAction.REOPEN)
        clutch.status = ClutchStatus.INCUBATING
        clutch.hatched_count = 0
        clutch.hatch_date = None
        await check_profile_count(session, clutch=clutch)


async def delete_clutch(session: AsyncSession, *, clutch: Clutch) -> None:
    """Delete `clutch`. The profiles of its hatchlings stay."""
    await withdraw_reminder(session, clutch=clutch)
    await session.delete(clutch)


async def _save_content(
    session: AsyncSession, clutch: Clutch, content: ClutchContent, *, is_litter: bool
) -> None:
    year = content.laid_date.year
    if clutch.year != year:
        clutch.number = await _find_next_number(session, clutch.owner_id, year)
        clutch.year = year
    clutch.laid_date = content.laid_date
    clutch.note = content.note
    if is_litter:
        _apply_litter_fields(clutch, content)
    else:
        _apply_egg_fields(clutch, content)
    check_dates(clutch, field="laidDate")
    session.add(clutch)
    await session.flush()


def _apply_egg_fields(clutch: Clutch, content: ClutchContent) -> None:
    if content.eggs is None:
        raise RequiredError("eggs is required for a clutch", field="eggs")
    if content.fertile is None:
        raise RequiredError("fertile is required for a clutch", field="fertile")
    clutch.eggs = content.eggs
    clutch.fertile = content.fertile
    clutch.incub_temp_c = content.incub_temp_c
    check_egg_counts(clutch, field="fertile")


def _apply_litter_fields(clutch: Clutch, content: ClutchContent) -> None:
    if (content.eggs, content.fertile, content.incub_temp_c) != (None, None, None):
        raise InvalidValueError("A litter takes no eggs, fertile or incubTempC", field="eggs")
    if content.born_count is None:
        raise RequiredError("bornCount is required for a litter", field="bornCount")
    clutch.hatched_count = content.born_count
    clutch.status = ClutchStatus.HATCHED if content.born_count else ClutchStatus.FAILED
    clutch.hatch_date = content.laid_date if content.born_count else None


async def _find_next_number(session: AsyncSession, owner_id: UUID, year: int) -> int:
    last_number = await session.scalar(
        select(func.max(Clutch.number)).where(Clutch.owner_id == owner_id, Clutch.year == year)
    )
    return (last_number or 0) + 1
