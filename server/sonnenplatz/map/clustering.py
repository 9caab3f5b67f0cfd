"""Groups pins into markers that keep their distance on the screen. Lengths are screen points."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from itertools import product
from typing import NamedTuple

from sonnenplatz.map.schemas import MapBounds, MapCluster

WORLD_SIZE_AT_ZOOM_0 = 256
# The app's markers are 60 points wide.
MIN_MARKER_DISTANCE = 60
# A cluster of this extent must split, even if the app rounds the zoom down by half a level.
SPLIT_EXTENT = 200
# Centers that would need a higher zoom, less than about 300 m apart, count as one.
MAX_SPLIT_ZOOM = 16
# Larger than a tablet's viewport with its margin. It bounds the number of markers in a response.
MAX_VIEWPORT_EXTENT = 2048

ScreenPoint = tuple[float, float]


class Location(NamedTuple):
    """The pins at one postcode center."""

    lat: float
    lng: float
    listing_count: int
    expo_count: int
    breeder_count: int
    first_expo_date: date | None


@dataclass(frozen=True)
class LocationGroup:
    """`position` belongs to the first of the `locations`."""

    position: ScreenPoint
    locations: list[Location]


def cluster_locations(locations: Iterable[Location], *, zoom: float) -> list[MapCluster]:
    """Put each location into exactly one cluster. The order of `locations` has no effect."""
    return [_build_cluster(group.locations) for group in _group_locations(locations, zoom)]


def limit_zoom(zoom: float, *, viewport: MapBounds) -> float:
    return min(zoom, _calculate_zoom(viewport, extent=MAX_VIEWPORT_EXTENT))


def project_coordinates(lat: float, lng: float, *, zoom: float) -> ScreenPoint:
    """Apply the Web Mercator projection, which Apple's and Google's maps use."""
    radius = WORLD_SIZE_AT_ZOOM_0 * 2**zoom / math.tau
    return radius * math.radians(lng), radius * math.asinh(math.tan(math.radians(lat)))


def _group_locations(locations: Iterable[Location], zoom: float) -> list[LocationGroup]:
    """Let each location, largest first, join a group in range or else start its own."""
    groups: list[LocationGroup] = []
    # A group is registered in its grid cell and the eight around it, so a lookup reads one cell.
    groups_by_cell: defaultdict[ScreenPoint, list[LocationGroup]] = defaultdict(list)
    for location in sorted(locations, key=_get_priority, reverse=True):
        position = project_coordinates(location.lat, location.lng, zoom=zoom)
        column, row = position[0] // MIN_MARKER_DISTANCE, position[1] // MIN_MARKER_DISTANCE
        group = _find_nearest_group(groups_by_cell[column, row], position)
        if group is None:
            group = LocationGroup(position, [])
            groups.append(group)
            for column_offset, row_offset in product((-1, 0, 1), repeat=2):
                groups_by_cell[column + column_offset, row + row_offset].append(group)
        group.locations.append(location)
    return groups


def _get_priority(location: Location) -> tuple[int, float, float]:
    pin_count = location.listing_count + location.expo_count + location.breeder_count
    return pin_count, location.lat, location.lng


def _find_nearest_group(groups: list[LocationGroup], position: ScreenPoint) -> LocationGroup | None:
    nearest_group, nearest_distance = None, float(MIN_MARKER_DISTANCE)
    for group in groups:
        distance = math.dist(group.position, position)
        if distance < nearest_distance:
            nearest_group, nearest_distance = group, distance
    return nearest_group


def _build_cluster(locations: list[Location]) -> MapCluster:
    lats, lngs, listing_counts, expo_counts, breeder_counts, dates = zip(*locations, strict=True)
    bounds = MapBounds(min_lat=min(lats), max_lat=max(lats), min_lng=min(lngs), max_lng=max(lngs))
    split_zoom = _calculate_zoom(bounds, extent=SPLIT_EXTENT)
    return MapCluster(
        lat=lats[0],
        lng=lngs[0],
        listing_count=sum(listing_counts),
        expo_count=sum(expo_counts),
        breeder_count=sum(breeder_counts),
        first_expo_date=min(filter(None, dates), default=None),
        bounds=bounds,
        split_zoom=round(split_zoom, 2) if split_zoom <= MAX_SPLIT_ZOOM else None,
    )


def _calculate_zoom(bounds: MapBounds, *, extent: float) -> float:
    """Return the zoom at which the longer side of `bounds` measures `extent`."""
    left, bottom = project_coordinates(bounds.min_lat, bounds.min_lng, zoom=0)
    right, top = project_coordinates(bounds.max_lat, bounds.max_lng, zoom=0)
    extent_at_zoom_0 = max(right - left, top - bottom)
    return math.log2(extent / extent_at_zoom_0) if extent_at_zoom_0 > 0 else math.inf
