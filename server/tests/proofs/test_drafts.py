import pytest

from tests.factories.animals import create_animal
from tests.factories.listings import create_listing
from tests.factories.proofs import BUYER, SELLER, post_proof
from tests.factories.species import create_species


async def fetch_draft(client, animal):
    return (await client.get(f"/animals/{animal.id}/proof-draft")).json()


async def test_draft_names_the_parents_with_their_identifiers(client, animal):
    draft = await fetch_draft(client, animal)

    assert draft["mother"] == {"name": "Nala", "identifier": "Chip 276, DE-M-1"}
    assert draft["father"] == {"name": "Zeus", "identifier": ""}


async def test_seller_is_remembered_from_the_first_proof(client, session, user, proof):
    other_animal = await create_animal(session, owner=user)

    assert (await fetch_draft(client, other_animal))["seller"] == SELLER


async def test_edited_seller_replaces_the_remembered_one(client, animal, proof):
    moved_seller = SELLER | {"address": "Neuer Weg 1\n01067 Dresden"}
    await post_proof(client, animal.id, seller=moved_seller)

    assert (await fetch_draft(client, animal))["seller"] == moved_seller


async def test_repeat_buyer_is_suggested_once(client, animal, proof):
    await post_proof(client, animal.id)

    assert (await fetch_draft(client, animal))["recentBuyers"] == [BUYER]


async def test_buyer_of_a_revoked_proof_is_not_suggested(client, animal, proof):
    await client.post(f"/proofs/{proof['id']}/revoke")

    assert (await fetch_draft(client, animal))["recentBuyers"] == []


async def test_external_parent_identifier_is_remembered(client, animal, proof):
    assert (await fetch_draft(client, animal))["father"]["identifier"] == "Ring 7"


async def test_certificate_number_is_taken_from_the_listing(client, session, user, animal):
    await create_listing(session, seller=user, animal_id=animal.id, certificate_number="DE-L-5")

    assert (await fetch_draft(client, animal))["certificateNumber"] == "DE-L-5"


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"scientific_name": "Testudo hermanni"}, "annex_a"),
        ({"scientific_name": "Python regius"}, "annex_b"),
        ({"scientific_name": "Boa constrictor", "subspecies": "occidentalis"}, "annex_a"),
        ({"scientific_name": "Pogona vitticeps"}, "unprotected"),
        ({"scientific_name": None, "custom_species_name": "Zwergnatter"}, "unchecked"),
    ],
)
async def test_protection_status_follows_the_species(
    client, session, user, fields, expected_status
):
    animal = await create_animal(session, owner=user, **fields)

    assert (await fetch_draft(client, animal))["protectionStatus"] == expected_status


async def test_unchecked_species_is_not_called_unprotected(client, session, user):
    species = await create_species(session, legal_status_checked_on=None)
    animal = await create_animal(session, owner=user, species=species)

    assert (await fetch_draft(client, animal))["protectionStatus"] == "unchecked"
