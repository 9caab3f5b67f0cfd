import pytest

from sonnenplatz.accounts.sign_ins import end_sign_in
from sonnenplatz.database import open_transaction
from tests.factories.accounts import create_tokens
from tests.realtime.helpers import EXAMPLE_EVENT, emit_example_event, wait_for_subscriber_count

pytestmark = pytest.mark.real_commits


async def revoke_tokens(resources, tokens):
    async with open_transaction(resources) as session:
        await end_sign_in(session, resources.settings, refresh_token=tokens.refresh_token)


async def test_revocation_in_another_process_disconnects_the_socket(resources, user_socket, tokens):
    await wait_for_subscriber_count(resources, 1)

    await revoke_tokens(resources, tokens)

    assert await user_socket.wait_until_disconnected()


async def test_other_sign_in_stays_connected(api, session, user, user_socket):
    other_tokens = await create_tokens(session, user)
    await session.commit()

    await revoke_tokens(api.resources, other_tokens)
    await api.gateway.disconnect_revoked_sockets()

    await emit_example_event(api.resources, user)
    assert await user_socket.receive_event() == EXAMPLE_EVENT


async def test_periodic_check_catches_a_revocation_during_a_redis_outage(
    api, redis_proxy, user_socket, tokens
):
    redis_proxy.begin_outage()
    await revoke_tokens(api.resources, tokens)

    await api.gateway.disconnect_revoked_sockets()

    assert await user_socket.wait_until_disconnected()


async def test_client_event_named_disconnect_does_not_evade_revocation(api, user_socket, tokens):
    await user_socket.emit("disconnect", "client disconnect")
    # Events are handled in order, so this acknowledgement follows the event above.
    await user_socket.call("unknown")

    await revoke_tokens(api.resources, tokens)

    assert await user_socket.wait_until_disconnected()
