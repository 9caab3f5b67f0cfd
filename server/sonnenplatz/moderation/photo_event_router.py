from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation.catalog_undo import read_event_state
from sonnenplatz.moderation.log import record_action
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.pagination import Page, PageDependency, fetch_page
from sonnenplatz.photo_events import moderation, responses, service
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
    events, next_cursor = await fetch_page(
        session,
        service.select_events(),
        timestamp_column=PhotoEvent.created_at,
        id_column=PhotoEvent.id,
        page=page,
    )
    items = await responses.build_event_summaries(session, events=events, viewer_id=None)
    return Page(items=items, next_cursor=next_cursor)


@router.post("", status_code=201)
async def create_photo_event(
    body: CreatePhotoEventRequest, session: SessionDependency, moderator: CurrentModerator
) -> PhotoEventSummary:
    event = await moderation.create_event(session, request=body)
    await record_action(
        session,
        ModerationAction.CREATE_PHOTO_EVENT,
        moderator=moderator,
        target_id=event.id,
        target_label=event.theme,
        client_id=body.client_id,
    )
    [summary] = await responses.build_event_summaries(session, events=[event], viewer_id=None)
    return summary


@router.put("/{event_id}", status_code=204)
async def update_photo_event(
    event_id: UUID,
    body: PhotoEventAttributes,
    session: SessionDependency,
    moderator: CurrentModerator,
) -> None:
    event = await service.lock_event(session, event_id=event_id)
    previous_state = await read_event_state(session, event)
    await moderation.update_event(session, event_id=event_id, attributes=body)
    if await read_event_state(session, event) != previous_state:
        await record_action(
            session,
            ModerationAction.UPDATE_PHOTO_EVENT,
            moderator=moderator,
            target_id=event.id,
            target_label=event.theme,
            previous_state=previous_state,
        )


@router.delete("/{event_id}", status_code=204)
async def delete_photo_event(
    event_id: UUID, session: SessionDependency, moderator: CurrentModerator
) -> None:
    event = await service.lock_event(session, event_id=event_id)
    await moderation.delete_event(session, event_id=event_id)
    await record_action(
        session,
        ModerationAction.DELETE_PHOTO_EVENT,
        moderator=moderator,
        target_id=event.id,
        target_label=event.theme,
    )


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
    event = await service.lock_event(session, event_id=event_id)
    previous_state = await read_event_state(session, event)
    await moderation.pick_winner(session, event_id=event_id, entry_id=body.entry_id)
    if await read_event_state(session, event) != previous_state:
        await record_action(
            session,
            ModerationAction.PICK_WINNER,
            moderator=moderator,
            target_id=event.id,
            target_label=event.theme,
            previous_state=previous_state,
        )
