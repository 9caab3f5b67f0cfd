"""How other domains reach a user. Blocks and the user's settings are applied here."""

from collections.abc import Collection, Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Select, any_, bindparam, delete, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mails import queue_notification_mail
from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.visibility import VIEWER_ID, build_visible_account_condition
from sonnenplatz.clock import get_current_time
from sonnenplatz.mail.service import MailContent
from sonnenplatz.notifications.inbox import mark_notifications_read
from sonnenplatz.notifications.links import build_notification_url
from sonnenplatz.notifications.models import Notification, NotificationChannel
from sonnenplatz.notifications.payloads import NotificationPayload
from sonnenplatz.notifications.schemas import (
    NotificationItem,
    NotificationNewEvent,
    NotificationsClearedEvent,
)
from sonnenplatz.notifications.settings import find_opted_out_user_ids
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
    """Do what `notify_user` does for each of `user_ids`, in three statements."""
    recipient_ids = await find_recipient_ids(session, user_ids=user_ids, actor=actor)
    if not recipient_ids:
        return
    notifications = await store_notifications(
        session, user_ids=recipient_ids, payload=payload, actor=actor, excerpt=excerpt
    )
    opted_out_ids = await find_opted_out_user_ids(
        session, user_ids=recipient_ids, category=payload.category, channel=NotificationChannel.PUSH
    )
    for notification in notifications:
        item = NotificationItem(
            id=notification.id,
            payload=payload,
            actor=UserSummary.model_validate(actor) if actor else None,
            excerpt=notification.excerpt,
            created_at=notification.created_at,
            read_at=None,
        )
        event = NotificationNewEvent(
            notification=item, is_push_enabled=notification.user_id not in opted_out_ids
        )
        emit_to_user(session, user_id=notification.user_id, event=event)


async def send_notification_mail(
    session: AsyncSession, *, user: User, payload: NotificationPayload, content: MailContent
) -> None:
    """Mail `content` to the confirmed address of `user`, unless they switched its category off.

    The button, if `content` has a label for one, opens the screen of `payload`.
    """
    opted_out_ids = await find_opted_out_user_ids(
        session, user_ids=[user.id], category=payload.category, channel=NotificationChannel.MAIL
    )
    if user.id not in opted_out_ids:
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


async def find_recipient_ids(
    session: AsyncSession, *, user_ids: Collection[UUID], actor: User | None
) -> Sequence[UUID]:
    statement = select_recipient_ids(has_actor=actor is not None)
    parameters = {"user_ids": list(user_ids), "viewer_id": actor.id if actor else None}
    return (await session.scalars(statement, parameters)).all()


@cache
def select_recipient_ids(*, has_actor: bool) -> Select[UUID]:
    statement = select(User.id).where(
        User.id == any_(bindparam("user_ids")), User.deleted_at.is_(None)
    )
    if has_actor:
        statement = statement.where(
            User.id != VIEWER_ID, build_visible_account_condition(User, viewer_id=VIEWER_ID)
        )
    # A fixed order keeps parallel upserts from deadlocking.
    return statement.order_by(User.id)


async def store_notifications(
    session: AsyncSession,
    *,
    user_ids: Sequence[UUID],
    payload: NotificationPayload,
    actor: User | None,
    excerpt: str,
) -> Sequence[Notification]:
    values = {
        "payload": payload.model_dump(mode="json"),
        "actor_id": actor.id if actor else None,
        "excerpt": shorten_excerpt(excerpt),
        "created_at": get_current_time(),
        "read_at": None,
    }
    notifications = await session.scalars(
        build_upsert(tuple(values)), [{"user_id": user_id, **values} for user_id in user_ids]
    )
    return notifications.all()


@cache
def build_upsert(column_names: tuple[str, ...]) -> Executable:
    statement = insert(Notification)
    upsert = statement.on_conflict_do_update(
        index_elements=[Notification.payload, Notification.user_id],
        set_={name: statement.excluded[name] for name in column_names},
    )
    return upsert.returning(Notification).execution_options(populate_existing=True)


def shorten_excerpt(text: str) -> str:
    line = " ".join(text.split())
    return line if len(line) <= MAX_EXCERPT_LENGTH else f"{line[: MAX_EXCERPT_LENGTH - 1]}…"
