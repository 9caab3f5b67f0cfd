import asyncio

import pytest
from typer.testing import CliRunner

from sonnenplatz.cli import cli

pytestmark = pytest.mark.real_commits


@pytest.fixture
async def run_grant(session, settings, monkeypatch):
    monkeypatch.setattr("sonnenplatz.cli.load_settings", lambda: settings)

    async def run_grant(email, tier, until="2099-06-30"):
        await session.commit()
        arguments = ["grant-tier", email, tier, "--until", until]
        # The command starts its own event loop.
        return await asyncio.to_thread(CliRunner().invoke, cli, arguments)

    return run_grant


async def test_grant_is_valid_through_the_given_day(run_grant, client, user, auth_headers):
    await run_grant(user.email.upper(), "pro", until="2099-06-30")

    response = await client.get("/billing/entitlement", headers=auth_headers)

    assert response.json() == {"tier": "pro", "source": "operator", "validUntil": "2099-06-30"}


async def test_free_tier_withdraws_a_grant(run_grant, user):
    await run_grant(user.email, "pro")

    result = await run_grant(user.email, "free")

    assert result.output == f"{user.email} has the tier free.\n"


async def test_unknown_email_is_refused(run_grant):
    result = await run_grant("nobody@example.com", "pro")

    assert "No account has the email" in result.stderr


async def test_past_date_is_refused(run_grant, user):
    result = await run_grant(user.email, "pro", until="2020-01-01")

    assert "until 2020-01-01 is not between" in result.stderr
