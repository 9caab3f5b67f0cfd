from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.channels.models import Channel
from sonnenplatz.database import Base, Entity

MAX_POST_PHOTO_COUNT = 4


class PostStatus(StrEnum):
    PUBLISHED = "published"
    DELETED = "deleted"
    REMOVED = "removed"


class Post(Entity):
    """The first post of a thread or, with a `parent_id`, a reply in it.

    A deleted post stays as a row without text and photos, so that its replies survive.
    """

    __tablename__ = "posts"
    __table_args__ = (
        UniqueConstraint("author_id", "client_id"),
        CheckConstraint(f"cardinality(photo_ids) <= {MAX_POST_PHOTO_COUNT}", name="photo_count"),
        CheckConstraint(
            "(deleted_at IS NOT NULL) = (text = '' AND cardinality(photo_ids) = 0)",
            name="empty_when_deleted",
        ),
        CheckConstraint("quoted_id IS NULL OR parent_id IS NOT NULL", name="quote_needs_parent"),
        Index(
            "ix_posts_threads",
            "channel_id",
            "created_at",
            "id",
            postgresql_where=sql_text("parent_id IS NULL"),
        ),
        Index(
            "ix_posts_replies",
            "parent_id",
            "created_at",
            "id",
            postgresql_where=sql_text("parent_id IS NOT NULL"),
        ),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id"))
    author_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    # Always the first post of the thread: replies do not nest.
    parent_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))
    # The earlier reply of the same thread that this reply answers.
    quoted_id: Mapped[UUID | None] = mapped_column(ForeignKey("posts.id"))

    text: Mapped[str]
    # In display order. Each id holds one reference to its media row.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), default=list)

    edited_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]
    # A moderator's measure. The content stays, so that the removal can be undone.
    removed_at: Mapped[datetime | None]

    author: Mapped[User] = relationship(lazy="raise")
    channel: Mapped[Channel] = relationship(lazy="raise")

    @property
    def status(self) -> PostStatus:
        if self.deleted_at is not None or self.author.is_deleted:
            return PostStatus.DELETED
        return PostStatus.PUBLISHED if self.removed_at is None else PostStatus.REMOVED


class ChannelFollow(Base):
    """A user follows a channel. Its threads created after `read_until` count as new."""

    __tablename__ = "channel_follows"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    channel_id: Mapped[UUID] = mapped_column(
        ForeignKey("channels.id", ondelete="CASCADE"), primary_key=True
    )
    read_until: Mapped[datetime]
