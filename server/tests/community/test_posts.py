from uuid import uuid4

import pytest

from sonnenplatz.channels.service import set_channel_archived
from sonnenplatz.clock import get_current_time
from sonnenplatz.media.models import MediaPurpose
from tests.factories.community import (
    CHANNEL_ID,
    HIDING_REASONS,
    create_hidden_user,
    create_post,
    create_posts,
)
from tests.factories.media import create_media, create_photo_ids

POSTS_PATH = f"/channels/{CHANNEL_ID}/posts"


async def send_post(client, **overrides):
    return await client.post(POSTS_PATH, json={"clientId": str(uuid4()), "text": "Hi"} | overrides)


async def list_posts(client):
    return (await client.get(POSTS_PATH)).json()["items"]


async def test_post_keeps_four_photos_in_order(client, session, user):
    photo_ids = await create_photo_ids(session, owner=user, count=4, purpose="post")

    await send_post(client, text="", photoIds=photo_ids)

    assert [post["photoIds"] for post in await list_posts(client)] == [photo_ids]


async def test_fifth_photo_is_refused(client, session, user):
    photo_ids = await create_photo_ids(session, owner=user, count=5, purpose="post")

    response = await send_post(client, photoIds=photo_ids)

    assert response.json()["fields"] == {"photoIds": "too_long"}


async def test_photo_of_another_user_is_refused(client, session, other_user):
    photo_ids = await create_photo_ids(session, owner=other_user, count=1, purpose="post")

    response = await send_post(client, photoIds=photo_ids)

    assert response.json()["code"] == "media_unavailable"


async def test_blank_post_is_refused(client):
    assert (await send_post(client, text=" \n")).json()["fields"] == {"text": "post_empty"}


async def test_text_over_5000_characters_is_refused(client):
    assert (await send_post(client, text="a" * 5001)).json()["fields"] == {"text": "too_long"}


async def test_replayed_post_is_stored_once(client):
    client_id = str(uuid4())

    await send_post(client, clientId=client_id)
    response = await send_post(client, clientId=client_id)

    assert [post["id"] for post in await list_posts(client)] == [response.json()["id"]]


@pytest.mark.usefixtures("release_rate_limits")
async def test_eleventh_post_in_a_row_is_rate_limited(client):
    status_codes = [(await send_post(client)).status_code for _ in range(11)]

    assert status_codes == [201] * 10 + [429]


async def test_archived_channel_takes_no_post(client, session):
    await set_channel_archived(session, channel_id=CHANNEL_ID, is_archived=True)
    await session.flush()

    assert (await send_post(client)).json()["code"] == "channel_archived"


async def test_changed_post_is_marked_as_edited(client, session, user):
    post = await create_post(session, author=user)

    await client.put(f"/posts/{post.id}", json={"text": "Er frisst wieder."})

    [listed_post] = await list_posts(client)
    assert (listed_post["text"], listed_post["isEdited"]) == ("Er frisst wieder.", True)


async def test_unchanged_post_is_not_marked_as_edited(client, session, user):
    post = await create_post(session, author=user)

    response = await client.put(f"/posts/{post.id}", json={"text": post.text})

    assert response.json()["isEdited"] is False


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_post_of_another_user_cannot_be_changed(client, thread, method):
    response = await client.request(method, f"/posts/{thread.id}", json={"text": "Neu"})

    assert response.status_code == 404


async def test_removed_post_cannot_be_edited(client, session, user):
    post = await create_post(session, author=user, removed_at=get_current_time())

    assert (await client.put(f"/posts/{post.id}", json={"text": "Neu"})).status_code == 404


@pytest.mark.usefixtures("thread")
async def test_actions_depend_on_the_author(client, session, user):
    await create_post(session, author=user)

    actions = [post["actions"] for post in await list_posts(client)]

    assert actions == [["edit", "delete"], ["report"]]


async def test_deleted_post_without_replies_is_unlisted(client, session, user, thread):
    await create_post(session, author=user, parent_id=thread.id)
    post = await create_post(session, author=user)

    await client.delete(f"/posts/{post.id}")

    assert [item["id"] for item in await list_posts(client)] == [str(thread.id)]


async def test_deleting_a_post_deletes_its_photos(client, session, user):
    photo = await create_media(session, owner=user, purpose=MediaPurpose.POST, reference_count=1)
    post = await create_post(session, author=user, photo_ids=[photo.id])

    await client.delete(f"/posts/{post.id}")

    await session.refresh(photo)
    assert photo.deleted_at is not None


@pytest.mark.parametrize("reason", HIDING_REASONS)
async def test_thread_of_a_hidden_author_is_unlisted(client, session, user, other_user, reason):
    author = await create_hidden_user(session, viewer=user, reason=reason)
    post = await create_post(session, author=author)
    await create_post(session, author=other_user, parent_id=post.id)

    assert await list_posts(client) == []


async def test_query_count_is_independent_of_the_page_size(
    client, session, other_user, executed_statements
):
    await create_posts(session, author=other_user, count=10)
    executed_statements.clear()
    await client.get(POSTS_PATH, params={"limit": 1})
    expected_count = len(executed_statements)
    executed_statements.clear()

    await client.get(POSTS_PATH)

    assert len(executed_statements) == expected_count
