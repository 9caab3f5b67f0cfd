import pytest

from tests.factories.accounts import create_user


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def seller(session):
    """A user in Bonn, 25 km from `user`."""
    return await create_user(session, display_name="Rheinland Regius", postcode="53111")
