from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.mails import SUBSCRIPTION_ENDED_MAILS
from sonnenplatz.billing.models import Subscription, SubscriptionSource
from sonnenplatz.billing.schemas import Entitlement
from sonnenplatz.clock import convert_to_berlin_date, get_current_time
from sonnenplatz.listings.lifecycle import apply_listing_limit
from sonnenplatz.notifications.payloads import SubscriptionEndedPayload
from sonnenplatz.notifications.service import notify_user, send_notification_mail

RANKS_BY_TIER = {tier: rank for rank, tier in enumerate(Tier)}


async def derive_entitlement(session: AsyncSession, *, user_id: UUID) -> Entitlement:
    """Return the highest tier among the user's unexpired subscriptions."""
    subscriptions = await session.scalars(
        select(Subscription).where(
            Subscription.user_id == user_id, Subscription.expires_at > get_current_time()
        )
    )
    subscription = max(
        subscriptions, key=lambda row: (RANKS_BY_TIER[row.tier], row.expires_at), default=None
    )
    if subscription is None:
        return Entitlement(tier=Tier.FREE)
    return Entitlement(
        tier=subscription.tier,
        source=subscription.source,
        # `expires_at` is exclusive, so an expiry at midnight belongs to the day before.
        valid_until=convert_to_berlin_date(subscription.expires_at - timedelta.resolution),
    )


async def update_tier(session: AsyncSession, *, user_id: UUID) -> Entitlement:
    """Derive `User.tier` from the subscriptions and apply a downgrade. Nothing else writes it."""
    user = await lock_user(session, user_id=user_id)
    previous_tier = user.tier
    entitlement = await derive_entitlement(session, user_id=user_id)
    user.tier = entitlement.tier
    if RANKS_BY_TIER[user.tier] < RANKS_BY_TIER[previous_tier]:
        await _apply_downgrade(session, user)
    return entitlement


async def replace_subscription(
    session: AsyncSession,
    *,
    user_id: UUID,
    source: SubscriptionSource,
    tier: Tier,
    expires_at: datetime,
) -> Entitlement:
    """Replace the user's subscription from `source`. The free tier only ends the existing one."""
    await lock_user(session, user_id=user_id)
    await session.execute(delete(Subscription).filter_by(user_id=user_id, source=source))
    if tier != Tier.FREE:
        session.add(Subscription(user_id=user_id, source=source, tier=tier, expires_at=expires_at))
    return await update_tier(session, user_id=user_id)


async def _apply_downgrade(session: AsyncSession, user: User) -> None:
    await apply_listing_limit(session, user=user)
    payload = SubscriptionEndedPayload()
    await notify_user(session, user_id=user.id, payload=payload)
    content = SUBSCRIPTION_ENDED_MAILS[user.language]
    await send_notification_mail(session, user=user, payload=payload, content=content)
