from tests.factories.accounts import create_user
from tests.factories.animals import create_animal, create_animals
from tests.factories.records import create_daily_weights
from tests.records.helpers import fetch_changes, post_record


async def fetch_latest_revision(client):
    return (await fetch_changes(client))["items"][-1]["revision"]


async def test_changes_hold_only_the_animal_with_a_new_record(client, session, user):
    animals = await create_animals(session, owner=user, count=3)
    revision = await fetch_latest_revision(client)

    await post_record(client, animals[0], "sheddings")

    assert [item["name"] for item in (await fetch_changes(client, revision))["items"]] == ["KP-1"]


async def test_changes_hold_an_edited_animal(client, animal):
    revision = await fetch_latest_revision(client)

    await client.patch(f"/animals/{animal.id}", json={"name": "Kaa"})

    assert [item["name"] for item in (await fetch_changes(client, revision))["items"]] == ["Kaa"]


async def test_changes_hold_the_offspring_of_a_deleted_parent(client, session, user, animal):
    await create_animal(session, owner=user, name="Kiara", mother_id=animal.id)
    revision = await fetch_latest_revision(client)

    await client.delete(f"/animals/{animal.id}")

    assert [item["name"] for item in (await fetch_changes(client, revision))["items"]] == ["Kiara"]


async def test_changes_omit_animals_of_other_users(client, session):
    await create_animal(session, owner=await create_user(session))

    changes = await fetch_changes(client)

    assert (changes["items"], changes["totalCount"]) == ([], 0)


async def test_changes_come_in_pages_of_100(client, session, user):
    await create_animals(session, owner=user, count=101)

    first_page = await fetch_changes(client)
    second_page = await fetch_changes(client, first_page["items"][-1]["revision"])

    assert (len(first_page["items"]), first_page["hasMore"]) == (100, True)
    assert (len(second_page["items"]), second_page["hasMore"]) == (1, False)


async def test_changes_name_the_writable_animals_above_the_limit(client, session, user):
    animals = await create_animals(session, owner=user, count=21)

    changes = await fetch_changes(client)

    assert changes["writableIds"] == [str(animal.id) for animal in animals[:20]]


async def test_each_snapshot_holds_its_six_latest_records_of_a_kind(client, session, user):
    first_animal, second_animal = await create_animals(session, owner=user, count=2)
    await create_daily_weights(session, animal=first_animal, count=10)
    await create_daily_weights(session, animal=second_animal, count=1)

    snapshots = (await fetch_changes(client))["items"]

    weights = [sorted(record["grams"] for record in item["recentRecords"]) for item in snapshots]
    assert weights == [[5, 6, 7, 8, 9, 10], [1]]


async def test_refused_feeding_does_not_count_as_fed(client, animal):
    await post_record(client, animal, "feedings", food="Maus", date="2026-07-01")

    response = await post_record(
        client, animal, "feedings", food="Maus", date="2026-07-08", refused=True
    )

    assert response.json()["animal"]["lastFedOn"] == "2026-07-01"


async def test_query_count_is_independent_of_the_animal_count(
    client, session, user, executed_statements
):
    statement_counts = []
    for added_count in (1, 10):
        await create_animals(session, owner=user, count=added_count)
        executed_statements.clear()
        await fetch_changes(client)
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]
