from datetime import datetime
from uuid import UUID

from sonnenplatz.listings.models import AccessoryCategory, ListingKind
from sonnenplatz.listings.schemas import ListingFilter
from sonnenplatz.schemas import ApiModel
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import SpeciesGroup
from sonnenplatz.species.schemas import SpeciesSummary


class SaveSearchRequest(ListingFilter):
    """The market's filter. It needs no `clientId`, because equal searches are stored once."""

    seller_id: None = None


class SearchCriteria(ApiModel):
    query: str
    kind: ListingKind | None
    groups: list[SpeciesGroup] | None
    species_id: UUID | None
    sex: Sex | None
    accessory_category: AccessoryCategory | None
    min_price_cents: int | None
    max_price_cents: int | None
    postcode: str | None
    radius_km: int | None


class SavedSearchDetail(SearchCriteria):
    id: UUID
    species: SpeciesSummary | None
    city: str | None
    created_at: datetime


class SavedSearchList(ApiModel):
    """All of a user's saved searches, newest first."""

    items: list[SavedSearchDetail]
    limit: int
