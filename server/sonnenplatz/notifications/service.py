"""How other domains reach a user. Blocks and the user's settings are applied here."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import delete, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mails import queue_notification_mail
from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.clock import get_current_time
from sonnenplatz.mail.service import MailContent
from sonnenplatz.notifications.inbox import mark_notifications_read
from sonnenplatz.notifications.links import build_notification_url
from sonnenplatz.notifications.models import Notification, NotificationChannel, NotificationOptOut
from sonnenplatz.notifications.payloads import NotificationPayload
from sonnenplatz.notifications.schemas import (
    NotificationItem,
    NotificationNewEvent,
    NotificationsClearedEvent,
)
from sonnenplatz.notifications.storage import store_notifications
from sonnenplatz.realtime.server import emit_to_user

MAX_EXCERPT_LENGTH = 140


async def notify_user(
    session: AsyncSession,
    *,
    user_id: UUID,
    payload: NotificationPayload,
    actor: User | None = None,
    excerpt: str = "",
) -> None:
    """Store a notification, and emit it after the commit.

    `actor` is the user who caused it; a block between the two suppresses it. `excerpt` is the text
    under its title. An earlier notification with an equal `payload` is replaced.
    """
    await notify_users(session, user_ids=[user_id], payload=payload, actor=actor, excerpt=excerpt)


async def notify_users(
    session: AsyncSession,
    *,
    user_ids: Collection[UUID],
    payload: NotificationPayload,
    actor: User | None = None,
    excerpt: str = "",
) -> None:
    """Do what `notify_user` does for each of `user_ids`, in one statement."""
    excerpt = shorten_excerpt(excerpt)
    created_at = get_current_time()
    deliveries = await store_notifications(
        session,
        user_ids=user_ids,
        payload=payload,
        actor_id=actor.id if actor else None,
        excerpt=excerpt,
        created_at=created_at,
    )
    for delivery in deliveries:
        item = NotificationItem(
            id=delivery.notification_id,
            payload=payload,
            actor=UserSummary.model_validate(actor) if actor else None,
            excerpt=excerpt,
            created_at=created_at,
            read_at=None,
        )
        event = NotificationNewEvent(notification=item, is_push_enabled=delivery.is_push_enabled)
        emit_to_user(session, user_id=delivery.user_id, event=event)


async def send_notification_mail(
    session: AsyncSession, *, user: User, payload: NotificationPayload, content: MailContent
) -> None:
    """Mail `content` to the confirmed address of `user`, unless they switched its category off.

    The button, if `content` has a label for one, opens the screen of `payload`.
    """
    opt_out_key = (user.id, payload.category, NotificationChannel.MAIL)
    if await session.get(NotificationOptOut, opt_out_key) is None:
        button_url = build_notification_url(session, payload) if content.button_label else None
        queue_notification_mail(session, user=user, content=content, button_url=button_url)


async def mark_payload_read(
    session: AsyncSession, *, user_id: UUID, payload: NotificationPayload
) -> None:
    """Mark the notification about `payload` as read, because its target was read."""
    has_payload = Notification.payload == payload.model_dump(mode="json")
    await mark_notifications_read(session, has_payload, user_id=user_id)


async def update_notification_excerpt(
    session: AsyncSession, *, payload: NotificationPayload, excerpt: str
) -> None:
    """Replace the excerpt of every notification about `payload`, without notifying again."""
    await session.execute(
        update(Notification)
        .where(Notification.payload == payload.model_dump(mode="json"))
        .values(excerpt=shorten_excerpt(excerpt))
    )


async def withdraw_notifications(
    session: AsyncSession, *, payload: NotificationPayload, actor_id: UUID | None = None
) -> None:
    """Delete every user's notification about `payload`, because its target was removed.

    `actor_id` limits it to the notifications that this user caused.
    """
    statement = delete(Notification).where(Notification.payload == payload.model_dump(mode="json"))
    if actor_id:
        statement = statement.where(Notification.actor_id == actor_id)
    deleted_rows = await session.execute(statement.returning(Notification.id, Notification.user_id))
    for notification_id, user_id in deleted_rows:
        event = NotificationsClearedEvent(notification_ids=[notification_id])
        emit_to_user(session, user_id=user_id, event=event)


def shorten_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
