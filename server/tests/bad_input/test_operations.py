import base64
import json
from contextlib import suppress
from random import Random
from uuid import uuid4

import pytest
from hypothesis.errors import Unsatisfiable
from schemathesis import GenerationMode

from tests.bad_input.generation import EDGE_VALUES_BY_TYPE, EXAMPLE_COUNT, SEED
from tests.bad_input.operations import OPERATIONS_BY_LABEL, get_field_schemas, list_edge_values
from tests.bad_input.requests import (
    FORM_MEDIA_TYPE,
    Request,
    encode_text,
    find_accepted_request,
    generate_requests,
    insert_real_values,
)
from tests.factories.accounts import PASSWORD

FIELD_SCHEMAS_BY_LABEL = {
    label: get_field_schemas(operation) for label, operation in OPERATIONS_BY_LABEL.items()
}
LABELS_WITH_INPUT = [label for label, fields in FIELD_SCHEMAS_BY_LABEL.items() if fields]
LABELS_WITH_QUERY_OR_BODY = [
    label
    for label, fields in FIELD_SCHEMAS_BY_LABEL.items()
    if any(location != "path" for location, _ in fields)
]
LABELS_WITH_CURSOR = [
    label for label, fields in FIELD_SCHEMAS_BY_LABEL.items() if ("query", "cursor") in fields
]
# These pages parse their forms themselves, so the OpenAPI document lacks the fields.
FORMS_BY_PATH = {
    "/report": {
        "client_id": uuid4(),
        "location": "/share/listing/" + "-" * 36,
        "reason": "child_safety",
        "details": "Bitte prüfen.",
        "name": "Lena Hoffmann",
        "good_faith": "on",
    },
    "/delete-account": {"password": PASSWORD, "confirmation": "on"},
    "/delete-account/password-reset": {},
}
ALL_EDGE_VALUES = [value for values in EDGE_VALUES_BY_TYPE.values() for value in values]


@pytest.mark.parametrize("label", OPERATIONS_BY_LABEL)
async def test_requests_within_the_schema_cause_no_server_error(demo, send_request, label):
    random = Random(SEED)

    for request in generate_requests(label, GenerationMode.POSITIVE):
        real_request = insert_real_values(request, demo.real_values, random)

        assert (await send_request(real_request)).status_code < 500


@pytest.mark.parametrize("label", LABELS_WITH_QUERY_OR_BODY)
async def test_requests_outside_the_schema_cause_no_server_error(send_request, label):
    # No value violates the schema of an unconstrained text parameter.
    with suppress(Unsatisfiable):
        for request in generate_requests(label, GenerationMode.NEGATIVE):
            assert (await send_request(request)).status_code < 500


@pytest.mark.parametrize("label", LABELS_WITH_INPUT)
async def test_edge_value_in_a_valid_request_causes_no_server_error(demo, send_request, label):
    request = await find_accepted_request(label, demo.real_values, send_request)

    for (location, name), schema in FIELD_SCHEMAS_BY_LABEL[label].items():
        for value in list_edge_values(schema):
            response = await send_request(request.replace_field(location, name, value))

            assert response.status_code < 500


@pytest.mark.parametrize("label", LABELS_WITH_CURSOR)
async def test_altered_cursor_causes_no_server_error(demo, send_request, label):
    request = await find_accepted_request(label, demo.real_values, send_request)
    page = (await send_request(request.replace_field("query", "limit", 1))).json()
    cursor = {"timestamp": "2026-06-01T00:00:00Z", "id": str(uuid4())}
    if page.get("nextCursor"):
        cursor = json.loads(base64.urlsafe_b64decode(page["nextCursor"]))
    changes = [{name: value} for name in cursor for value in ALL_EDGE_VALUES]
    Random(f"{SEED} {label}").shuffle(changes)

    for change in changes[: 5 * EXAMPLE_COUNT]:
        content = encode_text(json.dumps(cursor | change, ensure_ascii=False))
        altered_cursor = base64.urlsafe_b64encode(content)
        response = await send_request(request.replace_field("query", "cursor", altered_cursor))

        assert response.status_code < 500


@pytest.mark.parametrize("path", FORMS_BY_PATH)
async def test_edge_value_in_a_web_form_causes_no_server_error(demo, send_request, path):
    form = FORMS_BY_PATH[path] | {"email": demo.user.email}
    request = Request("POST", path, body=form, media_type=FORM_MEDIA_TYPE)
    (await send_request(request)).raise_for_status()

    for name in form:
        for value in ALL_EDGE_VALUES:
            response = await send_request(request.replace_field("body", name, value))
            assert response.status_code < 500


@pytest.mark.parametrize(
    "label",
    [
        "PATCH /listings/{listing_id}",
        "POST /animals/{animal_id}/weights",
        "PUT /moderation/channels/{channel_id}",
        "GET /share/pedigree/{token}",
    ],
)
async def test_real_values_pass_the_access_checks(demo, send_request, label):
    request = await find_accepted_request(label, demo.real_values, send_request)

    assert (await send_request(request)).is_success
