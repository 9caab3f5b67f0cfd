"""Stands in for an app store's purchase."""

from datetime import timedelta

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.models import SubscriptionSource
from sonnenplatz.billing.schemas import Entitlement
from sonnenplatz.billing.service import replace_subscription
from sonnenplatz.clock import get_current_time
from sonnenplatz.config import BillingPeriod
from sonnenplatz.database import SessionDependency
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.schemas import ApiModel

DURATIONS_BY_PERIOD = {
    BillingPeriod.MONTH: timedelta(days=31),
    BillingPeriod.YEAR: timedelta(days=365),
}

subscription_router = APIRouter(prefix="/dev")


class PurchaseRequest(ApiModel):
    tier: Tier


@subscription_router.post("/subscription")
async def purchase_tier(
    session: SessionDependency,
    resources: ResourcesDependency,
    user: CurrentUser,
    body: PurchaseRequest,
) -> Entitlement:
    """Grant `tier` for one billing period. The free tier ends the subscription at once."""
    return await replace_subscription(
        session,
        user_id=user.id,
        source=SubscriptionSource.STORE,
        tier=body.tier,
        expires_at=get_current_time() + DURATIONS_BY_PERIOD[resources.settings.billing_period],
    )
