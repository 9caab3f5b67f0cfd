"""These routes need no sign-in, because the sign-up form uses them."""

from typing import Annotated

from fastapi import APIRouter, Query

from sonnenplatz.database import SessionDependency
from sonnenplatz.geo import service
from sonnenplatz.geo.distance import Point
from sonnenplatz.geo.schemas import PostcodeLocation, PostcodeText

router = APIRouter(prefix="/postcodes", tags=["postcodes"])


@router.get("/nearest")
async def get_nearest_postcode(
    session: SessionDependency,
    lat: Annotated[float, Query(ge=-90, le=90)],
    lng: Annotated[float, Query(ge=-180, le=180)],
) -> PostcodeLocation:
    """Turn a device location into a postcode. A location far outside Germany is not found."""
    # PostgreSQL raises an underflow for a coordinate as small as 5e-324.
    location = Point(round(lat, 6), round(lng, 6))
    postcode = await service.get_nearest_postcode(session, location=location)
    return PostcodeLocation.from_postcode(postcode)


@router.get("/{postcode}")
async def get_postcode(session: SessionDependency, postcode: PostcodeText) -> PostcodeLocation:
    return PostcodeLocation.from_postcode(await service.get_postcode(session, code=postcode))
