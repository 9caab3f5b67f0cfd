"""Which status permits which of the seller's actions."""

from enum import StrEnum

from sonnenplatz.listings.errors import ListingStatusConflictError
from sonnenplatz.listings.models import Listing, ListingStatus


class ListingAction(StrEnum):
    EDIT = "edit"
    PUBLISH = "publish"
    PAUSE = "pause"
    RESUME = "resume"
    RESERVE = "reserve"
    UNRESERVE = "unreserve"
    BOOST = "boost"
    SELL = "sell"
    COPY = "copy"
    DELETE = "delete"


OPEN_STATUSES = {ListingStatus.ACTIVE, ListingStatus.PAUSED}

STATUSES_BY_ACTION = {
    ListingAction.EDIT: {ListingStatus.DRAFT, *OPEN_STATUSES},
    ListingAction.PUBLISH: {ListingStatus.DRAFT},
    ListingAction.PAUSE: {ListingStatus.ACTIVE},
    ListingAction.RESUME: {ListingStatus.PAUSED},
    ListingAction.RESERVE: OPEN_STATUSES,
    ListingAction.UNRESERVE: OPEN_STATUSES,
    ListingAction.BOOST: {ListingStatus.ACTIVE},
    ListingAction.SELL: OPEN_STATUSES,
    ListingAction.COPY: set(ListingStatus) - {ListingStatus.REMOVED},
    ListingAction.DELETE: set(ListingStatus),
}


def check_action(listing: Listing, action: ListingAction) -> None:
    if listing.status not in STATUSES_BY_ACTION[action]:
        raise ListingStatusConflictError(f"Cannot {action} a listing with status {listing.status}")


def list_permitted_actions(listing: Listing) -> list[ListingAction]:
    redundant_actions = {ListingAction.RESERVE if listing.is_reserved else ListingAction.UNRESERVE}
    if listing.is_featured:
        redundant_actions.add(ListingAction.BOOST)
    return [
        action
        for action, statuses in STATUSES_BY_ACTION.items()
        if listing.status in statuses and action not in redundant_actions
    ]
