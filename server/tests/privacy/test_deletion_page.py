import pytest

from sonnenplatz.clock import get_current_time
from tests.factories.accounts import PASSWORD, create_user


async def submit_form(client, user, **overrides):
    values = {"email": user.email, "password": PASSWORD, "confirmation": "on"}
    return await client.post("/delete-account", data=values | overrides)


async def test_suspended_account_can_be_deleted(client, session):
    user = await create_user(session, suspended_at=get_current_time())

    await submit_form(client, user)

    await session.refresh(user)
    assert user.is_deleted


async def test_address_ignores_case_and_surrounding_spaces(client, user):
    response = await submit_form(client, user, email=f" {user.email.upper()} ")

    assert "<h1>Konto gelöscht</h1>" in response.text


@pytest.mark.parametrize(
    ("overrides", "expected_hint"),
    [
        ({"password": "wrong"}, "stimmt nicht"),
        ({"password": "x" * 201}, "stimmt nicht"),
        ({"email": "unknown@example.com"}, "stimmt nicht"),
        ({"email": "lena"}, "Gib deine E-Mail-Adresse ein"),
        ({"confirmation": ""}, "Bitte bestätige"),
    ],
)
async def test_refused_form_keeps_the_account(client, session, user, overrides, expected_hint):
    response = await submit_form(client, user, **overrides)

    await session.refresh(user)
    assert expected_hint in response.text
    assert not user.is_deleted


@pytest.mark.usefixtures("release_rate_limits")
async def test_page_shares_the_attempt_limit_of_the_sign_in(client, user):
    for _ in range(10):
        await client.post("/auth/login", json={"email": user.email, "password": "wrong"})

    assert (await submit_form(client, user)).status_code == 429


async def test_forgotten_password_gets_a_reset_link(client, user, deliver_mails):
    await client.post("/delete-account/password-reset", data={"email": user.email})

    [mail] = await deliver_mails()
    assert "/reset-password/" in mail.links[0]
