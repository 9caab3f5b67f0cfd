import pytest

from sonnenplatz.favorites.models import Favorite
from tests.factories.accounts import create_user
from tests.factories.chat import create_conversation
from tests.factories.listings import create_listing
from tests.support.responses import fetch_json, get_error
from tests.support.rows import list_notification_payloads


@pytest.fixture
async def listing(session, user):
    return await create_listing(session, seller=user)


@pytest.fixture
async def buyer(session, listing):
    buyer = await create_user(session, display_name="Mara")
    await create_conversation(session, listing=listing, buyer=buyer)
    return buyer


async def post_sale(client, listing, buyer):
    body = {"buyerId": str(buyer.id) if buyer else None}
    return await client.post(f"/listings/{listing.id}/sell", json=body)


async def test_sale_records_the_buyer(client, listing, buyer):
    detail = (await post_sale(client, listing, buyer)).json()

    assert (detail["status"], detail["ownerDetails"]["buyerId"]) == ("sold", str(buyer.id))


async def test_sale_asks_the_buyer_for_a_rating(client, session, listing, buyer):
    await post_sale(client, listing, buyer)

    assert await list_notification_payloads(session, buyer) == [
        {"type": "rating_request", "listingId": str(listing.id)}
    ]


async def test_repeated_sale_sends_one_mail(client, listing, buyer, deliver_mails):
    await post_sale(client, listing, buyer)
    response = await post_sale(client, listing, buyer)

    assert response.status_code == 200
    assert [mail.subject for mail in await deliver_mails()] == ["Wie war dein Kauf?"]


async def test_sale_elsewhere_asks_no_chat_partner_for_a_rating(client, session, listing, buyer):
    response = await post_sale(client, listing, None)

    assert response.json()["status"] == "sold"
    assert await list_notification_payloads(session, buyer) == []


async def test_paused_listing_can_be_sold(client, session, user):
    listing = await create_listing(session, seller=user, status="paused")

    assert (await post_sale(client, listing, None)).json()["status"] == "sold"


async def test_draft_cannot_be_sold(client, session, user):
    draft = await create_listing(session, seller=user, status="draft")

    assert get_error(await post_sale(client, draft, None)) == (409, "listing_status_conflict")


async def test_buyer_must_have_written_about_that_listing(client, session, user, buyer):
    other_listing = await create_listing(session, seller=user)

    response = await post_sale(client, other_listing, buyer)

    assert get_error(response) == (422, "buyer_not_chat_partner")


async def test_buyer_cannot_be_removed_after_the_sale(client, listing, buyer):
    await post_sale(client, listing, buyer)

    assert get_error(await post_sale(client, listing, None)) == (409, "listing_status_conflict")


async def test_buyer_candidates_are_the_chat_partners(client, listing, buyer):
    page = await fetch_json(client, f"/listings/{listing.id}/buyer-candidates")

    assert [item["buyer"]["id"] for item in page["items"]] == [str(buyer.id)]


async def test_mail_links_to_the_rating_of_the_purchase(client, listing, buyer, deliver_mails):
    await post_sale(client, listing, buyer)

    [mail] = await deliver_mails()

    assert mail.links[0] == (
        f"https://sonnenplatz.example/share/notification?type=rating_request&listingId={listing.id}"
    )


async def test_statistics_count_favorites_and_conversations(client, session, listing, buyer):
    for user in (buyer, await create_user(session)):
        session.add(Favorite(user_id=user.id, listing_id=listing.id))
    await session.flush()

    statistics = await fetch_json(client, f"/listings/{listing.id}/statistics")

    assert statistics == {"favoriteCount": 2, "conversationCount": 1}


@pytest.mark.usefixtures("release_rate_limits")
async def test_31st_sale_in_a_minute_is_rate_limited(client, listing, buyer):
    for _ in range(30):
        await post_sale(client, listing, buyer)

    assert get_error(await post_sale(client, listing, buyer)) == (429, "rate_limited")
