from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Double,
    ForeignKey,
    Grouping,
    Index,
    Text,
    UniqueConstraint,
    Uuid,
    cast,
    func,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY, array
from sqlalchemy.orm import Mapped, mapped_column, query_expression, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import Entity
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import Species, SpeciesGroup

MAX_PRICE_CENTS = 100_000_000
BOOST_DURATION = timedelta(hours=72)

ACTIVE_ROWS = "status = 'active' AND deleted_at IS NULL"
# A removed listing counts as open, so that undoing the removal cannot list an animal twice.
OPEN_LINKED_ROWS = "animal_id IS NOT NULL AND sold_at IS NULL AND deleted_at IS NULL"
FILTER_COLUMNS = (
    "id",
    "seller_id",
    "kind",
    "species_group",
    "accessory_category",
    "sex",
    "price_cents",
    "lat",
    "lng",
    "published_at",
    "featured_until",
)


class ListingKind(StrEnum):
    ANIMAL = "animal"
    ACCESSORY = "accessory"


class AccessoryCategory(StrEnum):
    TERRARIUM = "terrarium"
    LIGHTING_HEATING = "lighting_heating"
    FOOD = "food"
    DECORATION = "decoration"
    OTHER = "other"


class ListingStatus(StrEnum):
    """`removed` is a moderator's measure. A seller's deletion leaves the status unchanged."""

    DRAFT = "draft"
    ACTIVE = "active"
    PAUSED = "paused"
    SOLD = "sold"
    REMOVED = "removed"


class PauseReason(StrEnum):
    MANUAL = "manual"
    VACATION = "vacation"
    QUOTA = "quota"


def build_feed_index(name: str, *key_columns: str, predicate: str = ACTIVE_ROWS) -> Index:
    """Return an index from which the feed can filter without reading the table."""
    return Index(
        f"ix_listings_feed_{name}",
        *key_columns,
        postgresql_include=[column for column in FILTER_COLUMNS if column not in key_columns],
        postgresql_where=text(predicate),
    )


