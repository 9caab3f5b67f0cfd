from unittest.mock import AsyncMock

import pytest

from sonnenplatz.errors import RateLimitedError, ServiceUnavailableError

BROWSER_HEADERS = {"Accept": "text/html,application/xhtml+xml,*/*;q=0.8"}


@pytest.mark.parametrize("path", ["/share/proo", "/legal/agb"])
async def test_browser_gets_a_page_for_an_unknown_path(client, path):
    response = await client.get(path, headers=BROWSER_HEADERS)

    assert "Diese Seite gibt es nicht" in response.text


@pytest.mark.parametrize(
    ("error", "expected_title"),
    [
        (ServiceUnavailableError("The database is unavailable"), "Das hat nicht geklappt"),
        (RateLimitedError("public_proof is limited", retry_after_seconds=1), "Gerade ist viel los"),
    ],
)
async def test_failed_proof_page_does_not_read_as_unknown(
    client, monkeypatch, error, expected_title
):
    monkeypatch.setattr(
        "sonnenplatz.proofs.pages.find_proof_by_token", AsyncMock(side_effect=error)
    )

    response = await client.get("/share/proof/token", headers=BROWSER_HEADERS)

    assert response.status_code == error.status_code
    assert f"<h1>{expected_title}</h1>" in response.text


async def test_api_route_answers_a_browser_in_json(client):
    response = await client.get("/account", headers=BROWSER_HEADERS)

    assert response.json()["code"] == "unauthorized"
