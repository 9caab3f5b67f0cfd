from datetime import timedelta

from sqlalchemy import text

from sonnenplatz.database import open_transaction
from sonnenplatz.resources import Resources
from sonnenplatz.worker import register_task

# One statement reinserts exactly the rows that it deleted, so a concurrent delta is never lost.
MERGE_DELTAS = text("""
    WITH deleted AS (
        DELETE FROM listing_count_deltas
        WHERE (lat, lng) IN (
            SELECT lat, lng FROM listing_count_deltas GROUP BY lat, lng HAVING count(*) > 1
        )
        RETURNING lat, lng, delta
    )
    INSERT INTO listing_count_deltas (lat, lng, delta)
    SELECT lat, lng, sum(delta) FROM deleted GROUP BY lat, lng HAVING sum(delta) <> 0
""")


@register_task(period=timedelta(minutes=5))
async def merge_listing_count_deltas(resources: Resources) -> None:
    async with open_transaction(resources) as session:
        await session.execute(MERGE_DELTAS)
