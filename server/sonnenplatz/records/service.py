"""Reads and writes one animal's records. For a write, `animal` comes from `lock_own_animal`."""

import datetime
from uuid import UUID

from pydantic import AwareDatetime, BaseModel
from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.models import NEXT_REVISION, Animal
from sonnenplatz.animals.service import check_animal_is_writable
from sonnenplatz.errors import InvalidValueError, NotFoundError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.pagination import (
    Page,
    PageRequest,
    fetch_page_by_key,
)
from sonnenplatz.records.models import SORT_COLUMNS, Record, RecordKind
from sonnenplatz.records.schemas import (
    RECORD_ENTRY_ADAPTER,
    CreateRecordRequest,
    RecordEntry,
    UpdateRecordRequest,
)


class RecordCursor(BaseModel):
    date: datetime.date
    created_at: AwareDatetime
    id: UUID


def build_record_entry(record: Record) -> RecordEntry:
    return RECORD_ENTRY_ADAPTER.validate_python(record, from_attributes=True)


async def fetch_records_page(
    session: AsyncSession, *, animal: Animal, kind: RecordKind, page: PageRequest
) -> Page[RecordEntry]:
    records, next_cursor = await fetch_page_by_key(
        session,
        _select_records(animal).where(Record.kind == kind),
        sort_key=SORT_COLUMNS,
        cursor_class=RecordCursor,
        page=page,
        is_descending=True,
    )
    items = [build_record_entry(record) for record in records]
    return Page[RecordEntry](items=items, next_cursor=next_cursor)


async def create_record(
    session: AsyncSession, *, animal: Animal, kind: RecordKind, request: CreateRecordRequest
) -> Record:
    records = _select_records(animal)
    if replayed_record := await find_replayed_row(session, records, client_id=request.client_id):
        return replayed_record
    await check_animal_is_writable(session, animal=animal)
    record = Record(animal_id=animal.id, kind=kind, **request.model_dump(by_alias=False))
    session.add(record)
    await _advance_revision(session, animal)
    return record


async def update_record(
    session: AsyncSession, *, animal: Animal, record_id: UUID, request: UpdateRecordRequest
) -> Record:
    record = await _get_writable_record(session, animal, record_id)
    if request.kind != record.kind:
        raise InvalidValueError(f"kind must stay {record.kind}, not {request.kind}", field="kind")
    for field, value in request.model_dump(by_alias=False).items():
        setattr(record, field, value)
    await _advance_revision(session, animal)
    return record


async def delete_record(session: AsyncSession, *, animal: Animal, record_id: UUID) -> None:
    await session.delete(await _get_writable_record(session, animal, record_id))
    await _advance_revision(session, animal)


def _select_records(animal: Animal) -> Select[Record]:
    return select(Record).where(Record.animal_id == animal.id)


async def _get_writable_record(session: AsyncSession, animal: Animal, record_id: UUID) -> Record:
    await check_animal_is_writable(session, animal=animal)
    record = await session.scalar(_select_records(animal).where(Record.id == record_id))
    if record is None:
        raise NotFoundError(f"Record {record_id} does not exist")
    return record


async def _advance_revision(session: AsyncSession, animal: Animal) -> None:
    animal.revision = NEXT_REVISION
    await session.flush()
    await session.refresh(animal, ["revision"])
