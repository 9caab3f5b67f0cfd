from datetime import date, timedelta
from uuid import uuid4

from sonnenplatz.records.models import Record, RecordKind


async def create_daily_weights(session, *, animal, count, start_date=date(2020, 1, 1)):
    """Create one weight a day, rising from 1 g by 1 g."""
    session.add_all(
        Record(
            animal_id=animal.id,
            client_id=uuid4(),
            kind=RecordKind.WEIGHT,
            date=start_date + timedelta(days=index),
            grams=index + 1,
        )
        for index in range(count)
    )
    await session.flush()
