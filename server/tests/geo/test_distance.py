import math

import pytest
from hypothesis import given
from hypothesis import strategies as st
from sqlalchemy import select

from sonnenplatz.geo.distance import (
    Point,
    build_distance_km_expression,
    build_radius_condition,
    calculate_bounding_box,
    calculate_distance_km,
)
from sonnenplatz.geo.models import Postcode

BERLIN = Point(52.5200, 13.4050)
MUNICH = Point(48.1372, 11.5756)

points = st.builds(Point, st.floats(-89, 89), st.floats(-180, 180))
german_points = st.builds(Point, st.floats(47, 55), st.floats(6, 15))


async def list_codes_within(session, center, radius_km):
    condition = build_radius_condition(
        center, radius_km=radius_km, lat=Postcode.lat, lng=Postcode.lng
    )
    return set(await session.scalars(select(Postcode.code).where(condition)))


def test_berlin_is_504_km_from_munich():
    assert calculate_distance_km(BERLIN, MUNICH) == pytest.approx(504, abs=1)


def test_antipodes_are_half_a_circumference_apart():
    distance_km = calculate_distance_km(Point(50, 10), Point(-50, -170))

    assert distance_km == pytest.approx(math.pi * 6371, abs=1)


@given(st.tuples(points, points) | st.tuples(german_points, german_points))
def test_bounding_box_contains_every_point_on_its_circle(point_pair):
    center, point = point_pair

    box = calculate_bounding_box(center, radius_km=calculate_distance_km(center, point))

    assert box.min_lat <= point.lat <= box.max_lat
    assert box.min_lng <= point.lng <= box.max_lng


async def test_sql_distance_equals_python_distance(session):
    postcode = await session.get(Postcode, "80331")
    expression = build_distance_km_expression(BERLIN, lat=Postcode.lat, lng=Postcode.lng)

    distance_km = await session.scalar(select(expression).where(Postcode.code == "80331"))

    assert distance_km == pytest.approx(calculate_distance_km(BERLIN, postcode))


@pytest.mark.parametrize("radius_km", [10, 500])
async def test_radius_condition_matches_exactly_the_rows_in_the_circle(session, radius_km):
    rows = await session.execute(select(Postcode.code, Postcode.lat, Postcode.lng))
    expected_codes = {row.code for row in rows if calculate_distance_km(BERLIN, row) <= radius_km}

    assert await list_codes_within(session, BERLIN, radius_km) == expected_codes


async def test_radius_is_inclusive(session):
    center = await session.get(Postcode, "80331")

    assert await list_codes_within(session, center, 0) == {"80331"}
