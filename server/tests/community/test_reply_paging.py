from uuid import uuid4

import pytest

from tests.community.helpers import get_page_ids, get_post_ids, get_reply_page
from tests.factories.community import create_posts


@pytest.fixture
async def replies(session, other_user, thread):
    return await create_posts(session, author=other_user, count=12, parent_id=thread.id)


async def test_pages_continue_oldest_first(client, thread, replies):
    first_page = await get_reply_page(client, thread, limit=4)

    second_page = await get_reply_page(client, thread, limit=4, cursor=first_page["nextCursor"])

    assert get_page_ids(first_page) + get_page_ids(second_page) == get_post_ids(replies[:8])


async def test_first_page_surrounds_a_late_reply(client, thread, replies):
    page = await get_reply_page(client, thread, limit=4, replyId=str(replies[7].id))

    assert (get_page_ids(page), page["hasSkippedReplies"]) == (get_post_ids(replies[5:9]), True)


async def test_early_reply_skips_nothing(client, thread, replies):
    page = await get_reply_page(client, thread, limit=4, replyId=str(replies[2].id))

    assert (get_page_ids(page), page["hasSkippedReplies"]) == (get_post_ids(replies[:4]), False)


async def test_cursor_takes_precedence_over_the_reply_id(client, thread, replies):
    params = {"limit": 4, "replyId": str(replies[7].id)}
    first_page = await get_reply_page(client, thread, **params)

    page = await get_reply_page(client, thread, cursor=first_page["nextCursor"], **params)

    assert get_page_ids(page) == get_post_ids(replies[9:])


async def test_unknown_reply_id_starts_at_the_beginning(client, thread, replies):
    page = await get_reply_page(client, thread, limit=4, replyId=str(uuid4()))

    assert get_page_ids(page) == get_post_ids(replies[:4])
