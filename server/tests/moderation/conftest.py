from uuid import uuid4

import pytest

from tests.factories.accounts import create_user
from tests.factories.listings import create_listing


@pytest.fixture
async def author(session):
    return await create_user(session, display_name="Kai Krause")


@pytest.fixture
async def listing(session, author):
    return await create_listing(session, seller=author)


@pytest.fixture
def call_moderation(client, moderator_headers):
    async def call_moderation(method, path, body=None):
        return await client.request(
            method, f"/moderation{path}", json=body, headers=moderator_headers
        )

    return call_moderation


@pytest.fixture
def send_report(client, auth_headers):
    """Report `target`, by default as `user`, and return the report's id."""

    async def send_report(target_type, target, headers=auth_headers):
        body = {
            "clientId": str(uuid4()),
            "targetType": target_type,
            "targetId": str(target.id),
            "reason": "fraud",
        }
        return (await client.post("/reports", json=body, headers=headers)).json()["id"]

    return send_report


@pytest.fixture
def decide_report(call_moderation):
    async def decide_report(report_id, action, **overrides):
        body = {"clientId": str(uuid4()), "action": action, "reason": "Falsche Angaben."}
        return await call_moderation("POST", f"/reports/{report_id}/decisions", body | overrides)

    return decide_report


@pytest.fixture
def report_and_decide(send_report, decide_report):
    """Return the log entry of the decision."""

    async def report_and_decide(target_type, target, action):
        response = await decide_report(await send_report(target_type, target), action)
        return response.raise_for_status().json()

    return report_and_decide


@pytest.fixture
def list_items(call_moderation):
    async def list_items(path):
        return (await call_moderation("GET", path)).json()["items"]

    return list_items


@pytest.fixture
def undo_entry(call_moderation, list_items):
    """Undo the log entry at `index`, where 0 is the latest."""

    async def undo_entry(index=0):
        entry = (await list_items("/log"))[index]
        return await call_moderation("POST", f"/log/{entry['id']}/undo", {"reason": "Irrtum."})

    return undo_entry
