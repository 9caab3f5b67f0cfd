import pytest

from sonnenplatz.accounts.tiers import Tier
from tests.breeding.helpers import (
    list_offspring,
    post_clutch,
    post_hatchlings,
    post_mating,
    put_hatch,
)
from tests.factories.animals import create_animals
from tests.support.rows import update_row


@pytest.mark.parametrize("tier", [Tier.FREE, Tier.PLUS])
async def test_new_mating_needs_pro(client, session, user, mating, tier):
    await update_row(session, user, tier=tier)

    assert (await post_mating(client, mating.female)).json()["code"] == "breeding_requires_pro"


@pytest.mark.parametrize("tier", [Tier.FREE, Tier.PLUS])
async def test_new_clutch_needs_pro(client, session, user, mating, tier):
    await update_row(session, user, tier=tier)

    assert (await post_clutch(client, mating)).json()["code"] == "breeding_requires_pro"


async def test_clutch_stays_readable_after_a_downgrade(client, session, user, clutch):
    await update_row(session, user, tier=Tier.FREE)

    assert (await client.get(f"/clutches/{clutch.id}")).status_code == 200


async def test_clutch_can_be_finished_within_the_quota(client, session, user, clutch):
    await update_row(session, user, tier=Tier.FREE)
    # With both parents, 4 of the 20 slots stay free.
    await create_animals(session, owner=user, count=14)

    await put_hatch(client, clutch, hatchedCount=4)
    await post_hatchlings(client, clutch)

    assert len(await list_offspring(session)) == 4


async def test_no_profile_is_created_above_the_quota(client, session, user, hatched_clutch):
    await update_row(session, user, tier=Tier.FREE)
    await create_animals(session, owner=user, count=15)

    response = await post_hatchlings(client, hatched_clutch)

    assert response.json()["code"] == "animal_limit_reached"
    assert await list_offspring(session) == []
