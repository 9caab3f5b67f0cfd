import pytest

from sonnenplatz.body_limits import MAX_BODY_BYTES, MEGABYTE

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
