from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.tiers import TIER_LIMITS, Tier, TierLimits
from sonnenplatz.database import Entity
from sonnenplatz.languages import Language


class Role(StrEnum):
    USER = "user"
    MODERATOR = "moderator"


class SellerType(StrEnum):
    PRIVATE = "private"
    COMMERCIAL = "commercial"


class MailTokenPurpose(StrEnum):
    EMAIL_CONFIRMATION = "email_confirmation"
    EMAIL_CHANGE = "email_change"
    PASSWORD_RESET = "password_reset"  # noqa: S105


class User(Entity):
    """An account. A deleted account stays as a row without e-mail, password and postcode."""

    __tablename__ = "users"
    __table_args__ = (
        CheckConstraint(
            "deleted_at IS NOT NULL OR num_nulls(email, password_hash, postcode) = 0",
            name="complete_unless_deleted",
        ),
        Index("ix_users_paying", "id", "tier", postgresql_where=text("tier <> 'free'")),
        Index(None, "deleted_at", postgresql_where=text("deleted_at IS NOT NULL")),
    )

    email: Mapped[str | None] = mapped_column(unique=True)
    # Replaces `email` once its link is confirmed.
    pending_email: Mapped[str | None]
    password_hash: Mapped[str | None]
    display_name: Mapped[str]
    postcode: Mapped[str | None] = mapped_column(ForeignKey("postcodes.code"))
    language: Mapped[Language] = mapped_column(default=Language.GERMAN)
    role: Mapped[Role] = mapped_column(default=Role.USER)
    tier: Mapped[Tier] = mapped_column(default=Tier.FREE)
    verified: Mapped[bool] = mapped_column(default=False)
    vacation: Mapped[bool] = mapped_column(default=False)
    rating_count: Mapped[int] = mapped_column(default=0)
    rating_sum: Mapped[int] = mapped_column(default=0)

    avatar_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL", use_alter=True), index=True
    )
    bio: Mapped[str] = mapped_column(default="")
    seller_type: Mapped[SellerType] = mapped_column(default=SellerType.PRIVATE)
    imprint: Mapped[str] = mapped_column(default="")
    is_shown_on_map: Mapped[bool] = mapped_column(default=False)

    consent_version: Mapped[str]
    consent_accepted_at: Mapped[datetime]
    email_confirmed_at: Mapped[datetime | None]
    adult_confirmed_at: Mapped[datetime | None]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def limits(self) -> TierLimits:
        return TIER_LIMITS[self.tier]

    @property
    def rating_avg(self) -> float | None:
        return self.rating_sum / self.rating_count if self.rating_count else None

    @property
    def is_email_confirmed(self) -> bool:
        return self.email_confirmed_at is not None

    @property
    def is_adult_confirmed(self) -> bool:
        return self.adult_confirmed_at is not None

    @property
    def is_deleted(self) -> bool:
        return self.deleted_at is not None


class SignIn(Entity):
    """One signed-in device. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "sign_ins"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    refresh_count: Mapped[int] = mapped_column(default=0)
    expires_at: Mapped[datetime] = mapped_column(index=True)

    user: Mapped[User] = relationship(lazy="raise")


class MailToken(Entity):
    """The hash of a single-use token that was mailed to `email`."""

    __tablename__ = "mail_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    purpose: Mapped[MailTokenPurpose]
    email: Mapped[str]
    token_hash: Mapped[str] = mapped_column(unique=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
