from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.accounts.models import User
from sonnenplatz.errors import InvalidValueError
from sonnenplatz.pagination import PageRequest, TimestampCursor, encode_cursor, fetch_page
from tests.factories.accounts import create_user


async def create_users(session, *, days):
    return [
        await create_user(session, created_at=datetime(2026, 5, day, tzinfo=UTC)) for day in days
    ]


async def fetch_two_users(session, cursor=None):
    return await fetch_page(
        session,
        select(User),
        timestamp_column=User.created_at,
        id_column=User.id,
        page=PageRequest(cursor, limit=2),
    )


async def test_full_last_page_has_no_cursor(session):
    older, newer = await create_users(session, days=[1, 2])

    assert await fetch_two_users(session) == ([newer, older], None)


async def test_rows_with_equal_timestamps_appear_once(session):
    users = await create_users(session, days=[1, 1, 1])

    first_page, cursor = await fetch_two_users(session)
    second_page, _ = await fetch_two_users(session, cursor)

    assert [*first_page, *second_page] == sorted(users, key=lambda user: user.id, reverse=True)


async def test_new_row_does_not_shift_the_next_page(session):
    oldest, *_ = await create_users(session, days=[1, 2, 3])
    _, cursor = await fetch_two_users(session)

    await create_users(session, days=[4])

    assert await fetch_two_users(session, cursor) == ([oldest], None)


@pytest.mark.parametrize("timestamp", ["0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59"])
async def test_extreme_cursor_timestamp_causes_no_database_error(session, timestamp):
    cursor = encode_cursor(TimestampCursor(timestamp=timestamp, id=uuid4()))

    assert await fetch_two_users(session, cursor) == ([], None)


@pytest.mark.parametrize("cursor", ["x", "ä", "e30=", "____"])
async def test_malformed_cursor_is_a_field_error(session, cursor):
    with pytest.raises(InvalidValueError) as error:
        await fetch_two_users(session, cursor)

    assert error.value.fields == {"cursor": "invalid_value"}
