import pytest

from tests.factories.community import create_photo_event


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def event(session):
    return await create_photo_event(session)
