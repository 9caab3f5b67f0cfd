import asyncio
from uuid import uuid4

import pytest

from tests.factories.animals import create_animal, create_animals
from tests.factories.records import create_daily_weights
from tests.records.helpers import fetch_records, post_record


@pytest.mark.parametrize(
    ("collection", "kind", "fields"),
    [
        ("feedings", "feeding", {"food": "Maus", "count": 2, "refused": True}),
        ("weights", "weight", {"grams": 12.5}),
        ("sheddings", "shedding", {"complete": False}),
        ("diary-entries", "diary", {"text": "<b>100 % fit</b>"}),
    ],
)
async def test_record_keeps_its_fields_and_date(client, animal, collection, kind, fields):
    await post_record(client, animal, collection, date="2026-07-01", **fields)

    [record] = (await fetch_records(client, animal, kind))["items"]
    assert record.items() >= (fields | {"date": "2026-07-01"}).items()


@pytest.mark.parametrize(
    ("collection", "fields", "expected_field"),
    [
        ("weights", {"grams": 0}, "grams"),
        ("weights", {"grams": 500_001}, "grams"),
        ("weights", {"grams": "NaN"}, "grams"),
        ("feedings", {"food": " "}, "food"),
        ("feedings", {"food": "Maus", "count": 0}, "count"),
        ("diary-entries", {"text": "x" * 5001}, "text"),
        ("sheddings", {"date": "2999-01-01"}, "date"),
    ],
)
async def test_invalid_input_names_its_field(client, animal, collection, fields, expected_field):
    response = await post_record(client, animal, collection, **fields)

    assert list(response.json()["fields"]) == [expected_field]


@pytest.mark.real_commits
async def test_parallel_replays_store_one_record(client, session, animal):
    await session.commit()
    client_id = str(uuid4())

    responses = await asyncio.gather(
        *(post_record(client, animal, "sheddings", clientId=client_id) for _ in range(5))
    )

    assert len({response.json()["record"]["id"] for response in responses}) == 1


async def test_record_can_be_edited_and_backdated(client, animal):
    record = (await post_record(client, animal, "weights", grams=10)).json()["record"]
    changes = {"kind": "weight", "date": "2026-06-01", "grams": 11.5}

    await client.put(f"/animals/{animal.id}/records/{record['id']}", json=changes)

    assert (await fetch_records(client, animal, "weight"))["items"] == [record | changes]


async def test_edit_cannot_change_the_kind(client, animal):
    record = (await post_record(client, animal, "weights", grams=10)).json()["record"]
    changes = {"kind": "shedding", "date": "2026-06-01"}

    response = await client.put(f"/animals/{animal.id}/records/{record['id']}", json=changes)

    assert response.json()["fields"] == {"kind": "invalid_value"}


async def test_record_can_be_deleted(client, animal):
    record = (await post_record(client, animal, "sheddings")).json()["record"]

    await client.delete(f"/animals/{animal.id}/records/{record['id']}")

    assert (await fetch_records(client, animal, "shedding"))["items"] == []


async def test_record_is_not_found_under_another_animal(client, session, user, animal):
    record = (await post_record(client, animal, "sheddings")).json()["record"]
    other_animal = await create_animal(session, owner=user)

    response = await client.delete(f"/animals/{other_animal.id}/records/{record['id']}")

    assert response.status_code == 404


async def test_read_only_animal_takes_no_record(client, session, user):
    animals = await create_animals(session, owner=user, count=21)

    response = await post_record(client, animals[20], "sheddings")

    assert response.json()["code"] == "animal_read_only"


async def test_pages_follow_the_date_and_then_the_entry_order(client, animal):
    for grams, date in [(1, "2026-07-02"), (2, "2026-07-01"), (3, "2026-07-01")]:
        await post_record(client, animal, "weights", grams=grams, date=date)

    first_page = await fetch_records(client, animal, "weight", limit=2)
    second_page = await fetch_records(client, animal, "weight", cursor=first_page["nextCursor"])

    assert [record["grams"] for record in first_page["items"] + second_page["items"]] == [1, 3, 2]


@pytest.mark.usefixtures("release_rate_limits")
async def test_round_of_150_feedings_is_accepted(client, animal):
    responses = [await post_record(client, animal, "feedings", food="Maus") for _ in range(150)]

    assert {response.status_code for response in responses} == {201}


async def test_long_chart_is_bounded_and_keeps_both_ends(client, session, animal):
    await create_daily_weights(session, animal=animal, count=1000)

    points = (await client.get(f"/animals/{animal.id}/weight-points")).json()

    assert 60 <= len(points) <= 120
    assert (points[0]["grams"], points[-1]["grams"]) == (1, 1000)


async def test_chart_takes_the_last_weight_of_a_day(client, animal):
    await post_record(client, animal, "weights", grams=10)
    await post_record(client, animal, "weights", grams=11)

    points = (await client.get(f"/animals/{animal.id}/weight-points")).json()

    assert points == [{"date": "2026-07-01", "grams": 11}]
