from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy import text as sql_text
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Entity
from sonnenplatz.listings.models import Listing


class ChatRestriction(StrEnum):
    """Why a conversation is read-only."""

    BLOCKED_BY_VIEWER = "blocked_by_viewer"
    BLOCKED_BY_PARTNER = "blocked_by_partner"
    PARTNER_DELETED = "partner_deleted"
    PARTNER_SUSPENDED = "partner_suspended"


class Conversation(Entity):
    """The messages of one buyer and the seller about a listing. The first message creates it."""

    __tablename__ = "conversations"
    __table_args__ = (
        UniqueConstraint("listing_id", "buyer_id"),
        CheckConstraint("buyer_id <> seller_id", name="distinct_users"),
        Index(None, "listing_id", "last_message_at", "id"),
    )

    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id"))
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_message_at: Mapped[datetime]
    last_sequence: Mapped[int] = mapped_column(default=0)

    listing: Mapped[Listing] = relationship(lazy="raise")
    buyer: Mapped[User] = relationship(foreign_keys=buyer_id, lazy="raise")
    last_message: Mapped["Message"] = relationship(
        primaryjoin="and_(Message.conversation_id == Conversation.id,"
        " Message.sequence == Conversation.last_sequence)",
        viewonly=True,
        lazy="raise",
    )


class ConversationMember(Entity):
    """One user's side of a conversation, so that one index serves their thread list."""

    __tablename__ = "conversation_members"
    __table_args__ = (
        UniqueConstraint("conversation_id", "user_id"),
        CheckConstraint("unread_count >= 0", name="unread_count_not_negative"),
        Index(None, "user_id", "last_message_at", "id"),
        Index(None, "user_id", "partner_id"),
        Index(
            "ix_conversation_members_unread",
            "user_id",
            postgresql_where=sql_text("unread_count > 0"),
        ),
        Index(None, "mail_due_at", postgresql_where=sql_text("mail_due_at IS NOT NULL")),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    last_message_at: Mapped[datetime]
    unread_count: Mapped[int] = mapped_column(default=0)
    # Set by the first unread message; cleared by reading or by sending the mail.
    mail_due_at: Mapped[datetime | None]

    conversation: Mapped[Conversation] = relationship(lazy="raise")
    user: Mapped[User] = relationship(foreign_keys=user_id, lazy="raise")
    partner: Mapped[User] = relationship(foreign_keys=partner_id, lazy="raise")

    # Loaded by the statements in `conversations`.
    restriction: Mapped[ChatRestriction | None] = query_expression()
    is_listing_viewable: Mapped[bool] = query_expression()


class Message(Entity):
    """`sequence` numbers the messages of a conversation from 1, without gaps."""

    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("conversation_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(
            "ix_messages_unread", "conversation_id", postgresql_where=sql_text("read_at IS NULL")
        ),
    )

    conversation_id: Mapped[UUID] = mapped_column(
        ForeignKey("conversations.id", ondelete="CASCADE")
    )
    sequence: Mapped[int]
    sender_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    text: Mapped[str]
    # Holds one reference to its media row.
    image_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    read_at: Mapped[datetime | None]
    # A moderator's measure. Responses omit the content, which stays so that it can be undone.
    removed_at: Mapped[datetime | None]
