"""Each pytest process migrates its own database, and each test is rolled back.

A test marked `real_commits` runs on a disposable copy of that database instead. Its requests use
separate connections and can race, so it calls `await session.commit()` after arranging its data.
"""

from types import SimpleNamespace
from uuid import UUID, uuid4

import pytest
from httpx import ASGITransport, AsyncClient
from sqlalchemy import event

from dev import databases
from dev.mail_sink import MailSink
from sonnenplatz.mail.tasks import send_due_mails
from sonnenplatz.main import create_app
from sonnenplatz.migrations import upgrade_database
from sonnenplatz.product_data import load_product_data
from sonnenplatz.resources import open_resources
from tests.factories.account_data import create_account_data
from tests.factories.accounts import create_auth_headers, create_user
from tests.settings import BASE_SETTINGS, override_settings
from tests.support.rollback import open_rollback_resources


@pytest.fixture(scope="session")
async def process_resources(tmp_path_factory):
    name = f"sonnenplatz_test_{uuid4().hex[:12]}"
    settings = BASE_SETTINGS.model_copy(
        update={
            "database_url": databases.replace_database_name(BASE_SETTINGS.database_url, name),
            "redis_key_prefix": name,
            "media_store_url": tmp_path_factory.mktemp("media").as_uri(),
        }
    )
    databases.create_database_if_missing(settings.database_url)
    try:
        upgrade_database(settings.database_url)
        await load_product_data(settings)
        async with open_resources(settings) as resources:
            yield resources
    finally:
        databases.drop_test_database(settings.database_url)
        databases.delete_redis_keys(settings)


@pytest.fixture
async def rollback_resources(process_resources):
    async with open_rollback_resources(process_resources) as (_, resources):
        yield resources


@pytest.fixture
async def committing_resources(process_resources):
    template_url = process_resources.settings.database_url
    template_name = databases.get_database_name(template_url)
    database_url = databases.replace_database_name(template_url, f"{template_name}_copy")
    # PostgreSQL copies a database only while nothing is connected to it.
    await process_resources.engine.dispose()
    databases.create_database_if_missing(database_url, template_name=template_name)
    settings = process_resources.settings.model_copy(update={"database_url": database_url})
    async with open_resources(settings) as resources:
        yield resources
    databases.drop_test_database(database_url)


@pytest.fixture
def resources(request):
    has_real_commits = request.node.get_closest_marker("real_commits")
    return request.getfixturevalue(
        "committing_resources" if has_real_commits else "rollback_resources"
    )


@pytest.fixture
def settings(resources):
    return resources.settings


@pytest.fixture
async def session(resources):
    """The test's own session. After a request changed a row, `await session.refresh(row)`."""
    async with resources.session_factory() as session:
        yield session


@pytest.fixture(scope="session")
def process_app(process_resources):
    return create_app(process_resources.settings)


@pytest.fixture
def app(process_app, resources):
    process_app.state.resources = resources
    return process_app


@pytest.fixture
async def client(app):
    """A client without a sign-in. Its address is unique, so tests share no rate limit."""
    transport = ASGITransport(app, client=(uuid4().hex, 0))
    async with AsyncClient(transport=transport, base_url=BASE_SETTINGS.public_url) as client:
        yield client


@pytest.fixture
async def user(session):
    return await create_user(session)


@pytest.fixture
async def auth_headers(session, user):
    """The Authorization header of `user`."""
    return await create_auth_headers(session, user)


@pytest.fixture
async def moderator(session):
    return await create_user(session, role="moderator", display_name="Miriam")


@pytest.fixture
async def moderator_headers(session, moderator):
    return await create_auth_headers(session, moderator)


@pytest.fixture
async def account_data(session, resources, client):
    return await create_account_data(session, resources, client)


@pytest.fixture
def release_rate_limits(app, resources):
    app.state.resources = override_settings(resources, rate_limit_multiplier=1)


@pytest.fixture
def emitted_events(resources, monkeypatch):
    """The socket events emitted after a commit so far, each with `name`, `user_id` and `data`."""
    events = []

    async def record_event(name, data, *, to):
        events.append(SimpleNamespace(name=name, user_id=UUID(to.removeprefix("user:")), data=data))

    monkeypatch.setattr(resources.socket_server, "emit", record_event)
    return events


@pytest.fixture
def mail_sink(tmp_path):
    return MailSink(tmp_path / "mails")


@pytest.fixture
async def deliver_mails(resources, mail_sink):
    """`await deliver_mails()` sends the due mails over SMTP and returns all, newest first."""
    async with await mail_sink.start_server(port=0) as server:
        host, port = server.sockets[0].getsockname()

        async def deliver_mails():
            await send_due_mails(override_settings(resources, smtp_url=f"smtp://{host}:{port}"))
            return mail_sink.list_mails()

        yield deliver_mails


@pytest.fixture
def executed_statements(resources):
    """The SQL statements executed so far, without savepoints. Clear it before a request."""
    statements = []

    def record_statement(_connection, _cursor, statement, *_):
        if "SAVEPOINT" not in statement:
            statements.append(statement)

    event.listen(resources.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(resources.engine.sync_engine, "before_cursor_execute", record_statement)
