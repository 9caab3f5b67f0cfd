from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.errors import NotFoundError
from sonnenplatz.geo.distance import Point, build_distance_km_expression, build_radius_condition
from sonnenplatz.geo.errors import PostcodeUnknownError
from sonnenplatz.geo.models import Postcode

MAX_NEAREST_DISTANCE_KM = 50


async def get_postcode(session: AsyncSession, *, code: str) -> Postcode:
    postcode = await session.get(Postcode, code)
    if postcode is None:
        raise PostcodeUnknownError(f"postcode {code!r} is unknown", field="postcode")
    return postcode


async def get_nearest_postcode(session: AsyncSession, *, location: Point) -> Postcode:
    is_nearby = build_radius_condition(
        location, radius_km=MAX_NEAREST_DISTANCE_KM, lat=Postcode.lat, lng=Postcode.lng
    )
    distance_km = build_distance_km_expression(location, lat=Postcode.lat, lng=Postcode.lng)
    postcode = await session.scalar(
        select(Postcode).where(is_nearby).order_by(distance_km, Postcode.code).limit(1)
    )
    if postcode is None:
        raise NotFoundError(f"No postcode is within {MAX_NEAREST_DISTANCE_KM} km of lat and lng")
    return postcode
