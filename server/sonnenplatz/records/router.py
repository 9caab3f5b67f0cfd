from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Query

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.animals.dependencies import LockedOwnAnimal, OwnAnimal
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.records import service, snapshots, weight_chart
from sonnenplatz.records.models import RecordKind
from sonnenplatz.records.schemas import (
    AnimalChanges,
    AnimalSnapshot,
    CreateDiaryEntryRequest,
    CreateFeedingRequest,
    CreateSheddingRequest,
    CreateWeightRequest,
    RecordEntry,
    SavedRecord,
    UpdateRecordRequest,
    WeightPoint,
)

# The largest integer that a JavaScript number holds exactly.
MAX_REVISION = 2**53 - 1
# Allows five rounds of 1,000 animals, which a phone can queue while it is offline.
RECORD_WRITE_RATE = "5000/hour"
RECORD_WRITE_LIMIT = limit_by_user("record", RECORD_WRITE_RATE)

router = APIRouter(tags=["records"])


@router.get("/animals")
async def list_animals(
    session: SessionDependency,
    user: CurrentUser,
    after_revision: Annotated[int, Query(alias="afterRevision", ge=0, le=MAX_REVISION)] = 0,
) -> AnimalChanges:
    return await snapshots.fetch_animal_changes(session, owner=user, after_revision=after_revision)


@router.get("/animals/{animal_id}/records")
async def list_records(
    animal: OwnAnimal, kind: RecordKind, page: PageDependency, session: SessionDependency
) -> Page[RecordEntry]:
    return await service.fetch_records_page(session, animal=animal, kind=kind, page=page)


@router.get("/animals/{animal_id}/weight-points")
async def list_weight_points(
    animal: OwnAnimal,
    session: SessionDependency,
    start_date: Annotated[date | None, Query(alias="startDate")] = None,
) -> list[WeightPoint]:
    return await weight_chart.fetch_weight_points(session, animal=animal, start_date=start_date)


@router.post("/animals/{animal_id}/feedings", status_code=201, dependencies=[RECORD_WRITE_LIMIT])
async def create_feeding(
    animal: LockedOwnAnimal, body: CreateFeedingRequest, session: SessionDependency
) -> SavedRecord:
    record = await service.create_record(
        session, animal=animal, kind=RecordKind.FEEDING, request=body
    )
    return await snapshots.build_saved_record(session, animal=animal, record=record)


@router.post("/animals/{animal_id}/weights", status_code=201, dependencies=[RECORD_WRITE_LIMIT])
async def create_weight(
    animal: LockedOwnAnimal, body: CreateWeightRequest, session: SessionDependency
) -> SavedRecord:
    record = await service.create_record(
        session, animal=animal, kind=RecordKind.WEIGHT, request=body
    )
    return await snapshots.build_saved_record(session, animal=animal, record=record)


@router.post("/animals/{animal_id}/sheddings", status_code=201, dependencies=[RECORD_WRITE_LIMIT])
async def create_shedding(
    animal: LockedOwnAnimal, body: CreateSheddingRequest, session: SessionDependency
) -> SavedRecord:
    record = await service.create_record(
        session, animal=animal, kind=RecordKind.SHEDDING, request=body
    )
    return await snapshots.build_saved_record(session, animal=animal, record=record)


@router.post(
    "/animals/{animal_id}/diary-entries", status_code=201, dependencies=[RECORD_WRITE_LIMIT]
)
async def create_diary_entry(
    animal: LockedOwnAnimal, body: CreateDiaryEntryRequest, session: SessionDependency
) -> SavedRecord:
    record = await service.create_record(
        session, animal=animal, kind=RecordKind.DIARY, request=body
    )
    return await snapshots.build_saved_record(session, animal=animal, record=record)


@router.put("/animals/{animal_id}/records/{record_id}", dependencies=[RECORD_WRITE_LIMIT])
async def update_record(
    animal: LockedOwnAnimal,
    record_id: UUID,
    body: Annotated[UpdateRecordRequest, Body(discriminator="kind")],
    session: SessionDependency,
) -> SavedRecord:
    record = await service.update_record(session, animal=animal, record_id=record_id, request=body)
    return await snapshots.build_saved_record(session, animal=animal, record=record)


@router.delete("/animals/{animal_id}/records/{record_id}", dependencies=[RECORD_WRITE_LIMIT])
async def delete_record(
    animal: LockedOwnAnimal, record_id: UUID, session: SessionDependency
) -> AnimalSnapshot:
    await service.delete_record(session, animal=animal, record_id=record_id)
    return await snapshots.build_snapshot(session, animal=animal)
