from collections.abc import Collection
from functools import cache
from uuid import UUID

from sqlalchemy import Select, any_, bindparam
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import contains_eager

from sonnenplatz.blocks.visibility import VIEWER_ID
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
    parameters = {"channel_ids": list(channel_ids), "viewer_id": viewer_id}
    entries = await session.scalars(select_latest_winners(), parameters)
    return {entry.event.channel_id: EventEntryDetail.model_validate(entry) for entry in entries}


@cache
def select_latest_winners() -> Select[EventEntry]:
    return (
        select_visible_entries(viewer_id=VIEWER_ID)
        .join(EventEntry.event)
        .where(EventEntry.winner, PhotoEvent.channel_id == any_(bindparam("channel_ids")))
        .ext(distinct_on(PhotoEvent.channel_id))
        .order_by(PhotoEvent.channel_id, PhotoEvent.decided_at.desc())
        .options(contains_eager(EventEntry.event))
    )
