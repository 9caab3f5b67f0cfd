import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.privacy.erasure import erase_user_content
from tests.factories.blocks import create_block
from tests.support.responses import fetch_json, get_error
from tests.support.rows import update_row


@pytest.fixture(params=["blocked_by_buyer", "blocks_buyer", "suspended"])
async def hidden_seller(request, session, user, seller, transfer_path):
    """Hides the seller from the buyer after the offer."""
    if request.param == "blocked_by_buyer":
        await create_block(session, blocker=user, blocked=seller)
    elif request.param == "blocks_buyer":
        await create_block(session, blocker=seller, blocked=user)
    else:
        await update_row(session, seller, suspended_at=get_current_time())


@pytest.mark.usefixtures("hidden_seller")
@pytest.mark.parametrize("action", ["accept", "decline"])
async def test_offer_cannot_be_answered(client, transfer_path, action):
    assert get_error(await client.post(f"{transfer_path}/{action}")) == (409, "transfer_closed")


@pytest.mark.usefixtures("hidden_seller")
async def test_offer_hides_the_animal(client, transfer_path):
    offer = await fetch_json(client, transfer_path)

    assert (offer["status"], offer["content"]) == ("withdrawn", None)


@pytest.mark.usefixtures("hidden_seller")
async def test_purchase_shows_no_open_offer(client, listing):
    purchase = await fetch_json(client, f"/account/purchases/{listing.id}")

    assert purchase["transfer"]["status"] == "withdrawn"


async def test_unblocking_reopens_the_offer(client, seller, transfer_path):
    await client.put(f"/blocks/{seller.id}")

    await client.delete(f"/blocks/{seller.id}")

    assert (await client.post(f"{transfer_path}/accept")).json()["status"] == "accepted"


async def test_offer_of_a_deleted_seller_is_not_found(client, session, seller, transfer_path):
    await erase_user_content(session, user_id=seller.id)

    assert (await client.post(f"{transfer_path}/accept")).status_code == 404
