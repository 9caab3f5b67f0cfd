"""The requests run on the demo data, as the Pro breeder with the role of a moderator."""

from types import SimpleNamespace
from unittest.mock import patch

import pytest

from dev.seed.context import SeedContext
from dev.seed.demo_data import seed_demo_data
from sonnenplatz.accounts.models import Role
from sonnenplatz.accounts.passwords import hash_password
from sonnenplatz.database import open_transaction
from sonnenplatz.media.images import render_photo_sizes
from tests.bad_input.real_values import collect_real_values
from tests.factories.accounts import PASSWORD, create_auth_headers
from tests.factories.media import build_jpeg
from tests.support.rollback import open_rollback_resources


@pytest.fixture(scope="module")
async def demo(process_resources):
    async with open_rollback_resources(process_resources) as (connection, resources):
        async with resources.session_factory.begin() as session:
            context = SeedContext(session, resources)
            small_photo = render_photo_sizes(build_jpeg())
            with patch("dev.seed.photos.render_source_file", return_value=small_photo):
                await seed_demo_data(context)
            user = context.users["pro"]
            user.role = Role.MODERATOR
            user.password_hash = await hash_password(resources.settings, PASSWORD)
            real_values = await collect_real_values(session, user=user)
        yield SimpleNamespace(
            connection=connection, resources=resources, user=user, real_values=real_values
        )


@pytest.fixture
def resources(demo):
    return demo.resources


@pytest.fixture
async def send_request(demo, client):
    """Send a `Request` and roll its changes back. A 500 raises the server's exception."""
    async with open_transaction(demo.resources) as session:
        client.headers.update(await create_auth_headers(session, demo.user))

    async def send_request(request):
        savepoint = await demo.connection.begin_nested()
        try:
            return await request.send(client)
        finally:
            await savepoint.rollback()

    return send_request
