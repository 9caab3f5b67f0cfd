import asyncio

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import ForbiddenError
from sonnenplatz.openapi import build_openapi_document
from sonnenplatz.realtime.server import EventContext, client_events_by_name, register_event
from sonnenplatz.resources import MAX_SOCKET_MESSAGE_BYTES
from sonnenplatz.schemas import ApiModel, LongText

pytestmark = pytest.mark.real_commits

ERRORS_BY_TEXT = {"refuse": ForbiddenError("Refused"), "crash": RuntimeError("secret detail")}


class BioText(ApiModel):
    bio_text: LongText = ""


async def append_to_bio(context: EventContext, payload: BioText) -> BioText:
    context.user.bio += payload.bio_text
    await context.session.flush()
    if payload.bio_text in ERRORS_BY_TEXT:
        raise ERRORS_BY_TEXT[payload.bio_text]
    return BioText(bio_text=context.user.bio)


@pytest.fixture(autouse=True)
def bio_event():
    register_event("bio:append")(append_to_bio)
    yield
    del client_events_by_name["bio:append"]


async def test_result_is_the_acknowledgement(user_socket):
    acknowledgement = await user_socket.call("bio:append", {"bioText": "Hallo"})

    assert acknowledgement == {"data": {"bioText": "Hallo"}}


async def test_changes_are_committed_before_the_acknowledgement(user_socket, session, user):
    await user_socket.call("bio:append", {"bioText": "Hallo"})

    await session.refresh(user)
    assert user.bio == "Hallo"


async def test_api_error_is_acknowledged_with_its_code(user_socket):
    acknowledgement = await user_socket.call("bio:append", {"bioText": "refuse"})

    assert (acknowledgement["error"], acknowledgement["status"]) == ("forbidden", 403)


async def test_failed_event_is_rolled_back(user_socket, session, user):
    await user_socket.call("bio:append", {"bioText": "refuse"})

    await session.refresh(user)
    assert user.bio == ""


async def test_unexpected_error_is_acknowledged_without_its_details(user_socket):
    acknowledgement = await user_socket.call("bio:append", {"bioText": "crash"})

    assert (acknowledgement["status"], acknowledgement["message"]) == (500, "Internal server error")


async def test_invalid_field_is_named(user_socket):
    acknowledgement = await user_socket.call("bio:append", {"bioText": "x" * 5001})

    assert acknowledgement["fields"] == {"bioText": "too_long"}


@pytest.mark.parametrize("payload", [None, ("two", "arguments")])
async def test_payload_that_is_not_an_object_is_refused(user_socket, payload):
    acknowledgement = await user_socket.call("bio:append", payload)

    assert acknowledgement["error"] == "validation_failed"


async def test_unknown_event_is_refused(user_socket):
    acknowledgement = await user_socket.call("bio:unknown", {})

    assert acknowledgement["error"] == "not_found"


async def test_burst_is_handled_in_order(user_socket):
    texts = [f"{index}," for index in range(50)]

    acknowledgements = await asyncio.gather(
        *(user_socket.call("bio:append", {"bioText": text}) for text in texts)
    )

    assert acknowledgements[-1]["data"]["bioText"] == "".join(texts)


async def test_longest_valid_text_fits_into_a_message(user_socket):
    text = "🦎" * 5000

    assert await user_socket.call("bio:append", {"bioText": text}) == {"data": {"bioText": text}}


async def test_oversized_message_closes_the_socket(user_socket):
    await user_socket.emit("bio:append", {"bioText": "x" * MAX_SOCKET_MESSAGE_BYTES})

    assert await user_socket.wait_until_disconnected()


def test_registered_event_is_published_in_the_openapi_document():
    schemas = build_openapi_document()["components"]["schemas"]

    assert schemas["ClientEvents"]["properties"]["bio:append"]["$ref"].endswith("BioAppendExchange")
    assert schemas["BioAppendExchange"]["properties"]["payload"]["$ref"].endswith("BioText")


def test_payload_field_with_a_default_is_published_as_optional():
    assert "required" not in build_openapi_document()["components"]["schemas"]["BioText"]


async def test_event_of_a_suspended_user_is_refused(user_socket, session, user):
    user.suspended_at = get_current_time()
    await session.commit()

    acknowledgement = await user_socket.call("bio:append", {"bioText": "Hallo"})

    assert acknowledgement["error"] == "unauthorized"
