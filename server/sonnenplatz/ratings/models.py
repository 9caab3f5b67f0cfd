from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Entity

MIN_STARS = 1
MAX_STARS = 5


class Rating(Entity):
    """A buyer's rating of the seller of one listing. It outlives the listing and the buyer."""

    __tablename__ = "ratings"
    __table_args__ = (
        UniqueConstraint("buyer_id", "client_id"),
        CheckConstraint(f"stars BETWEEN {MIN_STARS} AND {MAX_STARS}", name="stars_range"),
        CheckConstraint("buyer_id <> seller_id", name="distinct_users"),
        Index(None, "seller_id", "created_at", "id", postgresql_include=["stars", "removed_at"]),
    )

    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), unique=True
    )
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id", ondelete="SET NULL"))
    client_id: Mapped[UUID]
    stars: Mapped[int]
    text: Mapped[str]
    # A moderator's measure. Only `set_rating_removed` changes it.
    removed_at: Mapped[datetime | None]

    buyer: Mapped[User | None] = relationship(foreign_keys=buyer_id, lazy="raise")

    @property
    def is_removed(self) -> bool:
        return self.removed_at is not None
