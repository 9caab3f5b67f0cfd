"""Writes conversations and messages. The caller has checked the permission to do so."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import DateTime, Select, Update, and_, bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.chat.models import Conversation, ConversationMember, Message
from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import Listing

UNREAD_MAIL_DELAY = timedelta(minutes=10)


def select_conversations_for_update() -> Select[Conversation]:
    """Lock the selected conversations, which serialises sending and reading in each."""
    return (
        select(Conversation)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )


async def insert_conversation(
    session: AsyncSession, *, listing: Listing, buyer_id: UUID
) -> Conversation:
    """Create and lock the conversation, or lock the one that a parallel transaction created."""
    now = get_current_time()
    key = {"listing_id": listing.id, "buyer_id": buyer_id}
    inserted_id = await session.scalar(
        insert(Conversation)
        .values(**key, seller_id=listing.seller_id, last_message_at=now)
        .on_conflict_do_nothing()
        .returning(Conversation.id)
    )
    if inserted_id:
        session.add_all(
            ConversationMember(
                conversation_id=inserted_id,
                user_id=user_id,
                partner_id=partner_id,
                last_message_at=now,
            )
            for user_id, partner_id in [
                (buyer_id, listing.seller_id),
                (listing.seller_id, buyer_id),
            ]
        )
    return (await session.scalars(select_conversations_for_update().filter_by(**key))).one()


async def append_message(
    session: AsyncSession, *, conversation: Conversation, message: Message, sent_at: datetime
) -> None:
    """Store `message` as the last one of the locked `conversation`, unread by its recipient."""
    conversation.last_sequence += 1
    conversation.last_message_at = sent_at
    message.conversation_id = conversation.id
    message.sequence = conversation.last_sequence
    message.created_at = sent_at
    session.add(message)
    await session.execute(
        _update_members(),
        {"target_id": conversation.id, "sender_id": message.sender_id, "sent_at": sent_at},
    )


@cache
def _update_members() -> Update:
    sent_at = bindparam("sent_at", type_=DateTime(timezone=True))
    is_recipient = ConversationMember.partner_id == bindparam("sender_id")
    is_first_unread = and_(is_recipient, ConversationMember.unread_count == 0)
    return (
        update(ConversationMember)
        .where(ConversationMember.conversation_id == bindparam("target_id"))
        .values(
            last_message_at=sent_at,
            unread_count=ConversationMember.unread_count + case((is_recipient, 1), else_=0),
            mail_due_at=case(
                (is_first_unread, sent_at + UNREAD_MAIL_DELAY), else_=ConversationMember.mail_due_at
            ),
        )
        # The statements that read members reload them.
        .execution_options(synchronize_session=False)
    )


async def mark_messages_read(
    session: AsyncSession,
    *,
    conversation: Conversation,
    reader_id: UUID,
    sequence: int,
    read_at: datetime,
) -> None:
    """Mark the messages that `reader_id` received up to `sequence` as read.

    `conversation` must be locked.
    """
    read_ids = await session.scalars(
        update(Message)
        .where(
            Message.conversation_id == conversation.id,
            Message.sender_id != reader_id,
            Message.sequence <= sequence,
            Message.read_at.is_(None),
        )
        .values(read_at=read_at)
        .returning(Message.id)
    )
    read_count = len(read_ids.all())
    if read_count:
        remaining_count = ConversationMember.unread_count - read_count
        await session.execute(
            update(ConversationMember)
            .filter_by(conversation_id=conversation.id, user_id=reader_id)
            .values(
                unread_count=remaining_count,
                mail_due_at=case((remaining_count > 0, read_at + UNREAD_MAIL_DELAY)),
            )
        )
