import os
from contextlib import suppress
from uuid import uuid4

import pytest
from anyio import BrokenWorkerProcess, to_process

from tests.factories.verification import create_verification_request


@pytest.fixture
async def pending_request(session, resources, user):
    return await create_verification_request(session, resources, user=user)


@pytest.fixture(scope="session")
async def first_subprocess():
    """AnyIO kills its subprocesses when the first task that used one ends."""
    await to_process.run_sync(os.getpid)


@pytest.fixture(scope="session")
async def subprocess_pool(first_subprocess):
    """Removes the killed subprocess from the pool, so that no test gets it."""
    with suppress(BrokenWorkerProcess):
        await to_process.run_sync(os.getpid)


@pytest.fixture
def submit_documents(client, auth_headers, subprocess_pool):
    """Upload each of `contents` as `user` and apply with them."""

    async def upload_document(content):
        data = {"purpose": "verification", "clientId": str(uuid4())}
        response = await client.post(
            "/media", data=data, files={"file": content}, headers=auth_headers
        )
        return response.json()["id"]

    async def submit_documents(*contents, **overrides):
        body = {
            "clientId": str(uuid4()),
            "evidenceKinds": ["permit"],
            "documentIds": [await upload_document(content) for content in contents],
        }
        return await client.post(
            "/account/verification", json=body | overrides, headers=auth_headers
        )

    return submit_documents


@pytest.fixture
def submit_decision(client, moderator_headers):
    async def submit_decision(request_id, decision, note="Der Stempel fehlt."):
        path = f"/moderation/verifications/{request_id}/{decision}"
        return await client.post(path, json={"note": note}, headers=moderator_headers)

    return submit_decision
