from sonnenplatz.accounts.models import SellerType
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.ratings.schemas import StarCount


class SellerProfile(UserSummary):
    """A user's page. `imprint` is empty unless the seller is commercial."""

    bio: str
    seller_type: SellerType
    imprint: str
    vacation: bool
    active_listing_count: int
    rating_distribution: list[StarCount]
