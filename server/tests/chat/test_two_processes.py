"""The buyer and the seller are connected to different API processes."""

from uuid import uuid4

import pytest

from sonnenplatz.blocks.service import block_user
from tests.factories.accounts import create_tokens
from tests.support.api_processes import run_api_process
from tests.support.socket_clients import open_socket

pytestmark = pytest.mark.real_commits


@pytest.fixture
async def sockets(session, settings, buyer, seller, listing):
    buyer_tokens = await create_tokens(session, buyer)
    seller_tokens = await create_tokens(session, seller)
    await session.commit()
    async with (
        run_api_process(settings) as first_process,
        run_api_process(settings) as second_process,
        open_socket(first_process.url, buyer_tokens.access_token) as buyer_socket,
        open_socket(second_process.url, seller_tokens.access_token) as seller_socket,
    ):
        yield buyer_socket, seller_socket


def build_inquiry(listing, text):
    return {"clientId": str(uuid4()), "listingId": str(listing.id), "text": text}


async def test_burst_reaches_the_other_process_in_order(sockets, listing):
    buyer_socket, seller_socket = sockets
    expected = [(sequence, f"Nachricht {sequence}") for sequence in range(1, 51)]

    for _, text in expected:
        await buyer_socket.emit("message:send", build_inquiry(listing, text))

    messages = [(await seller_socket.receive_payload("message:new"))["message"] for _ in expected]
    assert [(message["sequence"], message["text"]) for message in messages] == expected


async def test_blocked_message_is_acknowledged_with_error_blocked(
    session, sockets, buyer, seller, listing
):
    buyer_socket, _ = sockets
    await block_user(session, blocker_id=seller.id, blocked_id=buyer.id)
    await session.commit()

    acknowledgement = await buyer_socket.call("message:send", build_inquiry(listing, "Hallo"))

    assert acknowledgement["error"] == "blocked"
