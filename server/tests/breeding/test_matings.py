from uuid import uuid4

import pytest

from sonnenplatz.sex import Sex
from tests.breeding.helpers import list_offspring, post_clutch, post_hatchlings, post_mating
from tests.factories.accounts import create_user
from tests.factories.animals import create_animal


async def test_father_can_be_an_own_animal(client, mating):
    response = await post_mating(client, mating.female, maleId=str(mating.male_id))

    assert response.json()["maleName"] == "Balu"


async def test_father_can_be_external(client, mating):
    body = (await post_mating(client, mating.female, externalMale=" Zeus ")).json()

    assert (body["maleId"], body["maleName"]) == (None, "Zeus")


async def test_father_can_be_unknown(client, mating):
    body = (await post_mating(client, mating.female)).json()

    assert (body["maleId"], body["maleName"]) == (None, None)


async def test_mother_is_required(client, mating):
    response = await post_mating(client, mating.female, femaleId=None)

    assert response.json()["fields"] == {"femaleId": "required"}


async def test_father_cannot_be_female(client, session, user, mating):
    other_female = await create_animal(session, owner=user, sex=Sex.FEMALE)

    response = await post_mating(client, mating.female, maleId=str(other_female.id))

    assert response.json()["code"] == "father_is_female"


async def test_parent_cannot_belong_to_another_user(client, session):
    female = await create_animal(session, owner=await create_user(session))

    assert (await post_mating(client, female)).status_code == 404


async def test_replayed_request_returns_the_stored_mating(client, mating):
    client_id = str(uuid4())
    first = await post_mating(client, mating.female, clientId=client_id)

    second = await post_mating(client, mating.female, clientId=client_id)

    assert second.json()["id"] == first.json()["id"]


async def test_mating_can_have_many_clutches(client, mating):
    await post_clutch(client, mating)
    await post_clutch(client, mating)

    [item] = (await client.get("/matings")).json()["items"]

    assert item["clutchCount"] == 2


@pytest.mark.usefixtures("clutch")
async def test_mating_cannot_move_after_its_clutch(client, mating):
    body = {"femaleId": str(mating.female_id), "date": "2026-06-02"}

    response = await client.put(f"/matings/{mating.id}", json=body)

    assert response.json()["fields"] == {"date": "clutch_before_mating"}


async def test_deleting_a_mating_deletes_its_clutches(client, mating, clutch):
    await client.delete(f"/matings/{mating.id}")

    assert (await client.get(f"/clutches/{clutch.id}")).status_code == 404


async def test_deleting_a_mating_keeps_the_profiles(client, session, mating, hatched_clutch):
    await post_hatchlings(client, hatched_clutch)

    await client.delete(f"/matings/{mating.id}")

    assert len(await list_offspring(session)) == 4


async def test_deleted_parents_leave_their_names(client, mating):
    await client.delete(f"/animals/{mating.male_id}")
    await client.delete(f"/animals/{mating.female_id}")

    body = (await client.get(f"/matings/{mating.id}")).json()

    assert (body["maleId"], body["maleName"]) == (None, "Balu")
    assert (body["femaleId"], body["femaleName"]) == (None, "Nala")


async def test_deleted_mother_leaves_the_hatch_window(client, mating, clutch):
    await client.delete(f"/animals/{mating.female_id}")

    response = await client.get(f"/clutches/{clutch.id}")

    assert response.json()["hatchWindow"]["start"] == "2026-07-26"


async def test_mating_of_a_deleted_mother_stays_editable(client, mating):
    await client.delete(f"/animals/{mating.female_id}")
    body = {"femaleId": None, "date": "2026-02-15"}

    response = await client.put(f"/matings/{mating.id}", json=body)

    assert (response.json()["femaleName"], response.json()["date"]) == ("Nala", "2026-02-15")
