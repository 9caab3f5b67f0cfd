"""Generated histories for the demo animals that have a feeding interval."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import timedelta
from random import Random
from uuid import uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from dev.seed.context import SeedContext
from sonnenplatz.animals.models import Animal
from sonnenplatz.clock import get_current_berlin_date, get_current_time
from sonnenplatz.records.models import Record, RecordKind
from sonnenplatz.sex import Sex

BRUMATION_DAYS = 60
DAYS_TO_ADULT_WEIGHT = 1100
RAT_FEEDER_MIN_GRAMS = 400

DIARY_TEXTS = [
    "Kotprobe beim Tierarzt abgegeben: ohne Befund.",
    "Becken gereinigt und den Bodengrund komplett getauscht.",
    "Neues Versteck aus Kork eingesetzt, wurde sofort angenommen.",
    "Abends sehr aktiv. Temperaturen geprüft, alles im Rahmen.",
]


@dataclass(frozen=True)
class Husbandry:
    food: str
    food_count: int
    adult_grams: int
    has_sheddings: bool = True


HUSBANDRY_BY_SPECIES = {
    "Python regius": Husbandry("Ratte", 1, 1650),
    "Boa imperator": Husbandry("Ratte", 2, 6200),
    "Morelia viridis": Husbandry("Maus", 1, 980),
    "Pantherophis guttatus": Husbandry("Maus", 2, 620),
    "Eublepharis macularius": Husbandry("Heimchen", 5, 72),
    "Pogona vitticeps": Husbandry("Heuschrecke", 4, 520),
    "Furcifer pardalis": Husbandry("Steppengrille", 5, 290),
    "Varanus acanthurus": Husbandry("Schabe", 6, 380),
    "Dendrobates tinctorius": Husbandry("Drosophila", 40, 9, has_sheddings=False),
    "Testudo hermanni": Husbandry("Wildkräuter", 1, 1400, has_sheddings=False),
}


async def seed_records(context: SeedContext) -> None:
    statement = select(Animal).options(joinedload(Animal.species))
    for animal in await context.session.scalars(statement):
        husbandry = animal.species and HUSBANDRY_BY_SPECIES.get(animal.species.scientific_name)
        if husbandry and animal.feeding_interval_days:
            context.session.add_all(
                generate_history(animal, husbandry, animal.feeding_interval_days)
            )
    await context.session.flush()


def generate_history(animal: Animal, husbandry: Husbandry, interval_days: int) -> Iterator[Record]:
    random = Random(animal.name)
    history_days = (get_current_time() - animal.created_at).days
    current_grams = estimate_grams(animal, husbandry) * random.uniform(0.92, 1.08)
    is_growing = current_grams < husbandry.adult_grams / 2
    is_too_small = husbandry.food == "Ratte" and current_grams < RAT_FEEDER_MIN_GRAMS

    # The range exceeds the interval, so that some animals are due or overdue.
    last_fed_days_ago = random.randint(0, round(interval_days * 1.3))
    if animal.is_brumating:
        last_fed_days_ago = BRUMATION_DAYS
    for days_ago in range(last_fed_days_ago, history_days, interval_days):
        yield build_record(
            animal,
            RecordKind.FEEDING,
            days_ago,
            food="Springermaus" if is_too_small else husbandry.food,
            count=husbandry.food_count,
            refused=days_ago != last_fed_days_ago and random.randrange(8) == 0,
        )
    grams = current_grams
    for days_ago in range(random.randint(2, 12), history_days, 28):
        rounded_grams = round(grams, 1 if husbandry.adult_grams < 100 else 0)
        yield build_record(animal, RecordKind.WEIGHT, days_ago, grams=rounded_grams)
        grams *= random.uniform(0.76, 0.86) if is_growing else random.uniform(0.955, 1.01)
    if husbandry.has_sheddings:
        for days_ago in range(random.randint(5, 40), history_days, 46):
            yield build_record(
                animal, RecordKind.SHEDDING, days_ago, complete=random.randrange(6) > 0
            )
    for text in random.sample(DIARY_TEXTS, 3):
        yield build_record(animal, RecordKind.DIARY, random.randint(0, history_days), text=text)


def estimate_grams(animal: Animal, husbandry: Husbandry) -> float:
    today = get_current_berlin_date()
    age_days = (today - animal.birth_date).days if animal.birth_date else DAYS_TO_ADULT_WEIGHT
    sex_factor = 0.8 if animal.sex == Sex.MALE else 1
    return husbandry.adult_grams * sex_factor * min(1, age_days / DAYS_TO_ADULT_WEIGHT)


def build_record(animal: Animal, kind: RecordKind, days_ago: int, **columns: object) -> Record:
    record_date = get_current_berlin_date() - timedelta(days=days_ago)
    return Record(animal_id=animal.id, client_id=uuid4(), kind=kind, date=record_date, **columns)
