import pytest
from sqlalchemy import select

from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.models import SubscriptionSource
from sonnenplatz.billing.service import update_tier
from sonnenplatz.billing.tasks import downgrade_expired_users
from sonnenplatz.listings.models import Listing, PauseReason
from sonnenplatz.notifications.models import Notification
from tests.factories.accounts import create_user
from tests.factories.billing import create_subscription
from tests.factories.listings import create_listings


@pytest.fixture
async def expired_user(session):
    user = await create_user(session, tier=Tier.PRO)
    await create_subscription(session, user=user, tier=Tier.PRO, remaining_days=-1)
    return user


async def test_highest_running_subscription_decides_the_tier(session, user):
    await create_subscription(session, user=user, tier=Tier.PLUS, remaining_days=90)
    await create_subscription(session, user=user, tier=Tier.PRO, source=SubscriptionSource.OPERATOR)

    await update_tier(session, user_id=user.id)

    assert user.tier == Tier.PRO


async def test_job_keeps_the_tier_of_a_running_subscription(session, resources):
    user = await create_user(session, tier=Tier.PLUS)
    await create_subscription(session, user=user, tier=Tier.PLUS)

    await downgrade_expired_users(resources)

    await session.refresh(user)
    assert user.tier == Tier.PLUS


async def test_expiry_downgrades_to_free(session, resources, expired_user):
    await downgrade_expired_users(resources)

    await session.refresh(expired_user)
    assert expired_user.tier == Tier.FREE


async def test_expiry_falls_back_to_another_subscription(session, resources, expired_user):
    source = SubscriptionSource.OPERATOR
    await create_subscription(session, user=expired_user, tier=Tier.PLUS, source=source)

    await downgrade_expired_users(resources)

    await session.refresh(expired_user)
    assert expired_user.tier == Tier.PLUS


async def test_downgrade_pauses_the_oldest_listing_over_the_limit(session, resources, expired_user):
    listings = await create_listings(session, seller=expired_user, count=21)

    await downgrade_expired_users(resources)

    paused_ids = await session.scalars(select(Listing.id).filter_by(pause_reason=PauseReason.QUOTA))
    assert paused_ids.all() == [listings[-1].id]


async def test_downgrade_notifies_the_user(session, resources, expired_user):
    await downgrade_expired_users(resources)

    rows = await session.execute(select(Notification.user_id, Notification.payload))
    assert rows.all() == [(expired_user.id, {"type": "subscription_ended"})]


async def test_repeated_job_sends_one_mail(resources, expired_user, deliver_mails):
    await downgrade_expired_users(resources)
    await downgrade_expired_users(resources)

    mails = await deliver_mails()

    assert [(mail.to, mail.subject) for mail in mails] == [
        (expired_user.email, "Dein Abo ist beendet")
    ]
