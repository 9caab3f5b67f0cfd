from sonnenplatz.clock import get_current_time
from tests.factories.accounts import create_user
from tests.factories.community import CHANNEL_ID, create_winning_entry


async def get_cover(client):
    return (await client.get(f"/channels/{CHANNEL_ID}")).json()["cover"]


async def test_cover_credits_the_winner(client, session):
    await create_winning_entry(session, user=await create_user(session, display_name="Nele"))

    assert (await get_cover(client))["user"]["displayName"] == "Nele"


async def test_channel_list_shows_the_latest_winner(client, session, user):
    await create_winning_entry(session, user=user)
    latest_entry = await create_winning_entry(session, user=user)

    [channel] = (await client.get("/channels", params={"query": "regius"})).json()

    assert channel["coverPhotoId"] == str(latest_entry.photo_id)


async def test_removal_restores_the_previous_cover(client, session, user):
    previous_entry = await create_winning_entry(session, user=user)
    await create_winning_entry(session, user=user, removed_at=get_current_time())

    assert (await get_cover(client))["id"] == str(previous_entry.id)


async def test_deleted_account_ends_the_cover(client, session):
    winner = await create_user(session, deleted_at=get_current_time())
    await create_winning_entry(session, user=winner)

    assert await get_cover(client) is None


async def test_withdrawal_ends_the_cover(client, session, user):
    entry = await create_winning_entry(session, user=user)

    await client.delete(f"/photo-events/{entry.event_id}/entry")

    assert await get_cover(client) is None
