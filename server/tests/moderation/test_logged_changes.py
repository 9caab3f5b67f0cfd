import pytest

from sonnenplatz.moderation.actions import FINAL_ACTIONS
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.moderation.undo import UNDO_FUNCTIONS
from tests.factories.community import CHANNEL_ID, create_event_entry, create_photo_event
from tests.factories.expos import build_expo_body, create_expo
from tests.factories.verification import create_verification_request


def test_each_action_is_either_undoable_or_final():
    assert set(UNDO_FUNCTIONS) == set(ModerationAction) - FINAL_ACTIONS


@pytest.mark.parametrize(
    ("decisions", "expected_verified"), [(["approve"], False), (["approve", "withdraw"], True)]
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


@pytest.mark.parametrize("change", ["edit", "archive", "reorder"])
async def test_undo_restores_the_channels(call_moderation, undo_entry, change):
    channels = (await call_moderation("GET", "/channels")).json()
    first = channels[0]
    ids = [channel["id"] for channel in channels if channel["group"] == first["group"]]
    path, body = {
        "edit": (f"/channels/{first['id']}", first | {"germanName": "Umbenannt"}),
        "archive": (f"/channels/{CHANNEL_ID}/archive", None),
        "reorder": ("/channel-order", {"group": first["group"], "channelIds": ids[::-1]}),
    }[change]
    await call_moderation("PUT", path, body)

    await undo_entry()

    assert (await call_moderation("GET", "/channels")).json() == channels


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_undo_restores_an_expo(session, call_moderation, list_items, undo_entry, method):
    expo = await create_expo(session)
    expected_expos = await list_items("/expos")
    await call_moderation(method, f"/expos/{expo.id}", build_expo_body(name="Umbenannt"))

    await undo_entry()

    assert await list_items("/expos") == expected_expos


async def test_replayed_create_is_logged_once(call_moderation, list_items):
    body = build_expo_body()

    await call_moderation("POST", "/expos", body)
    await call_moderation("POST", "/expos", body)

    assert len(await list_items("/log")) == 1


async def test_undo_does_not_overwrite_a_later_change(call_moderation, undo_entry):
    expo = (await call_moderation("POST", "/expos", build_expo_body())).json()
    await call_moderation("PUT", f"/expos/{expo['id']}", build_expo_body(name="Umbenannt"))

    assert (await undo_entry(index=1)).json()["code"] == "undo_superseded"


async def test_undone_winner_reopens_the_event(
    session, call_moderation, list_items, undo_entry, author
):
    event = await create_photo_event(session)
    entry = await create_event_entry(session, event=event, user=author)
    expected_events = await list_items("/photo-events")
    await call_moderation("PUT", f"/photo-events/{event.id}/winner", {"entryId": str(entry.id)})

    await undo_entry()

    assert await list_items("/photo-events") == expected_events
