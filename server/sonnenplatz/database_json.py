"""Lets PostgreSQL serialise the rows of a long list, several times faster than Pydantic does."""

from datetime import datetime

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, literal_column

from sonnenplatz.database import Base
from sonnenplatz.schemas import ApiModel

# Pydantic's format. The connection's time zone is UTC.
INSTANT_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"'


def build_json_expression(
    schema: type[ApiModel], model: type[Base], **expressions: SQLColumnExpression[object]
) -> ColumnElement[str]:
    """Return `schema` as JSON. A field without an expression is the column of `model`."""
    keys_and_values = []
    for name, field in schema.model_fields.items():
        value = expressions[name] if name in expressions else getattr(model, name)
        if field.annotation in (datetime, datetime | None):
            value = func.to_char(value, INSTANT_FORMAT)
        keys_and_values += [literal_column(f"'{field.alias}'"), value]
    return func.json_build_object(*keys_and_values, type_=Text)
