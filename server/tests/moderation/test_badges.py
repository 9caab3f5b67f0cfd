import pytest

from tests.factories.verification import create_verification_request


@pytest.mark.parametrize(
    ("decisions", "expected_verified"),
    [(["approve"], False), (["reject"], True), (["approve", "withdraw"], True)],
)
async def test_undo_reverses_a_badge_decision(
    session, resources, call_moderation, undo_entry, author, decisions, expected_verified
):
    request = await create_verification_request(session, resources, user=author)
    for decision in decisions:
        await call_moderation(
            "POST", f"/verifications/{request.id}/{decision}", {"note": "Geprüft."}
        )

    await undo_entry()

    await session.refresh(author)
    assert author.verified == expected_verified


async def test_report_can_cost_the_badge(
    session, resources, call_moderation, report_and_decide, author
):
    request = await create_verification_request(session, resources, user=author)
    await call_moderation("POST", f"/verifications/{request.id}/approve", {})

    await report_and_decide("user", author, "withdraw_badge")

    await session.refresh(author)
    assert not author.verified


async def test_moderator_cannot_verify_themselves(session, resources, call_moderation, moderator):
    request = await create_verification_request(session, resources, user=moderator)

    response = await call_moderation("POST", f"/verifications/{request.id}/approve", {})

    assert response.json()["code"] == "own_case"


async def test_moderator_cannot_undo_their_own_rejection(
    session, resources, call_moderation, undo_entry, moderator
):
    request = await create_verification_request(session, resources, user=moderator)
    await call_moderation("POST", f"/verifications/{request.id}/reject", {"note": "Unscharf."})

    assert (await undo_entry()).json()["code"] == "own_case"


async def test_rejection_cannot_be_undone_after_a_new_application(
    session, resources, call_moderation, undo_entry, author
):
    request = await create_verification_request(session, resources, user=author)
    await call_moderation("POST", f"/verifications/{request.id}/reject", {"note": "Unscharf."})
    await create_verification_request(session, resources, user=author)

    assert (await undo_entry()).json()["code"] == "undo_unavailable"
