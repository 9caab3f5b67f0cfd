import logging

import pytest

from sonnenplatz.logs import SocketAccessFilter
from tests.factories.accounts import create_tokens
from tests.realtime.helpers import run_api
from tests.support.socket_clients import open_socket


@pytest.mark.real_commits
async def test_filter_drops_the_address_of_a_socket(session, settings, user, caplog):
    tokens = await create_tokens(session, user)
    await session.commit()
    caplog.set_level(logging.INFO, "uvicorn.error")

    async with run_api(settings) as api, open_socket(api.url, tokens.access_token):
        [record] = [record for record in caplog.records if "127.0.0.1" in record.getMessage()]

    assert not SocketAccessFilter().filter(record)
