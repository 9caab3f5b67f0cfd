"""Fictional expos. Their names, venues and websites exist nowhere."""

from calendar import SATURDAY
from dataclasses import dataclass
from datetime import time, timedelta
from uuid import uuid4

from dev.seed.context import SeedContext
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.expos.schemas import CreateExpoRequest
from sonnenplatz.expos.service import create_expo

DESCRIPTION = (
    "Nachzuchten direkt von Züchterinnen und Züchtern, dazu Terrarien, Technik, Pflanzen und "
    "Futtertiere. Bring für den Heimweg eine isolierte Transportbox mit.\n\n"
    "Diese Börse ist frei erfunden."
)


@dataclass(frozen=True)
class DemoExpo:
    name: str
    postcode: str
    week_offset: int
    day_count: int = 1
    opens_at: time = time(10)
    closes_at: time = time(16)


DEMO_EXPOS = [
    DemoExpo("Musterbörse Niederrhein", "47798", -3),
    DemoExpo("Musterbörse Münsterland", "48143", 1),
    DemoExpo("Muster-Terrarientage Franken", "90402", 3, day_count=2, closes_at=time(17)),
    DemoExpo("Musterbörse Mittelrhein", "56068", 5, opens_at=time(9, 30)),
    DemoExpo("Muster-Geckotag Nordhessen", "34117", 8, closes_at=time(15)),
    DemoExpo("Musterbörse Ostsee", "18055", 12),
    DemoExpo("Muster-Reptilienmesse Berlin", "10245", 17, day_count=2, closes_at=time(18)),
    DemoExpo("Muster-Schildkrötentag Allgäu", "87435", 24, opens_at=time(11)),
]


async def seed_expos(context: SeedContext) -> None:
    today = get_current_berlin_date()
    saturday = today + timedelta(days=SATURDAY - today.weekday())
    for expo in DEMO_EXPOS:
        first_day = saturday + timedelta(weeks=expo.week_offset)
        request = CreateExpoRequest(
            client_id=uuid4(),
            name=expo.name,
            description=DESCRIPTION,
            website_url="https://boerse.example.com",
            date=first_day,
            end_date=first_day + timedelta(days=expo.day_count - 1),
            opens_at=expo.opens_at,
            closes_at=expo.closes_at,
            venue="Musterhalle",
            street="Musterstraße 1",
            postcode=expo.postcode,
        )
        await create_expo(context.session, request=request)
