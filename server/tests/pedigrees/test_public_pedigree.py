from datetime import date
from unittest.mock import ANY
from uuid import uuid4

import pytest


@pytest.fixture
def create_shared_animal(create_own_animal):
    async def create_shared_animal(**overrides):
        return await create_own_animal(share_token="token", **overrides)

    return create_shared_animal


async def fetch_root(client):
    return (await client.get("/public/pedigree/token")).raise_for_status().json()["animal"]


async def fetch_page(client):
    return (await client.get("/share/pedigree/token")).raise_for_status().text


async def test_response_holds_only_the_public_fields(client, user, create_shared_animal):
    photo_ids = [uuid4(), uuid4()]
    await create_shared_animal(
        morph="Clown", birth_date=date(2021, 7, 3), photo_ids=photo_ids, marking="Chip 276"
    )

    assert (await client.get("/public/pedigree/token")).json() == {
        "keeperName": user.display_name,
        "animal": {
            "name": "Nala",
            "species": ANY,
            "customSpeciesName": None,
            "morph": "Clown",
            "sex": "unknown",
            "birthDate": "2021-07-03",
            "birthDatePrecision": "day",
            "photoId": str(photo_ids[0]),
            "isExternal": False,
            "father": None,
            "mother": None,
        },
    }


async def test_tree_ends_with_the_grandparents(client, create_own_animal, create_shared_animal):
    ancestor = await create_own_animal()
    grandfather = await create_own_animal(
        name="Odin", father_id=ancestor.id, external_mother="Hera"
    )
    mother = await create_own_animal(father_id=grandfather.id)
    await create_shared_animal(mother_id=mother.id)

    node = (await fetch_root(client))["mother"]["father"]

    assert (node["name"], node["father"], node["mother"]) == ("Odin", None, None)


async def test_same_ancestor_appears_in_both_branches(
    client, create_own_animal, create_shared_animal
):
    father = await create_own_animal(name="Odin")
    mother = await create_own_animal(father_id=father.id)
    await create_shared_animal(father_id=father.id, mother_id=mother.id)

    root = await fetch_root(client)

    assert root["father"]["name"] == root["mother"]["father"]["name"] == "Odin"


async def test_archived_parent_stays_in_the_tree(client, create_own_animal, create_shared_animal):
    father = await create_own_animal(name="Odin", archived=True)
    await create_shared_animal(father_id=father.id)

    assert (await fetch_root(client))["father"]["name"] == "Odin"


async def test_deleted_parent_stays_as_an_external_name(
    client, auth_headers, create_own_animal, create_shared_animal
):
    father = await create_own_animal(name="Odin", morph="Clown")
    await create_shared_animal(father_id=father.id)

    await client.delete(f"/animals/{father.id}", headers=auth_headers)

    node = (await fetch_root(client))["father"]
    assert (node["name"], node["isExternal"], node["morph"]) == ("Odin", True, None)


async def test_page_states_that_the_link_is_valid(client, create_shared_animal):
    await create_shared_animal()

    assert "Gültig" in await fetch_page(client)


async def test_page_of_an_unknown_token_states_that_the_link_is_invalid(client):
    response = await client.get("/share/pedigree/token")

    assert response.status_code == 404
    assert "Dieser Link ist nicht gültig" in response.text


async def test_page_escapes_typed_text(client, create_shared_animal):
    markup = "<script>"
    await create_shared_animal(
        name=markup,
        morph=markup,
        external_father=markup,
        scientific_name=None,
        custom_species_name=markup,
    )

    page = await fetch_page(client)

    assert "&lt;script&gt;" in page
    assert markup not in page


async def test_page_invents_no_day_of_birth(client, create_shared_animal):
    await create_shared_animal(birth_date=date(2021, 7, 1), birth_date_precision="month")

    assert ">Juli 2021<" in await fetch_page(client)
