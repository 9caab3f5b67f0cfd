from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.channels.schemas import ChannelSummary
from sonnenplatz.photo_events.models import PhotoEventStatus
from sonnenplatz.schemas import ApiModel, constrain_text


class PhotoEventAttributes(ApiModel):
    """Entries are accepted until `lastDay` ends in Berlin."""

    theme: Annotated[str, constrain_text(min_length=1, max_length=60, is_single_line=True)]
    description: Annotated[str, constrain_text(max_length=500)] = ""
    last_day: date


class CreatePhotoEventRequest(PhotoEventAttributes):
    client_id: UUID
    channel_id: UUID


class SubmitEntryRequest(ApiModel):
    photo_id: UUID
    consent_accepted: Literal[True]


class PickWinnerRequest(ApiModel):
    entry_id: UUID


class EventEntryDetail(ApiModel):
    id: UUID
    event_id: UUID
    user: UserSummary
    photo_id: UUID
    winner: bool


class OwnEventEntry(EventEntryDetail):
    removed_at: datetime | None


class PhotoEventSummary(ApiModel):
    """`photoId` is the winner's photo, or else that of the first entry."""

    id: UUID
    channel: ChannelSummary
    theme: str
    description: str
    ends_at: datetime
    last_day: date
    status: PhotoEventStatus
    entry_count: int
    photo_id: UUID | None


class PhotoEventDetail(PhotoEventSummary):
    winning_entry: EventEntryDetail | None
    own_entry: OwnEventEntry | None
    can_submit: bool
