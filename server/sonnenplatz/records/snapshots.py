"""Builds the copies of animals that the app keeps for offline use."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Executable, Select, Uuid, any_, bindparam, func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.schemas import AnimalProfile
from sonnenplatz.animals.service import find_writable_ids, select_own_animals
from sonnenplatz.pagination import MAX_PAGE_SIZE
from sonnenplatz.records.models import NEWEST_FIRST, Record, RecordKind
from sonnenplatz.records.schemas import (
    RECORD_ENTRY_ADAPTER,
    AnimalChanges,
    AnimalSnapshot,
    RecordEntry,
    SavedRecord,
)
from sonnenplatz.records.service import build_record_entry

RECENT_RECORDS_PER_KIND = 6

IS_REQUESTED_ANIMAL = Animal.id == any_(bindparam("animal_ids"))
OWNER_ID = bindparam("owner_id", type_=Uuid[UUID]())
ANIMAL_COUNT = select(func.count()).where(Animal.owner_id == OWNER_ID)


async def fetch_animal_changes(
    session: AsyncSession, *, owner: User, after_revision: int
) -> AnimalChanges:
    parameters = {"owner_id": owner.id, "after_revision": after_revision}
    animals = (await session.scalars(_select_changed_animals(), parameters)).all()
    return AnimalChanges(
        items=await _build_snapshots(session, animals[:MAX_PAGE_SIZE]),
        has_more=len(animals) > MAX_PAGE_SIZE,
        total_count=(await session.scalars(ANIMAL_COUNT, parameters)).one(),
        writable_ids=await find_writable_ids(session, owner=owner),
    )


async def build_snapshot(session: AsyncSession, *, animal: Animal) -> AnimalSnapshot:
    [snapshot] = await _build_snapshots(session, [animal])
    return snapshot


async def build_saved_record(
    session: AsyncSession, *, animal: Animal, record: Record
) -> SavedRecord:
    return SavedRecord(
        record=build_record_entry(record), animal=await build_snapshot(session, animal=animal)
    )


async def _build_snapshots(
    session: AsyncSession, animals: Sequence[Animal]
) -> list[AnimalSnapshot]:
    if not animals:
        return []
    animal_ids = [animal.id for animal in animals]
    records_by_animal_id = await _fetch_recent_records(session, animal_ids)
    last_fed_rows = await session.execute(_select_last_fed_dates(), {"animal_ids": animal_ids})
    last_fed_dates = dict(last_fed_rows.all())
    # The values are validated. A second validation would try each record as every kind.
    return [
        AnimalSnapshot.model_construct(
            **vars(AnimalProfile.model_validate(animal)),
            revision=animal.revision,
            last_fed_on=last_fed_dates.get(animal.id),
            recent_records=records_by_animal_id[animal.id],
        )
        for animal in animals
    ]


async def _fetch_recent_records(
    session: AsyncSession, animal_ids: list[UUID]
) -> defaultdict[UUID, list[RecordEntry]]:
    # A first download holds up to 2,400 records, which load faster as rows than as entities.
    rows = await session.execute(_select_recent_records(), {"animal_ids": animal_ids})
    records_by_animal_id = defaultdict(list)
    for row in rows:
        values = row._asdict()
        records_by_animal_id[values["animal_id"]].append(
            RECORD_ENTRY_ADAPTER.validate_python(values)
        )
    return records_by_animal_id


@cache
def _select_changed_animals() -> Select[Animal]:
    return (
        select_own_animals(owner_id=OWNER_ID)
        .where(Animal.revision > bindparam("after_revision"))
        .order_by(Animal.revision)
        .limit(MAX_PAGE_SIZE + 1)
    )


@cache
def _select_recent_records() -> Executable:
    # One index scan per animal and kind, however long the history is.
    statements = [
        select(Record)
        .where(Record.animal_id == Animal.id, Record.kind == kind)
        .order_by(*NEWEST_FIRST)
        .limit(RECENT_RECORDS_PER_KIND)
        .correlate(Animal)
        for kind in RecordKind
    ]
    recent_record = union_all(*statements).lateral()
    return select(recent_record).join_from(Animal, recent_record, true()).where(IS_REQUESTED_ANIMAL)


@cache
def _select_last_fed_dates() -> Select[UUID, date]:
    last_fed_on = (
        select(func.max(Record.date))
        .where(Record.animal_id == Animal.id, Record.kind == RecordKind.FEEDING, ~Record.refused)
        .scalar_subquery()
    )
    return select(Animal.id, last_fed_on).where(IS_REQUESTED_ANIMAL)
