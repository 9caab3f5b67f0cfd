import pytest
from sqlalchemy import func, select

from dev import databases
from sonnenplatz.database import open_read_session, open_transaction

pytestmark = pytest.mark.real_commits

TERMINATION_TIMEOUT_MS = 10_000


async def count_transactions(session):
    """Run two statements, and return in how many transactions they ran."""
    return len({await session.scalar(select(func.txid_current())) for _ in range(2)})


async def test_connection_that_postgresql_closed_is_replaced(resources, settings):
    async with open_read_session(resources) as session:
        closed_pid = await session.scalar(select(func.pg_backend_pid()))
    with databases.connect_to_server(settings.database_url) as server:
        server.execute("SELECT pg_terminate_backend(%s, %s)", [closed_pid, TERMINATION_TIMEOUT_MS])

    async with open_read_session(resources) as session:
        assert await session.scalar(select(func.pg_backend_pid())) != closed_pid


async def test_read_session_opens_no_transaction(resources):
    async with open_read_session(resources) as session:
        assert await count_transactions(session) == 2


async def test_connection_of_a_read_session_serves_a_transaction_afterwards(resources):
    async with open_read_session(resources) as session:
        await count_transactions(session)

    async with open_transaction(resources) as session:
        assert await count_transactions(session) == 1
