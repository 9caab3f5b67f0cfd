"""The owner repeats each refused request, which shows that its path and body are valid."""

import json

import pytest

from tests.access.owned_requests import (
    BODIES_BY_CALLER_SCOPED_ROUTE,
    BODIES_BY_PRIVATE_ROUTE,
    FOREIGN_REFERENCE_REQUESTS,
    RECORD,
)
from tests.access.routes import (
    ALL_ROUTES,
    MODERATION_ROUTES,
    PLACEHOLDER_PATTERN,
    PUBLIC_ROUTES,
    SHARED_ROUTES,
)
from tests.factories.accounts import create_user
from tests.factories.animals import create_animal
from tests.support.table_rows import read_all_rows

PRIVATE_LIST_PATHS = [
    "/account/listings",
    "/account/purchases",
    "/animals",
    "/blocks",
    "/clutches",
    "/conversations",
    "/favorites",
    "/matings",
    "/notifications",
    "/proofs",
    "/proofs?role=recipient",
    "/saved-searches",
]


@pytest.fixture
async def user(session):
    """The other user, whom no tier limit refuses."""
    return await create_user(session, tier="pro")


@pytest.fixture
def send_request(client, account_data):
    def fill_placeholders(text):
        values = vars(account_data) | {"media_size": "original"}
        return PLACEHOLDER_PATTERN.sub(lambda match: match[0].format(**values), text)

    async def send_request(route, body, headers):
        method, path = fill_placeholders(route).split()
        filled_body = json.loads(fill_placeholders(json.dumps(body)))
        return await client.request(method, path, json=filled_body, headers=headers)

    return send_request


def normalize_route(route):
    return PLACEHOLDER_PATTERN.sub("{}", route).partition("?")[0]


def test_every_route_with_a_path_parameter_is_tested_or_listed():
    known_routes = [
        *PUBLIC_ROUTES,
        *MODERATION_ROUTES,
        *SHARED_ROUTES,
        *BODIES_BY_PRIVATE_ROUTE,
        *BODIES_BY_CALLER_SCOPED_ROUTE,
        *dict(FOREIGN_REFERENCE_REQUESTS),
    ]

    assert {normalize_route(route) for route in ALL_ROUTES if "{" in route} == {
        normalize_route(route) for route in known_routes if "{" in route
    }


@pytest.mark.parametrize("route", BODIES_BY_PRIVATE_ROUTE)
async def test_private_resource_is_not_found_by_another_user(
    send_request, account_data, auth_headers, route
):
    body = BODIES_BY_PRIVATE_ROUTE[route]

    refusal = await send_request(route, body, auth_headers)
    owner_response = await send_request(route, body, account_data.headers)

    assert refusal.status_code == 404
    assert owner_response.is_success, owner_response.text


@pytest.mark.parametrize(("route", "body"), FOREIGN_REFERENCE_REQUESTS)
async def test_body_cannot_reference_another_users_row(
    send_request, account_data, auth_headers, route, body
):
    refusal = await send_request(route, body, auth_headers)
    owner_response = await send_request(route, body, account_data.headers)

    assert refusal.is_client_error
    assert owner_response.is_success, owner_response.text


@pytest.mark.parametrize("route", BODIES_BY_CALLER_SCOPED_ROUTE)
async def test_caller_scoped_route_ignores_other_users_rows(
    send_request, session, account_data, auth_headers, route
):
    earlier_rows = await read_all_rows(session)

    response = await send_request(route, BODIES_BY_CALLER_SCOPED_ROUTE[route], auth_headers)

    rows = await read_all_rows(session)
    assert response.is_success, response.text
    assert str(account_data.user.id) not in response.text
    assert [row for row in earlier_rows if row not in rows] == []


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_record_is_unreachable_through_another_users_animal(
    send_request, session, user, auth_headers, method
):
    own_animal = await create_animal(session, owner=user)
    earlier_records = [row for row in await read_all_rows(session) if row[0] == "records"]

    route = f"{method} /animals/{own_animal.id}/records/{{record.id}}"
    response = await send_request(route, RECORD | {"kind": "diary", "text": "Aktiv"}, auth_headers)

    assert response.status_code != 422
    assert [row for row in await read_all_rows(session) if row[0] == "records"] == earlier_records


@pytest.mark.parametrize("path", PRIVATE_LIST_PATHS)
async def test_private_list_omits_other_users_rows(client, account_data, auth_headers, path):
    response = await client.get(path, headers=auth_headers)
    owner_response = await client.get(path, headers=account_data.headers)

    assert response.json()["items"] == []
    assert owner_response.json()["items"] != []
