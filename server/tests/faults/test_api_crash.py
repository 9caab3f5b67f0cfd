from uuid import UUID

import pytest

from sonnenplatz.chat.models import Message
from sonnenplatz.records.models import Record
from tests.faults.helpers import (
    WriteLoad,
    build_inquiry,
    fetch_column,
    open_client,
    post_diary_entry,
)
from tests.support.api_processes import run_api_process
from tests.support.socket_clients import open_socket


@pytest.fixture
async def interrupted_load(settings, access_token, animal):
    async with (
        run_api_process(settings) as process,
        open_client(process.url, access_token) as client,
    ):
        load = WriteLoad(client, animal)
        await load.wait_for_acknowledgements()
        await process.kill()
        await load.writers
    return load


async def test_acknowledged_writes_survive_a_killed_process(resources, interrupted_load):
    stored_ids = await fetch_column(resources, Record.client_id)

    assert interrupted_load.acknowledged_ids <= set(stored_ids)


async def test_retries_on_another_process_store_each_write_once(
    resources, client, animal, interrupted_load
):
    for client_id in interrupted_load.client_ids:
        (await post_diary_entry(client, animal, client_id)).raise_for_status()

    assert await fetch_column(resources, Record.client_id) == interrupted_load.client_ids


async def test_message_resent_to_another_process_is_stored_once(
    resources, settings, api, access_token, listing
):
    inquiry = build_inquiry(listing)
    async with (
        run_api_process(settings) as process,
        open_socket(process.url, access_token) as socket,
    ):
        acknowledgement = await socket.call("message:send", inquiry)
        await process.kill()

    async with open_socket(api.url, access_token) as socket:
        await socket.call("message:send", inquiry)

    expected_id = UUID(acknowledgement["data"]["message"]["id"])
    assert await fetch_column(resources, Message.id) == [expected_id]
