from uuid import UUID, uuid4

from sonnenplatz.clock import get_current_time
from sonnenplatz.listings.models import BOOST_DURATION
from sonnenplatz.listings.schemas import ListingContent
from sonnenplatz.media.models import Media
from tests.factories.listings import create_listing
from tests.factories.media import create_photo_ids
from tests.listings.helpers import fetch_detail, fetch_summary, patch_listing, post_copy
from tests.support.responses import get_error


async def test_copy_is_a_draft_with_the_same_content(client, session, user):
    listing = await create_listing(session, seller=user, morph="Pastel", is_negotiable=True)
    original = await fetch_detail(client, listing)

    draft = (await post_copy(client, listing)).json()

    assert draft["status"] == "draft"
    assert ListingContent.model_validate(draft) == ListingContent.model_validate(original)


async def test_copy_keeps_the_photos_in_order(client, session, user):
    listing = await create_listing(session, seller=user)
    photo_ids = await create_photo_ids(session, owner=user, count=4)
    await patch_listing(client, listing, photoIds=photo_ids)

    response = await post_copy(client, listing)

    assert response.json()["photoIds"] == photo_ids


async def test_photo_of_a_copy_outlives_the_original_listing(client, session, user):
    listing = await create_listing(session, seller=user)
    [photo_id] = await create_photo_ids(session, owner=user, count=1)
    await patch_listing(client, listing, photoIds=[photo_id])
    await post_copy(client, listing)

    await client.delete(f"/listings/{listing.id}")

    photo = await session.get_one(Media, UUID(photo_id), populate_existing=True)
    assert (photo.reference_count, photo.deleted_at) == (1, None)


async def test_copy_inherits_no_boost_sale_reservation_or_certificate(
    client, session, user, other_user
):
    listing = await create_listing(
        session,
        seller=user,
        status="sold",
        buyer_id=other_user.id,
        is_reserved=True,
        featured_until=get_current_time() + BOOST_DURATION,
        certificate_number="DE-K-1",
    )

    draft = (await post_copy(client, listing)).json()

    assert (draft["featuredUntil"], draft["soldAt"], draft["isReserved"]) == (None, None, False)
    assert draft["ownerDetails"]["buyerId"] is None
    assert draft["ownerDetails"]["certificateNumber"] is None


async def test_repeated_copy_creates_one_draft(client, session, user):
    listing = await create_listing(session, seller=user)
    client_id = uuid4()

    await post_copy(client, listing, client_id)
    await post_copy(client, listing, client_id)

    assert (await fetch_summary(client))["counts"]["draft"] == 1


async def test_removed_listing_cannot_be_copied(client, session, user):
    listing = await create_listing(session, seller=user, status="removed")

    assert get_error(await post_copy(client, listing)) == (409, "listing_status_conflict")
