"""Writes conversations and messages. The caller has checked the permission to do so."""

from datetime import datetime, timedelta
from functools import cache
from uuid import UUID, uuid4

from sqlalchemy import Select, Update, and_, bindparam, case, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sonnenplatz.chat.models import Conversation, ConversationMember, Message
from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import Listing

UNREAD_MAIL_DELAY = timedelta(minutes=10)

# The parameters of a new message. In an INSERT or UPDATE, SQLAlchemy reserves the column names.
NEW_VALUES = {
    column.name: bindparam(f"new_{column.name}", type_=column.type)
    for column in Message.__table__.c
    if column.name not in {"sequence", "read_at", "removed_at"}
}


async def insert_conversation(
    session: AsyncSession, *, listing: Listing, buyer_id: UUID
) -> Conversation:
    """Create the conversation, or return the one that a parallel transaction created."""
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
    return (await session.scalars(select(Conversation).filter_by(**key))).one()


async def append_message(
    session: AsyncSession,
    *,
    conversation_id: UUID,
    sender_id: UUID,
    client_id: UUID,
    text: str,
    image_id: UUID | None,
    sent_at: datetime,
) -> Message:
    """Store the next message of a conversation, unread by its recipient, in one statement."""
    parameters = {
        "new_id": uuid4(),
        "new_conversation_id": conversation_id,
        "new_sender_id": sender_id,
        "new_client_id": client_id,
        "new_text": text,
        "new_image_id": image_id,
        "new_created_at": sent_at,
    }
    return (await session.scalars(_select_inserted_message(), parameters)).one()


@cache
def _select_inserted_message() -> Select[Message]:
    updated_conversation = (
        update(Conversation)
        .where(Conversation.id == NEW_VALUES["conversation_id"])
        .values(
            last_sequence=Conversation.last_sequence + 1, last_message_at=NEW_VALUES["created_at"]
        )
        .returning(Conversation.last_sequence)
        .cte()
    )
    inserted_message = (
        insert(Message)
        .values(**NEW_VALUES, sequence=select(updated_conversation).scalar_subquery())
        .returning(Message)
        .cte()
    )
    return select(aliased(Message, inserted_message)).add_cte(_update_members().cte())


def _update_members() -> Update:
    sent_at = NEW_VALUES["created_at"]
    is_recipient = ConversationMember.partner_id == NEW_VALUES["sender_id"]
    is_first_unread = and_(is_recipient, ConversationMember.unread_count == 0)
    return (
        update(ConversationMember)
        .where(ConversationMember.conversation_id == NEW_VALUES["conversation_id"])
        .values(
            last_message_at=sent_at,
            unread_count=ConversationMember.unread_count + case((is_recipient, 1), else_=0),
            mail_due_at=case(
                (is_first_unread, sent_at + UNREAD_MAIL_DELAY), else_=ConversationMember.mail_due_at
            ),
        )
    )


async def mark_messages_read(
    session: AsyncSession,
    *,
    conversation_id: UUID,
    reader_id: UUID,
    sequence: int,
    read_at: datetime,
) -> None:
    """Mark the messages that `reader_id` received up to `sequence` as read.

    The conversation must be locked.
    """
    read_ids = await session.scalars(
        update(Message)
        .where(
            Message.conversation_id == conversation_id,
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
            .filter_by(conversation_id=conversation_id, user_id=reader_id)
            .values(
                unread_count=remaining_count,
                mail_due_at=case((remaining_count > 0, read_at + UNREAD_MAIL_DELAY)),
            )
        )
