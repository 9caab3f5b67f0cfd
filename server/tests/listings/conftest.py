import pytest

from sonnenplatz.listings import feed
from tests.factories.accounts import create_user


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def other_user(session):
    return await create_user(session, display_name="Rheinland Regius", postcode="53111")


@pytest.fixture
def search_index_only(monkeypatch):
    """Answers every search as if its text were rare among many listings."""
    monkeypatch.setattr(feed, "MAX_SEARCH_KEY_LIMIT", 0)
