from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import event
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.channels.keys import read_keys_by_channel_id
from sonnenplatz.database import Entity
from sonnenplatz.text_search import build_search_text

# The channel list is one response without paging, so the table has a size limit.
MAX_CHANNEL_COUNT = 300


class ChannelGroup(StrEnum):
    """The members are in display order."""

    SNAKES = "snakes"
    GECKOS = "geckos"
    LIZARDS = "lizards"
    TURTLES = "turtles"
    AMPHIBIANS = "amphibians"
    INVERTEBRATES = "invertebrates"
    EQUIPMENT = "equipment"
    CARE = "care"
    BREEDING = "breeding"
    GENERAL = "general"


class ChannelIllustration(StrEnum):
    SNAKE = "snake"
    GECKO = "gecko"
    AGAMA = "agama"
    CHAMELEON = "chameleon"
    MONITOR = "monitor"
    TORTOISE = "tortoise"
    FROG = "frog"
    SPIDER = "spider"
    EGG = "egg"
    TERRARIUM = "terrarium"
    LAMP = "lamp"
    FEEDER_INSECT = "feeder-insect"


class Channel(Entity):
    """A topic of the community. An archived channel is unlisted and read-only."""

    __tablename__ = "channels"

    # None for a bundled channel.
    client_id: Mapped[UUID | None] = mapped_column(unique=True)
    group: Mapped[ChannelGroup]
    german_name: Mapped[str] = mapped_column(unique=True)
    english_name: Mapped[str]
    german_description: Mapped[str]
    english_description: Mapped[str]
    # The cover while no photo event has a winner.
    illustration: Mapped[ChannelIllustration]
    # The ascending position within `group`.
    sort: Mapped[int]
    archived_at: Mapped[datetime | None]
    # Set when a moderator edits the row; `load_channels` then leaves it unchanged.
    edited_at: Mapped[datetime | None]
    # Written by `update_search_text`.
    search_text: Mapped[str]

    @property
    def key(self) -> str | None:
        return read_keys_by_channel_id().get(self.id)

    @property
    def is_archived(self) -> bool:
        return self.archived_at is not None


@event.listens_for(Channel, "before_insert")
@event.listens_for(Channel, "before_update")
def update_search_text(_mapper: object, _connection: object, channel: Channel) -> None:
    channel.search_text = build_search_text(
        channel.german_name,
        channel.english_name,
        channel.german_description,
        channel.english_description,
    )
