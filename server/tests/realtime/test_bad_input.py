from uuid import uuid4

import pytest
from hypothesis import strategies as st

from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.realtime.server import client_events_by_name
from tests.bad_input.generation import EDGE_VALUES_BY_TYPE, EXAMPLE_COUNT, generate_examples
from tests.factories.accounts import create_user
from tests.factories.chat import create_conversation
from tests.factories.listings import create_listing

pytestmark = pytest.mark.real_commits

import_domain_modules("events")

# Socket.IO discards a packet with an integer of more than 100 digits before any handler runs.
edge_values = st.sampled_from([*EDGE_VALUES_BY_TYPE["string"], -1, 2**31 - 1, 2**31, 10**99])
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
field_values = edge_values | json_values | st.uuids().map(str)


@pytest.fixture
async def conversation(session, user):
    listing = await create_listing(session, seller=user)
    conversation = await create_conversation(
        session, listing=listing, buyer=await create_user(session)
    )
    await session.commit()
    return conversation


@pytest.mark.parametrize("event_name", sorted(client_events_by_name))
async def test_no_payload_causes_a_server_error(user_socket, conversation, event_name):
    fields = client_events_by_name[event_name].payload_class.model_fields.values()
    changes = st.dictionaries(
        st.sampled_from([field.alias for field in fields]), field_values, max_size=2
    )
    valid_payload = {"conversationId": str(conversation.id), "text": "Hallo", "sequence": 1}
    payloads = changes.map(lambda change: valid_payload | {"clientId": str(uuid4())} | change)

    for payload in generate_examples(payloads, 30 * EXAMPLE_COUNT) + generate_examples(json_values):
        acknowledgement = await user_socket.call(event_name, payload)

        assert acknowledgement.get("status", 200) < 500, ascii(payload)


async def test_every_invalid_token_is_refused_with_401(connect_socket):
    for token in [*EDGE_VALUES_BY_TYPE["string"], *generate_examples(json_values)]:
        socket = await connect_socket(token)

        assert socket.refusals[0]["data"]["status"] == 401, ascii(token)
