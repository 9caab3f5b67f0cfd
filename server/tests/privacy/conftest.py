import pytest

from tests.factories.account_data import create_account_data


@pytest.fixture
async def account_data(session, resources, client):
    return await create_account_data(session, resources, client)
