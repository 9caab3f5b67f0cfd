"""Compares the API with a model of the rules, over random sequences of a seller's actions."""

import asyncio
from collections import Counter
from datetime import timedelta

import pytest
from hypothesis import settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    invariant,
    rule,
    run_state_machine_as_test,
)

from sonnenplatz.accounts.tiers import TIER_LIMITS, Tier
from sonnenplatz.billing.models import SubscriptionSource
from sonnenplatz.billing.service import replace_subscription
from sonnenplatz.clock import get_current_time
from sonnenplatz.database import open_transaction
from tests.factories.accounts import create_auth_headers, create_user
from tests.factories.listings import create_listing
from tests.support.responses import fetch_json

LISTING_COUNT = 5
LIMITS_BY_TIER = {Tier.FREE: 1, Tier.PLUS: 3, Tier.PRO: None}
BOOSTS_BY_TIER = {Tier.FREE: 0, Tier.PLUS: 1, Tier.PRO: 2}
PAUSED_STATES = ("manual", "vacation", "quota")

indexes = st.integers(0, LISTING_COUNT - 1)


class ListingStateMachine(RuleBasedStateMachine):
    """The state of a listing is its status or, while it is paused, its pause reason."""

    def __init__(self, resources, client, event_loop):
        super().__init__()
        self.resources = resources
        self.client = client
        self.event_loop = event_loop
        self.is_on_vacation = False
        self.ids_newest_first = []
        self.boosted_ids = set()
        self.run_coroutine(self.create_seller_with_drafts())
        self.states = dict.fromkeys(self.listing_ids, "draft")

    async def create_seller_with_drafts(self):
        async with open_transaction(self.resources) as session:
            self.seller = await create_user(session)
            self.client.headers.update(await create_auth_headers(session, self.seller))
            self.listing_ids = [
                str((await create_listing(session, seller=self.seller, status="draft")).id)
                for _ in range(LISTING_COUNT)
            ]

    async def subscribe_seller(self, tier):
        async with open_transaction(self.resources) as session:
            await replace_subscription(
                session,
                user_id=self.seller.id,
                source=SubscriptionSource.STORE,
                tier=tier,
                expires_at=get_current_time() + timedelta(days=30),
            )

    def run_coroutine(self, coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, self.event_loop).result()

    def has_free_slot(self, *counted_states):
        counts = Counter(self.states.values())
        return self.limit is None or sum(counts[state] for state in counted_states) < self.limit

    def count_boosts_left(self):
        return max(0, self.boost_allowance - len(self.boosted_ids))

    def apply_action(self, index, action, *, is_allowed, new_state):
        listing_id = self.listing_ids[index]
        request = self.client.post(f"/listings/{listing_id}/{action}", json={"buyerId": None})
        is_accepted = is_allowed or self.states[listing_id] == new_state
        assert self.run_coroutine(request).status_code == (200 if is_accepted else 409)
        if is_accepted:
            self.states[listing_id] = new_state

    def apply_limit(self):
        active_ids = [
            listing_id
            for listing_id in self.ids_newest_first
            if self.states[listing_id] == "active"
        ]
        if self.limit is not None:
            self.states |= dict.fromkeys(active_ids[self.limit :], "quota")

    def get_state(self, index):
        return self.states[self.listing_ids[index]]

    @initialize(tier=st.sampled_from(Tier), published_count=indexes)
    def publish_first_listings(self, tier, published_count):
        self.change_tier(tier)
        for index in range(published_count):
            self.publish_listing(index)

    @rule(index=indexes)
    def publish_listing(self, index):
        is_allowed = (
            self.get_state(index) == "draft"
            and not self.is_on_vacation
            and self.has_free_slot("active", *PAUSED_STATES)
        )
        self.apply_action(index, "publish", is_allowed=is_allowed, new_state="active")
        if is_allowed:
            self.ids_newest_first.insert(0, self.listing_ids[index])

    @rule(index=indexes)
    def pause_listing(self, index):
        is_allowed = self.get_state(index) in ("active", *PAUSED_STATES)
        self.apply_action(index, "pause", is_allowed=is_allowed, new_state="manual")

    @rule(index=indexes)
    def resume_listing(self, index):
        is_allowed = (
            self.get_state(index) in PAUSED_STATES
            and not self.is_on_vacation
            and self.has_free_slot("active")
        )
        self.apply_action(index, "resume", is_allowed=is_allowed, new_state="active")

    @rule(index=indexes)
    def sell_listing(self, index):
        is_allowed = self.get_state(index) in ("active", *PAUSED_STATES)
        self.apply_action(index, "sell", is_allowed=is_allowed, new_state="sold")

    @rule(index=indexes)
    def boost_listing(self, index):
        listing_id = self.listing_ids[index]
        is_allowed = (
            self.get_state(index) == "active"
            and listing_id not in self.boosted_ids
            and self.count_boosts_left() > 0
        )

        response = self.run_coroutine(self.client.post(f"/listings/{listing_id}/boost"))

        assert response.status_code == (200 if is_allowed else 409)
        if is_allowed:
            self.boosted_ids.add(listing_id)

    @rule(tier=st.sampled_from(Tier))
    def change_tier(self, tier):
        self.run_coroutine(self.subscribe_seller(tier))
        self.limit = LIMITS_BY_TIER[tier]
        self.boost_allowance = BOOSTS_BY_TIER[tier]
        self.apply_limit()

    @rule(enabled=st.booleans())
    def set_vacation(self, enabled):
        request = self.client.put("/account/vacation", json={"enabled": enabled})
        self.run_coroutine(request).raise_for_status()
        self.is_on_vacation = enabled
        transitions = {"active": "vacation"} if enabled else {"vacation": "active"}
        self.states = {
            listing_id: transitions.get(state, state) for listing_id, state in self.states.items()
        }
        self.apply_limit()

    @invariant()
    def check_stored_states(self):
        listings = self.run_coroutine(fetch_json(self.client, "/account/listings"))["items"]
        assert self.states == {
            listing["id"]: listing["ownerDetails"]["pauseReason"] or listing["status"]
            for listing in listings
        }
        assert {listing["id"] for listing in listings if listing["isFeatured"]} == {
            listing_id for listing_id in self.boosted_ids if self.states[listing_id] == "active"
        }

    @invariant()
    def check_boosts_left(self):
        summary = self.run_coroutine(fetch_json(self.client, "/account/listings/summary"))
        assert summary["boostsLeft"] == self.count_boosts_left()


@pytest.fixture
def small_limits(monkeypatch):
    for tier, limit in LIMITS_BY_TIER.items():
        monkeypatch.setattr(TIER_LIMITS[tier], "listings", limit)
        monkeypatch.setattr(TIER_LIMITS[tier], "boosts_per_month", BOOSTS_BY_TIER[tier])


@pytest.mark.usefixtures("small_limits")
async def test_every_sequence_of_actions_follows_the_quota_vacation_and_boost_rules(
    resources, client, time_machine
):
    # The model has no change of month, which would reset the boosts.
    time_machine.move_to("2027-01-15T12:00Z")
    event_loop = asyncio.get_running_loop()

    # Hypothesis runs rules synchronously, so it needs a thread beside the event loop.
    await asyncio.to_thread(
        run_state_machine_as_test,
        lambda: ListingStateMachine(resources, client, event_loop),
        settings=settings(max_examples=15, stateful_step_count=20, deadline=None, derandomize=True),
    )
