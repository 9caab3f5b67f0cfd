from uuid import uuid4

import pytest
from sqlalchemy import select

from dev.databases import drop_test_database, replace_database_name
from dev.prepare import ServiceUnreachableError, prepare_database
from dev.seed.accounts import read_logins
from sonnenplatz.accounts.models import User
from sonnenplatz.mail.models import OutgoingMail


@pytest.mark.real_commits
async def test_every_dev_login_works_after_preparation(client, settings):
    await prepare_database(settings)

    responses = {
        key: await client.post("/auth/login", json=login.model_dump())
        for key, login in read_logins().items()
    }

    users = {key: response.json()["user"] for key, response in responses.items()}
    assert {key: (user["tier"], user["role"]) for key, user in users.items()} == {
        "free": ("free", "user"),
        "plus": ("plus", "user"),
        "pro": ("pro", "user"),
        "moderator": ("free", "moderator"),
    }


@pytest.mark.real_commits
async def test_seeding_queues_no_mail(session, settings):
    await prepare_database(settings)

    assert list(await session.scalars(select(OutgoingMail.id))) == []


@pytest.mark.real_commits
async def test_database_with_a_user_is_not_seeded(session, settings, user):
    await session.commit()

    await prepare_database(settings)

    assert list(await session.scalars(select(User.id))) == [user.id]


@pytest.mark.parametrize(
    ("setting", "scheme", "service_name"),
    [("database_url", "postgresql+psycopg", "PostgreSQL"), ("redis_url", "redis", "Redis")],
)
async def test_unreachable_service_is_named_without_its_password(
    settings, unused_tcp_port, setting, scheme, service_name
):
    address = f"127.0.0.1:{unused_tcp_port}"
    settings = settings.model_copy(update={setting: f"{scheme}://app:secret@{address}/0"})

    with pytest.raises(ServiceUnreachableError) as error:
        await prepare_database(settings)

    assert str(error.value) == (
        f"Cannot connect to {service_name} at {address}: "
        f"start it, or set {setting.upper()} to its address and credentials."
    )


def test_only_a_test_database_can_be_dropped(settings):
    database_url = replace_database_name(settings.database_url, uuid4().hex)

    with pytest.raises(ValueError, match='lacks "test"'):
        drop_test_database(database_url)
