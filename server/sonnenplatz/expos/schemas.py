import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, HttpUrl

from sonnenplatz.geo.schemas import PostcodeText
from sonnenplatz.schemas import ApiModel, LongText, RequiredShortText, constrain_text


def normalize_website_url(text: str | None) -> str | None:
    """Return an http(s) URL, or None for empty `text`. A missing scheme means https."""
    if not text:
        return None
    url = HttpUrl(text if "://" in text else f"https://{text}")
    if url.username or "." not in (url.host or ""):
        raise ValueError(f"websiteUrl {text!r} is not the address of a website")
    return str(url)


def check_local_time(value: datetime.time) -> datetime.time:
    if value.tzinfo:
        raise ValueError(f"The time {value} must not have a UTC offset")
    return value


WebsiteUrl = Annotated[
    Annotated[str, constrain_text(max_length=500)] | None, AfterValidator(normalize_website_url)
]
LocalTime = Annotated[datetime.time, AfterValidator(check_local_time)]


class ExpoContent(ApiModel):
    name: RequiredShortText
    description: LongText = ""
    website_url: WebsiteUrl = None
    date: datetime.date
    end_date: datetime.date
    opens_at: LocalTime
    closes_at: LocalTime
    venue: RequiredShortText
    street: RequiredShortText
    postcode: PostcodeText


class CreateExpoRequest(ExpoContent):
    client_id: UUID


class ExpoAttributes(ApiModel):
    id: UUID
    name: str
    description: str
    website_url: str | None
    date: datetime.date
    end_date: datetime.date
    opens_at: datetime.time
    closes_at: datetime.time
    venue: str
    street: str
    postcode: str
    city: str
    lat: float
    lng: float


class ExpoDetail(ExpoAttributes):
    """`distanceKm` is measured from the viewer's postcode."""

    distance_km: float
