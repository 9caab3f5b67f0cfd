from datetime import timedelta
from uuid import uuid4

from sonnenplatz.animals.models import Animal
from sonnenplatz.birth_dates import DatePrecision
from sonnenplatz.clock import get_current_time
from tests.factories.species import get_species_by_name


async def create_animal(session, *, owner, scientific_name="Python regius", **overrides):
    """Create a ball python of unknown sex, without any quota or parentage check."""
    defaults = {
        "owner": owner,
        "client_id": uuid4(),
        "name": "Nala",
        "species": await get_species_by_name(session, scientific_name) if scientific_name else None,
        "birth_date_precision": DatePrecision.DAY if overrides.get("birth_date") else None,
    }
    animal = Animal(**defaults | overrides)
    session.add(animal)
    await session.flush()
    return animal


async def create_animals(session, *, owner, count, **overrides):
    """Create `count` animals that were added a minute apart, and return them oldest first."""
    now = get_current_time()
    animals = []
    for index in range(count):
        defaults = {"name": f"KP-{index + 1}", "created_at": now - timedelta(minutes=count - index)}
        animals.append(await create_animal(session, owner=owner, **defaults | overrides))
    return animals
