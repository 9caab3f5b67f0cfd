from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.clock import get_current_time
from sonnenplatz.notifications.models import Notification
from tests.community.helpers import get_page_ids, get_reply_page
from tests.factories.accounts import create_user
from tests.factories.community import (
    CHANNEL_ID,
    HIDING_REASONS,
    create_hidden_user,
    create_post,
    create_posts,
)


async def send_reply(client, thread, **overrides):
    body = {"clientId": str(uuid4()), "text": "Ganz normal."} | overrides
    return await client.post(f"/posts/{thread.id}/replies", json=body)


async def list_notified_user_ids(session):
    return list(await session.scalars(select(Notification.user_id)))


async def test_reply_notifies_the_author_with_its_id(client, session, thread):
    reply = (await send_reply(client, thread)).json()

    notification = (await session.scalars(select(Notification))).one()
    assert (notification.user_id, notification.payload) == (
        thread.author_id,
        {"type": "post_reply", "postId": str(thread.id), "replyId": reply["id"]},
    )


async def test_reply_to_an_own_post_notifies_nobody(client, session, user):
    await send_reply(client, await create_post(session, author=user))

    assert await list_notified_user_ids(session) == []


async def test_quote_also_notifies_the_quoted_author(client, session, thread):
    quoted = await create_post(session, author=await create_user(session), parent_id=thread.id)

    await send_reply(client, thread, quotedId=str(quoted.id))

    assert set(await list_notified_user_ids(session)) == {thread.author_id, quoted.author_id}


async def test_quote_from_another_thread_is_dropped(client, session, thread, other_user):
    other_thread = await create_post(session, author=other_user)
    quoted = await create_post(session, author=other_user, parent_id=other_thread.id)

    response = await send_reply(client, thread, quotedId=str(quoted.id))

    assert response.json()["quote"] is None


async def test_quote_of_a_blocked_author_is_hidden(client, session, user, other_user, thread):
    author = await create_hidden_user(session, viewer=user, reason="blocked_by_viewer")
    quoted = await create_post(session, author=author, parent_id=thread.id)
    await create_post(session, author=other_user, parent_id=thread.id, quoted_id=quoted.id)

    page = await get_reply_page(client, thread)

    assert [reply["quote"] for reply in page["items"]] == [None]


async def test_replayed_reply_is_stored_once(client, thread):
    client_id = str(uuid4())

    await send_reply(client, thread, clientId=client_id)
    response = await send_reply(client, thread, clientId=client_id)

    assert get_page_ids(await get_reply_page(client, thread)) == [response.json()["id"]]


async def test_deleting_a_reply_withdraws_its_notification(client, session, thread):
    reply = (await send_reply(client, thread)).json()

    await client.delete(f"/posts/{reply['id']}")

    assert await list_notified_user_ids(session) == []


async def test_editing_a_reply_updates_its_notification(client, session, thread):
    reply = (await send_reply(client, thread)).json()

    await client.put(f"/posts/{reply['id']}", json={"text": "Doch lieber zum Tierarzt."})

    assert await session.scalar(select(Notification.excerpt)) == "Doch lieber zum Tierarzt."


async def test_replies_do_not_nest(client, session, thread, other_user):
    reply = await create_post(session, author=other_user, parent_id=thread.id)

    assert (await send_reply(client, reply)).status_code == 404


@pytest.mark.parametrize("reason", HIDING_REASONS)
async def test_thread_of_a_hidden_author_takes_no_reply(client, session, user, reason):
    author = await create_hidden_user(session, viewer=user, reason=reason)

    response = await send_reply(client, await create_post(session, author=author))

    assert response.status_code == 404


@pytest.mark.parametrize("reason", HIDING_REASONS)
async def test_reply_of_a_hidden_author_is_unlisted(client, session, user, thread, reason):
    author = await create_hidden_user(session, viewer=user, reason=reason)
    await create_post(session, author=author, parent_id=thread.id)

    assert (await get_reply_page(client, thread))["items"] == []


async def test_each_thread_counts_its_readable_replies(client, session, user, thread):
    blocked_user = await create_hidden_user(session, viewer=user, reason="blocked_by_viewer")
    await create_post(session, author=blocked_user, parent_id=thread.id)
    await create_post(session, author=user, parent_id=thread.id, removed_at=get_current_time())
    await create_posts(session, author=user, count=2, parent_id=thread.id)
    await create_post(session, author=user)

    page = (await client.get(f"/channels/{CHANNEL_ID}/posts")).json()

    assert [post["replyCount"]["value"] for post in page["items"]] == [0, 2]


async def test_replies_survive_a_deleted_post(client, session, user, other_user):
    post = await create_post(session, author=user)
    reply = await create_post(session, author=other_user, parent_id=post.id)

    await client.delete(f"/posts/{post.id}")

    assert get_page_ids(await get_reply_page(client, post)) == [str(reply.id)]


async def test_replies_survive_a_deleted_account(client, session, user, other_user, thread):
    other_user.deleted_at = get_current_time()
    reply = await create_post(session, author=user, parent_id=thread.id)

    assert get_page_ids(await get_reply_page(client, thread)) == [str(reply.id)]


async def test_removed_thread_shows_no_content(client, session, user, thread):
    thread.removed_at = get_current_time()
    await create_post(session, author=user, parent_id=thread.id)

    post = (await client.get(f"/posts/{thread.id}")).json()

    assert (post["status"], post["author"], post["text"]) == ("removed", None, "")


async def test_removed_thread_takes_no_reply(client, session, user, thread):
    thread.removed_at = get_current_time()
    await create_post(session, author=user, parent_id=thread.id)

    assert (await send_reply(client, thread)).json()["code"] == "thread_closed"
