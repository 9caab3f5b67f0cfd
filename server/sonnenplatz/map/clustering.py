"""Merges cells into markers that keep their distance on the screen. Lengths are screen points."""

import math
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import product

from sonnenplatz.map.cells import CELL_SIZE, Cell, ScreenPoint, project_coordinates
from sonnenplatz.map.schemas import MapBounds, MapCluster

MIN_MARKER_DISTANCE = CELL_SIZE
# A cluster spans at most three cells, so one of this extent must split, even if the app rounds
# the zoom down by half a level.
SPLIT_EXTENT = 256
# Centers that would need a higher zoom, less than about 400 m apart, count as one.
MAX_SPLIT_ZOOM = 16
# Larger than a tablet's viewport with its margin. It bounds the number of cells in a request.
MAX_VIEWPORT_EXTENT = 2048


@dataclass(frozen=True)
class CellGroup:
    """`position` belongs to the first of the `cells`."""

    position: ScreenPoint
    cells: list[Cell]


def cluster_cells(cells: Iterable[Cell], *, zoom: float) -> list[MapCluster]:
    """Put each cell into exactly one cluster. The order of `cells` has no effect."""
    return [_build_cluster(group.cells) for group in _group_cells(cells, zoom)]


def limit_zoom(zoom: float, *, viewport: MapBounds) -> float:
    return min(zoom, _calculate_zoom(viewport, extent=MAX_VIEWPORT_EXTENT))


def _group_cells(cells: Iterable[Cell], zoom: float) -> list[CellGroup]:
    """Let each cell, largest first, join a group in range or else start its own."""
    groups: list[CellGroup] = []
    # A group is registered at its grid index and the eight around it, so a lookup reads one entry.
    groups_by_index: defaultdict[tuple[float, float], list[CellGroup]] = defaultdict(list)
    for cell in sorted(cells, key=_get_priority, reverse=True):
        position = project_coordinates(cell.lat, cell.lng, zoom=zoom)
        column, row = position[0] // MIN_MARKER_DISTANCE, position[1] // MIN_MARKER_DISTANCE
        group = _find_nearest_group(groups_by_index[column, row], position)
        if group is None:
            group = CellGroup(position, [])
            groups.append(group)
            for column_offset, row_offset in product((-1, 0, 1), repeat=2):
                groups_by_index[column + column_offset, row + row_offset].append(group)
        group.cells.append(cell)
    return groups


def _get_priority(cell: Cell) -> tuple[int, float, float]:
    return cell.listing_count + cell.expo_count + cell.breeder_count, cell.lat, cell.lng


def _find_nearest_group(groups: list[CellGroup], position: ScreenPoint) -> CellGroup | None:
    nearest_group, nearest_distance = None, float(MIN_MARKER_DISTANCE)
    for group in groups:
        distance = math.dist(group.position, position)
        if distance < nearest_distance:
            nearest_group, nearest_distance = group, distance
    return nearest_group


def _build_cluster(cells: list[Cell]) -> MapCluster:
    bounds = MapBounds(
        min_lat=min(cell.min_lat for cell in cells),
        max_lat=max(cell.max_lat for cell in cells),
        min_lng=min(cell.min_lng for cell in cells),
        max_lng=max(cell.max_lng for cell in cells),
    )
    expo_dates = [cell.first_expo_date for cell in cells if cell.first_expo_date]
    split_zoom = _calculate_zoom(bounds, extent=SPLIT_EXTENT)
    return MapCluster(
        lat=cells[0].lat,
        lng=cells[0].lng,
        listing_count=sum(cell.listing_count for cell in cells),
        expo_count=sum(cell.expo_count for cell in cells),
        breeder_count=sum(cell.breeder_count for cell in cells),
        first_expo_date=min(expo_dates, default=None),
        bounds=bounds,
        split_zoom=round(split_zoom, 2) if split_zoom <= MAX_SPLIT_ZOOM else None,
    )


def _calculate_zoom(bounds: MapBounds, *, extent: float) -> float:
    """Return the zoom at which the longer side of `bounds` measures `extent`."""
    left, bottom = project_coordinates(bounds.min_lat, bounds.min_lng, zoom=0)
    right, top = project_coordinates(bounds.max_lat, bounds.max_lng, zoom=0)
    extent_at_zoom_0 = max(right - left, top - bottom)
    return math.log2(extent / extent_at_zoom_0) if extent_at_zoom_0 > 0 else math.inf
