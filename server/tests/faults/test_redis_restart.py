from sonnenplatz.chat.models import Message
from tests.factories.accounts import create_tokens
from tests.faults.helpers import build_inquiry, fetch_column, wait_for_mails
from tests.faults.services import interrupt_server
from tests.realtime.helpers import run_api, wait_for_subscriber_count
from tests.support.socket_clients import open_socket


async def test_message_resent_across_a_restart_is_stored_once(
    resources, redis_server, api, access_token, listing
):
    inquiry = build_inquiry(listing)
    async with open_socket(api.url, access_token) as socket:
        async with interrupt_server(redis_server):
            assert "data" in await socket.call("message:send", inquiry)
        assert "data" in await socket.call("message:send", inquiry)

    assert await fetch_column(resources, Message.text) == [inquiry["text"]]


async def test_open_socket_gets_messages_from_another_api_after_a_restart(
    resources, settings, session, redis_server, api, access_token, listing
):
    seller_tokens = await create_tokens(session, listing.seller)
    await session.commit()
    inquiry = build_inquiry(listing)
    async with (
        run_api(settings) as second_api,
        open_socket(api.url, access_token) as buyer_socket,
        open_socket(second_api.url, seller_tokens.access_token) as seller_socket,
    ):
        await buyer_socket.call("message:send", build_inquiry(listing))
        await seller_socket.receive_payload("message:new")
        await redis_server.stop()
        await redis_server.start()
        await wait_for_subscriber_count(resources, 2)

        await buyer_socket.call("message:send", inquiry)

        payload = await seller_socket.receive_payload("message:new")
    assert payload["message"]["clientId"] == inquiry["clientId"]


async def test_mail_requested_during_the_outage_arrives_once_afterwards(
    resources, redis_server, client, user, worker, mail_sink
):
    async with interrupt_server(redis_server):
        await worker.wait_for_log("Connection to broker lost")
        (await client.post("/auth/password-reset", json={"email": user.email})).raise_for_status()
        await worker.wait_for_log("Couldn't apply scheduled task")

    assert await wait_for_mails(resources, mail_sink) == [user.email]
