import math
from datetime import date
from itertools import combinations

from hypothesis import given, settings
from hypothesis import strategies as st

from sonnenplatz.geo.product_data import read_postcode_rows
from sonnenplatz.map.clustering import (
    MIN_MARKER_DISTANCE,
    Location,
    cluster_locations,
    limit_zoom,
    project_coordinates,
)
from sonnenplatz.map.schemas import MAX_ZOOM, MapBounds

GERMANY = MapBounds(min_lat=47, max_lat=55.1, min_lng=5.8, max_lng=15.1)
ZOOM_LEVELS = [step / 2 for step in range(2 * MAX_ZOOM + 1)]


def build_location(lat, lng, *, listing_count=1, first_expo_date=None):
    return Location(lat, lng, listing_count, 1 if first_expo_date else 0, 0, first_expo_date)


# Half of the coordinates lie in one city, so that they also cluster at high zoom levels.
coordinates = st.tuples(st.floats(47, 55), st.floats(6, 15)) | st.tuples(
    st.floats(50.9, 51), st.floats(6.9, 7)
)
counts = st.integers(0, 1000)
location_lists = st.lists(
    st.builds(lambda point, *values: Location(*point, *values, None), coordinates, *[counts] * 3),
    max_size=40,
    unique_by=lambda location: (location.lat, location.lng),
)
zooms = st.floats(0, 20)
without_deadline = settings(deadline=None)


@without_deadline
@given(st.lists(coordinates, max_size=40, unique=True))
def test_every_location_is_in_exactly_one_cluster_at_every_zoom_level(points):
    # Each location has its own bit, so a cluster's count identifies its members.
    bits = [1 << index for index in range(len(points))]
    locations = [
        build_location(*point, listing_count=bit) for point, bit in zip(points, bits, strict=True)
    ]

    for zoom in ZOOM_LEVELS:
        clusters = cluster_locations(locations, zoom=zoom)

        member_bits = [bit for cluster in clusters for bit in bits if cluster.listing_count & bit]
        assert sorted(member_bits) == bits


@without_deadline
@given(location_lists, st.sampled_from(["listing_count", "expo_count", "breeder_count"]))
def test_each_layer_keeps_its_total_at_every_zoom_level(locations, count_name):
    expected = sum(getattr(location, count_name) for location in locations)

    for zoom in ZOOM_LEVELS:
        clusters = cluster_locations(locations, zoom=zoom)

        assert sum(getattr(cluster, count_name) for cluster in clusters) == expected


@without_deadline
@given(location_lists, zooms)
def test_markers_never_overlap(locations, zoom):
    clusters = cluster_locations(locations, zoom=zoom)

    positions = [project_coordinates(cluster.lat, cluster.lng, zoom=zoom) for cluster in clusters]
    assert all(math.dist(*pair) >= MIN_MARKER_DISTANCE for pair in combinations(positions, 2))


@without_deadline
@given(location_lists, zooms)
def test_input_order_has_no_effect(locations, zoom):
    assert cluster_locations(locations, zoom=zoom) == cluster_locations(locations[::-1], zoom=zoom)


@without_deadline
@given(location_lists.filter(bool))
def test_cluster_has_split_half_a_level_below_its_split_zoom(locations):
    [cluster] = cluster_locations(locations, zoom=0)

    if cluster.split_zoom is not None:
        assert len(cluster_locations(locations, zoom=cluster.split_zoom - 0.5)) > 1


def test_pins_at_one_center_have_no_split_zoom():
    [cluster] = cluster_locations([build_location(51, 7, listing_count=9)], zoom=5)

    assert cluster.split_zoom is None


def test_centers_a_few_meters_apart_have_no_split_zoom():
    [cluster] = cluster_locations([build_location(51, 7), build_location(51.0002, 7)], zoom=5)

    assert cluster.split_zoom is None


def test_marker_is_at_the_location_with_most_pins():
    locations = [build_location(51.1, 7.1), build_location(51, 7, listing_count=5)]

    [cluster] = cluster_locations(locations, zoom=5)

    assert (cluster.lat, cluster.lng) == (51, 7)


def test_cluster_has_the_date_of_its_earliest_expo():
    locations = [
        build_location(51.1, 7, first_expo_date=date(2027, 5, 1)),
        build_location(51, 7, first_expo_date=date(2027, 3, 13)),
    ]

    [cluster] = cluster_locations(locations, zoom=5)

    assert cluster.first_expo_date == date(2027, 3, 13)


def test_highest_zoom_over_all_postcodes_gives_a_bounded_marker_count():
    rows = read_postcode_rows()
    locations = [build_location(float(row["lat"]), float(row["lng"])) for row in rows]

    clusters = cluster_locations(locations, zoom=limit_zoom(MAX_ZOOM, viewport=GERMANY))

    assert len(clusters) < 600
