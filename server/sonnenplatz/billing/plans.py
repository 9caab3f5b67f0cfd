from sonnenplatz.accounts.tiers import TIER_LIMITS, Tier
from sonnenplatz.billing.schemas import Plan
from sonnenplatz.config import Settings


def build_plans(settings: Settings) -> list[Plan]:
    """Return one plan per tier, lowest first."""
    prices_by_tier = {
        Tier.FREE: 0,
        Tier.PLUS: settings.plus_price_cents,
        Tier.PRO: settings.pro_price_cents,
    }
    return [
        Plan(
            tier=tier,
            price_cents=prices_by_tier[tier],
            period=settings.billing_period,
            limits=TIER_LIMITS[tier],
            has_badge=tier != Tier.FREE,
        )
        for tier in Tier
    ]
