"""Lists the pins inside a rectangle, one layer after the other."""

from functools import cache

from pydantic import BaseModel
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.expos.models import Expo
from sonnenplatz.expos.service import fetch_expo_page, select_upcoming_expos
from sonnenplatz.geo.distance import BoundingBox
from sonnenplatz.geo.models import Postcode
from sonnenplatz.listings.feed import fetch_box_page
from sonnenplatz.listings.origin import calculate_rounded_distance_km, get_origin
from sonnenplatz.listings.schemas import ListingCard
from sonnenplatz.map.locations import build_bounds_condition, select_visible_breeders
from sonnenplatz.map.schemas import (
    BreederPin,
    ExpoPin,
    ListingPin,
    MapBounds,
    MapBreeder,
    MapLayer,
    MapPin,
    PinRequest,
)
from sonnenplatz.pagination import Page, PagedStatement, PageRequest, decode_cursor, encode_cursor

LayerPage = tuple[list[MapPin], str | None]


class PinCursor(BaseModel):
    """The layers that remain, and the cursor within the first of them."""

    layers: list[MapLayer]
    layer_cursor: str | None = None


async def fetch_pin_page(
    session: AsyncSession, *, viewer: User, request: PinRequest
) -> Page[MapPin]:
    cursor = (
        decode_cursor(request.cursor, PinCursor)
        if request.cursor
        else PinCursor(layers=request.layers)
    )
    layers = [layer for layer in MapLayer if layer in cursor.layers]
    layer_cursor = cursor.layer_cursor
    pins: list[MapPin] = []
    while layers and len(pins) < request.limit:
        fetch_layer_page = FETCH_FUNCTIONS_BY_LAYER[layers[0]]
        page = PageRequest(layer_cursor, request.limit - len(pins))
        layer_pins, layer_cursor = await fetch_layer_page(session, viewer, request, page)
        pins += layer_pins
        if layer_cursor is None:
            layers.pop(0)
    next_cursor = PinCursor(layers=layers, layer_cursor=layer_cursor)
    return Page[MapPin](items=pins, next_cursor=encode_cursor(next_cursor) if layers else None)


async def _fetch_expo_pins(
    session: AsyncSession, viewer: User, bounds: MapBounds, page: PageRequest
) -> LayerPage:
    statement = select_upcoming_expos().where(build_bounds_condition(Expo)).params(vars(bounds))
    expo_page = await fetch_expo_page(session, statement, viewer=viewer, page=page)
    return [ExpoPin(expo=expo) for expo in expo_page.items], expo_page.next_cursor


async def _fetch_breeder_pins(
    session: AsyncSession, viewer: User, bounds: MapBounds, page: PageRequest
) -> LayerPage:
    users, next_cursor = await _build_breeder_pages().fetch_page(
        session, page, viewer_id=viewer.id, **vars(bounds)
    )
    if not users:
        return [], None
    rows = await session.execute(
        select(User.id, Postcode).join(Postcode).where(User.id.in_([user.id for user in users]))
    )
    postcodes_by_user_id = {row.id: row.Postcode for row in rows}
    return [
        BreederPin(breeder=_build_breeder(user, postcodes_by_user_id[user.id], viewer))
        for user in users
    ], next_cursor


@cache
def _build_breeder_pages() -> PagedStatement[User]:
    statement = select_visible_breeders().where(build_bounds_condition(Postcode))
    return PagedStatement(statement, timestamp_column=User.created_at, id_column=User.id)


def _build_breeder(user: User, postcode: Postcode, viewer: User) -> MapBreeder:
    return MapBreeder(
        **dict(UserSummary.model_validate(user)),
        bio=user.bio,
        postcode=postcode.code,
        city=postcode.city,
        distance_km=calculate_rounded_distance_km(get_origin(viewer, postcode=None), postcode),
    )


async def _fetch_listing_pins(
    session: AsyncSession, viewer: User, bounds: MapBounds, page: PageRequest
) -> LayerPage:
    box = BoundingBox(bounds.min_lat, bounds.max_lat, bounds.min_lng, bounds.max_lng)
    card_page = await fetch_box_page(session, viewer=viewer, box=box, page=page)
    cards = map(ListingCard.model_validate_json, card_page.items)
    return [ListingPin(listing=card) for card in cards], card_page.next_cursor


FETCH_FUNCTIONS_BY_LAYER = {
    MapLayer.EXPOS: _fetch_expo_pins,
    MapLayer.BREEDERS: _fetch_breeder_pins,
    MapLayer.LISTINGS: _fetch_listing_pins,
}
