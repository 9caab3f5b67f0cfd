import pytest

from sonnenplatz.accounts.tiers import Tier
from tests.factories.accounts import create_user
from tests.factories.breeding import create_clutch, create_hatched_clutch, create_mating


@pytest.fixture
async def user(session):
    return await create_user(session, tier=Tier.PRO)


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def mating(session, user):
    return await create_mating(session, owner=user)


@pytest.fixture
async def clutch(session, mating):
    return await create_clutch(session, mating=mating)


@pytest.fixture
async def hatched_clutch(session, mating):
    return await create_hatched_clutch(session, mating=mating)
