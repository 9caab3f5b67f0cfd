from uuid import uuid4

import pytest

from sonnenplatz.channels import service
from sonnenplatz.channels.product_data import load_channels
from tests.factories.community import CHANNEL_ID


@pytest.fixture
def client(client, moderator_headers):
    client.headers.update(moderator_headers)
    return client


def build_body(**overrides):
    defaults = {
        "clientId": str(uuid4()),
        "group": "snakes",
        "germanName": "Eierschlangen",
        "englishName": "Egg-eating snakes",
        "germanDescription": "Dasypeltis und ihr Futter.",
        "englishDescription": "Dasypeltis and their food.",
        "illustration": "snake",
    }
    return defaults | overrides


async def list_snake_channels(client, field):
    channels = (await client.get("/channels")).json()
    return [channel[field] for channel in channels if channel["group"] == "snakes"]


async def test_new_channel_is_last_in_its_group(client):
    await client.post("/moderation/channels", json=build_body())

    assert (await list_snake_channels(client, "germanName"))[-1] == "Eierschlangen"


async def test_replayed_create_returns_the_same_channel(client):
    body = build_body()

    first = await client.post("/moderation/channels", json=body)
    second = await client.post("/moderation/channels", json=body)

    assert second.json()["id"] == first.json()["id"]


async def test_name_in_another_spelling_is_taken(client):
    body = build_body(germanName=" koenigspythons ")

    response = await client.post("/moderation/channels", json=body)

    assert response.json()["fields"] == {"germanName": "channel_name_taken"}


async def test_channel_count_is_limited(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_CHANNEL_COUNT", 70)

    response = await client.post("/moderation/channels", json=build_body())

    assert response.json()["code"] == "channel_limit_reached"


async def test_edit_survives_a_product_data_load(client, session):
    await client.put(f"/moderation/channels/{CHANNEL_ID}", json=build_body(germanName="Regius"))

    await load_channels(session)

    assert (await list_snake_channels(client, "germanName"))[0] == "Regius"


async def test_renamed_channel_keeps_its_key(client):
    await client.put(f"/moderation/channels/{CHANNEL_ID}", json=build_body(germanName="Regius"))

    assert (await list_snake_channels(client, "key"))[0] == "ball-pythons"


async def test_new_channel_has_no_key(client):
    response = await client.post("/moderation/channels", json=build_body())

    assert response.json()["key"] is None


async def test_order_is_stored(client):
    expected_ids = (await list_snake_channels(client, "id"))[::-1]

    await client.put(
        "/moderation/channel-order", json={"group": "snakes", "channelIds": expected_ids}
    )

    assert await list_snake_channels(client, "id") == expected_ids


async def test_incomplete_order_is_refused(client):
    response = await client.put(
        "/moderation/channel-order", json={"group": "snakes", "channelIds": [str(CHANNEL_ID)]}
    )

    assert response.json()["code"] == "channel_order_outdated"


async def test_archived_channel_is_unlisted(client):
    await client.put(f"/moderation/channels/{CHANNEL_ID}/archive")

    assert str(CHANNEL_ID) not in await list_snake_channels(client, "id")


async def test_archiving_can_be_undone(client):
    await client.put(f"/moderation/channels/{CHANNEL_ID}/archive")

    await client.delete(f"/moderation/channels/{CHANNEL_ID}/archive")

    assert str(CHANNEL_ID) in await list_snake_channels(client, "id")
