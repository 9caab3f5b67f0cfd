from uuid import UUID

from sqlalchemy import and_, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import Settings
from sonnenplatz.moderation import (
    badges,
    channel_editing,
    expo_editing,
    log,
    photo_event_editing,
    species_editing,
    species_requests,
    suspensions,
)
from sonnenplatz.moderation.actions import (
    DISMISSAL_ACTIONS,
    FINAL_ACTIONS,
    MEASURE_ACTIONS,
    REMOVAL_ACTIONS,
)
from sonnenplatz.moderation.decisions import reopen_reports
from sonnenplatz.moderation.errors import OwnCaseError, UndoSupersededError, UndoUnavailableError
from sonnenplatz.moderation.models import LogEntry, ModerationAction, ReportDecision
from sonnenplatz.moderation.notices import notify_affected_user
from sonnenplatz.moderation.removals import restore_content
from sonnenplatz.moderation.schemas import LogEntryDetail, LogEntryReview
from sonnenplatz.reports.models import Report

UNDO_FUNCTIONS = {
    **dict.fromkeys(DISMISSAL_ACTIONS, reopen_reports),
    **dict.fromkeys(REMOVAL_ACTIONS, restore_content),
    ModerationAction.SUSPEND_USER: suspensions.lift_suspension,
    ModerationAction.WITHDRAW_BADGE: badges.undo_withdrawal,
    ModerationAction.APPROVE_VERIFICATION: badges.undo_approval,
    ModerationAction.REJECT_VERIFICATION: badges.undo_rejection,
    ModerationAction.CREATE_CHANNEL: channel_editing.archive_channel,
    ModerationAction.UPDATE_CHANNEL: channel_editing.restore_channel,
    ModerationAction.ARCHIVE_CHANNEL: channel_editing.unarchive_channel,
    ModerationAction.UNARCHIVE_CHANNEL: channel_editing.archive_channel,
    ModerationAction.REORDER_CHANNELS: channel_editing.restore_channel_order,
    ModerationAction.CREATE_PHOTO_EVENT: photo_event_editing.delete_empty_event,
    ModerationAction.UPDATE_PHOTO_EVENT: photo_event_editing.restore_event,
    ModerationAction.DELETE_PHOTO_EVENT: photo_event_editing.restore_deleted_event,
    ModerationAction.PICK_WINNER: photo_event_editing.restore_winner,
    ModerationAction.CREATE_EXPO: expo_editing.delete_created_expo,
    ModerationAction.UPDATE_EXPO: expo_editing.restore_expo,
    ModerationAction.DELETE_EXPO: expo_editing.restore_expo,
    ModerationAction.CREATE_SPECIES: species_editing.delete_unused_species,
    ModerationAction.UPDATE_SPECIES: species_editing.restore_species,
    ModerationAction.RESOLVE_SPECIES_REQUEST: species_requests.unlink_animals,
    ModerationAction.DISMISS_SPECIES_REQUEST: species_requests.reopen_request,
}


def can_undo_entry(entry: LogEntry) -> bool:
    if entry.undone_at or entry.action in FINAL_ACTIONS:
        return False
    is_account_deleted = entry.affected_user is not None and entry.affected_user.is_deleted
    return entry.action in DISMISSAL_ACTIONS or not is_account_deleted


async def build_entry_review(session: AsyncSession, *, entry: LogEntry) -> LogEntryReview:
    report_id = await session.scalar(
        select(Report.id)
        .join(ReportDecision)
        .where(ReportDecision.log_entry_id == entry.id)
        .order_by(Report.created_at)
        .limit(1)
    )
    return LogEntryReview(
        **dict(LogEntryDetail.model_validate(entry)),
        can_undo=can_undo_entry(entry),
        report_id=report_id,
    )


async def undo_entry(
    session: AsyncSession, settings: Settings, *, entry_id: UUID, moderator: User, reason: str
) -> None:
    """Undo the action of `entry_id`. A repeat succeeds without effect."""
    await log.lock_log(session)
    entry = await log.get_entry(session, entry_id=entry_id)
    if entry.undone_at:
        return
    if not can_undo_entry(entry):
        raise UndoUnavailableError(f"Log entry {entry_id} ({entry.action}) cannot be undone")
    is_own_case = entry.action in MEASURE_ACTIONS and entry.affected_user_id == moderator.id
    if is_own_case and entry.moderator_id != moderator.id:
        raise OwnCaseError(f"Log entry {entry_id} is another moderator's measure against this one")
    if await is_entry_superseded(session, entry):
        raise UndoSupersededError(f"A later log entry changed the target of {entry_id}")
    entry.undone_at = get_current_time()
    entry.undone_by = moderator
    entry.undo_reason = reason
    await UNDO_FUNCTIONS[entry.action](session, entry)
    await notify_affected_user(session, settings, entry=entry)


async def is_entry_superseded(session: AsyncSession, entry: LogEntry) -> bool:
    """Tell whether undoing `entry` would overwrite a later action that is still in force."""
    has_same_target = (
        LogEntry.target_id == entry.target_id
        if entry.target_id
        else and_(LogEntry.action == entry.action, LogEntry.target_label == entry.target_label)
    )
    has_later_entry = exists().where(
        has_same_target, LogEntry.created_at > entry.created_at, LogEntry.undone_at.is_(None)
    )
    return bool(await session.scalar(select(has_later_entry)))
