from functools import cache
from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, func, or_, select, type_coerce, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.blocks.visibility import VIEWER_ID, ViewerId, build_visible_user_condition
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError
from sonnenplatz.notifications.models import Notification
from sonnenplatz.notifications.schemas import NotificationItem, NotificationsClearedEvent
from sonnenplatz.pagination import Page, PagedStatement, PageRequest
from sonnenplatz.realtime.server import emit_to_user

MAX_UNREAD_COUNT = 100


def select_visible_notifications(user_id: ViewerId) -> Select[Notification]:
    return select(Notification).where(
        Notification.user_id == user_id,
        or_(
            Notification.actor_id.is_(None),
            build_visible_user_condition(
                type_coerce(Notification.actor_id, Uuid()), viewer_id=user_id
            ),
        ),
    )


@cache
def build_notification_pages() -> PagedStatement[Notification]:
    return PagedStatement(
        select_visible_notifications(VIEWER_ID).options(joinedload(Notification.actor)),
        timestamp_column=Notification.created_at,
        id_column=Notification.id,
    )


async def list_notifications(
    session: AsyncSession, *, user_id: UUID, page: PageRequest
) -> Page[NotificationItem]:
    notifications, next_cursor = await build_notification_pages().fetch_page(
        session, page, viewer_id=user_id
    )
    items = [NotificationItem.model_validate(notification) for notification in notifications]
    return Page(items=items, next_cursor=next_cursor)


async def count_unread_notifications(session: AsyncSession, *, user_id: UUID) -> int:
    """Count up to `MAX_UNREAD_COUNT`, which the badge shows as "99+"."""
    unread_rows = (
        select_visible_notifications(user_id)
        .where(Notification.read_at.is_(None))
        .limit(MAX_UNREAD_COUNT)
    )
    return (await session.scalars(select(func.count()).select_from(unread_rows.subquery()))).one()


async def mark_notification_read(
    session: AsyncSession, *, user_id: UUID, notification_id: UUID
) -> None:
    statement = select(Notification.id).filter_by(id=notification_id, user_id=user_id)
    if await session.scalar(statement) is None:
        raise NotFoundError(f"Notification {notification_id} does not exist")
    await mark_notifications_read(session, Notification.id == notification_id, user_id=user_id)


async def mark_notifications_read(
    session: AsyncSession, *conditions: ColumnElement[bool], user_id: UUID
) -> None:
    statement = (
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), *conditions)
        .values(read_at=get_current_time())
        .returning(Notification.id)
    )
    notification_ids = list(await session.scalars(statement))
    if notification_ids:
        event = NotificationsClearedEvent(notification_ids=notification_ids)
        emit_to_user(session, user_id=user_id, event=event)
