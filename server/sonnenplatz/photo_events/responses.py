from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from sonnenplatz.channels.schemas import ChannelSummary
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.photo_events.entries import find_own_entry
from sonnenplatz.photo_events.models import EventEntry, PhotoEvent, PhotoEventStatus
from sonnenplatz.photo_events.schemas import (
    EventEntryDetail,
    OwnEventEntry,
    PhotoEventDetail,
    PhotoEventSummary,
)
from sonnenplatz.photo_events.visibility import (
    build_visible_entry_condition,
    select_visible_entries,
)


async def build_event_summaries(
    session: AsyncSession, *, events: Sequence[PhotoEvent], viewer_id: UUID | None
) -> list[PhotoEventSummary]:
    conditions = (
        EventEntry.event_id == PhotoEvent.id,
        build_visible_entry_condition(viewer_id=viewer_id),
    )
    entry_count = select(func.count(EventEntry.id)).where(*conditions)
    photo_id = (
        select(EventEntry.photo_id)
        .where(*conditions)
        .order_by(EventEntry.winner.desc(), EventEntry.created_at)
        .limit(1)
    )
    rows = await session.execute(
        select(PhotoEvent.id, entry_count.label("entry_count"), photo_id.label("photo_id")).where(
            PhotoEvent.id.in_(event.id for event in events)
        )
    )
    rows_by_id = {row.id: row for row in rows}
    return [
        PhotoEventSummary(
            id=event.id,
            channel=ChannelSummary.model_validate(event.channel),
            theme=event.theme,
            description=event.description,
            ends_at=event.ends_at,
            last_day=event.last_day,
            status=event.status,
            entry_count=rows_by_id[event.id].entry_count,
            photo_id=rows_by_id[event.id].photo_id,
        )
        for event in events
    ]


async def build_event_detail(
    session: AsyncSession, *, event: PhotoEvent, viewer_id: UUID
) -> PhotoEventDetail:
    [summary] = await build_event_summaries(session, events=[event], viewer_id=viewer_id)
    winning_entry = await session.scalar(
        select_visible_entries(viewer_id=viewer_id).where(
            EventEntry.event_id == event.id, EventEntry.winner
        )
    )
    own_entry = await find_own_entry(session, event_id=event.id, user_id=viewer_id)
    is_open = event.status == PhotoEventStatus.OPEN and not event.channel.is_archived
    return PhotoEventDetail(
        **dict(summary),
        winning_entry=EventEntryDetail.model_validate(winning_entry) if winning_entry else None,
        own_entry=OwnEventEntry.model_validate(own_entry) if own_entry else None,
        can_submit=is_open and (own_entry is None or own_entry.removed_at is None),
    )


async def fetch_event_page(
    session: AsyncSession,
    statement: Select[PhotoEvent],
    *,
    timestamp_column: InstrumentedAttribute[datetime | None],
    viewer_id: UUID | None,
    page: PageRequest,
) -> Page[PhotoEventSummary]:
    events, next_cursor = await fetch_page(
        session, statement, timestamp_column=timestamp_column, id_column=PhotoEvent.id, page=page
    )
    items = await build_event_summaries(session, events=events, viewer_id=viewer_id)
    return Page(items=items, next_cursor=next_cursor)


async def fetch_entry_page(
    session: AsyncSession, *, event: PhotoEvent, viewer_id: UUID | None, page: PageRequest
) -> Page[EventEntryDetail]:
    entries, next_cursor = await fetch_page(
        session,
        select_visible_entries(viewer_id=viewer_id).where(EventEntry.event_id == event.id),
        timestamp_column=EventEntry.created_at,
        id_column=EventEntry.id,
        page=page,
    )
    items = [EventEntryDetail.model_validate(entry) for entry in entries]
    return Page(items=items, next_cursor=next_cursor)
