"""Great-circle distances between coordinates in degrees, in Python and in SQL."""

import math
from dataclasses import dataclass
from typing import Protocol

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, bindparam, func

EARTH_RADIUS_KM = 6371.0088
# About 1 cm; keeps a point exactly on the circle inside the box despite rounding.
BOUNDING_BOX_MARGIN_DEGREES = 1e-7


class Coordinates(Protocol):
    """Anything with a position, such as a `Postcode`, a listing or a `Point`."""

    @property
    def lat(self) -> float: ...

    @property
    def lng(self) -> float: ...


@dataclass(frozen=True, slots=True)
class Point:
    lat: float
    lng: float


@dataclass(frozen=True)
class SqlPoint:
    """A position in columns or parameters."""

    lat: SQLColumnExpression[float]
    lng: SQLColumnExpression[float]


@dataclass(frozen=True)
class BoundingBox:
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float


def calculate_distance_km(origin: Coordinates, target: Coordinates) -> float:
    lat_term = math.sin(math.radians(target.lat - origin.lat) / 2) ** 2
    lng_term = math.sin(math.radians(target.lng - origin.lng) / 2) ** 2
    lng_scale = math.cos(math.radians(origin.lat)) * math.cos(math.radians(target.lat))
    haversine = min(1.0, lat_term + lng_scale * lng_term)
    return 2 * EARTH_RADIUS_KM * math.asin(math.sqrt(haversine))


def build_distance_km_expression(
    origin: Coordinates | SqlPoint,
    *,
    lat: SQLColumnExpression[float],
    lng: SQLColumnExpression[float],
) -> ColumnElement[float]:
    """Return `calculate_distance_km` from `origin` to the columns `lat` and `lng` as SQL.

    It substitutes 1 - cos(x) for 2 sin²(x / 2), because `power` is the slowest of these functions.
    """
    lng_scale = _build_cosine(origin.lat) * _build_cosine(lat)
    lng_term = 1 - _build_cosine(lng - origin.lng)
    cosine = _build_cosine(lat - origin.lat) - lng_scale * lng_term
    return EARTH_RADIUS_KM * func.acos(func.greatest(-1.0, cosine), type_=Double)


def _build_cosine(degrees: float | SQLColumnExpression[float]) -> ColumnElement[float]:
    return func.cos(func.radians(degrees), type_=Double)


def calculate_bounding_box(center: Coordinates, *, radius_km: float) -> BoundingBox:
    """Return a box that contains the whole circle of `radius_km` around `center`."""
    angular_radius = radius_km / EARTH_RADIUS_KM
    lat_delta = math.degrees(angular_radius) + BOUNDING_BOX_MARGIN_DEGREES
    min_lat, max_lat = center.lat - lat_delta, center.lat + lat_delta
    if abs(center.lat) + lat_delta >= 90:
        return BoundingBox(min_lat, max_lat, -180, 180)

    # The circle is widest poleward of its center, so `radius / cos(lat)` would cut it.
    lng_radius = math.asin(math.sin(angular_radius) / math.cos(math.radians(center.lat)))
    lng_delta = math.degrees(lng_radius) + BOUNDING_BOX_MARGIN_DEGREES
    if abs(center.lng) + lng_delta >= 180:
        return BoundingBox(min_lat, max_lat, -180, 180)
    return BoundingBox(min_lat, max_lat, center.lng - lng_delta, center.lng + lng_delta)


def build_box_condition(
    *, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[bool]:
    """Match rows inside a box whose edges are parameters, named as the fields of `BoundingBox`."""
    return and_(
        lat.between(bindparam("min_lat"), bindparam("max_lat")),
        lng.between(bindparam("min_lng"), bindparam("max_lng")),
    )


def build_radius_condition(
    center: Coordinates,
    *,
    radius_km: float,
    lat: SQLColumnExpression[float],
    lng: SQLColumnExpression[float],
) -> ColumnElement[bool]:
    """Match rows within `radius_km`, inclusive. An index on (lat, lng) serves the box."""
    box = calculate_bounding_box(center, radius_km=radius_km)
    return and_(
        lat.between(box.min_lat, box.max_lat),
        lng.between(box.min_lng, box.max_lng),
        build_distance_km_expression(center, lat=lat, lng=lng) <= radius_km,
    )
