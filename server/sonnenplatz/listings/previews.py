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
    """`listing.species` must be loaded. A moderator's removal also hides the title and photo."""
    is_deleted = listing.deleted_at is not None
    preview = ListingPreview(
        **dict(ListingSummary.model_validate(listing)),
        cover_photo_id=next(iter(listing.photo_ids), None),
        availability=(
            ListingAvailability.DELETED if is_deleted else AVAILABILITIES_BY_STATUS[listing.status]
        ),
    )
    if listing.status == ListingStatus.REMOVED:
        preview.title = ""
        preview.cover_photo_id = None
    return preview
