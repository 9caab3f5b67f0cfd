"""The point from which a viewer's distances are measured."""

from functools import cache

from sonnenplatz.accounts.models import User
from sonnenplatz.geo.distance import Coordinates, Point, calculate_distance_km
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


@cache
def _read_postcode_centers() -> dict[str, Point]:
    return {
        row["code"]: Point(float(row["lat"]), float(row["lng"])) for row in read_postcode_rows()
    }
