import asyncio
from dataclasses import replace

import pytest

from sonnenplatz import database


@pytest.fixture(autouse=True)
def single_slot(app, resources, monkeypatch):
    app.state.resources = replace(resources, request_semaphore=asyncio.Semaphore(1))
    monkeypatch.setattr(database, "REQUEST_QUEUE_TIMEOUT_SECONDS", 0)


async def test_request_without_a_free_slot_answers_503(app, client, auth_headers):
    async with database.acquire_request_slot(app.state.resources):
        response = await client.get("/account", headers=auth_headers)

    assert response.status_code == 503


async def test_failed_request_releases_its_slot(client, auth_headers):
    assert (await client.get("/account")).status_code == 401

    assert (await client.get("/account", headers=auth_headers)).status_code == 200
