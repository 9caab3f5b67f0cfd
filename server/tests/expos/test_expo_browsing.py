import pytest

from tests.factories.expos import create_expo


async def list_names(client, headers):
    return [expo["name"] for expo in (await client.get("/expos", headers=headers)).json()["items"]]


async def test_expos_are_listed_earliest_first(session, client, auth_headers):
    await create_expo(session, name="Later", day_offset=9)
    await create_expo(session, name="Earlier", day_offset=2)

    assert await list_names(client, auth_headers) == ["Earlier", "Later"]


async def test_expo_is_listed_on_its_last_day(session, client, auth_headers):
    await create_expo(session, name="Running", day_offset=-1, day_count=2)

    assert await list_names(client, auth_headers) == ["Running"]


async def test_past_expo_is_not_listed(session, client, auth_headers):
    await create_expo(session, day_offset=-1)

    assert await list_names(client, auth_headers) == []


async def test_past_expo_answers_404(session, client, auth_headers):
    expo = await create_expo(session, day_offset=-1)

    assert (await client.get(f"/expos/{expo.id}", headers=auth_headers)).status_code == 404


async def test_pages_hold_each_expo_of_one_day_once(session, client, auth_headers):
    expos = [await create_expo(session) for _ in range(3)]

    first_page = (await client.get("/expos?limit=2", headers=auth_headers)).json()
    parameters = {"limit": 2, "cursor": first_page["nextCursor"]}
    second_page = (await client.get("/expos", params=parameters, headers=auth_headers)).json()

    listed_ids = [expo["id"] for expo in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(str(expo.id) for expo in expos)


async def test_distance_is_measured_from_the_viewers_postcode(session, client, auth_headers):
    expo = await create_expo(session, postcode="53111")

    response = await client.get(f"/expos/{expo.id}", headers=auth_headers)

    assert response.json()["distanceKm"] == pytest.approx(24, abs=2)
