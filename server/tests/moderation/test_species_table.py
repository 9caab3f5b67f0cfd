from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.moderation.species_schemas import SpeciesContent
from sonnenplatz.species.models import Species
from tests.factories.animals import create_animal
from tests.factories.listings import create_listing
from tests.factories.species import get_species_by_name


@pytest.fixture
async def species(session):
    return await get_species_by_name(session, "Python regius")


@pytest.fixture
async def content(call_moderation, species):
    return (await call_moderation("GET", f"/species/{species.id}")).json()


@pytest.fixture
def edit_species(call_moderation, content):
    return lambda **changes: call_moderation("PUT", f"/species/{content['id']}", content | changes)


@pytest.fixture
def add_species(call_moderation, content):
    body = content | {"clientId": str(uuid4()), "scientificName": "Exemplum novum"}
    return lambda **changes: call_moderation("POST", "/species", body | changes)


@pytest.fixture
async def animal(session, author):
    return await create_animal(
        session, owner=author, scientific_name=None, custom_species_name="Zwergbarti"
    )


async def test_edit_is_protected_from_the_bundled_data(session, edit_species, species):
    await edit_species(incubMaxDays=70)

    await session.refresh(species)
    assert species.edited_at is not None


async def test_new_trade_name_finds_existing_listings(client, auth_headers, listing, edit_species):
    await edit_species(tradeNames=["Kugelschlange"])

    response = await client.get("/listings?query=kugelschlange", headers=auth_headers)
    assert [item["id"] for item in response.json()["items"]] == [str(listing.id)]


@pytest.mark.parametrize("changes", [{"tradeProhibitionBasis": "eu_1143_2014"}, {"euAnnex": "A"}])
async def test_stricter_status_pauses_active_listings(session, listing, edit_species, changes):
    await edit_species(**changes)

    await session.refresh(listing)
    assert listing.status == "paused"


async def test_prohibited_subspecies_pauses_only_listings_that_name_it(
    session, author, listing, add_species
):
    named_listing = await create_listing(session, seller=author, subspecies="niger")

    await add_species(scientificName="Python regius niger", tradeProhibitionBasis="eu_1143_2014")

    await session.refresh(listing)
    await session.refresh(named_listing)
    assert (listing.status, named_listing.status) == ("active", "paused")


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"scientificName": " testudo  Hermanni"}, "scientificName"),
        ({"incubMinDays": 90}, "incubMaxDays"),
        ({"incubMinDays": None}, "incubMinDays"),
        ({"reproductionMode": "live_bearing"}, "incubMinDays"),
        ({"legalStatusCheckedOn": "2999-01-01"}, "legalStatusCheckedOn"),
    ],
)
async def test_invalid_content_names_its_field(edit_species, changes, expected_field):
    assert list((await edit_species(**changes)).json()["fields"]) == [expected_field]


async def test_every_bundled_species_opens_unchanged_in_the_editor(session):
    for species in await session.scalars(select(Species)):
        assert SpeciesContent.model_validate(species).scientific_name == species.scientific_name


async def test_undo_restores_a_species(call_moderation, edit_species, undo_entry, content):
    await edit_species(germanName="Ballschlange", euAnnex=None)

    await undo_entry()

    assert (await call_moderation("GET", f"/species/{content['id']}")).json() == content


async def test_undo_keeps_a_new_species_that_is_in_use(session, add_species, undo_entry, author):
    await add_species()
    await create_animal(session, owner=author, scientific_name="Exemplum novum")

    assert (await undo_entry()).json()["code"] == "undo_target_in_use"


@pytest.mark.usefixtures("animal")
async def test_requests_ignore_letter_case(session, list_items, user):
    await create_animal(session, owner=user, scientific_name=None, custom_species_name="zwergbarti")

    assert [request["animalCount"] for request in await list_items("/species-requests")] == [2]


async def test_resolved_request_links_and_syncs_its_animals(session, animal, add_species):
    previous_revision = animal.revision

    response = await add_species(requestedName="Zwergbarti")

    await session.refresh(animal)
    assert str(animal.species_id) == response.json()["id"]
    assert animal.revision > previous_revision


@pytest.mark.parametrize("is_dismissed", [True, False])
async def test_decided_request_is_unlisted(
    call_moderation, list_items, animal, species, is_dismissed
):
    body = {
        "name": animal.custom_species_name,
        "speciesId": None if is_dismissed else str(species.id),
    }
    await call_moderation("POST", "/species-requests/decisions", body)

    assert await list_items("/species-requests") == []


@pytest.mark.parametrize("is_dismissed", [True, False])
async def test_undo_lists_the_request_again(
    call_moderation, list_items, undo_entry, animal, species, is_dismissed
):
    body = {
        "name": animal.custom_species_name,
        "speciesId": None if is_dismissed else str(species.id),
    }
    await call_moderation("POST", "/species-requests/decisions", body)

    await undo_entry()

    assert [request["name"] for request in await list_items("/species-requests")] == ["Zwergbarti"]
