import asyncio
from contextlib import AsyncExitStack, suppress

import pytest
import socketio

from tests.factories.accounts import create_tokens
from tests.realtime.helpers import RedisProxy, run_api
from tests.support.socket_clients import TIMEOUT_SECONDS, SocketClient


@pytest.fixture
async def exit_stack(resources):
    async with AsyncExitStack() as stack:
        yield stack


@pytest.fixture
async def redis_proxy(settings):
    return RedisProxy(settings.redis_url)


@pytest.fixture
async def api(settings, redis_proxy, exit_stack):
    """A running API with its own pools. The `resources` and `client` fixtures are a second one."""
    proxy_server = await asyncio.start_server(redis_proxy.handle_connection, "127.0.0.1", 0)
    exit_stack.callback(proxy_server.close)
    exit_stack.callback(redis_proxy.begin_outage)
    redis_url = redis_proxy.build_url(proxy_server.sockets[0].getsockname()[1])
    return await exit_stack.enter_async_context(
        run_api(settings.model_copy(update={"redis_url": redis_url}))
    )


@pytest.fixture
async def tokens(session, user):
    tokens = await create_tokens(session, user)
    await session.commit()
    return tokens


@pytest.fixture
def connect_socket(api, exit_stack):
    """Return a client for `access_token`. If it was refused, `refusals` holds the reason."""

    async def connect_socket(access_token, *, origin=None, headers=None):
        client = SocketClient(origin=origin)
        exit_stack.push_async_callback(client.disconnect)
        with suppress(socketio.exceptions.ConnectionError):
            await client.connect(
                api.url,
                auth={"token": access_token},
                headers=headers or {},
                transports=["websocket"],
                wait_timeout=TIMEOUT_SECONDS,
            )
        return client

    return connect_socket


@pytest.fixture
async def user_socket(connect_socket, tokens):
    return await connect_socket(tokens.access_token)
