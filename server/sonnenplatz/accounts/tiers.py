from enum import StrEnum

from sonnenplatz.schemas import ApiModel


class Tier(StrEnum):
    FREE = "free"
    PLUS = "plus"
    PRO = "pro"


class TierLimits(ApiModel):
    """What a tier allows. A null limit means unlimited."""

    listings: int | None
    animals: int | None
    photos_per_listing: int
    boosts_per_month: int
    has_breeding: bool


TIER_LIMITS = {
    Tier.FREE: TierLimits(
        listings=20, animals=20, photos_per_listing=5, boosts_per_month=0, has_breeding=False
    ),
    Tier.PLUS: TierLimits(
        listings=50, animals=50, photos_per_listing=10, boosts_per_month=3, has_breeding=False
    ),
    Tier.PRO: TierLimits(
        listings=None, animals=None, photos_per_listing=10, boosts_per_month=5, has_breeding=True
    ),
}
