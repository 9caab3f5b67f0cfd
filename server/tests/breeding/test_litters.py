import pytest

from tests.breeding.helpers import post_clutch
from tests.factories.breeding import create_mating


@pytest.fixture
async def mating(session, user):
    return await create_mating(session, owner=user, scientific_name="Boa imperator")


async def post_litter(client, mating, *, born_count):
    response = await post_clutch(client, mating, eggs=None, fertile=None, bornCount=born_count)
    return response.json()


async def test_live_bearer_records_a_litter(client, mating):
    litter = await post_litter(client, mating, born_count=11)

    assert (litter["isLitter"], litter["status"], litter["hatchedCount"]) == (True, "hatched", 11)


async def test_litter_has_no_prediction(client, mating):
    assert (await post_litter(client, mating, born_count=11))["hatchWindow"] is None


async def test_litter_takes_no_egg_fields(client, mating):
    response = await post_clutch(client, mating, eggs=6, bornCount=6)

    assert response.json()["fields"] == {"eggs": "invalid_value"}


async def test_litter_without_live_young_is_failed(client, mating):
    assert (await post_litter(client, mating, born_count=0))["status"] == "failed"


async def test_litter_cannot_be_incubated(client, mating):
    litter = await post_litter(client, mating, born_count=0)

    response = await client.post(f"/clutches/{litter['id']}/reopen")

    assert response.json()["code"] == "clutch_status_conflict"


async def test_litter_becomes_profiles(client, mating):
    litter = await post_litter(client, mating, born_count=3)
    body = {"hatchDate": litter["hatchDate"]}

    response = await client.post(f"/clutches/{litter['id']}/hatchlings", json=body)

    assert len(response.json()["hatchlingIds"]) == 3
