from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation import photo_event_editing
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.photo_events import responses, service
from sonnenplatz.photo_events.models import PhotoEvent
from sonnenplatz.photo_events.schemas import (
    CreatePhotoEventRequest,
    EventEntryDetail,
    PhotoEventAttributes,
    PhotoEventSummary,
    PickWinnerRequest,
)

router = APIRouter(prefix="/moderation/photo-events", tags=["moderation"])


@router.get("")
async def list_moderated_photo_events(
    page: PageDependency, session: SessionDependency, _moderator: CurrentModerator
) -> Page[PhotoEventSummary]:
    return await responses.fetch_event_page(
        session,
        service.select_events(),
        timestamp_column=PhotoEvent.created_at,
        viewer_id=None,
        page=page,
    )


@router.post("", status_code=201)
async def create_photo_event(
    body: CreatePhotoEventRequest, session: SessionDependency, moderator: CurrentModerator
) -> PhotoEventSummary:
    event = await photo_event_editing.create_event(session, moderator=moderator, request=body)
    [summary] = await responses.build_event_summaries(session, events=[event], viewer_id=None)
    return summary


@router.put("/{event_id}", status_code=204)
async def update_photo_event(
    event_id: UUID,
    body: PhotoEventAttributes,
    session: SessionDependency,
    moderator: CurrentModerator,
) -> None:
    await photo_event_editing.update_event(
        session, moderator=moderator, event_id=event_id, attributes=body
    )


@router.delete("/{event_id}", status_code=204)
async def delete_photo_event(
    event_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> None:
    await photo_event_editing.delete_event(session, moderator=moderator, event_id=event_id)


@router.get("/{event_id}/entries")
async def list_moderated_event_entries(
    event_id: UUID, page: PageDependency, session: SessionDependency, _moderator: CurrentModerator
) -> Page[EventEntryDetail]:
    event = await service.get_event(session, event_id=event_id)
    return await responses.fetch_entry_page(session, event=event, viewer_id=None, page=page)


@router.put("/{event_id}/winner", status_code=204)
async def pick_photo_event_winner(
    event_id: UUID,
    body: PickWinnerRequest,
    session: SessionDependency,
    moderator: CurrentModerator,
) -> None:
    await photo_event_editing.pick_winner(
        session, moderator=moderator, event_id=event_id, entry_id=body.entry_id
    )
