import codecs
from io import BytesIO

import pytest
from PIL import Image

from sonnenplatz.media.models import MediaPurpose
from tests.factories.accounts import create_user
from tests.factories.media import build_jpeg, create_media
from tests.factories.verification import build_pdf


async def test_application_is_pending(client, auth_headers, submit_documents):
    await submit_documents(build_jpeg())

    response = await client.get("/account/verification", headers=auth_headers)

    assert response.json()["latestRequest"]["status"] == "pending"


@pytest.mark.parametrize(("document_count", "expected_status"), [(0, 422), (5, 201), (6, 422)])
async def test_application_takes_one_to_five_documents(
    submit_documents, document_count, expected_status
):
    response = await submit_documents(*[build_jpeg()] * document_count)

    assert response.status_code == expected_status


async def test_application_needs_a_kind_of_evidence(submit_documents):
    response = await submit_documents(build_jpeg(), evidenceKinds=[])

    assert response.json()["fields"] == {"evidenceKinds": "too_short"}


async def test_document_of_another_user_is_refused(session, submit_documents):
    owner = await create_user(session)
    document = await create_media(session, owner=owner, purpose=MediaPurpose.VERIFICATION)

    response = await submit_documents(documentIds=[str(document.id)])

    assert response.json()["fields"] == {"documentIds": "media_unavailable"}


async def test_replay_returns_the_stored_request(pending_request, submit_documents):
    response = await submit_documents(build_jpeg(), clientId=str(pending_request.client_id))

    assert response.json()["id"] == str(pending_request.id)


@pytest.mark.parametrize(
    ("decisions", "expected_status"),
    [([], 409), (["approve"], 409), (["reject"], 201), (["approve", "withdraw"], 201)],
)
async def test_new_application_needs_a_rejection_or_withdrawal(
    pending_request, submit_decision, submit_documents, decisions, expected_status
):
    for decision in decisions:
        await submit_decision(pending_request.id, decision)

    assert (await submit_documents(build_jpeg())).status_code == expected_status


async def test_moderator_gets_one_image_for_each_page(client, moderator_headers, submit_documents):
    request_id = (await submit_documents(build_pdf(page_count=2), build_jpeg())).json()["id"]

    review = await client.get(f"/moderation/verifications/{request_id}", headers=moderator_headers)

    pages = [
        await client.get(f"/media/{page_id}/large", headers=moderator_headers)
        for page_id in review.json()["pageIds"]
    ]
    assert [Image.open(BytesIO(page.content)).height for page in pages] == [2048, 2048, 48]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (build_pdf(password="geheim"), "pdf_unreadable"),
        (b"%PDF-1.4\n%%EOF", "pdf_unreadable"),
        (build_pdf(page_count=16), "pdf_too_long"),
    ],
    ids=["encrypted", "damaged", "too long"],
)
async def test_unusable_pdf_is_a_field_error(submit_documents, content, expected_code):
    assert (await submit_documents(content)).json()["fields"] == {"documentIds": expected_code}


@pytest.mark.parametrize(("verified", "expected_status"), [(True, 200), (False, 409)])
async def test_map_opt_in_needs_the_badge(
    client, session, user, auth_headers, verified, expected_status
):
    user.verified = verified
    await session.flush()

    response = await client.put(
        "/account/map-visibility", json={"enabled": True}, headers=auth_headers
    )

    assert response.status_code == expected_status


async def test_pdf_may_start_with_a_byte_order_mark(submit_documents):
    assert (await submit_documents(codecs.BOM_UTF8 + build_pdf())).status_code == 201
