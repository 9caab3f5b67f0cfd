"""`user` is the buyer, and `client` is signed in as them."""

import pytest
from httpx import ASGITransport, AsyncClient

from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.animals import create_animal
from tests.factories.listings import create_listing
from tests.factories.media import create_stored_photo
from tests.transfers.helpers import offer_transfer


@pytest.fixture
def client(client, auth_headers):
    client.headers.update(auth_headers)
    return client


@pytest.fixture
async def seller(session):
    return await create_user(session, display_name="Rheinland Regius")


@pytest.fixture
async def seller_client(app, client, session, seller):
    headers = await create_auth_headers(session, seller)
    async with AsyncClient(
        transport=ASGITransport(app), base_url=client.base_url, headers=headers
    ) as seller_client:
        yield seller_client


@pytest.fixture
async def animal(session, resources, seller):
    """Kira, of Balu and the external Nala. Balu's father is Odin, whose father is Bor."""
    father_id = None
    for name in ("Bor", "Odin", "Balu", "Kira"):
        photo = await create_stored_photo(
            session, resources, owner=seller, purpose="animal", reference_count=1
        )
        animal = await create_animal(
            session,
            owner=seller,
            name=name,
            morph="Clown",
            photo_ids=[photo.id],
            father_id=father_id,
        )
        father_id = animal.id
    animal.external_mother = "Nala"
    animal.marking = "Chip 999"
    animal.enclosure = "Rack A"
    await session.flush()
    return animal


@pytest.fixture
async def listing(session, seller, user, animal):
    return await create_listing(
        session, seller=seller, status="sold", buyer_id=user.id, animal_id=animal.id
    )


@pytest.fixture
async def transfer_path(client, seller_client, listing):
    """The path of an open offer."""
    return await offer_transfer(seller_client, client, listing)


@pytest.fixture
async def received_animal(client, transfer_path):
    """The buyer's profile after the acceptance."""
    transfer = (await client.post(f"{transfer_path}/accept")).raise_for_status().json()
    return (await client.get(f"/animals/{transfer['receivedAnimalId']}")).json()
