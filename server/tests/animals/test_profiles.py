from uuid import uuid4

import pytest

from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.media.models import MediaPurpose
from tests.animals.helpers import patch_animal, post_animal
from tests.factories.accounts import create_user
from tests.factories.animals import create_animal
from tests.factories.media import create_media
from tests.factories.species import get_species_by_name


async def test_name_and_species_are_enough(client, session):
    species = await get_species_by_name(session, "Python regius")

    response = await post_animal(client, speciesId=str(species.id), customSpeciesName=None)

    assert response.status_code == 201
    assert response.json()["species"]["germanName"] == "Königspython"


async def test_missing_species_is_stored_under_its_typed_name(client):
    animal = (await post_animal(client, customSpeciesName=" Zwergnatter ")).json()

    assert (animal["species"], animal["customSpeciesName"]) == (None, "Zwergnatter")


async def test_typed_species_name_replaces_the_species(client, session, user):
    animal = await create_animal(session, owner=user)

    profile = (await patch_animal(client, animal, customSpeciesName="Zwergnatter")).json()

    assert (profile["species"], profile["customSpeciesName"]) == (None, "Zwergnatter")


async def test_trade_prohibited_species_can_be_recorded(client, session):
    species = await get_species_by_name(session, "Trachemys scripta")

    assert (await post_animal(client, speciesId=str(species.id))).status_code == 201


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"name": "  "}, "name"),
        ({"name": "x" * 101}, "name"),
        ({"customSpeciesName": " "}, "speciesId"),
        ({"speciesId": "00000000-0000-0000-0000-000000000000"}, "speciesId"),
        ({"feedingIntervalDays": 0}, "feedingIntervalDays"),
        ({"birthDate": "2999-01-01"}, "birthDate"),
        ({"acquisitionDate": "2999-01-01"}, "acquisitionDate"),
    ],
)
async def test_invalid_input_names_its_field(client, fields, expected_field):
    response = await post_animal(client, **fields)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


async def test_replayed_create_returns_the_stored_animal(client):
    client_id = str(uuid4())

    first_response = await post_animal(client, clientId=client_id)
    second_response = await post_animal(client, clientId=client_id)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_update_keeps_omitted_fields(client, session, user):
    animal = await create_animal(session, owner=user, morph="Pastel")
    profile = (await client.get(f"/animals/{animal.id}")).json()

    response = await patch_animal(client, animal, enclosure="Rack A")

    assert response.json() == profile | {"enclosure": "Rack A"}


async def test_ending_brumation_records_the_date(client, session, user):
    animal = await create_animal(session, owner=user, is_brumating=True)

    response = await patch_animal(client, animal, isBrumating=False)

    assert response.json()["brumationEndedOn"] == get_current_berlin_date().isoformat()


@pytest.mark.parametrize("role", ["father", "mother"])
async def test_deleted_parent_leaves_its_name(client, session, user, role):
    parent = await create_animal(session, owner=user, name="Kaa")
    child = await create_animal(session, owner=user, **{f"{role}_id": parent.id})

    await client.delete(f"/animals/{parent.id}")

    profile = (await client.get(f"/animals/{child.id}")).json()
    assert (profile[f"{role}Id"], profile[f"external{role.title()}"]) == (None, "Kaa")


async def test_deletion_releases_the_photos(client, session, user):
    photo = await create_media(session, owner=user, purpose=MediaPurpose.ANIMAL)
    animal = (await post_animal(client, photoIds=[str(photo.id)])).json()

    await client.delete(f"/animals/{animal['id']}")

    await session.refresh(photo)
    assert photo.deleted_at is not None


async def test_photo_of_another_user_is_refused(client, session):
    photo = await create_media(
        session, owner=await create_user(session), purpose=MediaPurpose.ANIMAL
    )

    response = await post_animal(client, photoIds=[str(photo.id)])

    assert response.json()["code"] == "media_unavailable"
