import pytest

from sonnenplatz.accounts.models import Role
from sonnenplatz.accounts.roles import grant_role
from sonnenplatz.errors import NotFoundError
from tests.factories.accounts import create_user

pytestmark = pytest.mark.real_commits


async def test_granted_role_applies_to_an_existing_sign_in(
    client, session, settings, user, auth_headers
):
    await session.commit()

    await grant_role(settings, email=user.email.upper(), role=Role.MODERATOR)

    assert (await client.get("/account", headers=auth_headers)).json()["role"] == "moderator"


async def test_unconfirmed_address_gets_no_role(session, settings):
    user = await create_user(session, email_confirmed_at=None)
    await session.commit()

    with pytest.raises(NotFoundError):
        await grant_role(settings, email=user.email, role=Role.MODERATOR)
