"""Gives the demo users the notifications that their activity would have caused."""

from datetime import datetime, timedelta

from sqlalchemy import Uuid, select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload

from dev.seed.chat import get_partner_id
from dev.seed.context import SeedContext
from sonnenplatz.accounts.models import User
from sonnenplatz.chat.models import Conversation, Message
from sonnenplatz.clock import get_current_time
from sonnenplatz.community.models import Post
from sonnenplatz.listings.models import Listing
from sonnenplatz.notifications.models import Notification
from sonnenplatz.notifications.payloads import (
    ChatPayload,
    NotificationPayload,
    PostReplyPayload,
    VerificationDecisionPayload,
)
from sonnenplatz.notifications.service import notify_user

MAX_UNREAD_AGE = timedelta(days=2)


async def seed_notifications(context: SeedContext) -> None:
    await notify_about_unread_messages(context.session)
    await notify_about_replies(context)
    await notify_about_verification(context)
    await backdate_sale_notifications(context.session)
    await context.session.execute(
        update(Notification)
        .where(Notification.created_at < get_current_time() - MAX_UNREAD_AGE)
        .values(read_at=Notification.created_at)
    )


async def notify_about_unread_messages(session: AsyncSession) -> None:
    rows = await session.execute(
        select(Message, Conversation, User)
        .join(Conversation, Conversation.id == Message.conversation_id)
        .join(User, User.id == Message.sender_id)
        .where(Message.read_at.is_(None))
        .order_by(Message.created_at)
    )
    for message, conversation, sender in rows:
        payload = ChatPayload(conversation_id=conversation.id)
        recipient_id = get_partner_id(conversation, sender.id)
        await notify_user(
            session, user_id=recipient_id, payload=payload, actor=sender, excerpt=message.text
        )
        await backdate_notification(session, payload, message.created_at)


async def notify_about_replies(context: SeedContext) -> None:
    session = context.session
    login_ids = [context.users[key].id for key in ["free", "plus", "pro"]]
    parent = aliased(Post)
    rows = await session.execute(
        select(Post, parent)
        .join(parent, parent.id == Post.parent_id)
        .where(parent.author_id.in_(login_ids))
        .options(joinedload(Post.author))
    )
    for reply, post in rows:
        payload = PostReplyPayload(post_id=post.id, reply_id=reply.id)
        await notify_user(
            session, user_id=post.author_id, payload=payload, actor=reply.author, excerpt=reply.text
        )
        await backdate_notification(session, payload, reply.created_at)


async def notify_about_verification(context: SeedContext) -> None:
    payload = VerificationDecisionPayload(status="approved")
    await notify_user(context.session, user_id=context.users["pro"].id, payload=payload)
    await backdate_notification(context.session, payload, get_current_time() - timedelta(days=40))


async def backdate_notification(
    session: AsyncSession, payload: NotificationPayload, created_at: datetime
) -> None:
    has_payload = Notification.payload == payload.model_dump(mode="json")
    await session.execute(update(Notification).where(has_payload).values(created_at=created_at))


async def backdate_sale_notifications(session: AsyncSession) -> None:
    listing_id = Notification.payload["listingId"].astext.cast(Uuid)
    await session.execute(
        update(Notification)
        .where(Listing.id == listing_id, Listing.sold_at.is_not(None))
        .values(created_at=Listing.sold_at)
    )
