from typing import Annotated, Self

from pydantic import StringConstraints

from sonnenplatz.geo.models import Postcode
from sonnenplatz.schemas import ApiModel, build_cleaner, clean_line

PostcodeText = Annotated[str, StringConstraints(pattern=r"^[0-9]{5}$"), build_cleaner(clean_line)]


class PostcodeLocation(ApiModel):
    postcode: str
    city: str
    lat: float
    lng: float

    @classmethod
    def from_postcode(cls, postcode: Postcode) -> Self:
        return cls(postcode=postcode.code, city=postcode.city, lat=postcode.lat, lng=postcode.lng)