class Listing(Entity):
    """An animal or accessory on offer. It may be incomplete until it is first published."""

    __tablename__ = "listings"
    __table_args__ = (
        UniqueConstraint("seller_id", "client_id"),
        CheckConstraint(f"price_cents BETWEEN 0 AND {MAX_PRICE_CENTS}", name="price_range"),
        CheckConstraint(
            "CASE kind WHEN 'animal' THEN accessory_category IS NULL ELSE num_nonnulls("
            "species_id, subspecies, morph, sex, birth_date, certificate_number, animal_id"
            ") = 0 END",
            name="fields_match_kind",
        ),
        CheckConstraint(
            "(birth_date IS NULL) = (birth_date_precision IS NULL)", name="birth_date_has_precision"
        ),
        CheckConstraint(
            "status = 'removed' OR (status = 'draft') = (published_at IS NULL)",
            name="published_unless_draft",
        ),
        CheckConstraint(
            "published_at IS NULL OR deleted_at IS NOT NULL"
            " OR (title <> '' AND price_cents IS NOT NULL"
            " AND (accessory_category IS NOT NULL OR num_nulls(species_id, sex) = 0))",
            name="complete_when_published",
        ),
        # A removed listing keeps its other columns, so that the removal can be undone.
        CheckConstraint(
            "status = 'removed' OR (status = 'paused') = (pause_reason IS NOT NULL)",
            name="paused_has_reason",
        ),
        CheckConstraint(
            "status = 'removed' OR (status = 'sold') = (sold_at IS NOT NULL)", name="sold_has_time"
        ),
        CheckConstraint(
            "buyer_id IS NULL OR (sold_at IS NOT NULL AND buyer_id <> seller_id)",
            name="buyer_needs_sale",
        ),
        Index(None, "seller_id", "created_at", "id"),
        Index(None, "seller_id", "status", "created_at", "id"),
        Index(None, "buyer_id", "sold_at", "id", postgresql_where=text("buyer_id IS NOT NULL")),
        Index(None, "animal_id", postgresql_where=text("animal_id IS NOT NULL")),
        Index(None, "source_animal_id", postgresql_where=text("source_animal_id IS NOT NULL")),
        Index(
            "ix_listings_one_open_per_animal",
            "seller_id",
            "animal_id",
            unique=True,
            postgresql_where=text(OPEN_LINKED_ROWS),
        ),
        build_feed_index("newest", "published_at", "id"),
        build_feed_index("species", "species_id", "published_at", "id"),
        build_feed_index("group", "species_group", "published_at", "id"),
        build_feed_index("seller", "seller_id", "published_at", "id"),
        build_feed_index("price", "price_cents", "id"),
        build_feed_index("location", "lat", "lng"),
        build_feed_index("postcode", "postcode", "id"),
        build_feed_index("species_postcode", "species_id", "postcode", "id"),
        build_feed_index(
            "featured",
            "featured_until",
            "id",
            predicate=f"{ACTIVE_ROWS} AND featured_until IS NOT NULL",
        ),
    )

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]

    kind: Mapped[ListingKind]
    title: Mapped[str]
    description: Mapped[str]
    price_cents: Mapped[int | None]
    is_negotiable: Mapped[bool]
    postcode: Mapped[str] = mapped_column(ForeignKey("postcodes.code"))
    # In display order. Each id holds one reference to its media row.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))

    accessory_category: Mapped[AccessoryCategory | None]

    species_id: Mapped[UUID | None] = mapped_column(ForeignKey("species.id"))
    subspecies: Mapped[str | None]
    morph: Mapped[str | None]
    sex: Mapped[Sex | None]
    birth_date: Mapped[date | None]
    birth_date_precision: Mapped[DatePrecision | None]
    # Only the seller may read it.
    certificate_number: Mapped[str | None]
    animal_id: Mapped[UUID | None] = mapped_column(ForeignKey("animals.id", ondelete="SET NULL"))
    # The animal of the listing that this one copies, until the first edit.
    source_animal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("animals.id", ondelete="SET NULL")
    )

    status: Mapped[ListingStatus] = mapped_column(default=ListingStatus.DRAFT)
    pause_reason: Mapped[PauseReason | None]
    is_reserved: Mapped[bool] = mapped_column(default=False)
    # The first publication. Nothing changes it afterwards.
    published_at: Mapped[datetime | None]
    # The time of the last boost plus BOOST_DURATION; the feed derives the start from it.
    featured_until: Mapped[datetime | None]
    buyer_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    sold_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    # Copies that save the feed its joins, written by `content.update_derived_columns`.
    city: Mapped[str]
    lat: Mapped[float] = mapped_column(Double)
    lng: Mapped[float] = mapped_column(Double)
    species_group: Mapped[SpeciesGroup | None]
    search_text: Mapped[str]

    seller: Mapped[User] = relationship(foreign_keys=seller_id, lazy="raise")
    species: Mapped[Species | None] = relationship(lazy="raise")

    # Loaded only for a page of the seller's own listings.
    conversation_count: Mapped[int] = query_expression()

    @property
    def is_featured(self) -> bool:
        is_boosted = self.featured_until is not None and self.featured_until > get_current_time()
        return is_boosted and self.status == ListingStatus.ACTIVE

    @property
    def public_title(self) -> str:
        """The title in chats, favorites and purchases, which outlive a moderator's removal."""
        return "" if self.status == ListingStatus.REMOVED else self.title

    @property
    def cover_photo_id(self) -> UUID | None:
        return (
            self.photo_ids[0] if self.photo_ids and self.status != ListingStatus.REMOVED else None
        )


# The substrings of one and two characters: "abc" becomes "a a ab b bc c c".
SHORT_SUBSTRINGS = func.string_to_array(
    func.regexp_replace(Listing.search_text, ".", r"\& \& \&", "g"), " ", type_=ARRAY(Text)
)
# With these, the search index alone shows that a common word has no match in a category.
CATEGORY_VALUES = array(
    cast(column, Text)
    for column in (
        Listing.kind,
        Listing.species_group,
        Listing.species_id,
        Listing.accessory_category,
        Listing.sex,
    )
)

Index(
    "ix_listings_feed_search",
    Listing.search_text,
    SHORT_SUBSTRINGS,
    Grouping(CATEGORY_VALUES),
    postgresql_using="gin",
    postgresql_ops={"search_text": "gin_trgm_ops"},
    postgresql_where=text(ACTIVE_ROWS),
)


class Boost(Entity):
    """One use of a seller's monthly allowance. It still counts after its listing is erased."""

    __tablename__ = "boosts"
    __table_args__ = (Index(None, "seller_id", "created_at"),)

    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    listing_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("listings.id", ondelete="SET NULL"), index=True
    )
