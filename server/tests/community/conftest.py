import pytest

from tests.factories.accounts import create_user
from tests.factories.community import create_post


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def other_user(session):
    return await create_user(session, display_name="Jonas Weber")


@pytest.fixture
async def thread(session, other_user):
    return await create_post(session, author=other_user)
