import json
import math
from datetime import date
from itertools import combinations

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import column, text

from sonnenplatz.geo.product_data import read_postcode_rows
from sonnenplatz.map.cells import Cell, build_grid_parameters, project_coordinates, select_cells
from sonnenplatz.map.clustering import MIN_MARKER_DISTANCE, cluster_cells, limit_zoom
from sonnenplatz.map.schemas import MAX_ZOOM, MapBounds

GERMANY = MapBounds(min_lat=47, max_lat=55.1, min_lng=5.8, max_lng=15.1)
ZOOM_LEVELS = [step / 2 for step in range(2 * MAX_ZOOM + 1)]
COUNT_NAMES = ["listing_count", "expo_count", "breeder_count"]
LOCATIONS = text("""
    SELECT * FROM json_to_recordset(:locations) AS (
        lat float8, lng float8, listing_count int, expo_count int, breeder_count int,
        first_expo_date date
    )
""").columns(*map(column, ["lat", "lng", *COUNT_NAMES, "first_expo_date"]))
CELLS = select_cells(LOCATIONS.subquery())


def build_location(lat, lng, **values):
    return {
        "lat": lat,
        "lng": lng,
        "listing_count": 1,
        "expo_count": 0,
        "breeder_count": 0,
    } | values


@pytest.fixture
def cluster_locations(session):
    async def cluster_locations(locations, *, zoom):
        parameters = {"locations": json.dumps(locations), **build_grid_parameters(zoom)}
        rows = await session.execute(CELLS, parameters)
        return cluster_cells(map(Cell._make, rows), zoom=zoom)

    return cluster_locations


@pytest.fixture
def postcode_locations():
    return [build_location(float(row["lat"]), float(row["lng"])) for row in read_postcode_rows()]


# Half of the coordinates lie in one city, so that they also cluster at high zoom levels.
coordinates = st.tuples(st.floats(47, 55), st.floats(6, 15)) | st.tuples(
    st.floats(50.9, 51), st.floats(6.9, 7)
)
layer_counts = st.fixed_dictionaries(dict.fromkeys(COUNT_NAMES, st.integers(0, 1000))).filter(
    lambda counts: any(counts.values())
)
location_lists = st.lists(
    st.builds(lambda point, counts: build_location(*point, **counts), coordinates, layer_counts),
    max_size=40,
)
zooms = st.floats(0, 20)
# The examples can share one session, because they write nothing.
query_settings = settings(
    deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow]
)
zoom_level_settings = settings(query_settings, max_examples=25)


@zoom_level_settings
@given(points=st.lists(coordinates, max_size=30, unique=True))
async def test_every_location_is_in_exactly_one_cluster_at_every_zoom_level(
    cluster_locations, points
):
    # Each location has its own bit, so a cluster's count identifies its members.
    bits = [1 << index for index in range(len(points))]
    locations = [
        build_location(*point, listing_count=bit) for point, bit in zip(points, bits, strict=True)
    ]

    for zoom in ZOOM_LEVELS:
        clusters = await cluster_locations(locations, zoom=zoom)

        member_bits = [bit for cluster in clusters for bit in bits if cluster.listing_count & bit]
        assert sorted(member_bits) == bits


@zoom_level_settings
@given(locations=location_lists, count_name=st.sampled_from(COUNT_NAMES))
async def test_each_layer_keeps_its_total_at_every_zoom_level(
    cluster_locations, locations, count_name
):
    expected = sum(location[count_name] for location in locations)

    for zoom in ZOOM_LEVELS:
        clusters = await cluster_locations(locations, zoom=zoom)

        assert sum(getattr(cluster, count_name) for cluster in clusters) == expected


@query_settings
@given(locations=location_lists, zoom=zooms)
async def test_markers_never_overlap(cluster_locations, locations, zoom):
    clusters = await cluster_locations(locations, zoom=zoom)

    positions = [project_coordinates(cluster.lat, cluster.lng, zoom=zoom) for cluster in clusters]
    assert all(math.dist(*pair) >= MIN_MARKER_DISTANCE for pair in combinations(positions, 2))


@query_settings
@given(locations=location_lists, zoom=zooms)
async def test_input_order_has_no_effect(cluster_locations, locations, zoom):
    expected = await cluster_locations(locations, zoom=zoom)

    assert await cluster_locations(locations[::-1], zoom=zoom) == expected


@query_settings
@given(locations=location_lists.filter(bool))
async def test_cluster_has_split_half_a_level_below_its_split_zoom(cluster_locations, locations):
    [cluster] = await cluster_locations(locations, zoom=0)

    if cluster.split_zoom is not None:
        assert len(await cluster_locations(locations, zoom=cluster.split_zoom - 0.5)) > 1


@query_settings
@given(point=coordinates, counts=st.lists(layer_counts, min_size=1, max_size=5), zoom=zooms)
async def test_marker_of_one_center_is_exactly_on_it(cluster_locations, point, counts, zoom):
    locations = [build_location(*point, **location_counts) for location_counts in counts]

    [cluster] = await cluster_locations(locations, zoom=zoom)

    assert (cluster.lat, cluster.lng) == point


async def test_pins_at_one_center_have_no_split_zoom(cluster_locations):
    [cluster] = await cluster_locations([build_location(51, 7, listing_count=9)], zoom=5)

    assert cluster.split_zoom is None


async def test_centers_a_few_meters_apart_have_no_split_zoom(cluster_locations):
    [cluster] = await cluster_locations([build_location(51, 7), build_location(51.0002, 7)], zoom=5)

    assert cluster.split_zoom is None


async def test_marker_is_at_the_mean_of_the_pins_in_its_cell(cluster_locations):
    locations = [build_location(51.5, 6.5), build_location(51, 7, listing_count=3)]

    [cluster] = await cluster_locations(locations, zoom=4)

    assert (cluster.lat, cluster.lng) == (51.125, 6.875)


async def test_marker_of_two_cells_is_in_the_one_with_most_pins(cluster_locations):
    # Longitude 0 separates cells at every zoom level.
    locations = [build_location(51, 0.1), build_location(51, -0.1, listing_count=5)]

    [cluster] = await cluster_locations(locations, zoom=5)

    assert (cluster.lat, cluster.lng) == (51, -0.1)


@pytest.mark.parametrize("lng", [0.2, -0.2], ids=["one cell", "two cells"])
async def test_cluster_has_the_date_of_its_earliest_expo(cluster_locations, lng):
    locations = [
        build_location(51, 0.1, expo_count=1, first_expo_date="2027-05-01"),
        build_location(51, lng, expo_count=1, first_expo_date="2027-03-13"),
    ]

    [cluster] = await cluster_locations(locations, zoom=5)

    assert cluster.first_expo_date == date(2027, 3, 13)


@pytest.mark.parametrize("zoom", [4, 5.5, 7.5, 10])
async def test_split_zoom_is_at_least_half_a_level_higher_over_all_postcodes(
    cluster_locations, postcode_locations, zoom
):
    clusters = await cluster_locations(postcode_locations, zoom=zoom)

    assert min(cluster.split_zoom for cluster in clusters if cluster.split_zoom) >= zoom + 0.5


async def test_highest_zoom_over_all_postcodes_gives_a_bounded_marker_count(
    cluster_locations, postcode_locations
):
    zoom = limit_zoom(MAX_ZOOM, viewport=GERMANY)

    assert len(await cluster_locations(postcode_locations, zoom=zoom)) < 600
