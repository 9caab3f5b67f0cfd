from sqlalchemy import ColumnElement, Select, Uuid, and_, null, select
from sqlalchemy.orm import joinedload

from sonnenplatz.blocks.visibility import ViewerId, build_visible_user_condition
from sonnenplatz.photo_events.models import EventEntry


def build_visible_entry_condition(*, viewer_id: ViewerId | None) -> ColumnElement[bool]:
    """Match the entries that `viewer_id` may see. None applies no blocks, as judging requires."""
    if viewer_id is None:
        viewer_id = null().cast(Uuid)
    return and_(
        EventEntry.removed_at.is_(None),
        build_visible_user_condition(EventEntry.user_id, viewer_id=viewer_id),
    )


def select_visible_entries(*, viewer_id: ViewerId | None) -> Select[EventEntry]:
    return (
        select(EventEntry)
        .where(build_visible_entry_condition(viewer_id=viewer_id))
        .options(joinedload(EventEntry.user, innerjoin=True))
    )
