from datetime import date
from uuid import uuid4

import pytest

from tests.breeding.helpers import post_clutch, put_clutch, put_hatch
from tests.factories.breeding import create_clutch, create_mating
from tests.support.responses import fetch_all_ids

SPECIES_WITHOUT_RANGE = "Paroedura masobe"


async def test_hatch_window_adds_the_incubation_range_to_the_laid_date(client, mating):
    response = await post_clutch(client, mating, laidDate="2026-06-01")

    assert response.json()["hatchWindow"] == {"start": "2026-07-26", "end": "2026-08-05"}


async def test_species_without_a_range_has_no_prediction(client, session, user):
    mating = await create_mating(session, owner=user, scientific_name=SPECIES_WITHOUT_RANGE)

    assert (await post_clutch(client, mating)).json()["hatchWindow"] is None


async def test_edit_moves_the_hatch_window(client, clutch):
    response = await put_clutch(client, clutch, laidDate="2026-06-03")

    assert response.json()["hatchWindow"] == {"start": "2026-07-28", "end": "2026-08-07"}


async def test_clutches_are_numbered_within_their_year(client, session, user):
    mating = await create_mating(session, owner=user, date=date(2025, 3, 1))

    codes = [
        (await post_clutch(client, mating, laidDate=laid_date)).json()["code"]
        for laid_date in ["2025-06-01", "2026-06-01", "2026-07-01"]
    ]

    assert codes == ["2025-01", "2026-01", "2026-02"]


async def test_replayed_request_returns_the_stored_clutch(client, mating):
    client_id = str(uuid4())
    first = await post_clutch(client, mating, clientId=client_id)

    second = await post_clutch(client, mating, clientId=client_id)

    assert second.json()["id"] == first.json()["id"]


@pytest.mark.parametrize(
    ("content", "expected_fields"),
    [
        ({"eggs": 6, "fertile": 7}, {"fertile": "fertile_exceeds_eggs"}),
        ({"fertile": -1}, {"fertile": "out_of_range"}),
        ({"eggs": None}, {"eggs": "required"}),
        ({"incubTempC": 315}, {"incubTempC": "out_of_range"}),
        ({"laidDate": "2026-02-13"}, {"laidDate": "clutch_before_mating"}),
    ],
)
async def test_invalid_clutch_is_refused(client, mating, content, expected_fields):
    assert (await post_clutch(client, mating, **content)).json()["fields"] == expected_fields


async def test_all_fertile_eggs_can_hatch(client, clutch):
    body = (await put_hatch(client, clutch, hatchedCount=5)).json()

    assert (body["status"], body["hatchedCount"]) == ("hatched", 5)


@pytest.mark.parametrize(
    ("hatch", "expected_fields"),
    [
        ({"hatchedCount": 6}, {"hatchedCount": "hatched_exceeds_fertile"}),
        ({"hatchedCount": -1}, {"hatchedCount": "out_of_range"}),
        ({"hatchDate": "2026-05-31"}, {"hatchDate": "hatch_before_laying"}),
    ],
)
async def test_invalid_hatch_is_refused(client, clutch, hatch, expected_fields):
    assert (await put_hatch(client, clutch, **hatch)).json()["fields"] == expected_fields


async def test_fertile_cannot_drop_below_hatched(client, hatched_clutch):
    response = await put_clutch(client, hatched_clutch, fertile=3)

    assert response.json()["fields"] == {"fertile": "hatched_exceeds_fertile"}


async def test_failed_clutch_moves_to_the_finished_list(client, clutch):
    await client.post(f"/clutches/{clutch.id}/fail")

    assert await fetch_all_ids(client, "/clutches", stage="incubating") == []
    assert await fetch_all_ids(client, "/clutches", stage="finished") == [str(clutch.id)]


async def test_failed_clutch_can_be_reopened(client, clutch):
    await client.post(f"/clutches/{clutch.id}/fail")

    response = await client.post(f"/clutches/{clutch.id}/reopen")

    assert response.json()["status"] == "incubating"


async def test_hatched_clutch_cannot_fail(client, hatched_clutch):
    response = await client.post(f"/clutches/{hatched_clutch.id}/fail")

    assert response.json()["code"] == "clutch_status_conflict"


async def test_deleted_clutch_leaves_the_list(client, clutch):
    await client.delete(f"/clutches/{clutch.id}")

    assert await fetch_all_ids(client, "/clutches") == []


async def test_clutches_are_ordered_by_hatch_window(client, session, user, clutch):
    geckos = await create_mating(session, owner=user, scientific_name="Eublepharis macularius")
    unpredictable = await create_mating(session, owner=user, scientific_name=SPECIES_WITHOUT_RANGE)
    last = await create_clutch(session, mating=unpredictable, laid_date=date(2026, 3, 1))
    first = await create_clutch(session, mating=geckos, laid_date=date(2026, 6, 10))

    assert await fetch_all_ids(client, "/clutches", limit=1) == [
        str(first.id),
        str(clutch.id),
        str(last.id),
    ]


@pytest.mark.parametrize("path", ["/clutches", "/matings"])
async def test_query_count_is_independent_of_page_size(
    client, session, user, executed_statements, path
):
    for _ in range(3):
        await create_clutch(session, mating=await create_mating(session, owner=user))
    statement_counts = []

    for limit in (1, 3):
        executed_statements.clear()
        await client.get(path, params={"limit": limit})
        statement_counts.append(len(executed_statements))

    assert statement_counts[0] == statement_counts[1]
