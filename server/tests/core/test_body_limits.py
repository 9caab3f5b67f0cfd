import tracemalloc

import pytest

from sonnenplatz.body_limits import MAX_BODY_BYTES, MAX_UPLOAD_BYTES, MEGABYTE

JSON_HEADERS = {"Content-Type": "application/json"}


@pytest.mark.parametrize(("extra_bytes", "expected_status"), [(0, 204), (1, 413)])
async def test_json_body_is_limited_to_one_megabyte(client, extra_bytes, expected_status):
    content = b'{"email": "lena@example.com"}'.ljust(MAX_BODY_BYTES + extra_bytes)

    response = await client.post("/auth/password-reset", content=content, headers=JSON_HEADERS)

    assert response.status_code == expected_status


async def test_endless_chunked_body_is_refused(client):
    async def generate_chunks():
        while True:
            yield b" " * 65_536

    response = await client.post("/auth/login", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.json()["code"] == "payload_too_large"


@pytest.mark.parametrize(("megabytes", "is_too_large"), [(24, False), (26, True)])
async def test_upload_is_limited_to_25_megabytes(client, auth_headers, megabytes, is_too_large):
    files = {"file": bytes(megabytes * MEGABYTE)}

    response = await client.post("/media", files=files, headers=auth_headers)

    assert (response.status_code == 413) == is_too_large


async def test_body_declared_as_too_large_is_not_read(client):
    read_chunks = []

    async def generate_chunks():
        read_chunks.append(b"{}")
        yield b"{}"

    headers = JSON_HEADERS | {"Content-Length": str(MAX_BODY_BYTES + 1)}
    response = await client.post("/auth/login", content=generate_chunks(), headers=headers)

    assert (response.status_code, read_chunks) == (413, [])


async def test_endless_upload_is_refused_within_bounded_memory(client, auth_headers):
    async def generate_chunks():
        yield b'--x\r\nContent-Disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n'
        while True:
            yield bytes(65_536)

    headers = auth_headers | {"Content-Type": "multipart/form-data; boundary=x"}
    # The first request of a process builds the routes.
    await client.post("/media")

    tracemalloc.start()
    response = await client.post("/media", content=generate_chunks(), headers=headers)
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()

    assert response.status_code == 413
    assert peak_bytes < MAX_UPLOAD_BYTES / 4
