"""The model-written demo animals of animals.csv, which lists parents before their offspring."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

from pydantic import BaseModel
from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.photos import create_demo_photo, parse_drawing_name
from sonnenplatz.animals.models import Animal, AnimalOrigin
from sonnenplatz.animals.schemas import AnimalContent
from sonnenplatz.animals.service import insert_animal, select_own_animals
from sonnenplatz.clock import get_current_berlin_date, get_current_time
from sonnenplatz.csv_files import read_csv_rows
from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.sex import Sex
from sonnenplatz.species.models import EuAnnex, Species

ANIMALS_FILE = Path(__file__).with_name("animals.csv")
MAX_HISTORY_MONTHS = 8


class DemoAnimal(BaseModel):
    """One CSV row. A parent without a row is external. `flags` is "brumating" or "archived"."""

    owner: str
    name: str
    species: str
    morph: str | None = None
    sex: Sex
    age_months: int
    picture: str
    enclosure: str | None = None
    feeding_interval_days: int | None = None
    father: str = ""
    mother: str = ""
    flags: str = ""


def read_demo_animals() -> list[DemoAnimal]:
    return [DemoAnimal.model_validate(row) for row in read_csv_rows(ANIMALS_FILE)]


async def get_demo_animal(context: SeedContext, *, login: str, name: str) -> Animal:
    statement = select_own_animals(owner_id=context.users[login].id).where(Animal.name == name)
    return (await context.session.scalars(statement)).one()


async def seed_animals(context: SeedContext) -> None:
    all_species = await context.session.scalars(select(Species))
    species_by_name = {species.scientific_name: species for species in all_species}
    ids_by_name: dict[str, UUID] = {}
    for demo in read_demo_animals():
        content = build_content(demo, species_by_name[demo.species], ids_by_name)
        content.photo_ids = [await create_photo(context, demo)]
        animal = await insert_animal(
            context.session, owner=context.users[demo.owner], client_id=uuid4(), content=content
        )
        history_days = 30 * min(demo.age_months, MAX_HISTORY_MONTHS)
        animal.created_at = get_current_time() - timedelta(days=history_days)
        animal.archived = demo.flags == "archived"
        ids_by_name[demo.name] = animal.id
    await context.session.flush()


def build_content(
    demo: DemoAnimal, species: Species, ids_by_name: dict[str, UUID]
) -> AnimalContent:
    birth_date = get_current_berlin_date() - timedelta(days=30 * demo.age_months)
    is_own_breeding = demo.mother in ids_by_name
    needs_certificate = species.eu_annex == EuAnnex.A
    return AnimalContent(
        name=demo.name,
        species_id=species.id,
        morph=demo.morph,
        sex=demo.sex,
        birth_date=birth_date,
        enclosure=demo.enclosure,
        feeding_interval_days=demo.feeding_interval_days,
        is_brumating=demo.flags == "brumating",
        origin=AnimalOrigin.OWN_BREEDING if is_own_breeding else AnimalOrigin.ACQUIRED,
        acquisition_date=None if is_own_breeding else birth_date + timedelta(days=120),
        marking="Fotodokumentation" if needs_certificate else None,
        certificate_number=f"DE-DEMO-{uuid4().hex[:8].upper()}" if needs_certificate else None,
        father_id=ids_by_name.get(demo.father),
        mother_id=ids_by_name.get(demo.mother),
        external_father=demo.father,
        external_mother=demo.mother,
    )


async def create_photo(context: SeedContext, demo: DemoAnimal) -> UUID:
    illustration, drawing_index = parse_drawing_name(demo.picture)
    photo = await create_demo_photo(
        context,
        owner=context.users[demo.owner],
        purpose=MediaPurpose.ANIMAL,
        scientific_name=demo.species,
        illustration=illustration,
        index=drawing_index,
    )
    return photo.id
