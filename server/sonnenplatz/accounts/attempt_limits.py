"""The rate limits that the API and the web pages share."""

from fastapi import Request

from sonnenplatz.rate_limits import check_rate_limit, get_client_address
from sonnenplatz.resources import Resources


async def check_login_limits(resources: Resources, request: Request, *, email: str) -> None:
    address = get_client_address(request)
    await check_rate_limit(resources, action="login", rate="30/minute", key=address)
    await check_rate_limit(resources, action="login", rate="10/5 minutes", key=email)


async def check_password_reset_limits(
    resources: Resources, request: Request, *, email: str
) -> None:
    address = get_client_address(request)
    await check_rate_limit(resources, action="password_reset", rate="20/hour", key=address)
    await check_rate_limit(resources, action="password_reset", rate="5/hour", key=email)
