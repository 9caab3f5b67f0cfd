import pytest

from tests.factories.expos import build_expo_body, create_expo

PATH = "/moderation/expos"


@pytest.mark.parametrize("is_past", [False, True])
async def test_product_data_holds_no_expo(client, moderator_headers, is_past):
    response = await client.get(PATH, params={"isPast": is_past}, headers=moderator_headers)

    assert response.json()["items"] == []


async def test_created_expo_is_visible_to_users(client, moderator_headers, auth_headers):
    expo = (await client.post(PATH, json=build_expo_body(), headers=moderator_headers)).json()

    assert (await client.get(f"/expos/{expo['id']}", headers=auth_headers)).json() == expo


async def test_replayed_create_stores_one_expo(client, moderator_headers):
    body = build_expo_body()

    for _ in range(2):
        await client.post(PATH, json=body, headers=moderator_headers)

    assert len((await client.get(PATH, headers=moderator_headers)).json()["items"]) == 1


async def test_changed_postcode_moves_the_expo(session, client, moderator_headers):
    expo = await create_expo(session)
    body = build_expo_body(postcode="01067")

    result = (await client.put(f"{PATH}/{expo.id}", json=body, headers=moderator_headers)).json()

    assert (result["city"], result["lat"], result["lng"]) == ("Dresden", 51.06, 13.7211)


async def test_deleted_expo_answers_404(session, client, moderator_headers):
    url = f"{PATH}/{(await create_expo(session)).id}"

    await client.delete(url, headers=moderator_headers)

    assert (await client.get(url, headers=moderator_headers)).status_code == 404


async def test_past_expos_are_paged_latest_first(session, client, moderator_headers):
    for day_offset in (-9, -2, 3):
        await create_expo(session, name=str(day_offset), day_offset=day_offset)
    parameters = {"isPast": True, "limit": 1}

    first_page = (await client.get(PATH, params=parameters, headers=moderator_headers)).json()
    parameters["cursor"] = first_page["nextCursor"]
    second_page = (await client.get(PATH, params=parameters, headers=moderator_headers)).json()

    assert [expo["name"] for expo in first_page["items"] + second_page["items"]] == ["-2", "-9"]


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" www.example.com/boerse ", "https://www.example.com/boerse"),
        ("http://example.com", "http://example.com/"),
        ("", None),
    ],
)
async def test_website_url_is_normalized(client, moderator_headers, text, expected):
    response = await client.post(
        PATH, json=build_expo_body(websiteUrl=text), headers=moderator_headers
    )

    assert response.json()["websiteUrl"] == expected


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("endDate", "2020-01-01", "expo_ends_before_start"),
        ("closesAt", "10:00", "expo_closes_before_opening"),
        ("opensAt", "10:00+02:00", "invalid_value"),
        ("postcode", "00000", "postcode_unknown"),
        ("websiteUrl", "ftp://example.com", "invalid_value"),
        ("websiteUrl", "info@example.com", "invalid_value"),
        ("websiteUrl", "folgt noch", "invalid_value"),
    ],
)
async def test_invalid_value_is_a_field_error(
    client, moderator_headers, field, value, expected_code
):
    response = await client.post(
        PATH, json=build_expo_body(**{field: value}), headers=moderator_headers
    )

    assert response.json()["fields"] == {field: expected_code}
