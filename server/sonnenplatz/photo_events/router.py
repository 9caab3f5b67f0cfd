from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.channels.service import get_channel
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.photo_events import entries, responses, service
from sonnenplatz.photo_events.models import PhotoEvent
from sonnenplatz.photo_events.schemas import (
    EventEntryDetail,
    PhotoEventDetail,
    PhotoEventSummary,
    SubmitEntryRequest,
)

router = APIRouter(tags=["photo-events"])


@router.get("/photo-events")
async def list_open_photo_events(
    session: SessionDependency, user: CurrentUser
) -> list[PhotoEventSummary]:
    events = await service.list_open_events(session)
    return await responses.build_event_summaries(session, events=events, viewer_id=user.id)


@router.get("/channels/{channel_id}/past-photo-events")
async def list_past_photo_events(
    channel_id: UUID, page: PageDependency, session: SessionDependency, user: CurrentUser
) -> Page[PhotoEventSummary]:
    channel = await get_channel(session, channel_id=channel_id)
    return await responses.fetch_event_page(
        session,
        service.select_past_events(channel_id=channel.id),
        timestamp_column=PhotoEvent.decided_at,
        viewer_id=user.id,
        page=page,
    )


@router.get("/account/photo-events")
async def list_entered_photo_events(
    page: PageDependency, session: SessionDependency, user: CurrentUser
) -> Page[PhotoEventSummary]:
    return await responses.fetch_event_page(
        session,
        service.select_entered_events(user_id=user.id),
        timestamp_column=PhotoEvent.created_at,
        viewer_id=user.id,
        page=page,
    )


@router.get("/photo-events/{event_id}")
async def get_photo_event(
    event_id: UUID, session: SessionDependency, user: CurrentUser
) -> PhotoEventDetail:
    event = await service.get_event(session, event_id=event_id)
    return await responses.build_event_detail(session, event=event, viewer_id=user.id)


@router.get("/photo-events/{event_id}/entries")
async def list_event_entries(
    event_id: UUID, page: PageDependency, session: SessionDependency, user: CurrentUser
) -> Page[EventEntryDetail]:
    event = await service.get_event(session, event_id=event_id)
    return await responses.fetch_entry_page(session, event=event, viewer_id=user.id, page=page)


@router.put(
    "/photo-events/{event_id}/entry",
    status_code=204,
    dependencies=[limit_by_user("event_entry", "20/hour")],
)
async def submit_event_entry(
    event_id: UUID, body: SubmitEntryRequest, session: SessionDependency, user: CurrentUser
) -> None:
    await entries.submit_entry(session, event_id=event_id, user_id=user.id, photo_id=body.photo_id)


@router.delete("/photo-events/{event_id}/entry", status_code=204)
async def withdraw_event_entry(
    event_id: UUID, session: SessionDependency, user: CurrentUser
) -> None:
    await entries.withdraw_entry(session, event_id=event_id, user_id=user.id)
