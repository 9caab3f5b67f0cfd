from enum import StrEnum
from uuid import UUID

from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.listings.schemas import ListingSummary


class ListingAvailability(StrEnum):
    AVAILABLE = "available"
    PAUSED = "paused"
    SOLD = "sold"
    DELETED = "deleted"


AVAILABILITIES_BY_STATUS = {
    ListingStatus.ACTIVE: ListingAvailability.AVAILABLE,
    ListingStatus.PAUSED: ListingAvailability.PAUSED,
    ListingStatus.SOLD: ListingAvailability.SOLD,
    ListingStatus.REMOVED: ListingAvailability.DELETED,
}


class ListingPreview(ListingSummary):
    """A published listing in another user's favorites or purchases, even if it left the market."""

    cover_photo_id: UUID | None
    availability: ListingAvailability


def build_listing_preview(listing: Listing) -> ListingPreview:
    """`listing.species` must be loaded."""
    is_deleted = listing.deleted_at is not None
    return ListingPreview(
        **vars(build_public_summary(listing)),
        cover_photo_id=listing.cover_photo_id,
        availability=(
            ListingAvailability.DELETED if is_deleted else AVAILABILITIES_BY_STATUS[listing.status]
        ),
    )


def build_public_summary(listing: Listing) -> ListingSummary:
    summary = ListingSummary.model_validate(listing)
    summary.title = listing.public_title
    return summary
