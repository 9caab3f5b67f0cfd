from uuid import uuid4

import pytest

from tests.access.routes import ALL_ROUTES, MODERATION_ROUTES, PLACEHOLDER_PATTERN, PUBLIC_ROUTES
from tests.factories.media import build_jpeg

UPLOAD_ROUTE = "POST /media"


async def call_route(client, route, **options):
    method, path = PLACEHOLDER_PATTERN.sub(str(uuid4()), route).split()
    return await client.request(method, path, **options)


def test_every_public_route_exists():
    assert set(PUBLIC_ROUTES) <= set(ALL_ROUTES)


@pytest.mark.parametrize("route", sorted(set(ALL_ROUTES) - {*PUBLIC_ROUTES, UPLOAD_ROUTE}))
async def test_route_needs_a_token(client, route):
    assert (await call_route(client, route)).status_code == 401


async def test_upload_needs_a_token(client):
    # This route validates its body before the token.
    values = {"clientId": str(uuid4()), "purpose": "listing"}

    response = await call_route(client, UPLOAD_ROUTE, data=values, files={"file": build_jpeg()})

    assert response.status_code == 401


@pytest.mark.parametrize("route", MODERATION_ROUTES)
async def test_moderation_route_refuses_other_users(client, auth_headers, route):
    assert (await call_route(client, route, headers=auth_headers)).status_code == 403
