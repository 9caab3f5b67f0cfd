from datetime import date
from enum import StrEnum
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator
from typing_extensions import TypeAliasType

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.expos.schemas import ExpoDetail
from sonnenplatz.listings.schemas import ListingCard
from sonnenplatz.pagination import DEFAULT_PAGE_SIZE, MAX_CURSOR_LENGTH, MAX_PAGE_SIZE
from sonnenplatz.schemas import ApiModel

MAX_ZOOM = 30

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]


class MapLayer(StrEnum):
    """A list of pins has this order."""

    EXPOS = "expos"
    BREEDERS = "breeders"
    LISTINGS = "listings"


class MapBounds(ApiModel):
    """A rectangle that includes its edges."""

    min_lat: Latitude
    max_lat: Latitude
    min_lng: Longitude
    max_lng: Longitude

    @model_validator(mode="after")
    def check_order(self) -> Self:
        if self.min_lat > self.max_lat or self.min_lng > self.max_lng:
            raise ValueError("minLat and minLng must not exceed maxLat and maxLng")
        return self


class MapFilter(MapBounds):
    layers: list[MapLayer] = Field(default=list(MapLayer), alias="layer", max_length=len(MapLayer))


class ClusterRequest(MapFilter):
    zoom: float = Field(ge=0, le=MAX_ZOOM, description="The world is 256 * 2^zoom points wide.")


class PinRequest(MapFilter):
    cursor: str | None = Field(default=None, max_length=MAX_CURSOR_LENGTH)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class MapCluster(ApiModel):
    """One marker. It splits at `splitZoom`, which is null if its pins share one center."""

    lat: float
    lng: float
    listing_count: int
    expo_count: int
    breeder_count: int
    first_expo_date: date | None
    bounds: MapBounds
    split_zoom: float | None


class ListingPin(ApiModel):
    layer: Literal["listings"] = "listings"
    listing: ListingCard


class ExpoPin(ApiModel):
    layer: Literal["expos"] = "expos"
    expo: ExpoDetail


class MapBreeder(UserSummary):
    bio: str
    postcode: str
    city: str
    distance_km: float


class BreederPin(ApiModel):
    layer: Literal["breeders"] = "breeders"
    breeder: MapBreeder


MapPin = TypeAliasType("MapPin", ListingPin | ExpoPin | BreederPin)
