import asyncio

import pytest
from sqlalchemy import func, select

from sonnenplatz.animals.models import Animal
from tests.factories.accounts import create_user
from tests.factories.animals import create_animals
from tests.factories.blocks import create_block
from tests.factories.listings import create_listing
from tests.support.rows import list_notification_payloads
from tests.transfers.helpers import offer_transfer


async def count_animals(session, owner):
    return await session.scalar(select(func.count()).where(Animal.owner_id == owner.id))


async def test_offer_notifies_the_buyer(session, user, transfer_path, deliver_mails):
    [payload] = await list_notification_payloads(session, user)

    assert f"/transfers/{payload['transferId']}" == transfer_path
    assert [mail.subject for mail in await deliver_mails()] == ["Ein Tierprofil wartet auf dich"]


async def test_buyer_sees_what_they_get(client, transfer_path):
    content = (await client.get(transfer_path)).json()["content"]

    assert (content["animal"]["name"], content["photoCount"]) == ("Kira", 1)


@pytest.mark.parametrize("missing_column", ["buyer_id", "animal_id"])
async def test_offer_needs_a_buyer_and_an_animal(seller_client, session, listing, missing_column):
    setattr(listing, missing_column, None)
    await session.flush()

    response = await seller_client.put(f"/listings/{listing.id}/transfer")

    assert response.json()["code"] == "transfer_unavailable"


async def test_blocked_seller_cannot_offer(seller_client, session, user, seller, listing):
    await create_block(session, blocker=user, blocked=seller)

    response = await seller_client.put(f"/listings/{listing.id}/transfer")

    assert response.json()["code"] == "transfer_unavailable"


@pytest.mark.parametrize("is_accepted", [False, True])
async def test_animal_cannot_go_to_a_second_buyer(
    client, seller_client, session, seller, animal, transfer_path, is_accepted
):
    if is_accepted:
        await client.post(f"{transfer_path}/accept")
    second_buyer = await create_user(session)
    second_listing = await create_listing(
        session, seller=seller, status="sold", buyer_id=second_buyer.id, animal_id=animal.id
    )

    response = await seller_client.put(f"/listings/{second_listing.id}/transfer")

    assert response.json()["code"] == "transfer_unavailable"


async def test_withdrawn_offer_cannot_be_accepted(client, seller_client, listing, transfer_path):
    await seller_client.delete(f"/listings/{listing.id}/transfer")

    assert (await client.post(f"{transfer_path}/accept")).json()["code"] == "transfer_closed"


async def test_withdrawn_offer_hides_the_animal(client, seller_client, listing, transfer_path):
    await seller_client.delete(f"/listings/{listing.id}/transfer")

    assert (await client.get(transfer_path)).json()["content"] is None


async def test_deleting_the_animal_withdraws_the_offer(
    client, seller_client, animal, transfer_path
):
    await seller_client.delete(f"/animals/{animal.id}")

    assert (await client.get(transfer_path)).json()["status"] == "withdrawn"


async def test_accepted_transfer_cannot_be_withdrawn(seller_client, listing, received_animal):
    response = await seller_client.delete(f"/listings/{listing.id}/transfer")

    assert response.json()["code"] == "transfer_closed"


@pytest.mark.parametrize(("action", "status"), [("accept", "accepted"), ("decline", "declined")])
async def test_answer_notifies_the_seller(client, session, seller, transfer_path, action, status):
    await client.post(f"{transfer_path}/{action}")

    assert [payload["status"] for payload in await list_notification_payloads(session, seller)] == [
        status
    ]


async def test_declined_offer_can_be_renewed(client, seller_client, listing, transfer_path):
    await client.post(f"{transfer_path}/decline")
    await seller_client.put(f"/listings/{listing.id}/transfer")

    assert (await client.get(transfer_path)).json()["status"] == "offered"


async def test_full_quota_refuses_and_keeps_the_offer_open(client, session, user, transfer_path):
    await create_animals(session, owner=user, count=20)

    response = await client.post(f"{transfer_path}/accept")

    assert response.json()["code"] == "animal_limit_reached"
    assert (await client.get(transfer_path)).json()["status"] == "offered"
    assert await count_animals(session, user) == 20


async def test_ancestors_use_no_quota(client, session, user, transfer_path):
    await create_animals(session, owner=user, count=19)

    await client.post(f"{transfer_path}/accept")

    assert await count_animals(session, user) == 20


@pytest.mark.real_commits
async def test_parallel_acceptances_give_one_animal(client, seller_client, session, user, listing):
    await session.commit()
    path = await offer_transfer(seller_client, client, listing)

    responses = await asyncio.gather(*(client.post(f"{path}/accept") for _ in range(3)))

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert await count_animals(session, user) == 1


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/accept"), ("POST", "/decline")]
)
async def test_only_the_buyer_reads_and_answers(seller_client, transfer_path, method, suffix):
    assert (await seller_client.request(method, transfer_path + suffix)).status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", "handover"), ("PUT", "transfer"), ("DELETE", "transfer")]
)
async def test_only_the_seller_manages_the_offer(client, listing, method, suffix):
    assert (await client.request(method, f"/listings/{listing.id}/{suffix}")).status_code == 404
