"""Builds the copies of animals that the app keeps for offline use."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from functools import cache
from uuid import UUID

from sqlalchemy import Select, any_, bindparam, func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.schemas import AnimalProfile
from sonnenplatz.animals.service import find_writable_ids, select_own_animals
from sonnenplatz.pagination import MAX_PAGE_SIZE
from sonnenplatz.records.models import NEWEST_FIRST, Record, RecordKind
from sonnenplatz.records.schemas import AnimalChanges, AnimalSnapshot, RecordEntry, SavedRecord
from sonnenplatz.records.service import build_record_entry

RECENT_RECORDS_PER_KIND = 6

IS_REQUESTED_ANIMAL = Animal.id == any_(bindparam("animal_ids"))


async def fetch_animal_changes(
    session: AsyncSession, *, owner: User, after_revision: int
) -> AnimalChanges:
    statement = (
        select_own_animals(owner_id=owner.id)
        .where(Animal.revision > after_revision)
        .order_by(Animal.revision)
        .limit(MAX_PAGE_SIZE + 1)
    )
    animals = (await session.scalars(statement)).all()
    count_statement = select(func.count()).where(Animal.owner_id == owner.id)
    return AnimalChanges(
        items=await _build_snapshots(session, animals[:MAX_PAGE_SIZE]),
        has_more=len(animals) > MAX_PAGE_SIZE,
        total_count=(await session.scalars(count_statement)).one(),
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
    return [
        AnimalSnapshot(
            **dict(AnimalProfile.model_validate(animal)),
            revision=animal.revision,
            last_fed_on=last_fed_dates.get(animal.id),
            recent_records=records_by_animal_id[animal.id],
        )
        for animal in animals
    ]


async def _fetch_recent_records(
    session: AsyncSession, animal_ids: list[UUID]
) -> defaultdict[UUID, list[RecordEntry]]:
    records = await session.scalars(_select_recent_records(), {"animal_ids": animal_ids})
    records_by_animal_id = defaultdict(list)
    for record in records:
        records_by_animal_id[record.animal_id].append(build_record_entry(record))
    return records_by_animal_id


@cache
def _select_recent_records() -> Select[Record]:
    # One index scan per animal and kind, however long the history is.
    statements = [
        select(Record)
        .where(Record.animal_id == Animal.id, Record.kind == kind)
        .order_by(*NEWEST_FIRST)
        .limit(RECENT_RECORDS_PER_KIND)
        .correlate(Animal)
        for kind in RecordKind
    ]
    recent_record = aliased(Record, union_all(*statements).lateral())
    return select(recent_record).join_from(Animal, recent_record, true()).where(IS_REQUESTED_ANIMAL)


@cache
def _select_last_fed_dates() -> Select[UUID, date]:
    last_fed_on = (
        select(func.max(Record.date))
        .where(Record.animal_id == Animal.id, Record.kind == RecordKind.FEEDING, ~Record.refused)
        .scalar_subquery()
    )
    return select(Animal.id, last_fed_on).where(IS_REQUESTED_ANIMAL)
