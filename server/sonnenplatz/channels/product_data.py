from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.channels.keys import CHANNELS_FILE, derive_channel_id
from sonnenplatz.channels.models import Channel
from sonnenplatz.channels.schemas import ChannelAttributes
from sonnenplatz.channels.service import get_next_sort, lock_all_channels
from sonnenplatz.csv_files import read_csv_rows


async def load_channels(session: AsyncSession) -> None:
    """Insert or update the bundled channels. Moderators' edits, order and archiving are kept."""
    channels_by_id = {channel.id: channel for channel in await lock_all_channels(session)}
    ids_by_name = {channel.german_name: channel.id for channel in channels_by_id.values()}
    for channel_id, attributes in read_bundled_channels().items():
        is_name_taken = ids_by_name.get(attributes.german_name, channel_id) != channel_id
        if is_name_taken:
            continue
        channel = channels_by_id.get(channel_id)
        if channel is None:
            sort = get_next_sort(channels_by_id.values(), group=attributes.group)
            channels_by_id[channel_id] = Channel(id=channel_id, sort=sort, **dict(attributes))
        elif channel.edited_at is None:
            for field, value in attributes:
                setattr(channel, field, value)
    session.add_all(channels_by_id.values())
    await session.flush()


def read_bundled_channels() -> dict[UUID, ChannelAttributes]:
    return {
        derive_channel_id(row["key"]): ChannelAttributes.model_validate(row)
        for row in read_csv_rows(CHANNELS_FILE)
    }
