from uuid import UUID

from sqlalchemy import Double, ForeignKey, Index, String, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.database import Entity
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.models import AccessoryCategory, ListingKind
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import Species


class SavedSearch(Entity):
    """A market filter whose new matches notify its user. A null criterion is unset."""

    __tablename__ = "saved_searches"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    query: Mapped[str]
    query_patterns: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The center of the radius. It does not follow a later change of the user's postcode.
    postcode: Mapped[str | None] = mapped_column(ForeignKey("postcodes.code"))

    # The result of `build_filter_parameters`. Each column has the name of its parameter.
    kind: Mapped[ListingKind | None]
    groups: Mapped[list[str] | None] = mapped_column(ARRAY(String))
    species_id: Mapped[UUID | None] = mapped_column(ForeignKey("species.id", ondelete="CASCADE"))
    sex: Mapped[Sex | None]
    accessory_category: Mapped[AccessoryCategory | None]
    min_price_cents: Mapped[int | None]
    max_price_cents: Mapped[int | None]
    radius_km: Mapped[int | None]
    origin_lat: Mapped[float] = mapped_column(Double)
    origin_lng: Mapped[float] = mapped_column(Double)
    min_lat: Mapped[float | None] = mapped_column(Double)
    max_lat: Mapped[float | None] = mapped_column(Double)
    min_lng: Mapped[float | None] = mapped_column(Double)
    max_lng: Mapped[float | None] = mapped_column(Double)

    species: Mapped[Species | None] = relationship(lazy="raise")
    center: Mapped[Postcode | None] = relationship(lazy="raise")

    @property
    def city(self) -> str | None:
        return self.center.city if self.center else None


class ScannedListing(Entity):
    """Marks a listing that has been compared with the saved searches."""

    __tablename__ = "scanned_listings"
    __table_args__ = (Index(None, "created_at"),)

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), unique=True
    )
