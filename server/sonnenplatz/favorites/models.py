from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.database import Entity
from sonnenplatz.listings.models import Listing


class Favorite(Entity):
    __tablename__ = "favorites"
    __table_args__ = (
        UniqueConstraint("listing_id", "user_id"),
        Index(None, "user_id", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    listing_id: Mapped[UUID] = mapped_column(ForeignKey("listings.id", ondelete="CASCADE"))

    listing: Mapped[Listing] = relationship(lazy="raise")
