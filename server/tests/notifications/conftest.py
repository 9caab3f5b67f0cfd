from uuid import uuid4

import pytest

from sonnenplatz.database import open_transaction
from sonnenplatz.notifications.payloads import ChatPayload
from sonnenplatz.notifications.service import notify_user
from tests.factories.accounts import create_user


@pytest.fixture
async def actor(session):
    return await create_user(session, display_name="Rheinland Regius")


@pytest.fixture
def payload():
    return ChatPayload(conversation_id=uuid4())


@pytest.fixture
def send_notification(resources, user):
    """Notify `user` in a transaction of its own, by default about a new conversation."""

    async def send_notification(**overrides):
        defaults = {"user_id": user.id, "payload": ChatPayload(conversation_id=uuid4())}
        async with open_transaction(resources) as session:
            await notify_user(session, **defaults | overrides)

    return send_notification


@pytest.fixture
def list_inbox(client, auth_headers):
    async def list_inbox():
        return (await client.get("/notifications", headers=auth_headers)).json()["items"]

    return list_inbox


@pytest.fixture
def count_unread(client, auth_headers):
    async def count_unread():
        response = await client.get("/notifications/unread", headers=auth_headers)
        return response.json()["unreadCount"]

    return count_unread
