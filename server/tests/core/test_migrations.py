from sqlalchemy import text

from sonnenplatz.database import Base

# Alembic's own comparison skips CHECK constraints, enum values and index predicates.
SCHEMA_DEFINITIONS = text("""
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     numeric_precision, numeric_scale, is_nullable, generation_expression)
    FROM information_schema.columns WHERE table_schema = :schema
    UNION ALL
    SELECT concat_ws(' ', conname, pg_get_constraintdef(pg_constraint.oid))
    FROM pg_constraint JOIN pg_namespace ON pg_namespace.oid = connamespace
    WHERE nspname = :schema AND contype <> 'n'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = :schema
""")


async def describe_schema(connection, schema):
    definitions = await connection.scalars(SCHEMA_DEFINITIONS, {"schema": schema})
    return {
        definition.replace(f"{schema}.", "")
        for definition in definitions
        if "alembic_version" not in definition
    }


async def test_migrations_create_the_schema_of_the_models(session):
    connection = await session.connection()
    await connection.execute(text("CREATE SCHEMA expected"))
    await connection.execute(text("SET LOCAL search_path = expected, public"))
    await connection.run_sync(Base.metadata.create_all, checkfirst=False)

    assert await describe_schema(connection, "public") == await describe_schema(
        connection, "expected"
    )
