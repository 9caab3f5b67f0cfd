from datetime import timedelta

from dev.seed.context import SeedContext
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.models import Subscription, SubscriptionSource
from sonnenplatz.clock import get_current_time

# Long enough that the demo users keep their tiers in a long-lived dev database.
SUBSCRIPTION_DURATION = timedelta(days=365)


async def seed_billing(context: SeedContext) -> None:
    context.session.add_all(
        Subscription(
            user_id=user.id,
            source=SubscriptionSource.STORE,
            tier=user.tier,
            expires_at=get_current_time() + SUBSCRIPTION_DURATION,
        )
        for user in context.users.values()
        if user.tier != Tier.FREE
    )
    await context.session.flush()
