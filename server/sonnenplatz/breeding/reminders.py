"""One reminder per hatch window. An edit that moves the window makes another one due."""

from collections.abc import Sequence
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.breeding.access import select_own_clutches
from sonnenplatz.breeding.hatch_windows import (
    predict_hatch_window,
    select_window_end,
    select_window_start,
)
from sonnenplatz.breeding.mails import build_reminder_mail
from sonnenplatz.breeding.models import Clutch, ClutchStatus
from sonnenplatz.breeding.schemas import HatchWindow
from sonnenplatz.clock import BERLIN, get_current_berlin_date, get_current_time
from sonnenplatz.notifications.payloads import HatchReminderPayload
from sonnenplatz.notifications.service import (
    notify_user,
    send_notification_mail,
    withdraw_notifications,
)

REMINDER_LEAD_TIME = timedelta(days=3)
BERLIN_MORNING_HOURS = range(8, 12)


def is_berlin_morning() -> bool:
    return get_current_time().astimezone(BERLIN).hour in BERLIN_MORNING_HOURS


def get_reminder_date(clutch: Clutch) -> date | None:
    """Return the day of the pending reminder, or None if none will be sent."""
    window = predict_hatch_window(clutch)
    is_incubating = clutch.status == ClutchStatus.INCUBATING
    if window is None or not is_incubating or clutch.reminded_window_start == window.start:
        return None
    reminder_date = max(window.start - REMINDER_LEAD_TIME, _get_next_scan_date())
    return reminder_date if reminder_date <= window.end else None


async def list_owner_ids_to_remind(session: AsyncSession) -> Sequence[UUID]:
    statement = select(Clutch.owner_id).where(_build_due_condition()).distinct()
    return (await session.scalars(statement)).all()


async def send_due_reminders(session: AsyncSession, *, owner_id: UUID) -> None:
    # The lock keeps an overlapping scan from sending the same reminder.
    owner = await lock_user(session, user_id=owner_id)
    due_rows = await session.execute(
        select_own_clutches(owner_id=owner_id)
        .add_columns(select_window_start(), select_window_end())
        .where(_build_due_condition())
    )
    for clutch, start, end in due_rows:
        await withdraw_reminder(session, clutch=clutch)
        clutch.reminded_window_start = start
        payload = HatchReminderPayload(clutch_id=clutch.id, window_start=start)
        await notify_user(session, user_id=owner.id, payload=payload, excerpt=clutch.code)
        mail = build_reminder_mail(clutch, HatchWindow(start=start, end=end), owner.language)
        await send_notification_mail(session, user=owner, payload=payload, content=mail)


async def withdraw_reminder(session: AsyncSession, *, clutch: Clutch) -> None:
    if window_start := clutch.reminded_window_start:
        payload = HatchReminderPayload(clutch_id=clutch.id, window_start=window_start)
        await withdraw_notifications(session, payload=payload)


def _get_next_scan_date() -> date:
    now = get_current_time().astimezone(BERLIN)
    return now.date() if now.hour < BERLIN_MORNING_HOURS.stop else now.date() + timedelta(days=1)


def _build_due_condition() -> ColumnElement[bool]:
    today = get_current_berlin_date()
    return and_(
        Clutch.status == ClutchStatus.INCUBATING,
        select_window_start() <= today + REMINDER_LEAD_TIME,
        select_window_end() >= today,
        Clutch.reminded_window_start.is_distinct_from(select_window_start()),
    )
