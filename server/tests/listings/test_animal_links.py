import pytest
from sqlalchemy.exc import IntegrityError

from sonnenplatz.clock import get_current_time
from tests.factories.animals import create_animal
from tests.factories.listings import create_listing
from tests.listings.helpers import fetch_detail, patch_listing, post_copy, post_draft
from tests.support.responses import fetch_json, get_error


@pytest.fixture
async def animal(session, user):
    return await create_animal(session, owner=user)


async def test_draft_links_an_own_animal(client, animal):
    response = await post_draft(client, animalId=str(animal.id))

    assert response.json()["animalId"] == str(animal.id)


async def test_animal_of_another_user_cannot_be_linked(client, session, other_user):
    animal = await create_animal(session, owner=other_user)

    assert get_error(await post_draft(client, animalId=str(animal.id))) == (404, "not_found")


@pytest.mark.parametrize("status", ["draft", "active", "paused", "removed"])
async def test_second_open_listing_is_refused(client, session, user, animal, status):
    await create_listing(session, seller=user, animal_id=animal.id, status=status)

    response = await post_draft(client, animalId=str(animal.id))

    assert get_error(response) == (409, "animal_already_listed")


async def test_edit_cannot_link_an_animal_with_an_open_listing(client, session, user, animal):
    await create_listing(session, seller=user, animal_id=animal.id)
    listing = await create_listing(session, seller=user)

    response = await patch_listing(client, listing, animalId=str(animal.id))

    assert response.json()["fields"] == {"animalId": "animal_already_listed"}


async def test_edit_can_repeat_the_stored_link(client, session, user, animal):
    listing = await create_listing(session, seller=user, animal_id=animal.id, status="draft")

    assert (await patch_listing(client, listing, animalId=str(animal.id))).status_code == 200


async def test_database_refuses_a_second_open_listing(session, user, animal):
    await create_listing(session, seller=user, animal_id=animal.id)

    with pytest.raises(IntegrityError, match="ix_listings_one_open_per_animal"):
        await create_listing(session, seller=user, animal_id=animal.id)


@pytest.mark.parametrize("overrides", [{"status": "sold"}, {"deleted_at": get_current_time()}])
async def test_closed_listing_frees_its_animal(client, session, user, animal, overrides):
    await create_listing(session, seller=user, animal_id=animal.id, **overrides)

    assert (await post_draft(client, animalId=str(animal.id))).is_success


async def test_accessory_drops_the_link(client, animal):
    response = await post_draft(client, kind="accessory", animalId=str(animal.id))

    assert response.json()["animalId"] is None


async def test_copy_names_the_source_animal_instead_of_linking_it(client, session, user, animal):
    listing = await create_listing(session, seller=user, animal_id=animal.id)

    copy = (await post_copy(client, listing)).json()

    assert (copy["animalId"], copy["ownerDetails"]["sourceAnimalId"]) == (None, str(animal.id))


async def test_first_edit_of_a_copy_clears_the_source_animal(client, session, user, animal):
    copy = await create_listing(session, seller=user, source_animal_id=animal.id, status="draft")

    response = await patch_listing(client, copy, title="Bruder")

    assert response.json()["ownerDetails"]["sourceAnimalId"] is None


async def test_buyer_sees_the_pedigree_of_an_active_listing(client, session, other_user):
    animal = await create_animal(session, owner=other_user, external_father="Zeus")
    listing = await create_listing(session, seller=other_user, animal_id=animal.id)

    assert (await fetch_detail(client, listing))["pedigree"]["father"]["name"] == "Zeus"


async def test_sold_listing_shows_no_pedigree(client, session, user, other_user):
    animal = await create_animal(session, owner=other_user, external_father="Zeus")
    listing = await create_listing(
        session, seller=other_user, animal_id=animal.id, status="sold", buyer_id=user.id
    )

    assert (await fetch_detail(client, listing))["pedigree"] is None


async def test_deleting_the_animal_keeps_its_listing(client, session, user, animal):
    listing = await create_listing(session, seller=user, animal_id=animal.id)

    await client.delete(f"/animals/{animal.id}")

    detail = await fetch_detail(client, listing)
    assert (detail["status"], detail["animalId"]) == ("active", None)


async def test_listed_animals_are_those_with_an_own_open_listing(
    client, session, user, other_user, animal
):
    await create_listing(session, seller=user, animal_id=animal.id, status="sold")
    listing = await create_listing(session, seller=user, animal_id=animal.id)
    foreign_animal = await create_animal(session, owner=other_user)
    await create_listing(session, seller=other_user, animal_id=foreign_animal.id)

    assert await fetch_json(client, "/account/listed-animals") == [
        {"animalId": str(animal.id), "listingId": str(listing.id), "status": "active"}
    ]
