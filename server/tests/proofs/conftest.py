from datetime import date

import pytest

from tests.factories.animals import create_animal
from tests.factories.media import create_stored_photo
from tests.factories.proofs import post_proof


@pytest.fixture
def client(client, auth_headers):
    """A client that is signed in as `user`."""
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def animal(session, resources, user):
    photo = await create_stored_photo(
        session, resources, owner=user, purpose="animal", reference_count=1
    )
    mother = await create_animal(
        session, owner=user, name="Nala", marking="Chip 276", certificate_number="DE-M-1"
    )
    return await create_animal(
        session,
        owner=user,
        name="KP-26-03",
        morph="Pastel",
        sex="female",
        birth_date=date(2026, 7, 28),
        photo_ids=[photo.id],
        mother_id=mother.id,
        external_father="Zeus",
    )


@pytest.fixture
async def proof(client, animal):
    response = await post_proof(
        client,
        animal.id,
        marking="Chip 999",
        certificateNumber="DE-K-42",
        fatherIdentifier="Ring 7",
        motherIdentifier="Chip 276",
    )
    return response.raise_for_status().json()
