import asyncio
from datetime import timedelta

import pytest
from pydantic import SecretStr

from sonnenplatz.accounts.sign_ins import create_sign_in
from sonnenplatz.clock import get_current_time
from tests.factories.accounts import build_auth_headers, create_tokens


@pytest.fixture
async def tokens(session, user):
    return await create_tokens(session, user)


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_account_status(client, access_token):
    return (await client.get("/account", headers=build_auth_headers(access_token))).status_code


async def test_request_without_a_token_is_unauthorized(client):
    response = await client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "unauthorized")


async def test_token_signed_with_another_key_is_unauthorized(client, session, settings, user):
    other_settings = settings.model_copy(update={"secret_key": SecretStr("x" * 32)})
    tokens = await create_sign_in(session, other_settings, user=user)

    assert await get_account_status(client, tokens.access_token) == 401


async def test_authentication_takes_one_query(client, tokens, executed_statements):
    executed_statements.clear()

    await get_account_status(client, tokens.access_token)

    assert len(executed_statements) == 1


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (16, 401)])
async def test_access_token_lasts_15_minutes(
    client, tokens, time_machine, minutes, expected_status
):
    time_machine.move_to(timedelta(minutes=minutes))

    assert await get_account_status(client, tokens.access_token) == expected_status


@pytest.mark.parametrize(("days", "expected_status"), [(89, 200), (91, 401)])
async def test_refresh_token_lasts_90_days(client, tokens, time_machine, days, expected_status):
    time_machine.move_to(timedelta(days=days))

    assert (await post_refresh(client, tokens.refresh_token)).status_code == expected_status


async def test_refresh_token_is_not_an_access_token(client, tokens):
    assert await get_account_status(client, tokens.refresh_token) == 401


async def test_access_token_is_not_a_refresh_token(client, tokens):
    assert (await post_refresh(client, tokens.access_token)).status_code == 401


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_token_of_an_inactive_user_is_unauthorized(client, session, user, tokens, column):
    setattr(user, column, get_current_time())
    await session.flush()

    assert await get_account_status(client, tokens.access_token) == 401


async def test_refresh_replaces_an_expired_access_token(client, tokens, time_machine):
    time_machine.move_to(timedelta(hours=1))

    body = (await post_refresh(client, tokens.refresh_token)).json()

    assert await get_account_status(client, body["accessToken"]) == 200


async def test_refresh_whose_response_was_lost_can_be_retried(client, tokens):
    await post_refresh(client, tokens.refresh_token)

    retry_body = (await post_refresh(client, tokens.refresh_token)).json()

    assert (await post_refresh(client, retry_body["refreshToken"])).status_code == 200


async def test_reusing_a_superseded_refresh_token_revokes_the_sign_in(client, tokens):
    second_pair = (await post_refresh(client, tokens.refresh_token)).json()
    third_pair = (await post_refresh(client, second_pair["refreshToken"])).json()

    response = await post_refresh(client, tokens.refresh_token)

    assert response.status_code == 401
    assert await get_account_status(client, third_pair["accessToken"]) == 401


@pytest.mark.real_commits
async def test_parallel_refreshes_all_succeed(client, session, tokens):
    await session.commit()

    responses = await asyncio.gather(
        *(post_refresh(client, tokens.refresh_token) for _ in range(5))
    )

    assert {response.status_code for response in responses} == {200}


async def test_logout_revokes_both_tokens(client, tokens):
    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert await get_account_status(client, tokens.access_token) == 401
    assert (await post_refresh(client, tokens.refresh_token)).status_code == 401


async def test_logout_keeps_other_devices_signed_in(client, session, user, tokens):
    other_tokens = await create_tokens(session, user)

    await client.post("/auth/logout", json={"refreshToken": tokens.refresh_token})

    assert await get_account_status(client, other_tokens.access_token) == 200
