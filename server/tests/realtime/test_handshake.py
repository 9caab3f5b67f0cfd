from datetime import timedelta

import pytest
import time_machine

from sonnenplatz.clock import get_current_time
from tests.factories.accounts import create_tokens

pytestmark = pytest.mark.real_commits


async def test_access_token_authorizes_the_handshake(user_socket):
    assert user_socket.connected


@pytest.mark.parametrize("access_token", [None, "not-a-token"])
async def test_handshake_without_a_valid_token_is_refused(connect_socket, access_token):
    client = await connect_socket(access_token)

    assert client.refusals[0]["data"]["status"] == 401


async def test_expired_token_is_refused(connect_socket, session, user):
    with time_machine.travel(get_current_time() - timedelta(minutes=16)):
        tokens = await create_tokens(session, user)
    await session.commit()

    client = await connect_socket(tokens.access_token)

    assert client.refusals[0]["data"]["error"] == "unauthorized"


async def test_phone_connects_behind_a_proxy_that_rewrites_the_host(
    connect_socket, tokens, settings
):
    client = await connect_socket(
        tokens.access_token, origin=settings.public_url, headers={"X-Forwarded-Proto": "https"}
    )

    assert client.connected
