from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.breeding.checks import get_status_actions
from sonnenplatz.breeding.hatch_windows import predict_hatch_window
from sonnenplatz.breeding.hatchlings import list_hatchling_ids, suggest_name_prefix
from sonnenplatz.breeding.models import Clutch
from sonnenplatz.breeding.reminders import get_reminder_date
from sonnenplatz.breeding.schemas import ClutchAction, ClutchDetail, ClutchItem


def build_clutch_item(clutch: Clutch) -> ClutchItem:
    item = ClutchItem.model_validate(clutch)
    item.hatch_window = predict_hatch_window(clutch)
    return item


async def build_clutch_detail(session: AsyncSession, *, clutch: Clutch) -> ClutchDetail:
    hatchling_ids = await list_hatchling_ids(session, clutch=clutch)
    missing_profile_count = clutch.hatched_count - len(hatchling_ids)
    actions = get_status_actions(clutch)
    if hatchling_ids:
        actions.discard(ClutchAction.REOPEN)
    if missing_profile_count == 0:
        actions.discard(ClutchAction.CREATE_PROFILES)
    return ClutchDetail(
        **dict(build_clutch_item(clutch)),
        note=clutch.note,
        reminder_date=get_reminder_date(clutch),
        hatchling_ids=hatchling_ids,
        missing_profile_count=missing_profile_count,
        suggested_name_prefix=await suggest_name_prefix(session, mating=clutch.mating),
        actions=sorted(actions),
    )
