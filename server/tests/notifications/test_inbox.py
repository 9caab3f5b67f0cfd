from datetime import timedelta

import time_machine

from sonnenplatz.clock import get_current_time
from sonnenplatz.notifications.tasks import delete_expired_notifications
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.blocks import create_block


async def test_inbox_is_paged_newest_first(client, auth_headers, send_notification):
    for excerpt in ["1", "2", "3"]:
        await send_notification(excerpt=excerpt)

    first_page = (await client.get("/notifications?limit=2", headers=auth_headers)).json()
    params = {"cursor": first_page["nextCursor"]}
    second_page = (await client.get("/notifications", params=params, headers=auth_headers)).json()

    items = first_page["items"] + second_page["items"]
    assert [item["excerpt"] for item in items] == ["3", "2", "1"]


async def test_actors_are_loaded_with_the_page(
    session, send_notification, list_inbox, executed_statements
):
    for _ in range(5):
        await send_notification(actor=await create_user(session))
    executed_statements.clear()

    await list_inbox()

    assert len(executed_statements) == 2


async def test_inbox_omits_notifications_of_other_users(send_notification, list_inbox, actor):
    await send_notification(user_id=actor.id)

    assert await list_inbox() == []


async def test_later_block_hides_the_notification(
    session, send_notification, list_inbox, count_unread, user, actor
):
    await send_notification(actor=actor)

    await create_block(session, blocker=actor, blocked=user)

    assert (await list_inbox(), await count_unread()) == ([], 0)


async def test_one_notification_is_marked_as_read(
    client, auth_headers, send_notification, list_inbox
):
    await send_notification()
    await send_notification()
    newest_item, _ = await list_inbox()

    await client.post(f"/notifications/{newest_item['id']}/read", headers=auth_headers)

    assert [item["readAt"] is not None for item in await list_inbox()] == [True, False]


async def test_all_notifications_are_marked_as_read(
    client, auth_headers, send_notification, count_unread
):
    await send_notification()
    await send_notification()

    await client.post("/notifications/read", headers=auth_headers)

    assert await count_unread() == 0


async def test_marking_all_as_read_leaves_other_users_unread(
    client, session, send_notification, count_unread, actor
):
    await send_notification()

    await client.post("/notifications/read", headers=await create_auth_headers(session, actor))

    assert await count_unread() == 1


async def test_other_devices_learn_what_was_read(
    client, auth_headers, send_notification, list_inbox, emitted_events
):
    await send_notification()
    [item] = await list_inbox()

    await client.post("/notifications/read", headers=auth_headers)

    assert emitted_events[-1].data == {"notificationIds": [item["id"]]}


async def test_notification_of_another_user_answers_404(
    client, session, send_notification, list_inbox, actor
):
    await send_notification()
    [item] = await list_inbox()
    headers = await create_auth_headers(session, actor)

    response = await client.post(f"/notifications/{item['id']}/read", headers=headers)

    assert response.status_code == 404


async def test_notification_is_deleted_after_180_days(resources, send_notification, list_inbox):
    for day_count in [179, 181]:
        with time_machine.travel(get_current_time() - timedelta(days=day_count)):
            await send_notification(excerpt=str(day_count))

    await delete_expired_notifications(resources)

    assert [item["excerpt"] for item in await list_inbox()] == ["179"]
