from unittest.mock import AsyncMock
from uuid import UUID, uuid4

import pytest
from aiohttp.test_utils import RawTestServer
from aiohttp.web import Response

from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import ServiceUnavailableError
from sonnenplatz.media.models import Media
from sonnenplatz.media.storage import write_files
from sonnenplatz.media.tasks import erase_deleted_media
from sonnenplatz.proofs.models import Proof
from sonnenplatz.resources import create_media_store
from tests.factories.media import build_jpeg, create_stored_photo
from tests.factories.proofs import post_proof
from tests.faults.helpers import fetch_column
from tests.faults.services import interrupt_media_store


async def upload_photo(client, client_id):
    fields = {"clientId": str(client_id), "purpose": "listing"}
    return await client.post("/media", data=fields, files={"file": build_jpeg()})


async def test_upload_answers_503(client, media_directory):
    with interrupt_media_store(media_directory):
        response = await upload_photo(client, uuid4())

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_retried_upload_is_stored_once(resources, client, media_directory):
    client_id = uuid4()
    with interrupt_media_store(media_directory):
        await upload_photo(client, client_id)

    (await upload_photo(client, client_id)).raise_for_status()

    [media_id] = await fetch_column(resources, Media.id)
    assert (await client.get(f"/media/{media_id}/small")).status_code == 200


async def test_download_answers_503_only_during_the_outage(client, media_directory):
    path = f"/media/{(await upload_photo(client, uuid4())).json()['id']}/small"

    with interrupt_media_store(media_directory):
        assert (await client.get(path)).status_code == 503

    assert (await client.get(path)).status_code == 200


async def test_erasure_is_completed_by_the_next_scan(resources, session, user, media_directory):
    await create_stored_photo(session, resources, owner=user, deleted_at=get_current_time())
    await session.commit()
    with interrupt_media_store(media_directory), pytest.raises(ServiceUnavailableError):
        await erase_deleted_media(resources)

    await erase_deleted_media(resources)

    assert await resources.media_store.list_async("files/").collect_async() == []


@pytest.mark.parametrize(("status", "expected_request_count"), [(500, 3), (403, 1), (404, 1)])
async def test_refusal_by_an_s3_server_is_an_outage(
    settings, monkeypatch, status, expected_request_count
):
    handler = AsyncMock(side_effect=lambda _request: Response(status=status))
    async with RawTestServer(handler) as server:
        monkeypatch.setenv("AWS_ENDPOINT", f"http://127.0.0.1:{server.port}")
        monkeypatch.setenv("AWS_ALLOW_HTTP", "true")
        monkeypatch.setenv("AWS_ACCESS_KEY_ID", "key")
        monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "secret")
        store = create_media_store(settings.model_copy(update={"media_store_url": "s3://media"}))

        with pytest.raises(ServiceUnavailableError):
            await write_files(store, {})

    assert handler.await_count == expected_request_count


async def test_retried_proof_is_issued_once(resources, client, animal, media_directory):
    client_id = uuid4()
    with interrupt_media_store(media_directory):
        assert (await post_proof(client, animal.id, clientId=str(client_id))).status_code == 503

    proof = (await post_proof(client, animal.id, clientId=str(client_id))).json()

    assert await fetch_column(resources, Proof.pdf_id) == [UUID(proof["pdfId"])]


async def test_failed_correction_keeps_the_proof_valid(client, animal, media_directory):
    proof = (await post_proof(client, animal.id)).json()

    with interrupt_media_store(media_directory):
        await post_proof(client, animal.id, replacedProofId=proof["id"])

    assert (await client.get("/proofs")).json()["items"] == [proof]
