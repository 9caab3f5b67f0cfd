"""Each test has its own database, Redis, SMTP server, media directory and processes."""

import pytest

from sonnenplatz.mail.tasks import send_due_mails
from sonnenplatz.resources import open_resources
from tests.factories.accounts import create_tokens, create_user
from tests.factories.animals import create_animal
from tests.factories.listings import create_listing
from tests.faults.helpers import open_client
from tests.faults.services import RedisServer, SmtpServer
from tests.faults.worker_processes import run_worker_process
from tests.realtime.helpers import run_api


@pytest.fixture
async def redis_server(tmp_path):
    server = RedisServer(tmp_path)
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
async def smtp_server(mail_sink):
    server = SmtpServer(mail_sink)
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
def media_directory(tmp_path):
    return tmp_path / "media"


@pytest.fixture
async def resources(committing_resources, redis_server, smtp_server, media_directory):
    settings = committing_resources.settings.model_copy(
        update={
            "redis_url": redis_server.url,
            "smtp_url": smtp_server.url,
            "media_store_url": media_directory.as_uri(),
        }
    )
    async with open_resources(settings) as resources:
        yield resources


@pytest.fixture
async def api(settings):
    """The release app on loopback, with its own pools. It starts faster than a subprocess."""
    async with run_api(settings) as api:
        yield api


@pytest.fixture
def scheduled_tasks():
    return [send_due_mails]


@pytest.fixture
async def worker(settings, scheduled_tasks, tmp_path):
    async with run_worker_process(
        settings, scheduled_tasks=scheduled_tasks, log_file=tmp_path / "worker.log"
    ) as worker:
        await worker.wait_for_log("succeeded")
        yield worker


@pytest.fixture
async def access_token(session, user):
    tokens = await create_tokens(session, user)
    await session.commit()
    return tokens.access_token


@pytest.fixture
async def client(api, access_token):
    async with open_client(api.url, access_token) as client:
        yield client


@pytest.fixture
async def animal(session, user):
    animal = await create_animal(session, owner=user)
    await session.commit()
    return animal


@pytest.fixture
async def listing(session):
    """The listing of another user."""
    listing = await create_listing(session, seller=await create_user(session))
    await session.commit()
    return listing
