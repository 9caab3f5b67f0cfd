from uuid import uuid4

from sonnenplatz.listings import quota
from sonnenplatz.listings.models import ListingStatus
from tests.factories.listings import create_listing
from tests.factories.media import create_media


async def test_draft_with_a_withheld_photo_is_not_published(client, session, user, auth_headers):
    photo = await create_media(session, owner=user, is_withheld=True)
    draft = await create_listing(
        session, seller=user, status=ListingStatus.DRAFT, photo_ids=[photo.id]
    )

    response = await client.post(f"/listings/{draft.id}/publish", headers=auth_headers)

    assert response.json()["fields"] == {"photoIds": "media_unavailable"}


async def test_draft_above_the_limit_is_refused(client, session, user, auth_headers, monkeypatch):
    monkeypatch.setattr(quota, "MAX_DRAFT_COUNT", 1)
    draft = await create_listing(session, seller=user, status=ListingStatus.DRAFT)

    response = await client.post(
        f"/listings/{draft.id}/copy", json={"clientId": str(uuid4())}, headers=auth_headers
    )

    assert response.json()["code"] == "draft_limit_reached"
