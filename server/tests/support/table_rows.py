from sqlalchemy import func, literal, select, union_all

from sonnenplatz.database import Base

PRODUCT_TABLE_NAMES = {"channels", "postcodes", "species"}


async def read_all_rows(session):
    """Return `(table name, row as a dict)` for every row that is not product data."""
    statements = [
        select(literal(table.name), func.to_jsonb(table.table_valued()))
        for table in Base.metadata.tables.values()
        if table.name not in PRODUCT_TABLE_NAMES
    ]
    return [tuple(row) for row in await session.execute(union_all(*statements))]
