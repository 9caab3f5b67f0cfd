"""Derive the patterns of saved searches again, so that they match plurals and sizes."""

import sqlalchemy as sa
from alembic import op

from sonnenplatz.text_search import build_search_patterns

revision = "0005"
down_revision = "0004"

SELECT_QUERIES = sa.text("SELECT id, query FROM saved_searches WHERE query <> ''")
UPDATE_PATTERNS = sa.text("UPDATE saved_searches SET query_patterns = :patterns WHERE id = :id")


def upgrade() -> None:
    connection = op.get_bind()
    for search_id, query in connection.execute(SELECT_QUERIES).all():
        parameters = {"id": search_id, "patterns": build_search_patterns(query)}
        connection.execute(UPDATE_PATTERNS, parameters)
