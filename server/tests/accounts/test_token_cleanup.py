from datetime import timedelta

import pytest
from sqlalchemy import func, select

from sonnenplatz.accounts.models import MailToken, SignIn
from sonnenplatz.accounts.tasks import delete_expired_tokens
from tests.factories.accounts import build_register_body


@pytest.mark.parametrize(
    ("model", "days", "expected_count"),
    [(MailToken, 0, 1), (MailToken, 2, 0), (SignIn, 89, 1), (SignIn, 91, 0)],
)
async def test_cleanup_deletes_only_expired_rows(
    client, session, resources, time_machine, model, days, expected_count
):
    await client.post("/auth/register", json=build_register_body())
    time_machine.move_to(timedelta(days=days))

    await delete_expired_tokens(resources)

    assert await session.scalar(select(func.count(model.id))) == expected_count
