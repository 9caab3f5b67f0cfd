"""An unexpected exception is logged with its traceback, which must hold no user's text."""

from traceback import format_exception

import pytest
from pydantic import ValidationError
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from sonnenplatz.chat.schemas import ChatMessage
from tests.factories.accounts import create_user

PRIVATE_TEXT = "vertraulich"


def format_traceback(exception_info):
    return "".join(format_exception(exception_info.value))


@pytest.mark.parametrize(
    "statement",
    ["INSERT INTO messages (text) VALUES (:value)", "SELECT CAST(:value AS integer)"],
)
async def test_database_error_quotes_no_value(session, statement):
    with pytest.raises(DBAPIError) as exception_info:
        await session.execute(text(statement), {"value": PRIVATE_TEXT})

    assert PRIVATE_TEXT not in format_traceback(exception_info)


async def test_unique_violation_names_the_constraint_instead_of_the_key(session, user):
    email = user.email

    with pytest.raises(DBAPIError, match="constraint=uq_users_email") as exception_info:
        await create_user(session, email=email)

    assert email not in format_traceback(exception_info)


def test_validation_error_quotes_no_value():
    with pytest.raises(ValidationError) as exception_info:
        ChatMessage(text=PRIVATE_TEXT)

    assert PRIVATE_TEXT not in format_traceback(exception_info)
