from datetime import timedelta

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.moderation.retention import delete_expired_records, pseudonymize_moderation_records
from tests.factories.community import create_post
from tests.factories.media import create_media


async def test_pseudonymized_snapshot_loses_name_and_address(
    session, send_report, list_items, author
):
    post = await create_post(session, author=author, text=f"Zahl an Kai Krause, {author.email}")
    await send_report("post", post)

    await pseudonymize_moderation_records(session, user=author)
    await session.flush()

    [report] = await list_items("/reports")
    assert report["target"]["text"] == "Zahl an […], […]"


@pytest.mark.parametrize(("age_days", "expected_count"), [(180, 1), (185, 0)])
async def test_records_expire_six_months_after_the_deletion(
    session, report_and_decide, list_items, author, listing, age_days, expected_count
):
    await report_and_decide("listing", listing, "remove_listing")
    author.deleted_at = get_current_time() - timedelta(days=age_days)

    await delete_expired_records(session)

    assert len(await list_items("/log")) == expected_count
    assert len(await list_items("/reports?status=resolved")) == expected_count


async def test_expiry_deletes_a_photo_that_only_the_snapshot_kept(session, send_report, author):
    photo = await create_media(session, owner=author)
    await send_report("post", await create_post(session, author=author, photo_ids=[photo.id]))
    author.deleted_at = get_current_time() - timedelta(days=185)

    await delete_expired_records(session)

    await session.refresh(photo)
    assert photo.deleted_at is not None
