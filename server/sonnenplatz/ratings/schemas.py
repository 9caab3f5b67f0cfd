from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.listings.previews import ListingPreview
from sonnenplatz.ratings.models import MAX_STARS, MIN_STARS
from sonnenplatz.schemas import ApiModel, constrain_text
from sonnenplatz.transfers.schemas import TransferSummary

MAX_RATING_TEXT_LENGTH = 1000


class CreateRatingRequest(ApiModel):
    client_id: UUID
    stars: int = Field(ge=MIN_STARS, le=MAX_STARS)
    text: Annotated[str, constrain_text(max_length=MAX_RATING_TEXT_LENGTH)] = ""


class RatingContent(ApiModel):
    id: UUID
    stars: int
    text: str
    created_at: datetime


class OwnRating(RatingContent):
    is_removed: bool


class SellerRating(RatingContent):
    """`buyer` is null once that account is deleted."""

    buyer: UserSummary | None


class StarCount(ApiModel):
    stars: int
    count: int


class Purchase(ApiModel):
    """Without `isSellerVisible`, the listing and the seller's page answer 404."""

    listing: ListingPreview
    seller: UserSummary
    is_seller_visible: bool
    sold_at: datetime
    rating: OwnRating | None
    rating_deadline: datetime
    can_rate: bool
    transfer: TransferSummary | None
