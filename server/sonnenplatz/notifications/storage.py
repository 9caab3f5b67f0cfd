"""Selects a notification's recipients, stores it and reads their push setting, in one statement."""

from collections.abc import Collection
from datetime import datetime
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import Executable, and_, any_, bindparam, exists, func, or_, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import build_visible_account_condition
from sonnenplatz.notifications.models import Notification, NotificationChannel, NotificationOptOut
from sonnenplatz.notifications.payloads import NotificationPayload

# These replace the values of an earlier notification with the same payload.
CONTENT_COLUMN_NAMES = ("payload", "actor_id", "excerpt", "created_at", "read_at")


class Delivery(NamedTuple):
    notification_id: UUID
    user_id: UUID
    is_push_enabled: bool


async def store_notifications(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    payload: NotificationPayload,
    actor_id: UUID | None,
    excerpt: str,
    created_at: datetime,
) -> list[Delivery]:
    parameters = {
        "user_ids": list(user_ids),
        "category": payload.category,
        "new_payload": payload.model_dump(mode="json"),
        "new_actor_id": actor_id,
        "new_excerpt": excerpt,
        "new_created_at": created_at,
        "new_read_at": None,
    }
    return [Delivery(*row) for row in await session.execute(_select_deliveries(), parameters)]


@cache
def _select_deliveries() -> Executable:
    stored = _build_upsert().returning(Notification.id, Notification.user_id).cte()
    is_opted_out = exists().where(
        NotificationOptOut.user_id == stored.c.user_id,
        NotificationOptOut.category == bindparam("category"),
        NotificationOptOut.channel == NotificationChannel.PUSH,
    )
    return select(stored, ~is_opted_out)


def _build_upsert() -> Insert:
    columns = Notification.__table__.c
    values = {
        name: bindparam(f"new_{name}", type_=columns[name].type) for name in CONTENT_COLUMN_NAMES
    }
    actor_id = values["actor_id"]
    is_reachable_by_actor = and_(
        User.id != actor_id, build_visible_account_condition(User, viewer_id=actor_id)
    )
    rows = (
        select(func.gen_random_uuid(), User.id, *values.values())
        .where(
            User.id == any_(bindparam("user_ids")),
            User.deleted_at.is_(None),
            or_(actor_id.is_(None), is_reachable_by_actor),
        )
        # A fixed order keeps parallel upserts from deadlocking.
        .order_by(User.id)
    )
    statement = insert(Notification).from_select(["id", "user_id", *values], rows)
    return statement.on_conflict_do_update(
        index_elements=[Notification.payload, Notification.user_id],
        set_={name: statement.excluded[name] for name in values},
    )
