import pytest

from sonnenplatz.clock import get_current_berlin_date
from tests.factories.animals import create_animal, create_animals


@pytest.fixture
def patch_animals(client):
    async def patch_animals(animals, **fields):
        animal_ids = [str(animal.id) for animal in animals]
        return await client.patch("/animals", json={"animalIds": animal_ids, **fields})

    return patch_animals


async def list_values(client, field, **params):
    return [item[field] for item in (await client.get("/animals", params=params)).json()["items"]]


async def test_interval_is_set_for_the_selected_animals_only(client, session, user, patch_animals):
    _, *selected_animals = await create_animals(session, owner=user, count=3)

    await patch_animals(selected_animals, feedingIntervalDays=7)

    assert await list_values(client, "feedingIntervalDays") == [None, 7, 7]


async def test_omitted_fields_keep_their_values(client, session, user, patch_animals):
    animal = await create_animal(session, owner=user, feeding_interval_days=14, is_brumating=True)

    await patch_animals([animal], enclosure="Rack B")

    expected = {"enclosure": "Rack B", "feedingIntervalDays": 14, "isBrumating": True}
    assert (await client.get(f"/animals/{animal.id}")).json().items() >= expected.items()


async def test_end_of_a_brumation_is_dated(client, session, user, patch_animals):
    animal = await create_animal(session, owner=user, is_brumating=True)

    await patch_animals([animal], isBrumating=False)

    assert await list_values(client, "brumationEndedOn") == [str(get_current_berlin_date())]


async def test_changes_arrive_with_the_next_sync(client, session, user, patch_animals):
    animals = await create_animals(session, owner=user, count=2)
    revision = max(await list_values(client, "revision"))

    await patch_animals(animals, enclosure="Rack B")

    assert await list_values(client, "enclosure", afterRevision=revision) == ["Rack B", "Rack B"]


async def test_selection_with_a_read_only_animal_is_refused(session, user, patch_animals):
    animals = await create_animals(session, owner=user, count=21)

    response = await patch_animals(animals, feedingIntervalDays=7)

    assert response.json()["code"] == "animal_read_only"
