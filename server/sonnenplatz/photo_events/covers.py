from collections.abc import Collection
from uuid import UUID

from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from sonnenplatz.photo_events.models import EventEntry, PhotoEvent
from sonnenplatz.photo_events.schemas import EventEntryDetail
from sonnenplatz.photo_events.visibility import select_visible_entries


async def find_channel_covers(
    session: AsyncSession, *, channel_ids: Collection[UUID], viewer_id: UUID
) -> dict[UUID, EventEntryDetail]:
    """Return the latest visible winning entry by channel id.

    A cover is derived on each read, so a removal, a withdrawal or a deleted account ends it
    without any change to the channel.
    """
    entries = await session.scalars(
        select_visible_entries(viewer_id=viewer_id)
        .join(EventEntry.event)
        .where(EventEntry.winner, PhotoEvent.channel_id.in_(channel_ids))
        .ext(distinct_on(PhotoEvent.channel_id))
        .order_by(PhotoEvent.channel_id, PhotoEvent.decided_at.desc())
        .options(contains_eager(EventEntry.event))
    )
    return {entry.event.channel_id: EventEntryDetail.model_validate(entry) for entry in entries}
