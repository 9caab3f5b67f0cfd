"""Model-written matings and clutches in every state, for the animals of the pro login."""

from dataclasses import dataclass
from datetime import date, timedelta
from uuid import uuid4

from dev.seed.animals import get_demo_animal
from dev.seed.context import SeedContext
from sonnenplatz.breeding.clutches import create_clutch, fail_clutch, record_hatch
from sonnenplatz.breeding.matings import create_mating
from sonnenplatz.breeding.models import Hatchling, Mating
from sonnenplatz.breeding.schemas import (
    CreateClutchRequest,
    CreateMatingRequest,
    RecordHatchRequest,
)
from sonnenplatz.clock import get_current_berlin_date

LOGIN = "pro"


@dataclass(frozen=True)
class DemoMating:
    female: str
    age_days: int
    male: str | None = None
    external_male: str | None = None
    note: str = ""


@dataclass(frozen=True)
class DemoHatch:
    age_days: int
    count: int
    profile_names: tuple[str, ...] = ()


@dataclass(frozen=True)
class DemoClutch:
    female: str
    age_days: int
    eggs: int | None = None
    fertile: int | None = None
    temperature: float | None = None
    born_count: int | None = None
    hatch: DemoHatch | None = None
    has_failed: bool = False
    note: str = ""


DEMO_MATINGS = [
    DemoMating("Nala", 340, male="Balu", note="Drei Locks beobachtet, Ovulation nach acht Wochen."),
    DemoMating("Luna", 310, male="Chiquito"),
    DemoMating("Flocke", 290, male="Curry"),
    DemoMating("Carmen", 220, male="Diego"),
    DemoMating("Elsa", 150, male="Balu", note="Ziel: Pastel Mojave het. Clown."),
    DemoMating("Chili", 110, external_male="Pepper", note="Leihmännchen aus dem Verein."),
    DemoMating("Amber", 100, male="Curry"),
    DemoMating("Mora", 70, note="Kam bereits trächtig zu uns."),
    DemoMating("Freya", 12, male="Odin"),
]

DEMO_CLUTCHES = [
    DemoClutch(
        "Flocke",
        262,
        eggs=2,
        fertile=2,
        temperature=28.5,
        hatch=DemoHatch(210, 2, ("LG-26-01", "LG-26-02")),
    ),
    DemoClutch(
        "Nala",
        238,
        eggs=6,
        fertile=5,
        temperature=31.5,
        hatch=DemoHatch(180, 4, ("KP-26-01", "KP-26-02", "KP-26-03", "KP-26-04")),
    ),
    DemoClutch(
        "Luna",
        209,
        eggs=4,
        fertile=3,
        temperature=31.5,
        hatch=DemoHatch(150, 2, ("KP-26-05", "KP-26-06")),
    ),
    DemoClutch("Amber", 78, eggs=2, fertile=0, has_failed=True, note="Beide Eier eingefallen."),
    DemoClutch("Chili", 59, eggs=14, fertile=12, temperature=27.5),
    DemoClutch("Amber", 54, eggs=2, fertile=2, temperature=28.5, hatch=DemoHatch(2, 2)),
    DemoClutch("Elsa", 43, eggs=6, fertile=5, temperature=31.5),
    DemoClutch("Mora", 31, eggs=2, fertile=2, temperature=23),
    DemoClutch("Amber", 14, eggs=2, fertile=2, temperature=28.5),
    DemoClutch("Carmen", 9, born_count=11, note="Alle fit, die erste Häutung steht noch aus."),
]


async def seed_breeding(context: SeedContext) -> None:
    matings_by_female = {demo.female: await insert_mating(context, demo) for demo in DEMO_MATINGS}
    for demo in DEMO_CLUTCHES:
        await insert_clutch(context, demo, matings_by_female[demo.female])
    await context.session.flush()


def get_past_date(age_days: int) -> date:
    return get_current_berlin_date() - timedelta(days=age_days)


async def insert_mating(context: SeedContext, demo: DemoMating) -> Mating:
    female = await get_demo_animal(context, login=LOGIN, name=demo.female)
    male = await get_demo_animal(context, login=LOGIN, name=demo.male) if demo.male else None
    request = CreateMatingRequest(
        client_id=uuid4(),
        female_id=female.id,
        male_id=male.id if male else None,
        external_male=demo.external_male,
        date=get_past_date(demo.age_days),
        note=demo.note,
    )
    return await create_mating(context.session, owner_id=female.owner_id, request=request)


async def insert_clutch(context: SeedContext, demo: DemoClutch, mating: Mating) -> None:
    request = CreateClutchRequest(
        client_id=uuid4(),
        mating_id=mating.id,
        laid_date=get_past_date(demo.age_days),
        eggs=demo.eggs,
        fertile=demo.fertile,
        incub_temp_c=demo.temperature,
        born_count=demo.born_count,
        note=demo.note,
    )
    clutch = await create_clutch(context.session, owner_id=mating.owner_id, request=request)
    if demo.has_failed:
        fail_clutch(clutch)
    if demo.hatch:
        hatch = RecordHatchRequest(
            hatched_count=demo.hatch.count, hatch_date=get_past_date(demo.hatch.age_days)
        )
        await record_hatch(context.session, clutch=clutch, request=hatch)
        for name in demo.hatch.profile_names:
            animal = await get_demo_animal(context, login=LOGIN, name=name)
            context.session.add(Hatchling(animal_id=animal.id, clutch_id=clutch.id))
