import json
import os
import tracemalloc
from datetime import timedelta
from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest
import time_machine

from sonnenplatz.clock import get_current_time
from sonnenplatz.media import storage
from sonnenplatz.media.models import MediaSize
from sonnenplatz.media.tasks import erase_deleted_media
from sonnenplatz.privacy import export_jobs
from sonnenplatz.privacy.models import EXPORT_LIFETIME, MIN_EXPORT_INTERVAL
from sonnenplatz.privacy.tasks import build_due_exports, delete_expired_exports
from tests.factories.account_data import PARTNER_TEXT, PERSONAL_TEXT
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.media import create_media
from tests.privacy.helpers import delete_account, list_stored_media_ids


@pytest.fixture
def client(client, auth_headers):
    client.headers.update(auth_headers)
    return client


@pytest.fixture
def advance_clock(client, session, user):
    """`await advance_clock(duration)` also renews the access token of `client`."""
    with time_machine.travel(get_current_time()) as clock:

        async def advance_clock(duration):
            clock.shift(duration + timedelta(seconds=1))
            client.headers.update(await create_auth_headers(session, user))

        yield advance_clock


@pytest.fixture
async def ready_export(client, resources):
    await request_export(client)
    await build_due_exports(resources)


@pytest.fixture
async def archive(client, resources, account_data):
    await build_due_exports(resources)
    response = await client.get("/account/export/archive", headers=account_data.headers)
    return ZipFile(BytesIO(response.raise_for_status().content))


async def request_export(client, client_id=None):
    return await client.post("/account/export", json={"clientId": str(client_id or uuid4())})


async def get_export(client):
    return (await client.get("/account/export")).json()["latestExport"]


def read_subjects(archive):
    names = [name for name in archive.namelist() if name.endswith(".json")]
    return {name: json.loads(archive.read(name)) for name in names}


async def test_every_subject_holds_rows(archive):
    assert [name for name, rows in read_subjects(archive).items() if not rows] == []


async def test_subjects_hold_no_row_of_other_users(client, account_data, ready_export):
    response = await client.get("/account/export/archive")

    subjects = read_subjects(ZipFile(BytesIO(response.content)))
    row_counts = {name: len(rows) for name, rows in subjects.items() if rows}
    assert row_counts == {"account/profile.json": 1, "account/sign-ins.json": 1}


async def test_record_names_its_animal(archive):
    [record] = read_subjects(archive)["animals/records.json"]

    assert (record["kind"], record["animalName"]) == ("diary", PERSONAL_TEXT)


async def test_photo_is_included_in_its_largest_size(client, account_data, archive):
    photo_id = account_data.animal_photo.id

    response = await client.get(f"/media/{photo_id}/large")

    assert archive.read(f"files/animal/{photo_id}.webp") == response.content


async def test_proof_is_included_as_a_pdf(account_data, archive):
    assert archive.read(f"files/proof/{account_data.proof.pdf_id}.pdf").startswith(b"%PDF")


async def test_archive_holds_no_hash_or_token(account_data, archive):
    text = json.dumps(read_subjects(archive))

    user, animal, proof = account_data.user, account_data.animal, account_data.proof
    secrets = [user.password_hash, animal.share_token, proof.token, 'Hash"', 'Token"']
    assert [secret for secret in secrets if secret in text] == []


async def test_archive_holds_no_private_text_of_the_partner(archive):
    assert PARTNER_TEXT.lower() not in json.dumps(read_subjects(archive)).lower()


async def test_memory_stays_far_below_the_size_of_the_archive(client, session, resources, user):
    for _ in range(1000):
        files = {MediaSize.LARGE: os.urandom(40_000)}
        await create_media(
            session, owner=user, id=await storage.write_files(resources.media_store, files)
        )
    await request_export(client)

    tracemalloc.start()
    await build_due_exports(resources)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert peak_bytes < (await get_export(client))["sizeBytes"] / 4


async def test_ready_export_notifies_the_user(client, ready_export):
    [notification] = (await client.get("/notifications")).json()["items"]

    assert notification["payload"] == {"type": "export_ready"}


async def test_ready_export_is_announced_by_mail(ready_export, deliver_mails):
    assert [mail.subject for mail in await deliver_mails()] == ["Dein Datenexport ist fertig"]


async def test_second_request_returns_the_pending_export(client):
    first_response = await request_export(client)

    assert (await request_export(client)).json() == first_response.json()


async def test_replayed_request_returns_the_ready_export(client, resources):
    client_id = uuid4()
    await request_export(client, client_id)
    await build_due_exports(resources)

    assert (await request_export(client, client_id)).json()["latestExport"]["status"] == "ready"


async def test_second_export_within_a_day_is_refused(client, ready_export):
    assert (await request_export(client)).json()["code"] == "export_too_soon"


async def test_export_can_be_renewed_after_a_day(client, ready_export, advance_clock):
    await advance_clock(MIN_EXPORT_INTERVAL)

    assert (await request_export(client)).json()["latestExport"]["status"] == "pending"


async def test_another_user_gets_no_archive(client, session, ready_export):
    headers = await create_auth_headers(session, await create_user(session))

    assert (await client.get("/account/export/archive", headers=headers)).status_code == 404


async def test_expired_archive_is_not_found(client, ready_export, advance_clock):
    await advance_clock(EXPORT_LIFETIME)

    assert (await client.get("/account/export/archive")).status_code == 404


async def test_expired_archive_is_erased(resources, ready_export, advance_clock):
    stored_ids = await list_stored_media_ids(resources)
    await advance_clock(EXPORT_LIFETIME)

    await delete_expired_exports(resources)
    await erase_deleted_media(resources)

    assert len(stored_ids - await list_stored_media_ids(resources)) == 1


async def test_running_attempt_is_not_claimed_twice(client, resources):
    await request_export(client)
    await export_jobs.claim_due_export(resources)

    assert await export_jobs.claim_due_export(resources) is None


async def test_scan_repeats_the_attempt_of_a_crashed_worker(client, resources, advance_clock):
    await request_export(client)
    await export_jobs.claim_due_export(resources)
    await advance_clock(export_jobs.ATTEMPT_TIMEOUT)

    await build_due_exports(resources)

    assert (await get_export(client))["status"] == "ready"


async def test_export_fails_after_its_last_attempt(client, resources, advance_clock):
    await request_export(client)
    for _ in range(export_jobs.MAX_ATTEMPT_COUNT):
        await export_jobs.claim_due_export(resources)
        await advance_clock(export_jobs.ATTEMPT_TIMEOUT)

    await build_due_exports(resources)

    export = await get_export(client)
    assert (export["status"], export["canRenew"]) == ("failed", True)


async def test_deletion_during_the_build_leaves_no_archive(client, resources, auth_headers):
    stored_ids = await list_stored_media_ids(resources)
    await request_export(client)
    export = await export_jobs.claim_due_export(resources)
    await delete_account(client, auth_headers)

    await export_jobs.build_export(resources, export=export)

    assert await list_stored_media_ids(resources) == stored_ids
