from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationInfo, field_validator

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.animals.schemas import PedigreeAnimal
from sonnenplatz.birth_dates import MIN_BIRTH_DATE, DatePrecision
from sonnenplatz.geo.schemas import PostcodeText
from sonnenplatz.listings.actions import ListingAction
from sonnenplatz.listings.models import (
    MAX_PRICE_CENTS,
    AccessoryCategory,
    ListingKind,
    ListingStatus,
    PauseReason,
)
from sonnenplatz.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from sonnenplatz.schemas import ApiModel, LongText, OptionalShortText, ShortText
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import ReproductionMode, SpeciesGroup
from sonnenplatz.species.protection import Protection
from sonnenplatz.species.schemas import SpeciesSummary

# Above every tier's photo limit, so that exceeding that limit gets its own error.
MAX_PHOTO_IDS = 50
MIN_RADIUS_KM = 10
MAX_RADIUS_KM = 500

PriceCents = Annotated[int, Field(ge=0, le=MAX_PRICE_CENTS)]


class ListingContent(ApiModel):
    """Fields of the other kind are dropped. A null `postcode` means the seller's."""

    kind: ListingKind = ListingKind.ANIMAL
    title: ShortText = ""
    description: LongText = ""
    price_cents: PriceCents | None = None
    is_negotiable: bool = False
    postcode: PostcodeText | None = None
    photo_ids: list[UUID] = Field(default=[], max_length=MAX_PHOTO_IDS)
    accessory_category: AccessoryCategory | None = None
    species_id: UUID | None = None
    subspecies: OptionalShortText = None
    morph: OptionalShortText = None
    sex: Sex | None = None
    birth_date: Annotated[date, Field(ge=MIN_BIRTH_DATE)] | None = None
    birth_date_precision: DatePrecision | None = None
    certificate_number: OptionalShortText = None
    animal_id: UUID | None = None


class CreateListingRequest(ListingContent):
    client_id: UUID


class UpdateListingRequest(ListingContent):
    """Omitted fields keep their value."""


class CopyListingRequest(ApiModel):
    client_id: UUID


class VacationRequest(ApiModel):
    enabled: bool


class ListingFilter(ApiModel):
    """Without `postcode`, distances and the radius start at the viewer's postcode."""

    query: ShortText = ""
    kind: ListingKind | None = None
    groups: list[SpeciesGroup] = Field(default=[], alias="group", max_length=len(SpeciesGroup))
    species_id: UUID | None = None
    sex: Sex | None = None
    accessory_category: AccessoryCategory | None = None
    seller_id: UUID | None = None
    min_price_cents: PriceCents | None = None
    max_price_cents: PriceCents | None = None
    postcode: PostcodeText | None = None
    radius_km: Annotated[int, Field(ge=MIN_RADIUS_KM, le=MAX_RADIUS_KM)] | None = None

    @field_validator("max_price_cents")
    @classmethod
    def check_price_order(cls, maximum: int | None, info: ValidationInfo) -> int | None:
        minimum = info.data.get("min_price_cents")
        if minimum is not None and maximum is not None and maximum < minimum:
            raise ValueError(f"maxPriceCents {maximum} is below minPriceCents {minimum}")
        return maximum


class ListingSort(StrEnum):
    NEWEST = "newest"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"
    DISTANCE = "distance"


class FeedRequest(ListingFilter):
    # FastAPI accepts no other query parameters beside a model, so `PageDependency` is not used.
    sort: ListingSort = ListingSort.NEWEST
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class ListingCount(ApiModel):
    """With `isCapped`, more than `count` listings match."""

    count: int
    is_capped: bool


class ListingSummary(ApiModel):
    """The fields that every view of a listing shares. Only a draft can lack a price."""

    id: UUID
    kind: ListingKind
    title: str
    species: SpeciesSummary | None
    sex: Sex | None
    accessory_category: AccessoryCategory | None
    price_cents: int | None
    is_negotiable: bool
    is_reserved: bool
    is_featured: bool
    postcode: str
    city: str
    published_at: datetime | None


class ListingCard(ListingSummary):
    """An active listing in the feed."""

    price_cents: int
    published_at: datetime
    cover_photo_id: UUID | None
    distance_km: float
    is_seller_verified: bool
    is_own: bool


class ListingAttributes(ListingSummary):
    """The stored fields that every viewer of a listing may read."""

    seller_id: UUID
    status: ListingStatus
    description: str
    photo_ids: list[UUID]
    species_id: UUID | None
    subspecies: str | None
    morph: str | None
    birth_date: date | None
    birth_date_precision: DatePrecision | None
    animal_id: UUID | None
    lat: float
    lng: float
    featured_until: datetime | None
    sold_at: datetime | None
    created_at: datetime


class ListingOwnerDetails(ApiModel):
    """What only the seller reads. A tier limit or a vacation can still refuse an action."""

    actions: list[ListingAction]
    certificate_number: str | None
    pause_reason: PauseReason | None
    buyer_id: UUID | None
    source_animal_id: UUID | None


class OwnListing(ListingAttributes):
    owner_details: ListingOwnerDetails
    conversation_count: int


class ListingDetail(ListingAttributes):
    seller: UserSummary
    protection: Protection | None
    reproduction_mode: ReproductionMode | None
    pedigree: PedigreeAnimal | None
    distance_km: float
    is_own: bool
    owner_details: ListingOwnerDetails | None


class ListedAnimal(ApiModel):
    animal_id: UUID
    listing_id: UUID
    status: ListingStatus


class ListingStatusCounts(ApiModel):
    draft: int = 0
    active: int = 0
    paused: int = 0
    sold: int = 0
    removed: int = 0

    @property
    def quota_used(self) -> int:
        return self.active + self.paused


class OwnListingsSummary(ApiModel):
    """A null `quotaLimit` means unlimited. `boostsResetAt` is a date in Europe/Berlin."""

    counts: ListingStatusCounts
    quota_used: int
    quota_limit: int | None
    boosts_left: int
    boosts_per_month: int
    boosts_reset_at: date
    vacation: bool
