from datetime import datetime
from uuid import UUID

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.schemas import ApiModel


class SellListingRequest(ApiModel):
    """A null `buyerId` is a sale outside the app, which cannot be rated."""

    buyer_id: UUID | None


class BuyerCandidate(ApiModel):
    buyer: UserSummary
    last_message_at: datetime


class ListingStatistics(ApiModel):
    """How many users have the listing as a favorite, and how many wrote about it."""

    favorite_count: int
    conversation_count: int
