import pytest

from tests.factories.animals import create_animal


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def animal(session, user):
    return await create_animal(session, owner=user)
