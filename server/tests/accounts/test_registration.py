import asyncio

import pytest
from sqlalchemy import select

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import CONSENT_VERSION
from sonnenplatz.clock import get_current_time
from tests.factories.accounts import build_auth_headers, build_register_body, create_user


async def post_registration(client, **overrides):
    return await client.post("/auth/register", json=build_register_body(**overrides))


async def test_registration_signs_the_user_in(client):
    body = (await post_registration(client)).json()

    response = await client.get("/account", headers=build_auth_headers(body["accessToken"]))

    assert response.json() == body["user"]


async def test_registration_records_the_consent(client, session, time_machine):
    time_machine.move_to("2027-03-01T10:00Z", tick=False)

    await post_registration(client)

    user = await session.scalar(select(User))
    assert (user.consent_version, user.consent_accepted_at) == (CONSENT_VERSION, get_current_time())


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        ("email", " Lena@Example.COM ", "lena@example.com"),
        ("postcode", " 01067 ", "01067"),
        ("displayName", " Işık & Łąka <GbR> ", "Işık & Łąka <GbR>"),
    ],
)
async def test_registration_normalizes_typed_input(client, field, value, expected):
    response = await post_registration(client, **{field: value})

    assert response.json()["user"][field] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("email", "lena.example.com", "invalid_value"),
        ("password", "x" * 7, "too_short"),
        ("password", "x" * 201, "too_long"),
        ("displayName", "   ", "too_short"),
        ("displayName", "x" * 51, "too_long"),
        ("postcode", "1067", "invalid_value"),
        ("postcode", "00000", "postcode_unknown"),
        ("consentAccepted", False, "invalid_value"),
    ],
)
async def test_registration_names_the_invalid_field(client, field, value, expected_code):
    response = await post_registration(client, **{field: value})

    assert response.status_code == 422
    assert response.json()["fields"] == {field: expected_code}


async def test_registration_cannot_choose_privileges(client):
    response = await post_registration(client, role="moderator", tier="pro", verified=True)

    user = response.json()["user"]
    assert (user["role"], user["tier"], user["verified"]) == ("user", "free", False)


async def test_registration_refuses_a_taken_address_in_any_letter_case(client, session):
    await create_user(session, email="lena@example.com")

    response = await post_registration(client, email="LENA@example.com")

    assert response.status_code == 409
    assert response.json()["fields"] == {"email": "email_taken"}


@pytest.mark.real_commits
async def test_parallel_registrations_create_one_account(client):
    responses = await asyncio.gather(*(post_registration(client) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
