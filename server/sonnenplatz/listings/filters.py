"""A `ListingFilter` as SQL. Its statements are executed with `build_filter_parameters`.

One condition serves every filter. PostgreSQL plans each execution with the parameters' values,
and so drops the parts whose parameter is null.
"""

from collections.abc import Iterable
from dataclasses import fields

from sqlalchemy import ColumnElement, Double, Integer, String, and_, any_, bindparam, or_
from sqlalchemy.dialects.postgresql import ARRAY

from sonnenplatz.accounts.models import User
from sonnenplatz.geo.distance import (
    BoundingBox,
    Point,
    SqlPoint,
    build_box_condition,
    build_distance_km_expression,
    calculate_bounding_box,
)
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.origin import get_origin
from sonnenplatz.listings.schemas import ListingFilter

ORIGIN = SqlPoint(bindparam("origin_lat", type_=Double), bindparam("origin_lng", type_=Double))
UNSET_BOUNDING_BOX = {field.name: None for field in fields(BoundingBox)}


# Each key names a field of `ListingFilter` and the parameter that receives its value.
CONDITIONS_BY_FIELD = {
    "kind": Listing.kind == bindparam("kind"),
    "groups": Listing.species_group == any_(bindparam("groups", type_=ARRAY(String))),
    "species_id": Listing.species_id == bindparam("species_id"),
    "sex": Listing.sex == bindparam("sex"),
    "accessory_category": Listing.accessory_category == bindparam("accessory_category"),
    "seller_id": Listing.seller_id == bindparam("seller_id"),
    "min_price_cents": Listing.price_cents >= bindparam("min_price_cents"),
    "max_price_cents": Listing.price_cents <= bindparam("max_price_cents"),
}


def build_optional_condition(
    parameter_name: str, condition: ColumnElement[bool]
) -> ColumnElement[bool]:
    # `condition` comes first because PostgreSQL infers a parameter's type from its first use.
    return or_(condition, bindparam(parameter_name).is_(None))


def build_area_condition(model: type[Listing | Postcode]) -> ColumnElement[bool]:
    """Match the rows inside the bounding box and the radius. An index serves the box."""
    distance_km = build_distance_km_expression(ORIGIN, lat=model.lat, lng=model.lng)
    return and_(
        build_optional_condition("min_lat", build_box_condition(lat=model.lat, lng=model.lng)),
        build_optional_condition("radius_km", distance_km <= bindparam("radius_km", type_=Integer)),
    )


def build_filter_condition(field_names: Iterable[str]) -> ColumnElement[bool]:
    """Combine the area with the named `CONDITIONS_BY_FIELD`."""
    field_conditions = [
        build_optional_condition(name, CONDITIONS_BY_FIELD[name]) for name in sorted(field_names)
    ]
    return and_(*field_conditions, build_area_condition(Listing))


def build_filter_parameters(listing_filter: ListingFilter, *, viewer: User) -> dict[str, object]:
    origin = get_origin(viewer, postcode=listing_filter.postcode)
    parameters = _get_field_values(listing_filter) | UNSET_BOUNDING_BOX
    parameters |= {"viewer_id": viewer.id, "origin_lat": origin.lat, "origin_lng": origin.lng}
    if listing_filter.radius_km:
        parameters |= build_radius_parameters(origin, radius_km=listing_filter.radius_km)
    return parameters


def build_radius_parameters(origin: Point, *, radius_km: int) -> dict[str, object]:
    return vars(calculate_bounding_box(origin, radius_km=radius_km)) | {"radius_km": radius_km}


def has_filter_values(listing_filter: ListingFilter) -> bool:
    return any(value is not None for value in _get_field_values(listing_filter).values())


def _get_field_values(listing_filter: ListingFilter) -> dict[str, object]:
    values = {
        field: getattr(listing_filter, field) for field in [*CONDITIONS_BY_FIELD, "radius_km"]
    }
    return values | {"groups": listing_filter.groups or None}
