import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.community import previews
from tests.factories.community import (
    CHANNEL_ID,
    HIDING_REASONS,
    create_hidden_user,
    create_post,
    create_posts,
)

CHANNEL_PATH = f"/channels/{CHANNEL_ID}"


@pytest.fixture(autouse=True)
async def follow_channel(client):
    await client.put(f"{CHANNEL_PATH}/follow")


async def get_list_item(client):
    channels = (await client.get("/channels")).json()
    return next(channel for channel in channels if channel["id"] == str(CHANNEL_ID))


async def get_new_post_count(client):
    return (await get_list_item(client))["newPostCount"]["value"]


async def mark_read(client, read_until):
    await client.put(f"{CHANNEL_PATH}/read", json={"readUntil": read_until.isoformat()})


@pytest.mark.parametrize("query", ["Koenigspython", "konigspython", " REGIUS ", "ball pyth"])
async def test_search_matches_names_and_descriptions(client, query):
    response = await client.get("/channels", params={"query": query})

    assert [channel["germanName"] for channel in response.json()] == ["Königspythons"]


async def test_search_treats_percent_as_text(client):
    assert (await client.get("/channels", params={"query": "%"})).json() == []


async def test_excerpt_is_the_newest_thread_on_one_line(client, session, other_user, thread):
    await create_post(session, author=other_user, text="Mein 120er\n\nist fertig")
    await create_post(session, author=other_user, parent_id=thread.id, text="Antwort")

    assert (await get_list_item(client))["latestPostExcerpt"] == "Mein 120er ist fertig"


async def test_post_shows_only_in_its_own_channel(client, session, other_user):
    await create_post(session, author=other_user)

    channels = (await client.get("/channels")).json()

    assert [
        channel["id"]
        for channel in channels
        if channel["latestPostExcerpt"] or channel["newPostCount"]["value"]
    ] == [str(CHANNEL_ID)]


async def test_threads_since_following_are_new(client, session, other_user):
    await create_posts(session, author=other_user, count=3)

    assert (await get_list_item(client))["newPostCount"] == {"value": 3, "isCapped": False}


async def test_own_post_is_not_new(client, session, user):
    await create_post(session, author=user)

    assert await get_new_post_count(client) == 0


async def test_unfollowed_channel_has_no_new_posts(client, session, other_user):
    await create_post(session, author=other_user)

    await client.delete(f"{CHANNEL_PATH}/follow")

    assert await get_new_post_count(client) == 0


async def test_repeated_follow_keeps_the_read_position(client, session, other_user):
    await create_post(session, author=other_user)

    await client.put(f"{CHANNEL_PATH}/follow")

    assert await get_new_post_count(client) == 1


async def test_posts_after_the_read_position_stay_new(client, session, other_user):
    posts = await create_posts(session, author=other_user, count=3)

    await mark_read(client, posts[1].created_at)

    assert await get_new_post_count(client) == 1


async def test_read_position_does_not_move_backwards(client, session, other_user):
    posts = await create_posts(session, author=other_user, count=2)
    await mark_read(client, posts[1].created_at)

    await mark_read(client, posts[0].created_at)

    assert await get_new_post_count(client) == 0


async def test_read_position_does_not_move_into_the_future(client, session, other_user):
    await mark_read(client, get_current_time().replace(year=2400))

    await create_post(session, author=other_user)

    assert await get_new_post_count(client) == 1


async def test_new_post_count_is_capped(client, session, other_user):
    await create_posts(session, author=other_user, count=120)

    assert (await get_list_item(client))["newPostCount"] == {"value": 99, "isCapped": True}


async def test_excerpt_scans_a_bounded_number_of_posts(client, session, other_user):
    await create_post(session, author=other_user)
    await create_posts(
        session,
        author=other_user,
        count=previews.MAX_SCANNED_POST_COUNT,
        removed_at=get_current_time(),
    )

    assert (await get_list_item(client))["latestPostExcerpt"] is None


@pytest.mark.parametrize("reason", HIDING_REASONS)
async def test_hidden_author_is_in_neither_excerpt_nor_count(client, session, user, reason):
    await create_post(session, author=await create_hidden_user(session, viewer=user, reason=reason))

    item = await get_list_item(client)

    assert (item["latestPostExcerpt"], item["newPostCount"]["value"]) == (None, 0)


async def test_query_count_is_independent_of_the_channel_count(client, executed_statements):
    executed_statements.clear()
    await client.get("/channels", params={"query": "regius"})
    expected_count = len(executed_statements)
    executed_statements.clear()

    await client.get("/channels")

    assert len(executed_statements) == expected_count
