from datetime import timedelta

from sqlalchemy import exists, select

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.models import Subscription
from sonnenplatz.billing.service import update_tier
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task


@register_task(period=timedelta(minutes=5))
async def downgrade_expired_users(resources: Resources) -> None:
    has_subscription_for_tier = exists().where(
        Subscription.user_id == User.id,
        Subscription.tier == User.tier,
        Subscription.expires_at > get_current_time(),
    )
    statement = select(User.id).where(User.tier != Tier.FREE, ~has_subscription_for_tier)
    async with open_transaction(resources) as session:
        user_ids = (await session.scalars(statement)).all()
    for user_id in user_ids:
        async with open_transaction(resources) as session:
            await update_tier(session, user_id=user_id)
