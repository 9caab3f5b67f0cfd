import pytest

from tests.factories.accounts import create_user
from tests.factories.animals import create_animal


@pytest.fixture
def create_own_animal(session, user):
    async def create_own_animal(**overrides):
        return await create_animal(session, owner=user, **overrides)

    return create_own_animal


@pytest.fixture
def patch_animal(client, auth_headers):
    async def patch_animal(animal, **fields):
        body = {name: value and str(value) for name, value in fields.items()}
        return await client.patch(f"/animals/{animal.id}", json=body, headers=auth_headers)

    return patch_animal


@pytest.fixture
async def foreign_animal(session):
    return await create_animal(session, owner=await create_user(session))
