import json

import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from sonnenplatz.error_handlers import register_error_handlers
from sonnenplatz.errors import ApiError
from tests.factories.accounts import build_register_body

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_unknown_path_has_the_error_shape(client):
    response = await client.get("/unknown")

    assert response.status_code == 404
    assert response.json() == {"code": "not_found", "message": "Not Found"}


async def test_unsupported_method_has_the_error_shape(client):
    response = await client.delete("/health")

    assert (response.status_code, response.json()["code"]) == (405, "method_not_allowed")


async def test_validation_error_lists_every_invalid_field(client):
    response = await client.post("/auth/login", json={"email": "lena"})

    assert response.json()["code"] == "validation_failed"
    assert response.json()["fields"] == {"email": "invalid_value", "password": "required"}


@pytest.mark.parametrize(
    "content",
    [b"{", b"[]", b"\xff", b"[" * 100_000],
    ids=["truncated", "array", "binary", "nested"],
)
async def test_malformed_json_is_a_client_error(client, content):
    response = await client.post("/auth/login", content=content, headers=JSON_HEADERS)

    assert response.json()["code"] in {"validation_failed", "bad_request"}


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", "Le\x00na"),
        ("displayName", "Le\ud800na"),
        ("email", "le\x00na@example.com"),
        ("email", "le\ud800na@example.com"),
        ("password", "password\ud800"),
    ],
    ids=ascii,
)
async def test_text_that_cannot_be_stored_is_a_field_error(client, field, value):
    content = json.dumps(build_register_body(**{field: value}))

    response = await client.post("/auth/register", content=content, headers=JSON_HEADERS)

    assert response.json()["fields"] == {field: "invalid_value"}


async def test_unexpected_exception_reveals_no_detail():
    app = FastAPI()
    register_error_handlers(app)

    @app.get("/")
    async def raise_error():
        raise RuntimeError("secret detail")

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.get("http://test/")

    assert response.status_code == 500
    assert response.json() == {"code": "internal_error", "message": "Internal server error"}


def test_two_errors_cannot_share_a_code():
    with pytest.raises(TypeError, match="not_found"):

        class DuplicateError(ApiError):
            code = "not_found"
