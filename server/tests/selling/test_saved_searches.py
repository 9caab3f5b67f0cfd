from uuid import uuid4

import pytest

from tests.support.responses import fetch_json, get_error


async def post_search(client, **criteria):
    return await client.post("/saved-searches", json=criteria)


async def test_equal_searches_are_stored_once(client):
    for _ in range(2):
        await post_search(client, query="Clown", group=["snake"], radiusKm=50)

    assert len((await fetch_json(client, "/saved-searches"))["items"]) == 1


async def test_radius_without_a_postcode_starts_at_the_profile_postcode(client):
    search = (await post_search(client, radiusKm=50)).json()

    assert (search["postcode"], search["city"]) == ("50667", "Köln")


@pytest.mark.parametrize(
    ("criteria", "expected_code"),
    [
        ({}, "saved_search_empty"),
        ({"query": " ?! ", "postcode": "50667"}, "saved_search_empty"),
        ({"postcode": "00000", "radiusKm": 50}, "postcode_unknown"),
        ({"speciesId": str(uuid4())}, "invalid_value"),
        ({"sellerId": str(uuid4())}, "validation_failed"),
    ],
)
async def test_invalid_search_is_refused(client, criteria, expected_code):
    assert get_error(await post_search(client, **criteria)) == (422, expected_code)


async def test_21st_search_is_refused(client):
    for index in range(20):
        (await post_search(client, query=f"Morph {index}")).raise_for_status()

    response = await post_search(client, query="Clown")

    assert get_error(response) == (409, "saved_search_limit_reached")


async def test_deleted_search_leaves_the_list(client):
    search = (await post_search(client, query="Clown")).json()

    await client.delete(f"/saved-searches/{search['id']}")

    assert (await fetch_json(client, "/saved-searches"))["items"] == []
