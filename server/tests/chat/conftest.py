from uuid import uuid4

import pytest

from sonnenplatz.chat.events import handle_message_send
from sonnenplatz.chat.schemas import SendMessageRequest
from sonnenplatz.database import open_transaction
from sonnenplatz.realtime.server import EventContext
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.chat import create_conversation
from tests.factories.listings import create_listing


@pytest.fixture
async def buyer(session):
    return await create_user(session, display_name="Lena Hoffmann")


@pytest.fixture
async def seller(session):
    return await create_user(session, display_name="Rheinland Regius")


@pytest.fixture
async def listing(session, seller):
    return await create_listing(session, seller=seller, title="Pastel het. Clown")


@pytest.fixture
async def conversation(session, listing, buyer):
    """Holds one message from `buyer`, which `seller` has not read."""
    return await create_conversation(session, listing=listing, buyer=buyer)


@pytest.fixture
def run_handler(resources, session):
    """`await run_handler(handler, user, payload)` runs a socket event in its own transaction."""

    async def run_handler(handler, user, payload):
        await session.flush()
        async with open_transaction(resources) as event_session:
            return await handler(EventContext(event_session, resources, user), payload)

    return run_handler


@pytest.fixture
def send_message(run_handler):
    async def send_message(sender, **fields):
        defaults = {"client_id": uuid4(), "text": "Abholung möglich?"}
        return await run_handler(
            handle_message_send, sender, SendMessageRequest(**defaults | fields)
        )

    return send_message


@pytest.fixture
def fetch_json(client, session):
    async def fetch_json(user, path, **params):
        response = await client.get(
            path, params=params, headers=await create_auth_headers(session, user)
        )
        assert response.status_code == 200
        return response.json()

    return fetch_json


@pytest.fixture
def fetch_messages(fetch_json):
    async def fetch_messages(user, conversation):
        return (await fetch_json(user, f"/conversations/{conversation.id}/messages"))["items"]

    return fetch_messages
