import json
from collections.abc import Iterator
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.csv_files import read_csv_rows

POSTCODES_FILE = Path(__file__).with_name("postcodes.csv")

# One JSON parameter, because binding 33,000 separate values is slow.
UPSERT_POSTCODES = text("""
    INSERT INTO postcodes
    SELECT * FROM json_populate_recordset(NULL::postcodes, :rows)
    ON CONFLICT (code) DO UPDATE SET city = excluded.city, lat = excluded.lat, lng = excluded.lng
    WHERE postcodes IS DISTINCT FROM excluded
""")


async def load_postcodes(session: AsyncSession) -> None:
    """Insert or update the bundled postcodes. None is deleted, since other rows refer to them."""
    await session.execute(UPSERT_POSTCODES, {"rows": json.dumps(list(read_postcode_rows()))})


def read_postcode_rows() -> Iterator[dict[str, str]]:
    return read_csv_rows(POSTCODES_FILE)
