import asyncio

import pytest
from sqlalchemy import select

from sonnenplatz.media.models import Media
from sonnenplatz.media.tasks import erase_deleted_media
from sonnenplatz.notifications.models import Notification
from tests.factories.accounts import create_user
from tests.factories.media import build_jpeg
from tests.factories.verification import build_pdf, create_verification_request

QUEUE_PATH = "/moderation/verifications"


async def test_queue_pages_oldest_first(client, session, resources, moderator_headers):
    requests = [
        await create_verification_request(session, resources, user=await create_user(session))
        for _ in range(3)
    ]
    client.headers.update(moderator_headers)

    first_page = (await client.get(QUEUE_PATH, params={"limit": 2})).json()
    second_page = (await client.get(QUEUE_PATH, params={"cursor": first_page["nextCursor"]})).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(request.id) for request in requests]


async def test_decided_request_leaves_the_queue(
    client, moderator_headers, pending_request, submit_decision
):
    await submit_decision(pending_request.id, "reject")

    assert (await client.get(QUEUE_PATH, headers=moderator_headers)).json()["items"] == []


async def test_approval_gives_the_badge_without_a_map_pin(
    session, user, pending_request, submit_decision
):
    await submit_decision(pending_request.id, "approve", note="")

    await session.refresh(user)
    assert (user.verified, user.is_shown_on_map) == (True, False)


async def test_withdrawal_removes_the_badge_and_the_map_pin(
    client, session, user, auth_headers, pending_request, submit_decision
):
    await submit_decision(pending_request.id, "approve")
    await client.put("/account/map-visibility", json={"enabled": True}, headers=auth_headers)

    await submit_decision(pending_request.id, "withdraw")

    await session.refresh(user)
    assert (user.verified, user.is_shown_on_map) == (False, False)


async def test_applicant_sees_the_note(client, auth_headers, pending_request, submit_decision):
    await submit_decision(pending_request.id, "reject", note="Das Foto ist unscharf.")

    overview = (await client.get("/account/verification", headers=auth_headers)).json()

    assert overview["latestRequest"]["note"] == "Das Foto ist unscharf."


async def test_rejection_needs_a_note(pending_request, submit_decision):
    response = await submit_decision(pending_request.id, "reject", note=" ")

    assert response.json()["fields"] == {"note": "too_short"}


@pytest.mark.parametrize("decision", ["approve", "reject"])
async def test_decision_erases_documents_and_rendered_pages(
    session, resources, user, submit_documents, submit_decision, decision
):
    request_id = (await submit_documents(build_pdf(), build_jpeg())).json()["id"]

    await submit_decision(request_id, decision)
    await erase_deleted_media(resources)

    owned_media = await session.scalars(select(Media).where(Media.owner_id == user.id))
    assert [media.erased_at is not None for media in owned_media] == [True] * 3


async def test_decision_notifies_the_applicant(session, user, pending_request, submit_decision):
    await submit_decision(pending_request.id, "approve")

    payload = await session.scalar(select(Notification.payload).filter_by(user_id=user.id))
    assert payload == {"type": "verification_decision", "status": "approved"}


async def test_decision_mail_contains_the_note(pending_request, submit_decision, deliver_mails):
    await submit_decision(pending_request.id, "reject", note="Das Foto ist unscharf.")

    [mail] = await deliver_mails()
    assert "Das Foto ist unscharf." in mail.text


@pytest.mark.real_commits
async def test_one_of_two_parallel_decisions_applies(session, pending_request, submit_decision):
    await session.commit()

    responses = await asyncio.gather(
        submit_decision(pending_request.id, "approve"),
        submit_decision(pending_request.id, "reject"),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
