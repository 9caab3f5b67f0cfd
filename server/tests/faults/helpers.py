import asyncio
from uuid import uuid4

import httpx
from sqlalchemy import select

from sonnenplatz.database import open_transaction
from sonnenplatz.mail.models import OutgoingMail
from tests.factories.accounts import build_auth_headers
from tests.support.polling import POLL_INTERVAL_SECONDS, TIMEOUT_SECONDS, wait_until

WRITER_COUNT = 8
WRITE_COUNT_BEFORE_FAULT = 20


def open_client(url, access_token):
    return httpx.AsyncClient(
        base_url=url,
        headers=build_auth_headers(access_token),
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )


def build_inquiry(listing):
    return {"clientId": str(uuid4()), "listingId": str(listing.id), "text": "Noch verfügbar?"}


async def post_diary_entry(client, animal, client_id):
    body = {"clientId": str(client_id), "date": "2026-06-01", "text": "Frisst gut."}
    return await client.post(f"/animals/{animal.id}/diary-entries", json=body)


class WriteLoad:
    """Posts diary entries in parallel until one fails. A status of None is a lost response."""

    def __init__(self, client, animal):
        self.acknowledged_ids = set()
        self.statuses_by_failed_id = {}
        self.writers = asyncio.gather(
            *(self.write_until_failure(client, animal) for _ in range(WRITER_COUNT))
        )

    @property
    def client_ids(self):
        return sorted([*self.acknowledged_ids, *self.statuses_by_failed_id])

    async def wait_for_acknowledgements(self):
        await wait_until(lambda: len(self.acknowledged_ids) >= WRITE_COUNT_BEFORE_FAULT)

    async def write_until_failure(self, client, animal):
        while not self.statuses_by_failed_id:
            client_id = uuid4()
            try:
                status = (await post_diary_entry(client, animal, client_id)).status_code
            except httpx.TransportError:
                status = None
            if status == 201:
                self.acknowledged_ids.add(client_id)
            else:
                self.statuses_by_failed_id[client_id] = status


async def fetch_column(resources, column):
    async with open_transaction(resources) as session:
        return sorted(await session.scalars(select(column)))


async def wait_for_mails(resources, mail_sink):
    """Return the recipients of all mails, once one has arrived and no other is queued."""
    await wait_until(mail_sink.list_mails)
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while await fetch_column(resources, OutgoingMail.id):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return [mail.to for mail in mail_sink.list_mails()]
