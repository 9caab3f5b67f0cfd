import pytest

from sonnenplatz.clock import get_current_time
from tests.factories.animals import create_animals
from tests.support.rows import update_row


@pytest.fixture
def request_share(client, auth_headers):
    async def request_share(method, animal):
        return await client.request(method, f"/animals/{animal.id}/share", headers=auth_headers)

    return request_share


async def test_pedigree_is_not_shared_by_default(create_own_animal, request_share):
    response = await request_share("GET", await create_own_animal())

    assert response.json() == {"token": None, "url": None}


async def test_shared_link_opens_without_a_sign_in(client, create_own_animal, request_share):
    share = (await request_share("PUT", await create_own_animal(name="Balu"))).json()

    assert "Stammbaum von Balu" in (await client.get(share["url"])).text


async def test_token_reaches_the_owner_with_the_next_sync(
    client, auth_headers, create_own_animal, request_share
):
    animal = await create_own_animal()
    [snapshot] = (await client.get("/animals", headers=auth_headers)).json()["items"]
    share = (await request_share("PUT", animal)).json()

    response = await client.get(
        "/animals", params={"afterRevision": snapshot["revision"]}, headers=auth_headers
    )

    assert [item["shareToken"] for item in response.json()["items"]] == [share["token"]]


async def test_sharing_twice_keeps_the_link(create_own_animal, request_share):
    animal = await create_own_animal()
    first_share = (await request_share("PUT", animal)).json()

    assert (await request_share("PUT", animal)).json() == first_share


async def test_withdrawn_token_stays_invalid_after_sharing_again(
    client, create_own_animal, request_share
):
    animal = await create_own_animal()
    token = (await request_share("PUT", animal)).json()["token"]

    await request_share("DELETE", animal)
    await request_share("PUT", animal)

    assert (await client.get(f"/public/pedigree/{token}")).status_code == 404


async def test_read_only_animal_can_be_shared(session, user, request_share):
    *_, read_only_animal = await create_animals(session, owner=user, count=21)

    assert (await request_share("PUT", read_only_animal)).status_code == 200


@pytest.mark.parametrize("column", ["suspended_at", "deleted_at"])
async def test_pedigree_of_an_inactive_keeper_is_not_found(
    client, session, user, create_own_animal, column
):
    await create_own_animal(share_token="token")
    await update_row(session, user, **{column: get_current_time()})

    assert (await client.get("/public/pedigree/token")).status_code == 404


@pytest.mark.parametrize("token", ["unknown", "%00", "ä" * 500])
async def test_malformed_token_is_not_found(client, token):
    assert (await client.get(f"/public/pedigree/{token}")).status_code == 404
