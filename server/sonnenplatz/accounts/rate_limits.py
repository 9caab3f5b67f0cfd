"""Rate limits per signed-in user, and those that the API and the web pages share."""

from fastapi import Request, params

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.rate_limits import check_rate_limit, get_client_address
from sonnenplatz.resources import Resources, ResourcesDependency


def limit_by_user(action: str, rate: str) -> params.Depends:
    """Build a route dependency: `dependencies=[limit_by_user("upload", "60/minute")]`."""

    async def check_user_limit(resources: ResourcesDependency, user: CurrentUser) -> None:
        await check_rate_limit(resources, action=action, rate=rate, key=str(user.id))

    return params.Depends(check_user_limit)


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
