import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Double, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.database import Entity


class RecordKind(StrEnum):
    FEEDING = "feeding"
    WEIGHT = "weight"
    SHEDDING = "shedding"
    DIARY = "diary"


class Record(Entity):
    """One entry in an animal's history. Only the columns of its `kind` hold values."""

    __tablename__ = "records"
    __table_args__ = (
        UniqueConstraint("animal_id", "client_id"),
        CheckConstraint(
            "num_nonnulls(food, count, refused) = CASE kind WHEN 'feeding' THEN 3 ELSE 0 END"
            " AND (kind = 'weight') = (grams IS NOT NULL)"
            " AND (kind = 'shedding') = (complete IS NOT NULL)"
            " AND (kind = 'diary') = (text IS NOT NULL)",
            name="fields_match_kind",
        ),
        Index(None, "animal_id", "kind", "date", "created_at", "id"),
    )

    animal_id: Mapped[UUID] = mapped_column(ForeignKey("animals.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    kind: Mapped[RecordKind]
    # The calendar date on the keeper's phone.
    date: Mapped[datetime.date]

    food: Mapped[str | None]
    count: Mapped[int | None]
    refused: Mapped[bool | None]
    grams: Mapped[float | None] = mapped_column(Double)
    complete: Mapped[bool | None]
    text: Mapped[str | None]


SORT_COLUMNS = (Record.date, Record.created_at, Record.id)
NEWEST_FIRST = [column.desc() for column in SORT_COLUMNS]
