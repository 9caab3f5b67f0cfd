import asyncio

import pytest
from httpx import AsyncClient

from sonnenplatz.database import open_transaction
from sonnenplatz.notifications.payloads import SubscriptionEndedPayload
from sonnenplatz.notifications.service import notify_user
from tests.factories.accounts import build_auth_headers, create_user
from tests.realtime.helpers import (
    EXAMPLE_EVENT,
    emit_example_event,
    wait_for_subscriber_count,
)
from tests.support.socket_clients import TIMEOUT_SECONDS

pytestmark = pytest.mark.real_commits


async def test_event_reaches_every_device_of_the_user(api, connect_socket, tokens, user):
    devices = [await connect_socket(tokens.access_token) for _ in range(2)]

    await emit_example_event(api.resources, user)

    assert [await device.receive_event() for device in devices] == [EXAMPLE_EVENT] * 2


async def test_event_for_another_user_is_not_received(api, user_socket, user):
    async with open_transaction(api.resources) as session:
        other_user = await create_user(session)
        await notify_user(session, user_id=other_user.id, payload=SubscriptionEndedPayload())

    await emit_example_event(api.resources, user)

    assert await user_socket.receive_event() == EXAMPLE_EVENT


async def test_process_without_sockets_emits_through_redis(resources, user_socket, user):
    await wait_for_subscriber_count(resources, 1)

    await emit_example_event(resources, user)

    assert await user_socket.receive_event() == EXAMPLE_EVENT


async def test_process_serves_its_own_sockets_during_a_redis_outage(
    api, redis_proxy, connect_socket, tokens, user
):
    redis_proxy.begin_outage()
    device = await connect_socket(tokens.access_token)

    await emit_example_event(api.resources, user)

    assert await device.receive_event() == EXAMPLE_EVENT


async def test_process_receives_again_after_a_redis_outage(
    resources, redis_proxy, user_socket, user
):
    await wait_for_subscriber_count(resources, 1)
    redis_proxy.begin_outage()
    await wait_for_subscriber_count(resources, 0)
    redis_proxy.end_outage()

    # The subscription returns after a backoff, and misses the events before that.
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while user_socket.events.empty():
            await emit_example_event(resources, user)
            await asyncio.sleep(0.1)

    assert await user_socket.receive_event() == EXAMPLE_EVENT


async def test_process_publishes_again_after_a_redis_outage(api, resources, redis_proxy, user):
    redis_proxy.begin_outage()
    await emit_example_event(api.resources, user)
    redis_proxy.end_outage()

    async with resources.redis.pubsub() as subscription:
        await subscription.subscribe(f"{resources.settings.redis_key_prefix}:socket-events")
        await subscription.get_message(timeout=30)
        await emit_example_event(api.resources, user)
        message = await subscription.get_message(timeout=30)

    assert b"notification:cleared" in message["data"]


async def test_request_that_emits_succeeds_during_a_redis_outage(api, redis_proxy, tokens, user):
    async with open_transaction(api.resources) as session:
        await notify_user(session, user_id=user.id, payload=SubscriptionEndedPayload())
    redis_proxy.begin_outage()

    async with AsyncClient(base_url=api.url, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
        headers = build_auth_headers(tokens.access_token)
        response = await client.post("/notifications/read", headers=headers)

    assert response.status_code == 204
