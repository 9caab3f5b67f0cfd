import asyncio
from datetime import date, timedelta

import pytest

from sonnenplatz.clock import get_current_berlin_date
from tests.breeding.helpers import list_offspring, post_hatchlings, put_hatch
from tests.factories.animals import create_animal


async def test_each_hatchling_gets_a_profile_with_both_parents(
    client, session, mating, hatched_clutch
):
    await post_hatchlings(client, hatched_clutch)

    parent_ids = [(child.father_id, child.mother_id) for child in await list_offspring(session)]
    assert parent_ids == [(mating.male_id, mating.female_id)] * 4


async def test_hatch_date_becomes_the_birth_date(client, session, hatched_clutch):
    await post_hatchlings(client, hatched_clutch, hatchDate="2026-07-30")

    assert {child.birth_date for child in await list_offspring(session)} == {date(2026, 7, 30)}


async def test_each_profile_gets_the_feeding_interval(client, session, hatched_clutch):
    await post_hatchlings(client, hatched_clutch, feedingIntervalDays=7)

    assert {child.feeding_interval_days for child in await list_offspring(session)} == {7}


async def test_hatch_date_is_required(client, hatched_clutch):
    response = await client.post(f"/clutches/{hatched_clutch.id}/hatchlings", json={})

    assert response.json()["fields"] == {"hatchDate": "required"}


async def test_first_names_use_the_initials_of_the_species(client, session, hatched_clutch):
    await post_hatchlings(client, hatched_clutch)

    names = [child.name for child in await list_offspring(session)]
    assert names == ["PR-26-01", "PR-26-02", "PR-26-03", "PR-26-04"]


@pytest.mark.parametrize("name", ["KP-26-08", "kp-26-08"])
async def test_names_continue_the_owners_numbering(client, session, user, hatched_clutch, name):
    await create_animal(session, owner=user, name=name, archived=True)

    await post_hatchlings(client, hatched_clutch, namePrefix="KP")

    names = [child.name for child in await list_offspring(session)]
    assert names == ["KP-26-09", "KP-26-10", "KP-26-11", "KP-26-12"]


async def test_second_request_creates_no_more_profiles(client, session, hatched_clutch):
    await post_hatchlings(client, hatched_clutch)

    response = await post_hatchlings(client, hatched_clutch)

    assert response.status_code == 200
    assert len(await list_offspring(session)) == 4


@pytest.mark.real_commits
async def test_parallel_requests_create_each_profile_once(client, session, hatched_clutch):
    await session.commit()

    await asyncio.gather(*(post_hatchlings(client, hatched_clutch) for _ in range(5)))

    assert len(await list_offspring(session)) == 4


async def test_late_hatchling_adds_only_the_missing_profile(client, session, hatched_clutch):
    await post_hatchlings(client, hatched_clutch)
    await put_hatch(client, hatched_clutch, hatchedCount=5)

    await post_hatchlings(client, hatched_clutch)

    assert len(await list_offspring(session)) == 5


async def test_hatched_count_cannot_drop_below_the_profiles(client, hatched_clutch):
    await post_hatchlings(client, hatched_clutch)

    response = await put_hatch(client, hatched_clutch, hatchedCount=3)

    assert response.json()["fields"] == {"hatchedCount": "profiles_exceed_hatched"}


async def test_clutch_with_all_profiles_offers_only_a_correction(client, hatched_clutch):
    assert (await post_hatchlings(client, hatched_clutch)).json()["actions"] == ["record_hatch"]


async def test_incubating_clutch_has_no_hatchlings(client, clutch):
    assert (await post_hatchlings(client, clutch)).json()["code"] == "clutch_status_conflict"


async def test_parent_must_be_older_than_the_hatchlings(client, session, mating, hatched_clutch):
    await client.patch(f"/animals/{mating.male_id}", json={"birthDate": "2026-08-01"})

    response = await post_hatchlings(client, hatched_clutch)

    assert response.json()["code"] == "parent_not_older"
    assert await list_offspring(session) == []


async def test_archived_parent_is_linked(client, session, mating, hatched_clutch):
    await client.post(f"/animals/{mating.male_id}/archive")

    await post_hatchlings(client, hatched_clutch)

    assert {child.father_id for child in await list_offspring(session)} == {mating.male_id}


async def test_deleted_parent_becomes_an_external_parent(client, session, mating, hatched_clutch):
    await client.delete(f"/animals/{mating.female_id}")

    await post_hatchlings(client, hatched_clutch)

    assert {child.external_mother for child in await list_offspring(session)} == {"Nala"}


async def test_hatchlings_cannot_exceed_the_stored_animal_limit(
    client, hatched_clutch, monkeypatch
):
    monkeypatch.setattr("sonnenplatz.animals.service.MAX_STORED_ANIMAL_COUNT", 5)

    response = await post_hatchlings(client, hatched_clutch)

    assert response.json()["code"] == "stored_animal_limit_reached"


@pytest.mark.parametrize(("days_ahead", "expected_status"), [(1, 200), (2, 422)])
async def test_hatch_date_may_be_today_on_a_phone_east_of_berlin(
    client, hatched_clutch, days_ahead, expected_status
):
    hatch_date = get_current_berlin_date() + timedelta(days=days_ahead)

    response = await post_hatchlings(client, hatched_clutch, hatchDate=str(hatch_date))

    assert response.status_code == expected_status
