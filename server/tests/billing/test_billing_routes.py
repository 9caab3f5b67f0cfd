import json
import re

import pytest
from httpx import ASGITransport, AsyncClient

from dev.subscription_router import subscription_router
from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.config import BillingPeriod
from sonnenplatz.main import create_app
from sonnenplatz.openapi import build_openapi_document
from tests.factories.accounts import create_user
from tests.factories.billing import create_subscription
from tests.settings import override_settings


@pytest.fixture
async def dev_client(resources):
    app = create_app(resources.settings)
    app.state.resources = resources
    app.include_router(subscription_router)
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as dev_client:
        yield dev_client


def expand_references(value, document):
    """Return `value` as JSON, followed by every schema that it refers to."""
    text = json.dumps(value)
    names = re.findall(r'#/components/schemas/([^"]+)', text)
    schemas = [document["components"]["schemas"][name] for name in names]
    return text + "".join(expand_references(schema, document) for schema in schemas)


async def test_plans_have_the_limits_of_their_tiers(client, auth_headers):
    plans = (await client.get("/billing/plans", headers=auth_headers)).json()

    listing_limits = [(plan["tier"], plan["limits"]["listings"]) for plan in plans]
    assert listing_limits == [("free", 20), ("plus", 50), ("pro", None)]


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({}, [(299, "month"), (699, "month")]),
        (
            {
                "plus_price_cents": 2900,
                "pro_price_cents": 6900,
                "billing_period": BillingPeriod.YEAR,
            },
            [(2900, "year"), (6900, "year")],
        ),
    ],
)
async def test_prices_come_from_the_settings(
    app, resources, client, auth_headers, overrides, expected
):
    app.state.resources = override_settings(resources, **overrides)

    _, *paid_plans = (await client.get("/billing/plans", headers=auth_headers)).json()

    assert [(plan["priceCents"], plan["period"]) for plan in paid_plans] == expected


async def test_another_users_subscription_grants_nothing(session, client, auth_headers):
    await create_subscription(session, user=await create_user(session), tier=Tier.PRO)

    response = await client.get("/billing/entitlement", headers=auth_headers)

    assert response.json() == {"tier": "free", "source": None, "validUntil": None}


async def test_dev_route_grants_a_tier_at_once(dev_client, auth_headers):
    await dev_client.post("/dev/subscription", json={"tier": "pro"}, headers=auth_headers)

    assert (await dev_client.get("/account", headers=auth_headers)).json()["tier"] == "pro"


async def test_release_app_lacks_the_dev_route(client, auth_headers):
    response = await client.post("/dev/subscription", json={"tier": "pro"}, headers=auth_headers)

    assert response.status_code == 404


def test_no_route_of_the_release_app_accepts_a_tier():
    document = build_openapi_document()

    paths = [
        path
        for path, operations in document["paths"].items()
        for operation in operations.values()
        for part in ("parameters", "requestBody")
        if '"tier"' in expand_references(operation.get(part), document).lower()
    ]

    assert paths == []
