from datetime import date, datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.channels.models import Channel
from sonnenplatz.clock import convert_to_berlin_date, get_current_time
from sonnenplatz.database import Entity


class PhotoEventStatus(StrEnum):
    OPEN = "open"
    JUDGING = "judging"
    DECIDED = "decided"


class PhotoEvent(Entity):
    """A photo contest. A channel has at most one that is undecided."""

    __tablename__ = "photo_events"
    __table_args__ = (
        Index(
            "ix_photo_events_undecided",
            "channel_id",
            unique=True,
            postgresql_where=text("decided_at IS NULL AND deleted_at IS NULL"),
        ),
        Index(None, "channel_id", "decided_at"),
        Index(None, "created_at", "id"),
    )

    channel_id: Mapped[UUID] = mapped_column(ForeignKey("channels.id"))
    client_id: Mapped[UUID] = mapped_column(unique=True)
    theme: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    ends_at: Mapped[datetime]
    decided_at: Mapped[datetime | None]
    # A deleted event keeps its entries, so that the deletion can be undone.
    deleted_at: Mapped[datetime | None]

    channel: Mapped[Channel] = relationship(lazy="raise")

    @property
    def last_day(self) -> date:
        """The Berlin date of the last instant before `ends_at`."""
        return convert_to_berlin_date(self.ends_at - timedelta.resolution)

    @property
    def status(self) -> PhotoEventStatus:
        if self.decided_at is not None:
            return PhotoEventStatus.DECIDED
        if self.ends_at <= get_current_time():
            return PhotoEventStatus.JUDGING
        return PhotoEventStatus.OPEN


class EventEntry(Entity):
    """A user's photo in an event. `created_at` is the time of the consent to its use.

    Replacing the photo replaces the row, so an entry id always refers to one photo.
    """

    __tablename__ = "event_entries"
    __table_args__ = (
        UniqueConstraint("user_id", "event_id"),
        Index("ix_event_entries_winner", "event_id", unique=True, postgresql_where=text("winner")),
        Index(None, "event_id", "created_at", "id"),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("photo_events.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # Holds one reference to its media row.
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("media.id"))
    winner: Mapped[bool] = mapped_column(default=False)
    # A moderator's measure. The photo stays, so that the removal can be undone.
    removed_at: Mapped[datetime | None]

    event: Mapped[PhotoEvent] = relationship(lazy="raise")
    user: Mapped[User] = relationship(lazy="raise")
