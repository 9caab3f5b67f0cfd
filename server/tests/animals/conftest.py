import pytest


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client
