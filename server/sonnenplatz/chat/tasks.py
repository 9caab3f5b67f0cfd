from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.blocks.service import find_block_pairs
from sonnenplatz.chat.models import Conversation, ConversationMember
from sonnenplatz.chat.restrictions import find_restriction
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.languages import Language
from sonnenplatz.mail.service import MailContent
from sonnenplatz.notifications.links import build_notification_url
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
            await _mail_member(session, member)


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


async def _mail_member(session: AsyncSession, member: ConversationMember) -> None:
    block_pairs = await find_block_pairs(
        session, user_id=member.user_id, other_user_ids=[member.partner_id]
    )
    if find_restriction(viewer_id=member.user_id, partner=member.partner, block_pairs=block_pairs):
        return
    content = _build_mail(
        member.user.language,
        sender_name=member.partner.display_name,
        listing_title=member.conversation.listing.title,
    )
    payload = ChatPayload(conversation_id=member.conversation_id)
    await send_notification_mail(
        session,
        user=member.user,
        category=payload.category,
        content=content,
        button_url=build_notification_url(session, payload),
    )


def _build_mail(language: Language, *, sender_name: str, listing_title: str) -> MailContent:
    """Omit the message itself, which would arrive without its safety note."""
    if language == Language.ENGLISH:
        return MailContent(
            subject=f"New message from {sender_name}",
            heading="You have a new message",
            paragraphs=[f"{sender_name} wrote to you about “{listing_title}”."],
            button_label="Read the message",
            footnote="You can turn these e-mails off in the app's notification settings.",
        )
    return MailContent(
        subject=f"Neue Nachricht von {sender_name}",
        heading="Du hast eine neue Nachricht",
        paragraphs=[f"{sender_name} hat dir zu „{listing_title}“ geschrieben."],
        button_label="Nachricht lesen",
        footnote="Diese E-Mails kannst du in deinem Konto unter „Mitteilungen“ abschalten.",
    )
