import asyncio
from collections import Counter

import pytest

from sonnenplatz.accounts.tiers import Tier
from tests.animals.helpers import patch_animal, post_animal
from tests.factories.animals import create_animal, create_animals


@pytest.mark.parametrize(
    ("tier", "animal_count", "expected_status"),
    [
        (Tier.FREE, 19, 201),
        (Tier.FREE, 20, 409),
        (Tier.PLUS, 49, 201),
        (Tier.PLUS, 50, 409),
        (Tier.PRO, 50, 201),
    ],
)
async def test_tier_limits_the_animal_count(
    client, session, user, tier, animal_count, expected_status
):
    user.tier = tier
    await create_animals(session, owner=user, count=animal_count)

    assert (await post_animal(client)).status_code == expected_status


async def test_archived_animals_do_not_count(client, session, user):
    await create_animals(session, owner=user, count=20, archived=True)

    assert (await post_animal(client)).status_code == 201


async def test_restoring_needs_a_free_slot(client, session, user):
    await create_animals(session, owner=user, count=20)
    archived_animal = await create_animal(session, owner=user, archived=True)

    response = await client.post(f"/animals/{archived_animal.id}/restore")

    assert response.json()["code"] == "animal_limit_reached"


async def test_oldest_animals_stay_writable_above_the_limit(client, session, user):
    animals = await create_animals(session, owner=user, count=21)

    assert (await patch_animal(client, animals[19], name="Kaa")).status_code == 200


async def test_newest_animal_is_read_only_above_the_limit(client, session, user):
    animals = await create_animals(session, owner=user, count=21)

    response = await patch_animal(client, animals[20], name="Kaa")

    assert response.json()["code"] == "animal_read_only"


async def test_read_only_animal_can_be_archived(client, session, user):
    animals = await create_animals(session, owner=user, count=21)

    response = await client.post(f"/animals/{animals[20].id}/archive")

    assert response.json()["archived"] is True


async def test_archiving_makes_the_next_animal_writable(client, session, user):
    animals = await create_animals(session, owner=user, count=22)

    await client.post(f"/animals/{animals[0].id}/archive")

    assert (await patch_animal(client, animals[20], name="Kaa")).status_code == 200


@pytest.mark.real_commits
async def test_parallel_creates_with_one_slot_left_store_one(client, session, user):
    await create_animals(session, owner=user, count=19)
    await session.commit()

    responses = await asyncio.gather(*(post_animal(client) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 4}


async def test_archived_animals_count_towards_the_stored_limit(client, session, user, monkeypatch):
    monkeypatch.setattr("sonnenplatz.animals.service.MAX_STORED_ANIMAL_COUNT", 1)
    await create_animal(session, owner=user, archived=True)

    assert (await post_animal(client)).json()["code"] == "stored_animal_limit_reached"
