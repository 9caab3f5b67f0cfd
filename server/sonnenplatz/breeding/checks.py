"""The invariants of a changed clutch. `field` names the input that changed it."""

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.breeding.errors import (
    ClutchBeforeMatingError,
    ClutchStatusConflictError,
    FertileExceedsEggsError,
    HatchBeforeLayingError,
    HatchedExceedsFertileError,
    ProfilesExceedHatchedError,
)
from sonnenplatz.breeding.models import Clutch, ClutchStatus, Hatchling
from sonnenplatz.breeding.schemas import ClutchAction

CLUTCH_ACTIONS_BY_STATUS = {
    ClutchStatus.INCUBATING: {ClutchAction.RECORD_HATCH, ClutchAction.FAIL},
    ClutchStatus.HATCHED: {
        ClutchAction.RECORD_HATCH,
        ClutchAction.CREATE_PROFILES,
        ClutchAction.REOPEN,
    },
    ClutchStatus.FAILED: {ClutchAction.REOPEN},
}
LITTER_ACTIONS = {ClutchAction.CREATE_PROFILES}


def get_status_actions(clutch: Clutch) -> set[ClutchAction]:
    actions = CLUTCH_ACTIONS_BY_STATUS[clutch.status]
    return actions & LITTER_ACTIONS if clutch.is_litter else set(actions)


def check_action(clutch: Clutch, action: ClutchAction) -> None:
    if action not in get_status_actions(clutch):
        raise ClutchStatusConflictError(
            f"Clutch {clutch.id} with status {clutch.status} does not permit {action}"
        )


def check_egg_counts(clutch: Clutch, *, field: str) -> None:
    if clutch.eggs is None or clutch.fertile is None:
        return
    if clutch.fertile > clutch.eggs:
        raise FertileExceedsEggsError(
            f"fertile {clutch.fertile} exceeds eggs {clutch.eggs}", field=field
        )
    if clutch.hatched_count > clutch.fertile:
        raise HatchedExceedsFertileError(
            f"hatchedCount {clutch.hatched_count} exceeds fertile {clutch.fertile}", field=field
        )


def check_dates(clutch: Clutch, *, field: str) -> None:
    if clutch.laid_date < clutch.mating.date:
        raise ClutchBeforeMatingError(
            f"laidDate {clutch.laid_date} is before the mating on {clutch.mating.date}", field=field
        )
    if clutch.hatch_date and clutch.hatch_date < clutch.laid_date:
        raise HatchBeforeLayingError(
            f"hatchDate {clutch.hatch_date} is before laidDate {clutch.laid_date}", field=field
        )


async def count_profiles(session: AsyncSession, *, clutch: Clutch) -> int:
    statement = select(func.count()).where(Hatchling.clutch_id == clutch.id)
    return (await session.scalars(statement)).one()


async def check_profile_count(
    session: AsyncSession, *, clutch: Clutch, field: str | None = None
) -> None:
    profile_count = await count_profiles(session, clutch=clutch)
    if profile_count > clutch.hatched_count:
        raise ProfilesExceedHatchedError(
            f"hatchedCount {clutch.hatched_count} is below the {profile_count} existing profiles",
            field=field,
        )
