from uuid import UUID

import pytest

from sonnenplatz.accounts.tiers import Tier
from sonnenplatz.media.models import Media
from tests.factories.listings import create_listing
from tests.factories.media import create_photo_ids
from tests.listings.helpers import fetch_detail, patch_listing, post_draft
from tests.support.responses import get_error
from tests.support.rows import update_row


@pytest.mark.parametrize(("tier", "limit"), [(Tier.FREE, 5), (Tier.PLUS, 10), (Tier.PRO, 10)])
async def test_photo_above_the_tier_limit_is_refused(client, session, user, tier, limit):
    await update_row(session, user, tier=tier)
    listing = await create_listing(session, seller=user)
    photo_ids = await create_photo_ids(session, owner=user, count=limit + 1)
    await patch_listing(client, listing, photoIds=photo_ids[:limit])

    response = await patch_listing(client, listing, photoIds=photo_ids)

    assert get_error(response) == (409, "photo_limit_reached")
    assert (await fetch_detail(client, listing))["photoIds"] == photo_ids[:limit]


async def test_new_draft_obeys_the_photo_limit(client, session, user):
    photo_ids = await create_photo_ids(session, owner=user, count=6)

    assert get_error(await post_draft(client, photoIds=photo_ids)) == (409, "photo_limit_reached")


async def test_extra_photos_can_be_reordered_after_a_downgrade(client, session, user):
    photo_ids = await create_photo_ids(session, owner=user, count=8)
    listing = await create_listing(session, seller=user, photo_ids=list(map(UUID, photo_ids)))

    response = await patch_listing(client, listing, photoIds=photo_ids[::-1])

    assert response.json()["photoIds"] == photo_ids[::-1]


async def test_extra_photos_cannot_be_replaced_after_a_downgrade(client, session, user):
    new_id, *photo_ids = await create_photo_ids(session, owner=user, count=9)
    listing = await create_listing(session, seller=user, photo_ids=list(map(UUID, photo_ids)))

    response = await patch_listing(client, listing, photoIds=[new_id, *photo_ids[1:]])

    assert get_error(response) == (409, "photo_limit_reached")


async def test_another_users_photo_is_refused(client, session, other_user):
    photo_ids = await create_photo_ids(session, owner=other_user, count=1)

    assert get_error(await post_draft(client, photoIds=photo_ids)) == (422, "media_unavailable")


async def test_photo_removed_from_its_only_listing_is_deleted(client, session, user):
    listing = await create_listing(session, seller=user)
    [photo_id] = await create_photo_ids(session, owner=user, count=1)
    await patch_listing(client, listing, photoIds=[photo_id])

    await patch_listing(client, listing, photoIds=[])

    photo = await session.get_one(Media, UUID(photo_id), populate_existing=True)
    assert photo.deleted_at is not None
