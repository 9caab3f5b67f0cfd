"""The point from which a viewer's distances are measured."""

import math
from functools import cache

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, bindparam, func

from sonnenplatz.accounts.models import User
from sonnenplatz.geo.distance import EARTH_RADIUS_KM, Coordinates, Point, calculate_distance_km
from sonnenplatz.geo.errors import PostcodeUnknownError
from sonnenplatz.geo.product_data import read_postcode_rows


def get_origin(viewer: User, *, postcode: str | None) -> Point:
    """Return the center of `postcode`, or else of the viewer's postcode, without a query."""
    code = postcode or viewer.postcode
    centers = _read_postcode_centers()
    if code not in centers:
        raise PostcodeUnknownError(f"postcode {code!r} is unknown", field="postcode")
    return centers[code]


def calculate_rounded_distance_km(origin: Point, target: Coordinates) -> float:
    return round(calculate_distance_km(origin, target), 1)


def build_origin_distance_km(
    lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]
) -> ColumnElement[float]:
    """Return the haversine distance from the origin that `build_origin_parameters` binds.

    Unlike `build_distance_km_expression`, it holds no origin, so its statement can be cached.
    """
    lat_term = func.power(
        func.sin(func.radians(lat - bindparam("origin_lat", type_=Double)) * 0.5), 2
    )
    lng_term = func.power(
        func.sin(func.radians(lng - bindparam("origin_lng", type_=Double)) * 0.5), 2
    )
    lng_scale = bindparam("origin_lat_cosine", type_=Double) * func.cos(func.radians(lat))
    return 2 * EARTH_RADIUS_KM * func.asin(func.sqrt(lat_term + lng_scale * lng_term), type_=Double)


def build_origin_parameters(origin: Point) -> dict[str, object]:
    return {
        "origin_lat": origin.lat,
        "origin_lng": origin.lng,
        "origin_lat_cosine": math.cos(math.radians(origin.lat)),
    }


@cache
def _read_postcode_centers() -> dict[str, Point]:
    return {
        row["code"]: Point(float(row["lat"]), float(row["lng"])) for row in read_postcode_rows()
    }
