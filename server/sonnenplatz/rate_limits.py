"""Rate limits in the notation of the `limits` package, such as "10/minute" or "5/15 minutes"."""

import logging
import math
import time

import limits
from fastapi import Request, params
from redis import RedisError

from sonnenplatz.errors import RateLimitedError
from sonnenplatz.resources import Resources, ResourcesDependency

logger = logging.getLogger(__name__)


def limit_by_address(action: str, rate: str) -> params.Depends:
    """Build a dependency for a route without sign-in, keyed by the client's IP address."""

    async def check_address_limit(resources: ResourcesDependency, request: Request) -> None:
        await check_rate_limit(resources, action=action, rate=rate, key=get_client_address(request))

    return params.Depends(check_address_limit)


def get_client_address(request: Request) -> str:
    return request.client.host if request.client else "unknown"


async def check_rate_limit(resources: Resources, *, action: str, rate: str, key: str) -> None:
    """Count one `action` for `key` and raise above `rate`. A Redis outage allows the action."""
    limit = limits.parse(rate)
    limit.amount *= resources.settings.rate_limit_multiplier
    try:
        if await resources.rate_limiter.hit(limit, action, key):
            return
        window = await resources.rate_limiter.get_window_stats(limit, action, key)
    except RedisError as error:
        logger.warning("Rate limit of %s was not checked: %s", action, error)
        return
    raise RateLimitedError(
        f"{action} is limited to {limit}",
        retry_after_seconds=max(1, math.ceil(window.reset_time - time.time())),
    )
