from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.database import Entity


class SubscriptionSource(StrEnum):
    STORE = "store"
    OPERATOR = "operator"


class Subscription(Entity):
    """A user's right to a paid tier until `expires_at`. Each source holds one per user."""

    __tablename__ = "subscriptions"
    __table_args__ = (
        UniqueConstraint("user_id", "source"),
        CheckConstraint("tier <> 'free'", name="paid_tier"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    source: Mapped[SubscriptionSource]
    tier: Mapped[Tier]
    expires_at: Mapped[datetime]
