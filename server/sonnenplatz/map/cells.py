"""Sums pins per square of a grid on the screen. Lengths are screen points."""

import math
from datetime import date
from typing import Any, NamedTuple

from sqlalchemy import REAL, ColumnElement, Double, FromClause, Select, bindparam, func, select

WORLD_SIZE_AT_ZOOM_0 = 256
# The app's markers are 60 points wide.
CELL_SIZE = 60

ScreenPoint = tuple[float, float]


class Cell(NamedTuple):
    """The pins in one square. `lat` and `lng` are their mean, and the bounds enclose them."""

    lat: float
    lng: float
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float
    listing_count: int
    expo_count: int
    breeder_count: int
    first_expo_date: date | None


def project_coordinates(lat: float, lng: float, *, zoom: float) -> ScreenPoint:
    """Apply the Web Mercator projection, which Apple's and Google's maps use."""
    radius = _calculate_world_radius(zoom)
    return radius * math.radians(lng), radius * math.asinh(math.tan(math.radians(lat)))


def build_grid_parameters(zoom: float) -> dict[str, float]:
    return {"cells_per_radian": _calculate_world_radius(zoom) / CELL_SIZE}


def select_cells(locations: FromClause) -> Select[*tuple[Any, ...]]:
    """Select the fields of `Cell`. The statement takes `build_grid_parameters`.

    `locations` has the columns of `Cell` except the bounds, and at least one pin in each row.
    """
    columns = locations.c
    pin_count = columns.listing_count + columns.expo_count + columns.breeder_count
    cells_per_radian = bindparam("cells_per_radian", type_=Double)
    return select(
        _build_weighted_mean(columns.lat, weight=pin_count),
        _build_weighted_mean(columns.lng, weight=pin_count),
        func.min(columns.lat),
        func.max(columns.lat),
        func.min(columns.lng),
        func.max(columns.lng),
        func.sum(columns.listing_count),
        func.sum(columns.expo_count),
        func.sum(columns.breeder_count),
        func.min(columns.first_expo_date),
    ).group_by(
        # The same projection as `project_coordinates`.
        func.floor(cells_per_radian * func.radians(columns.lng)),
        func.floor(cells_per_radian * func.asinh(func.tan(func.radians(columns.lat)))),
    )


def _build_weighted_mean(
    coordinate: ColumnElement[float], *, weight: ColumnElement[int]
) -> ColumnElement[float]:
    # Single precision drops the rounding error that depends on the order of the rows.
    mean = (func.sum(coordinate * weight) / func.sum(weight)).cast(REAL)
    # Clamping restores the exact coordinate if all rows share it.
    return func.least(func.greatest(mean, func.min(coordinate)), func.max(coordinate))


def _calculate_world_radius(zoom: float) -> float:
    return WORLD_SIZE_AT_ZOOM_0 * math.exp2(zoom) / math.tau
