from datetime import date
from uuid import UUID, uuid4

from sqlalchemy import select

from sonnenplatz.animals.ancestry import list_nodes
from sonnenplatz.media.restrictions import set_media_withheld
from sonnenplatz.pedigrees.tree import build_pedigree
from sonnenplatz.privacy.erasure import erase_user_content
from sonnenplatz.records.models import Record
from tests.factories.animals import create_animal
from tests.factories.listings import create_listing
from tests.transfers.helpers import offer_transfer


async def list_pedigree_nodes(session, animal_id):
    session.expunge_all()
    return list_nodes(await build_pedigree(session, animal_id=UUID(str(animal_id))))


async def list_pedigree_names(session, animal_id):
    return [node.name for node in await list_pedigree_nodes(session, animal_id)]


async def is_photo_readable(client, photo_id):
    return (await client.get(f"/media/{photo_id}/small")).status_code == 200


async def test_copy_has_the_data_but_not_the_sellers_enclosure(received_animal):
    expected = {
        "name": "Kira",
        "morph": "Clown",
        "marking": "Chip 999",
        "origin": "acquired",
        "enclosure": None,
    }
    assert {field: received_animal[field] for field in expected} == expected


async def test_copy_has_every_record_except_the_diary(client, session, animal, transfer_path):
    entries = [
        {"kind": "weight", "grams": 80},
        {"kind": "shedding", "complete": True},
        {"kind": "feeding", "food": "Maus", "count": 1, "refused": False},
        {"kind": "diary", "text": "Privat"},
    ]
    session.add_all(
        Record(animal_id=animal.id, client_id=uuid4(), date=date(2026, 9, 1), **entry)
        for entry in entries
    )
    await session.flush()

    transfer = (await client.post(f"{transfer_path}/accept")).json()

    statement = select(Record.kind).filter_by(animal_id=UUID(transfer["receivedAnimalId"]))
    assert sorted(await session.scalars(statement)) == ["feeding", "shedding", "weight"]


async def test_sellers_animal_is_archived_and_stays_in_their_pedigrees(
    client, seller_client, session, seller, animal, transfer_path
):
    child = await create_animal(session, owner=seller, name="Junior", mother_id=animal.id)

    await client.post(f"{transfer_path}/accept")

    assert (await seller_client.get(f"/animals/{animal.id}")).json()["archived"] is True
    assert await list_pedigree_names(session, child.id) == ["Junior", "Kira", "Balu", "Nala"]


async def test_pedigree_stays_as_it_stood(seller_client, session, animal, received_animal):
    await seller_client.patch(f"/animals/{animal.father_id}", json={"name": "Bruno"})

    names = await list_pedigree_names(session, received_animal["id"])
    assert names == ["Kira", "Balu", "Odin", "Nala"]


async def test_pedigree_and_photos_survive_the_sellers_deletion(
    client, session, seller, received_animal
):
    await erase_user_content(session, user_id=seller.id)

    nodes = await list_pedigree_nodes(session, received_animal["id"])
    names = [node.name for node in nodes if await is_photo_readable(client, node.photo_id)]
    assert names == ["Kira", "Balu", "Odin"]


async def test_snapshot_continues_into_the_offsprings_tree(session, user, received_animal):
    mother_id = UUID(received_animal["id"])
    child = await create_animal(session, owner=user, name="Junior", mother_id=mother_id)

    nodes = await list_pedigree_nodes(session, child.id)

    expected = [("Junior", None), ("Kira", "Clown"), ("Balu", "Clown"), ("Nala", None)]
    assert [(node.name, node.morph) for node in nodes] == expected


async def test_snapshot_continues_into_a_resale(
    client, seller_client, session, user, seller, received_animal
):
    resale = await create_listing(
        session,
        seller=user,
        status="sold",
        buyer_id=seller.id,
        animal_id=UUID(received_animal["id"]),
    )
    path = await offer_transfer(client, seller_client, resale)

    transfer = (await seller_client.post(f"{path}/accept")).json()

    names = await list_pedigree_names(session, transfer["receivedAnimalId"])
    assert names == ["Kira", "Balu", "Odin", "Nala"]


async def test_renaming_the_copy_keeps_its_snapshots(client, received_animal):
    response = await client.patch(f"/animals/{received_animal['id']}", json={"name": "Luna"})

    assert response.json()["fatherSnapshot"] == received_animal["fatherSnapshot"]


async def test_replacing_a_parent_drops_its_snapshot_and_photos(client, received_animal):
    path = f"/animals/{received_animal['id']}"

    response = await client.patch(path, json={"externalFather": "Zeus"})

    assert response.json()["fatherSnapshot"] is None
    assert not await is_photo_readable(client, received_animal["fatherSnapshot"]["photoId"])


async def test_deleting_the_copy_deletes_the_ancestors_photos(client, received_animal):
    (await client.delete(f"/animals/{received_animal['id']}")).raise_for_status()

    assert not await is_photo_readable(client, received_animal["fatherSnapshot"]["photoId"])


async def test_withheld_photo_is_not_copied(client, session, animal, transfer_path):
    await set_media_withheld(session, media_ids=animal.photo_ids, is_withheld=True)
    await session.flush()

    transfer = (await client.post(f"{transfer_path}/accept")).json()

    assert (await client.get(f"/animals/{transfer['receivedAnimalId']}")).json()["photoIds"] == []
