import pytest

from sonnenplatz.chat.models import Message
from sonnenplatz.records.models import Record
from tests.faults.helpers import (
    WriteLoad,
    build_inquiry,
    fetch_column,
    post_diary_entry,
    wait_for_mails,
)
from tests.faults.services import (
    interrupt_database,
)
from tests.support.socket_clients import open_socket


@pytest.fixture
async def interrupted_load(settings, client, animal):
    load = WriteLoad(client, animal)
    await load.wait_for_acknowledgements()
    with interrupt_database(settings):
        await load.writers
    return load


async def test_writes_that_lose_their_connection_answer_503(interrupted_load):
    assert set(interrupted_load.statuses_by_failed_id.values()) == {503}


async def test_each_write_is_stored_once_after_the_failed_ones_are_retried(
    resources, client, animal, interrupted_load
):
    for client_id in interrupted_load.statuses_by_failed_id:
        (await post_diary_entry(client, animal, client_id)).raise_for_status()

    assert await fetch_column(resources, Record.client_id) == interrupted_load.client_ids


async def test_health_check_fails_only_during_the_outage(settings, client):
    with interrupt_database(settings):
        assert (await client.get("/health")).status_code == 503

    assert (await client.get("/health")).status_code == 200


async def test_message_refused_with_503_can_be_resent_on_the_same_socket(
    resources, settings, api, access_token, listing
):
    inquiry = build_inquiry(listing)
    async with open_socket(api.url, access_token) as socket:
        with interrupt_database(settings):
            assert (await socket.call("message:send", inquiry))["status"] == 503
        await socket.call("message:send", inquiry)

    assert await fetch_column(resources, Message.text) == [inquiry["text"]]


async def test_worker_sends_mails_again_after_the_outage(
    resources, settings, client, user, worker, mail_sink
):
    with interrupt_database(settings):
        await worker.wait_for_log("The database is unavailable")

    await client.post("/auth/password-reset", json={"email": user.email})

    assert await wait_for_mails(resources, mail_sink) == [user.email]
