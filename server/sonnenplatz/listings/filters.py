"""A `ListingFilter` as SQL.

A filter splits into its shape, which decides the SQL text, and its parameters. The feed caches a
statement per shape. Other callers use `apply_filter`, which joins the two.
"""

from dataclasses import dataclass
from typing import TypeVarTuple

from sqlalchemy import ColumnElement, Select, String, and_, any_, bindparam
from sqlalchemy.dialects.postgresql import ARRAY

from sonnenplatz.accounts.models import User
from sonnenplatz.geo.distance import calculate_bounding_box
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.access import build_market_condition
from sonnenplatz.listings.models import Listing
from sonnenplatz.listings.origin import (
    build_origin_distance_km,
    build_origin_parameters,
    get_origin,
)
from sonnenplatz.listings.schemas import ListingFilter
from sonnenplatz.text_search import build_search_conditions

ColumnsT = TypeVarTuple("ColumnsT")


@dataclass(frozen=True)
class FilterShape:
    """The keys of `CONDITIONS_BY_FIELD` that a filter sets, and its text query."""

    fields: frozenset[str]
    query: str


def build_origin_radius_condition(model: type[Listing | Postcode]) -> ColumnElement[bool]:
    return and_(
        model.lat.between(bindparam("min_lat"), bindparam("max_lat")),
        model.lng.between(bindparam("min_lng"), bindparam("max_lng")),
        build_origin_distance_km(model.lat, model.lng) <= bindparam("radius_km"),
    )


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
    "radius_km": build_origin_radius_condition(Listing),
}


def apply_filter(
    statement: Select[*ColumnsT], listing_filter: ListingFilter, *, viewer: User
) -> Select[*ColumnsT]:
    """Narrow `statement` to the listings that the feed shows `viewer` for `listing_filter`.

    The parameter names are fixed, so a statement and its subqueries hold one filter at most.
    """
    condition = build_shape_condition(get_filter_shape(listing_filter))
    return statement.where(condition).params(build_filter_parameters(listing_filter, viewer=viewer))


def get_filter_shape(listing_filter: ListingFilter) -> FilterShape:
    return FilterShape(frozenset(_get_field_values(listing_filter)), listing_filter.query)


def build_shape_condition(shape: FilterShape) -> ColumnElement[bool]:
    """Return a condition whose statement is executed with `build_filter_parameters`."""
    return and_(
        build_market_condition(viewer_id=bindparam("viewer_id")),
        *(CONDITIONS_BY_FIELD[field] for field in sorted(shape.fields)),
        *build_search_conditions(Listing.search_text, shape.query),
    )


def build_filter_parameters(listing_filter: ListingFilter, *, viewer: User) -> dict[str, object]:
    origin = get_origin(viewer, postcode=listing_filter.postcode)
    parameters = _get_field_values(listing_filter) | build_origin_parameters(origin)
    parameters["viewer_id"] = viewer.id
    if listing_filter.radius_km:
        parameters |= vars(calculate_bounding_box(origin, radius_km=listing_filter.radius_km))
    return parameters


def _get_field_values(listing_filter: ListingFilter) -> dict[str, object]:
    values = {field: getattr(listing_filter, field) for field in CONDITIONS_BY_FIELD}
    return {field: value for field, value in values.items() if value not in (None, [])}
