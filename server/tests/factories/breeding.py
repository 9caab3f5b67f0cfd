from datetime import date
from itertools import count
from uuid import uuid4

from sonnenplatz.breeding.models import Clutch, ClutchStatus, Mating
from sonnenplatz.sex import Sex
from tests.factories.animals import create_animal

clutch_numbers = count(1)


async def create_mating(session, *, owner, scientific_name="Python regius", **overrides):
    """Create the parents Balu and Nala, and their mating on 14 February 2026."""
    parent = {"owner": owner, "scientific_name": scientific_name}
    defaults = {
        "owner_id": owner.id,
        "client_id": uuid4(),
        "male": await create_animal(session, **parent, name="Balu", sex=Sex.MALE),
        "female": await create_animal(session, **parent, name="Nala", sex=Sex.FEMALE),
        "date": date(2026, 2, 14),
    }
    mating = Mating(**defaults | overrides)
    session.add(mating)
    await session.flush()
    return mating


async def create_clutch(session, *, mating, **overrides):
    """Create a clutch of 6 eggs, 5 of them fertile, laid on 1 June 2026."""
    defaults = {
        "owner_id": mating.owner_id,
        "client_id": uuid4(),
        "mating": mating,
        "year": 2026,
        "number": next(clutch_numbers),
        "laid_date": date(2026, 6, 1),
        "eggs": 6,
        "fertile": 5,
    }
    clutch = Clutch(**defaults | overrides)
    session.add(clutch)
    await session.flush()
    return clutch


async def create_hatched_clutch(session, *, mating, **overrides):
    """Create a clutch of which 4 eggs hatched on 28 July 2026."""
    defaults = {"status": ClutchStatus.HATCHED, "hatched_count": 4, "hatch_date": date(2026, 7, 28)}
    return await create_clutch(session, mating=mating, **defaults | overrides)
