"""Each row belongs to other users and listings, so a query per row cannot hide in a cache."""

import pytest

from sonnenplatz.favorites.service import add_favorite
from tests.factories.accounts import create_user
from tests.factories.animals import create_animal
from tests.factories.chat import create_conversation, create_message
from tests.factories.community import create_hidden_user, create_post
from tests.factories.listings import create_listing
from tests.factories.ratings import create_purchase, create_rating
from tests.factories.records import create_daily_weights

ROW_COUNT = 4


@pytest.fixture
async def path_ids(session, user):
    """Give `user` at least `ROW_COUNT` rows in each list."""
    animal = await create_animal(session, owner=user)
    await create_daily_weights(session, animal=animal, count=ROW_COUNT)
    thread = await create_post(session, author=user)
    for _ in range(ROW_COUNT):
        other_user = await create_user(session)
        listing = await create_listing(session, seller=other_user)
        conversation = await create_conversation(session, listing=listing, buyer=user)
        await add_favorite(session, user_id=user.id, listing=listing)
        await create_purchase(session, seller=other_user, buyer=user)
        await create_rating(session, seller=user, buyer=other_user)
        await create_post(session, author=other_user, parent_id=thread.id)
        await create_hidden_user(session, viewer=user, reason="blocked_by_viewer")
    for _ in range(ROW_COUNT):
        await create_message(session, conversation=conversation, sender=user)
    return {
        "animal_id": animal.id,
        "conversation_id": conversation.id,
        "post_id": thread.id,
        "user_id": user.id,
    }


@pytest.mark.parametrize(
    "path",
    [
        "/account/listings?limit={limit}",
        "/account/purchases?limit={limit}",
        "/animals/{animal_id}/records?kind=weight&limit={limit}",
        "/blocks?limit={limit}",
        "/conversations/{conversation_id}/messages?limit={limit}",
        "/favorites?limit={limit}",
        "/listings?query=python&limit={limit}",
        "/map/pins?minLat=47&maxLat=55&minLng=6&maxLng=15&limit={limit}",
        "/posts/{post_id}/replies?limit={limit}",
        "/species?limit={limit}",
        "/users/{user_id}/ratings?limit={limit}",
    ],
)
async def test_query_count_is_independent_of_the_page_size(
    client, auth_headers, executed_statements, path_ids, path
):
    query_counts = []
    for limit in (1, ROW_COUNT):
        executed_statements.clear()
        response = await client.get(path.format(limit=limit, **path_ids), headers=auth_headers)
        assert len(response.json()["items"]) == limit
        query_counts.append(len(executed_statements))

    assert query_counts[0] == query_counts[1]
