from datetime import UTC, datetime

import pytest

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.accounts.tiers import Tier
from tests.factories.accounts import create_auth_headers, create_user


@pytest.mark.parametrize(
    ("tier", "quota", "photo_count", "boost_count", "has_breeding"),
    [(Tier.FREE, 20, 5, 0, False), (Tier.PLUS, 50, 10, 3, False), (Tier.PRO, None, 10, 5, True)],
)
async def test_account_carries_the_limits_of_its_tier(
    client, session, tier, quota, photo_count, boost_count, has_breeding
):
    headers = await create_auth_headers(session, await create_user(session, tier=tier))

    response = await client.get("/account", headers=headers)

    assert response.json()["limits"] == {
        "listings": quota,
        "animals": quota,
        "photosPerListing": photo_count,
        "boostsPerMonth": boost_count,
        "hasBreeding": has_breeding,
    }


async def test_adult_confirmation_is_stored(client, session):
    headers = await create_auth_headers(
        session, await create_user(session, adult_confirmed_at=None)
    )

    await client.post("/account/adult-confirmation", headers=headers)

    assert (await client.get("/account", headers=headers)).json()["isAdultConfirmed"]


async def test_repeated_adult_confirmation_keeps_the_first_time(client, session):
    first_time = datetime(2026, 5, 1, tzinfo=UTC)
    user = await create_user(session, adult_confirmed_at=first_time)
    headers = await create_auth_headers(session, user)

    await client.post("/account/adult-confirmation", headers=headers)

    await session.refresh(user)
    assert user.adult_confirmed_at == first_time


@pytest.mark.parametrize(("rating_sum", "rating_count", "expected"), [(0, 0, None), (9, 2, 4.5)])
async def test_user_summary_averages_the_ratings(session, rating_sum, rating_count, expected):
    user = await create_user(session, rating_sum=rating_sum, rating_count=rating_count)

    assert UserSummary.model_validate(user).rating_avg == expected
