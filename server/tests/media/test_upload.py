import asyncio
from uuid import UUID, uuid4

import pytest

from sonnenplatz.body_limits import MAX_UPLOAD_BYTES
from sonnenplatz.media import router, uploads
from sonnenplatz.media.images import render_photo_sizes
from sonnenplatz.media.service import delete_media
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.media import PDF_CONTENT, build_jpeg

JPEG_CONTENT = build_jpeg()


async def upload_file(client, headers, *, content=JPEG_CONTENT, purpose="listing", client_id=None):
    return await client.post(
        "/media",
        headers=headers,
        data={"purpose": purpose, "clientId": str(client_id or uuid4())},
        files={"file": ("photo.jpg", content, "image/jpeg")},
    )


async def test_uploaded_photo_can_be_downloaded(client, auth_headers):
    upload = await upload_file(client, auth_headers)

    response = await client.get(f"/media/{upload.json()['id']}/small")

    assert response.content == render_photo_sizes(JPEG_CONTENT)["small"]


async def test_verification_pdf_is_stored_unchanged(client, auth_headers):
    upload = await upload_file(client, auth_headers, content=PDF_CONTENT, purpose="verification")

    response = await client.get(f"/media/{upload.json()['id']}/original", headers=auth_headers)

    assert (response.headers["Content-Type"], response.content) == ("application/pdf", PDF_CONTENT)


@pytest.mark.parametrize(
    ("content", "purpose", "expected_code"),
    [
        pytest.param(PDF_CONTENT, "listing", "unsupported_file_type", id="pdf-as-photo"),
        pytest.param(PDF_CONTENT[:30], "verification", "file_corrupt", id="truncated-pdf"),
        pytest.param(JPEG_CONTENT[:-20], "listing", "file_corrupt", id="truncated-jpeg"),
        pytest.param(JPEG_CONTENT, "proof", "validation_failed", id="server-purpose"),
    ],
)
async def test_invalid_upload_is_refused(client, auth_headers, content, purpose, expected_code):
    response = await upload_file(client, auth_headers, content=content, purpose=purpose)

    assert (response.status_code, response.json()["code"]) == (422, expected_code)


async def test_upload_over_the_byte_limit_is_refused(client, auth_headers):
    response = await upload_file(client, auth_headers, content=bytes(MAX_UPLOAD_BYTES + 1))

    assert response.json()["code"] == "payload_too_large"


async def test_replay_returns_the_first_upload(client, auth_headers):
    client_id = uuid4()
    first = await upload_file(client, auth_headers, client_id=client_id)

    replay = await upload_file(client, auth_headers, client_id=client_id)

    assert replay.json()["id"] == first.json()["id"]


async def test_replay_leaves_no_further_files(client, resources, auth_headers):
    client_id = uuid4()
    await upload_file(client, auth_headers, client_id=client_id)
    file_count = len(await resources.media_store.list_async("files").collect_async())

    await upload_file(client, auth_headers, client_id=client_id)

    assert len(await resources.media_store.list_async("files").collect_async()) == file_count


async def test_client_id_of_another_user_is_no_replay(client, session, auth_headers):
    other_headers = await create_auth_headers(session, await create_user(session))
    client_id = uuid4()
    first = await upload_file(client, auth_headers, client_id=client_id)

    second = await upload_file(client, other_headers, client_id=client_id)

    assert second.json()["id"] != first.json()["id"]


async def test_retry_after_deletion_stores_the_file_again(client, session, auth_headers):
    client_id = uuid4()
    first = await upload_file(client, auth_headers, client_id=client_id)
    await delete_media(session, media_ids=[UUID(first.json()["id"])])

    retry = await upload_file(client, auth_headers, client_id=client_id)

    assert (await client.get(f"/media/{retry.json()['id']}/small")).status_code == 200


@pytest.mark.real_commits
async def test_parallel_replays_store_one_photo(client, session, auth_headers):
    await session.commit()
    client_id = uuid4()

    responses = await asyncio.gather(
        *(upload_file(client, auth_headers, client_id=client_id) for _ in range(5))
    )

    assert len({response.json()["id"] for response in responses}) == 1


@pytest.mark.real_commits
async def test_conversion_holds_no_database_connection(
    client, session, resources, auth_headers, monkeypatch
):
    await session.commit()
    connection_counts = []

    def count_connections_and_render(content):
        connection_counts.append(resources.engine.pool.checkedout())
        return render_photo_sizes(content)

    monkeypatch.setattr(uploads, "render_photo_sizes", count_connections_and_render)

    await upload_file(client, auth_headers)

    assert connection_counts == [0]


@pytest.mark.usefixtures("release_rate_limits")
async def test_uploads_are_rate_limited(client, auth_headers, monkeypatch):
    monkeypatch.setattr(router, "UPLOAD_RATE", "2/minute")

    responses = [await upload_file(client, auth_headers) for _ in range(3)]

    assert [response.status_code for response in responses] == [201, 201, 429]
