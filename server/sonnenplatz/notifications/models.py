from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Base, Entity
from sonnenplatz.notifications.payloads import NotificationCategory


class NotificationChannel(StrEnum):
    PUSH = "push"
    MAIL = "mail"


class Notification(Entity):
    __tablename__ = "notifications"
    __table_args__ = (
        UniqueConstraint("payload", "user_id"),
        Index("ix_notifications_inbox", "user_id", "created_at", "id"),
        Index("ix_notifications_unread", "user_id", postgresql_where=text("read_at IS NULL")),
        Index("ix_notifications_created_at", "created_at"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    actor_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    payload: Mapped[dict[str, Any]] = mapped_column(JSONB)
    excerpt: Mapped[str]
    read_at: Mapped[datetime | None]

    actor: Mapped[User | None] = relationship(foreign_keys=actor_id, lazy="raise")


class NotificationOptOut(Base):
    """A channel that a user switched off for a category. Without a row, the channel is on."""

    __tablename__ = "notification_opt_outs"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    category: Mapped[NotificationCategory] = mapped_column(primary_key=True)
    channel: Mapped[NotificationChannel] = mapped_column(primary_key=True)
