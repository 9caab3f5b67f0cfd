import asyncio
from uuid import uuid4

import pytest

from sonnenplatz.errors import RateLimitedError
from sonnenplatz.rate_limits import check_rate_limit
from sonnenplatz.resources import open_resources
from tests.factories.accounts import build_register_body
from tests.settings import override_settings


async def test_refusal_says_when_to_retry(process_resources):
    resources = override_settings(process_resources, rate_limit_multiplier=1)
    key = uuid4().hex
    await check_rate_limit(resources, action="post", rate="1/minute", key=key)

    with pytest.raises(RateLimitedError) as error:
        await check_rate_limit(resources, action="post", rate="1/minute", key=key)

    assert 1 <= int(error.value.headers["Retry-After"]) <= 60


async def test_burst_larger_than_the_redis_pool_is_limited(process_resources):
    resources = override_settings(process_resources, rate_limit_multiplier=1)
    key = uuid4().hex
    checks = [
        check_rate_limit(resources, action="post", rate="5/minute", key=key) for _ in range(300)
    ]

    results = await asyncio.gather(*checks, return_exceptions=True)

    assert results.count(None) == 5


async def test_counter_is_stored_under_the_key_prefix(resources, settings):
    key = uuid4().hex

    await check_rate_limit(resources, action="post", rate="1/minute", key=key)

    assert await resources.redis.keys(f"{settings.redis_key_prefix}:*{key}*")


@pytest.mark.real_commits
async def test_redis_outage_fails_neither_the_rate_limit_nor_the_enqueue(
    app, client, settings, unused_tcp_port
):
    settings = settings.model_copy(update={"redis_url": f"redis://127.0.0.1:{unused_tcp_port}"})

    async with open_resources(settings) as resources:
        app.state.resources = resources
        response = await client.post("/auth/register", json=build_register_body())

    assert response.status_code == 201
