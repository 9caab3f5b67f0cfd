import pytest
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError

from sonnenplatz.clock import get_current_time
from sonnenplatz.species.models import ReproductionMode, Species, SpeciesGroup
from sonnenplatz.species.product_data import load_species, read_species_records
from tests.factories.species import create_species, get_species_by_name

RECORDS = read_species_records()


def test_file_holds_at_least_280_species():
    assert len(RECORDS) >= 280


def test_file_holds_at_least_170_incubation_ranges():
    assert sum(record.incub_min_days is not None for record in RECORDS) >= 170


def test_every_group_has_species():
    assert {record.group for record in RECORDS} == set(SpeciesGroup)


@pytest.mark.parametrize("field", ["id", "scientific_name", "german_name", "english_name"])
def test_identifying_field_is_unique(field):
    assert len({getattr(record, field) for record in RECORDS}) == len(RECORDS)


async def test_loading_again_keeps_the_ids_of_the_file(session):
    await load_species(session)

    assert set(await session.scalars(select(Species.id))) == {record.id for record in RECORDS}


async def test_loading_updates_an_outdated_row(session):
    species = await get_species_by_name(session, "Python regius")
    species.scientific_name = "Boa regia"

    await load_species(session)

    assert species.scientific_name == "Python regius"


async def test_loading_keeps_a_moderators_edit(session):
    species = await get_species_by_name(session, "Python regius")
    species.incub_max_days = 70
    species.edited_at = get_current_time()

    await load_species(session)

    assert species.incub_max_days == 70


async def test_loading_keeps_a_species_that_a_moderator_added_first(session):
    await session.delete(await get_species_by_name(session, "Python regius"))
    await session.flush()
    added_species = await create_species(session, scientific_name="Python regius")

    await load_species(session)

    assert await get_species_by_name(session, "Python regius") is added_species


@pytest.mark.parametrize(("min_days", "max_days"), [(60, 50), (0, 50), (50, None), (None, 50)])
async def test_invalid_incubation_range_is_refused(session, min_days, max_days):
    with pytest.raises(IntegrityError, match="incubation_range"):
        await create_species(session, incub_min_days=min_days, incub_max_days=max_days)


async def test_live_bearer_cannot_have_an_incubation_range(session):
    with pytest.raises(IntegrityError, match="incubation_needs_eggs"):
        await create_species(
            session,
            reproduction_mode=ReproductionMode.LIVE_BEARING,
            incub_min_days=100,
            incub_max_days=125,
        )
