from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, text
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.database import Base, Entity

PHOTO_CONTENT_TYPE = "image/webp"
PDF_CONTENT_TYPE = "application/pdf"


class MediaPurpose(StrEnum):
    LISTING = "listing"
    ANIMAL = "animal"
    POST = "post"
    EVENT = "event"
    AVATAR = "avatar"
    MESSAGE = "message"
    VERIFICATION = "verification"
    PROOF = "proof"
    EXPORT = "export"


PUBLIC_PURPOSES = {
    MediaPurpose.LISTING,
    MediaPurpose.ANIMAL,
    MediaPurpose.POST,
    MediaPurpose.EVENT,
    MediaPurpose.AVATAR,
}


class MediaSize(StrEnum):
    """A document has only `original`. The `original` of a photo is its `large` size."""

    SMALL = "small"
    MEDIUM = "medium"
    LARGE = "large"
    ORIGINAL = "original"


class Media(Entity):
    """An immutable photo or document. Its row outlives its files, so foreign keys stay valid."""

    __tablename__ = "media"
    __table_args__ = (
        UniqueConstraint("owner_id", "client_id"),
        CheckConstraint("reference_count >= 0", name="reference_count_not_negative"),
        Index(
            "ix_media_unattached",
            "created_at",
            postgresql_where=text("reference_count = 0 AND deleted_at IS NULL"),
        ),
        Index(
            "ix_media_awaiting_erasure",
            "deleted_at",
            postgresql_where=text("deleted_at IS NOT NULL AND erased_at IS NULL"),
        ),
    )

    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID | None]
    purpose: Mapped[MediaPurpose]
    content_type: Mapped[str]
    reference_count: Mapped[int] = mapped_column(default=0)
    # Moderators may read reported media, even from a private chat.
    is_reported: Mapped[bool] = mapped_column(server_default=false())
    # Only moderators may read withheld media.
    is_withheld: Mapped[bool] = mapped_column(server_default=false())
    deleted_at: Mapped[datetime | None]
    erased_at: Mapped[datetime | None]

    @property
    def is_photo(self) -> bool:
        return self.content_type == PHOTO_CONTENT_TYPE

    @property
    def is_public(self) -> bool:
        return self.purpose in PUBLIC_PURPOSES and not self.is_withheld


class MediaGrant(Base):
    """Lets a user other than the owner read private media."""

    __tablename__ = "media_grants"

    media_id: Mapped[UUID] = mapped_column(
        ForeignKey("media.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
