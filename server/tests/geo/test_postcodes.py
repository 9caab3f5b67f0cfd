import pytest
from sqlalchemy import func, select, update

from sonnenplatz.geo.models import Postcode
from sonnenplatz.geo.product_data import load_postcodes


async def test_postcode_keeps_its_leading_zero(client):
    response = await client.get("/postcodes/01067")

    assert response.json() == {"postcode": "01067", "city": "Dresden", "lat": 51.06, "lng": 13.7211}


async def test_spaces_around_a_postcode_are_ignored(client):
    response = await client.get("/postcodes/%2050667%20")

    assert response.json()["city"] == "Köln"


async def test_unknown_postcode_is_a_field_error(client):
    response = await client.get("/postcodes/00000")

    assert response.status_code == 422
    assert response.json()["fields"] == {"postcode": "postcode_unknown"}


@pytest.mark.parametrize("code", ["1067", "010670", "abcde", "٠١٠٦٧"])
async def test_malformed_postcode_is_a_field_error(client, code):
    response = await client.get(f"/postcodes/{code}")

    assert response.status_code == 422
    assert response.json()["fields"] == {"postcode": "invalid_value"}


async def test_location_resolves_to_the_nearest_postcode(client):
    response = await client.get("/postcodes/nearest", params={"lat": 50.94, "lng": 6.957})

    assert response.json()["postcode"] == "50667"


async def test_location_just_across_the_border_resolves_to_a_german_postcode(client):
    strasbourg = {"lat": 48.58, "lng": 7.75}

    response = await client.get("/postcodes/nearest", params=strasbourg)

    assert response.json()["city"].startswith("Kehl")


@pytest.mark.parametrize(("lat", "lng"), [(48.86, 2.35), (0, 0), (5e-324, 7), (90, 180)])
async def test_location_far_outside_germany_is_not_found(client, lat, lng):
    response = await client.get("/postcodes/nearest", params={"lat": lat, "lng": lng})

    assert response.status_code == 404


@pytest.mark.parametrize("lat", ["91", "nan", "inf"])
async def test_impossible_latitude_is_a_field_error(client, lat):
    response = await client.get("/postcodes/nearest", params={"lat": lat, "lng": 7})

    assert response.json()["fields"] == {"lat": "out_of_range"}


async def test_loading_again_adds_no_rows(session):
    await load_postcodes(session)

    assert await session.scalar(select(func.count()).select_from(Postcode)) == 8307


async def test_loading_updates_an_outdated_row(session):
    await session.execute(update(Postcode).where(Postcode.code == "50667").values(city="Cöln"))

    await load_postcodes(session)

    assert (await session.get(Postcode, "50667")).city == "Köln"
