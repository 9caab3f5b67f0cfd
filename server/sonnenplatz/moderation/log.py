import re
from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Select, false, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.database import acquire_advisory_lock
from sonnenplatz.errors import NotFoundError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.moderation.models import LogEntry, ModerationAction, ReportDecision
from sonnenplatz.notifications.service import shorten_excerpt
from sonnenplatz.pagination import PageRequest, fetch_page


async def record_action(
    session: AsyncSession,
    action: ModerationAction,
    *,
    moderator: User,
    target_id: UUID | None,
    target_label: str = "",
    affected_user_id: UUID | None = None,
    reason: str = "",
    previous_state: BaseModel | None = None,
    client_id: UUID | None = None,
) -> LogEntry:
    """Add a log entry. A replayed `client_id` returns the entry of the first request."""
    if client_id and (entry := await find_replayed_entry(session, moderator, client_id)):
        return entry
    entry = LogEntry(
        moderator_id=moderator.id,
        client_id=client_id,
        action=action,
        target_id=target_id,
        target_label=shorten_excerpt(target_label),
        affected_user_id=affected_user_id,
        reason=reason,
        previous_state=previous_state.model_dump(mode="json") if previous_state else {},
    )
    session.add(entry)
    await session.flush()
    return entry


async def find_replayed_entry(
    session: AsyncSession, moderator: User, client_id: UUID
) -> LogEntry | None:
    own_entries = select(LogEntry).where(LogEntry.moderator_id == moderator.id)
    return await find_replayed_row(session, own_entries, client_id=client_id)


async def lock_log(session: AsyncSession) -> None:
    """Serialise decisions, edits and undos until the transaction ends."""
    await acquire_advisory_lock(session, key="moderation_log")


def select_entries() -> Select[LogEntry]:
    return select(LogEntry).options(
        joinedload(LogEntry.moderator, innerjoin=True),
        joinedload(LogEntry.affected_user),
        joinedload(LogEntry.undone_by),
    )


async def get_entry(session: AsyncSession, *, entry_id: UUID) -> LogEntry:
    entry = await session.scalar(select_entries().where(LogEntry.id == entry_id))
    if entry is None:
        raise NotFoundError(f"Log entry {entry_id} does not exist")
    return entry


async def list_entries(
    session: AsyncSession, *, reference: str, page: PageRequest
) -> tuple[Sequence[LogEntry], str | None]:
    statement = select_entries()
    if reference:
        statement = statement.where(build_reference_condition(reference))
    return await fetch_page(
        session,
        statement,
        timestamp_column=LogEntry.created_at,
        id_column=LogEntry.id,
        page=page,
    )


def build_reference_condition(reference: str) -> ColumnElement[bool]:
    """Match the entries whose id, or the id of whose report, starts with `reference`."""
    if not re.fullmatch(r"[0-9a-fA-F]{1,32}", reference):
        return false()
    id_range = (UUID(reference.ljust(32, "0")), UUID(reference.ljust(32, "f")))
    entry_ids = select(LogEntry.id).where(LogEntry.id.between(*id_range))
    decision_ids = select(ReportDecision.log_entry_id).where(
        ReportDecision.report_id.between(*id_range)
    )
    return LogEntry.id.in_(entry_ids.correlate(None).union(decision_ids))
