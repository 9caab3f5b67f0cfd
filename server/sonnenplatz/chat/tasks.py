from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.chat.mails import build_unread_message_mail
from sonnenplatz.chat.memberships import get_membership
from sonnenplatz.chat.models import Conversation, ConversationMember
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.notifications.payloads import ChatPayload
from sonnenplatz.notifications.service import send_notification_mail
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task


@register_task(period=timedelta(minutes=1))
async def send_unread_message_mails(resources: Resources) -> None:
    """Mail each member whose mail is due. Only reading makes another one due."""
    while True:
        async with open_transaction(resources) as session:
            member = await _lock_next_due_member(session)
            if member is None:
                return
            member.mail_due_at = None
            await _send_unread_message_mail(session, member)


async def _lock_next_due_member(session: AsyncSession) -> ConversationMember | None:
    members = await session.scalars(
        select(ConversationMember)
        .where(ConversationMember.mail_due_at <= get_current_time())
        .options(
            joinedload(ConversationMember.user),
            joinedload(ConversationMember.partner),
            joinedload(ConversationMember.conversation).joinedload(Conversation.listing),
        )
        .order_by(ConversationMember.mail_due_at)
        .limit(1)
        .with_for_update(of=ConversationMember, skip_locked=True)
    )
    return members.first()


async def _send_unread_message_mail(session: AsyncSession, member: ConversationMember) -> None:
    membership = await get_membership(
        session, user_id=member.user_id, conversation_id=member.conversation_id
    )
    if membership.restriction:
        return
    content = build_unread_message_mail(
        member.user.language,
        sender_name=member.partner.display_name,
        listing_title=member.conversation.listing.public_title,
    )
    payload = ChatPayload(conversation_id=member.conversation_id)
    await send_notification_mail(session, user=member.user, payload=payload, content=content)
