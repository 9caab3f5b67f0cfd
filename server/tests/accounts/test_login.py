import pytest

from sonnenplatz.clock import get_current_time
from tests.factories.accounts import PASSWORD, build_auth_headers, create_user


async def post_login(client, email, password=PASSWORD):
    return await client.post("/auth/login", json={"email": email, "password": password})


async def test_login_returns_a_working_access_token(client, user):
    body = (await post_login(client, user.email)).json()

    response = await client.get("/account", headers=build_auth_headers(body["accessToken"]))

    assert response.json()["id"] == str(user.id)


async def test_login_ignores_letter_case_and_spaces_in_the_address(client, user):
    response = await post_login(client, f" {user.email.upper()} ")

    assert response.status_code == 200


async def test_login_refuses_a_wrong_password(client, user):
    response = await post_login(client, user.email, "wrong password")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_credentials")


async def test_login_answers_alike_for_a_wrong_password_and_an_unknown_address(client, user):
    known_response = await post_login(client, user.email, "wrong password")
    unknown_response = await post_login(client, "nobody@example.com")

    assert known_response.json() == unknown_response.json()


async def test_login_compares_the_password_beyond_byte_72(client, session):
    user = await create_user(session, password="x" * 72 + "a")

    response = await post_login(client, user.email, "x" * 72 + "b")

    assert response.status_code == 401


async def test_suspended_user_cannot_log_in(client, session):
    user = await create_user(session, suspended_at=get_current_time())

    response = await post_login(client, user.email)

    assert (response.status_code, response.json()["code"]) == (403, "account_suspended")


@pytest.mark.usefixtures("release_rate_limits")
async def test_eleventh_login_attempt_for_one_address_is_rate_limited(client, user):
    responses = [await post_login(client, user.email, "wrong password") for _ in range(11)]

    assert [response.status_code for response in responses] == [401] * 10 + [429]
