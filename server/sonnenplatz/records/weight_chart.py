from datetime import date

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.models import Animal
from sonnenplatz.records.models import NEWEST_FIRST, Record, RecordKind
from sonnenplatz.records.schemas import WeightPoint

MAX_POINT_COUNT = 120


async def fetch_weight_points(
    session: AsyncSession, *, animal: Animal, start_date: date | None
) -> list[WeightPoint]:
    """Return each day's last weight, oldest first. A long history keeps every nth day."""
    daily_weights = (
        select(Record.date, Record.grams)
        .ext(distinct_on(Record.date))
        .where(
            Record.animal_id == animal.id,
            Record.kind == RecordKind.WEIGHT,
            Record.date >= (start_date or date.min),
        )
        .order_by(*NEWEST_FIRST)
        .subquery()
    )
    days = select(
        daily_weights,
        func.row_number().over(order_by=daily_weights.c.date).label("row_number"),
        func.count().over().label("row_count"),
    ).subquery()
    # Two points are reserved for the first and the last day.
    step = days.c.row_count // (MAX_POINT_COUNT - 2) + 1
    rows = await session.execute(
        select(days.c.date, days.c.grams)
        .where(or_(days.c.row_number % step == 0, days.c.row_number.in_([1, days.c.row_count])))
        .order_by(days.c.date)
    )
    return [WeightPoint.model_validate(row) for row in rows]
