from datetime import date
from uuid import uuid4

from sqlalchemy import select

from sonnenplatz.species.models import ReproductionMode, Species, SpeciesGroup


async def get_species_by_name(session, scientific_name):
    """Return a bundled species, such as "Python regius". Every test database holds them."""
    statement = select(Species).where(Species.scientific_name == scientific_name)
    return (await session.scalars(statement)).one()


async def create_species(session, **overrides):
    """Create an egg-laying snake that is checked and unprotected."""
    epithet = uuid4().hex
    defaults = {
        "scientific_name": f"Exemplum {epithet}",
        "german_name": "Beispielnatter",
        "english_name": "Example snake",
        "group": SpeciesGroup.SNAKE,
        "taxon_key": f"name:exemplum-{epithet}",
        "reproduction_mode": ReproductionMode.EGG_LAYING,
        "legal_status_checked_on": date(2027, 1, 1),
    }
    species = Species(**defaults | overrides)
    session.add(species)
    await session.flush()
    return species
