from datetime import timedelta

from sonnenplatz.billing.models import Subscription, SubscriptionSource
from sonnenplatz.clock import get_current_time


async def create_subscription(
    session, *, user, tier, remaining_days=30, source=SubscriptionSource.STORE
):
    """Store a subscription without updating `user.tier`."""
    expires_at = get_current_time() + timedelta(days=remaining_days)
    subscription = Subscription(user_id=user.id, source=source, tier=tier, expires_at=expires_at)
    session.add(subscription)
    await session.flush()
    return subscription
