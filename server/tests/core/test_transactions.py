from contextlib import suppress
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Base, open_transaction, register_after_commit_callback
from tests.factories.accounts import create_user


async def count_users(resources):
    async with open_transaction(resources) as session:
        return await session.scalar(select(func.count(User.id)))


async def test_exception_rolls_the_transaction_back(resources):
    with suppress(RuntimeError):
        async with open_transaction(resources) as session:
            await create_user(session)
            raise RuntimeError

    assert await count_users(resources) == 0


async def test_rollback_discards_callbacks(resources):
    callback = AsyncMock()

    with suppress(RuntimeError):
        async with open_transaction(resources) as session:
            register_after_commit_callback(session, callback)
            raise RuntimeError

    callback.assert_not_awaited()


@pytest.mark.real_commits
async def test_callback_sees_the_committed_rows(resources):
    user_counts = []

    async def record_user_count(resources):
        user_counts.append(await count_users(resources))

    async with open_transaction(resources) as session:
        register_after_commit_callback(session, record_user_count)
        await create_user(session)

    assert user_counts == [1]


async def test_failing_callback_does_not_stop_the_next(resources):
    callback = AsyncMock()

    async with open_transaction(resources) as session:
        register_after_commit_callback(session, AsyncMock(side_effect=ConnectionError))
        register_after_commit_callback(session, callback)

    callback.assert_awaited_once_with(resources)


@pytest.mark.usefixtures("app")
def test_no_relationship_loads_lazily():
    lazy_relationships = [
        str(relationship)
        for mapper in Base.registry.mappers
        for relationship in mapper.relationships
        if relationship.lazy == "select"
    ]

    assert lazy_relationships == []
