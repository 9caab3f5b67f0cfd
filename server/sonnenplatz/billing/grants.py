from datetime import date, timedelta

from sonnenplatz.accounts.service import find_user_by_email
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.billing.models import SubscriptionSource
from sonnenplatz.billing.schemas import Entitlement
from sonnenplatz.billing.service import replace_subscription
from sonnenplatz.clock import get_berlin_day_start, get_current_berlin_date
from sonnenplatz.config import Settings
from sonnenplatz.database import open_transaction
from sonnenplatz.errors import NotFoundError, OutOfRangeError
from sonnenplatz.resources import open_resources

MAX_GRANT_DATE = date(2999, 12, 31)


async def grant_tier(settings: Settings, *, email: str, tier: Tier, until: date) -> Entitlement:
    """Replace the operator's grant for an account. It includes the day `until` in Berlin."""
    if not get_current_berlin_date() <= until <= MAX_GRANT_DATE:
        raise OutOfRangeError(f"until {until} is not between today and {MAX_GRANT_DATE}")
    async with open_resources(settings) as resources, open_transaction(resources) as session:
        user = await find_user_by_email(session, email=email.strip().lower())
        if user is None:
            raise NotFoundError(f"No account has the email {email!r}")
        return await replace_subscription(
            session,
            user_id=user.id,
            source=SubscriptionSource.OPERATOR,
            tier=tier,
            expires_at=get_berlin_day_start(until + timedelta(days=1)),
        )
