import pytest

from sonnenplatz.database import open_transaction
from sonnenplatz.notifications import service
from tests.factories.accounts import create_user
from tests.factories.blocks import create_block


async def test_notification_is_stored_with_its_payload(send_notification, list_inbox, payload):
    await send_notification(payload=payload)

    [item] = await list_inbox()
    assert item["payload"] == {"type": "chat", "conversationId": str(payload.conversation_id)}


async def test_emitted_notification_equals_the_inbox_item(
    send_notification, list_inbox, emitted_events, user, actor
):
    await send_notification(actor=actor, excerpt="Noch verfügbar?")

    [event] = emitted_events
    assert (event.name, event.user_id) == ("notification:new", user.id)
    assert [event.data["notification"]] == await list_inbox()


async def test_nothing_is_emitted_before_the_commit(resources, emitted_events, user, payload):
    async with open_transaction(resources) as session:
        await service.notify_user(session, user_id=user.id, payload=payload)

        assert emitted_events == []


async def test_conversation_has_one_notification_with_the_latest_text(
    send_notification, list_inbox, payload
):
    await send_notification(payload=payload, excerpt="Hallo")
    await send_notification(excerpt="Anderer Chat")
    await send_notification(payload=payload, excerpt="Noch da?")

    assert [item["excerpt"] for item in await list_inbox()] == ["Noch da?", "Anderer Chat"]


async def test_reading_a_conversation_reads_only_its_notification(
    session, send_notification, count_unread, user, payload
):
    await send_notification(payload=payload)
    await send_notification()

    await service.mark_payload_read(session, user_id=user.id, payload=payload)

    assert await count_unread() == 1


async def test_repeat_makes_a_read_notification_unread(
    session, send_notification, count_unread, user, payload
):
    await send_notification(payload=payload)
    await service.mark_payload_read(session, user_id=user.id, payload=payload)

    await send_notification(payload=payload)

    assert await count_unread() == 1


async def test_own_action_causes_no_notification(send_notification, list_inbox, user):
    await send_notification(actor=user)

    assert await list_inbox() == []


@pytest.mark.parametrize("is_recipient_the_blocker", [True, False])
async def test_block_suppresses_the_notification(
    session, send_notification, emitted_events, user, actor, is_recipient_the_blocker
):
    blocker, blocked = (user, actor) if is_recipient_the_blocker else (actor, user)
    await create_block(session, blocker=blocker, blocked=blocked)

    await send_notification(actor=actor)

    assert emitted_events == []


async def test_long_excerpt_becomes_one_short_line(send_notification, list_inbox):
    await send_notification(excerpt="Hallo\n\n" + "x" * 5000)

    [item] = await list_inbox()
    assert item["excerpt"] == "Hallo " + "x" * 133 + "…"


async def test_withdrawn_notification_leaves_the_inbox(
    session, send_notification, list_inbox, payload
):
    await send_notification(payload=payload)

    await service.withdraw_notifications(session, payload=payload)

    assert await list_inbox() == []


async def test_excerpt_can_be_replaced(session, send_notification, list_inbox, payload):
    await send_notification(payload=payload, excerpt="Alt")

    await service.update_notification_excerpt(session, payload=payload, excerpt="Neu")

    assert [item["excerpt"] for item in await list_inbox()] == ["Neu"]


async def test_many_users_are_notified_in_one_statement(session, executed_statements, payload):
    user_ids = [(await create_user(session)).id for _ in range(10)]
    executed_statements.clear()

    await service.notify_users(session, user_ids=user_ids, payload=payload)

    assert len(executed_statements) == 1
