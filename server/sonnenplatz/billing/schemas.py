from datetime import date

from sonnenplatz.accounts.tiers import Tier, TierLimits
from sonnenplatz.billing.models import SubscriptionSource
from sonnenplatz.config import BillingPeriod
from sonnenplatz.schemas import ApiModel


class Plan(ApiModel):
    tier: Tier
    price_cents: int
    period: BillingPeriod
    limits: TierLimits
    has_badge: bool


class Entitlement(ApiModel):
    """`validUntil` is the subscription's last day in Berlin. The free tier has none."""

    tier: Tier
    source: SubscriptionSource | None = None
    valid_until: date | None = None
