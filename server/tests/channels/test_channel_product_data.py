from sqlalchemy import func, select

from sonnenplatz.channels.models import Channel, ChannelGroup
from sonnenplatz.channels.product_data import load_channels, read_bundled_channels
from sonnenplatz.clock import get_current_time
from tests.factories.community import CHANNEL_ID


def test_at_least_70_channels_are_bundled():
    assert len(read_bundled_channels()) >= 70


def test_every_group_has_a_channel():
    assert {channel.group for channel in read_bundled_channels().values()} == set(ChannelGroup)


async def test_repeated_load_adds_no_channel(session):
    await load_channels(session)

    assert await session.scalar(select(func.count(Channel.id))) == len(read_bundled_channels())


async def test_load_updates_an_unedited_channel(session):
    channel = await session.get(Channel, CHANNEL_ID)
    channel.english_name = "Royal pythons"

    await load_channels(session)

    assert channel.english_name == "Ball pythons"


async def test_load_keeps_order_and_archiving(session):
    channel = await session.get(Channel, CHANNEL_ID)
    channel.sort = 42
    channel.archived_at = get_current_time()

    await load_channels(session)

    assert (channel.sort, channel.is_archived) == (42, True)
