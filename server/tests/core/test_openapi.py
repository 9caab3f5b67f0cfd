import json
from collections import Counter

import pytest
from typer.testing import CliRunner

from sonnenplatz import openapi
from sonnenplatz.cli import cli


@pytest.fixture(scope="module")
def document():
    return openapi.build_openapi_document()


def test_operation_id_is_the_route_function_name(document):
    assert document["paths"]["/account"]["get"]["operationId"] == "get_account"


def test_operation_ids_are_unique(document):
    id_counts = Counter(
        operation["operationId"]
        for path in document["paths"].values()
        for operation in path.values()
    )

    assert [operation_id for operation_id, count in id_counts.items() if count > 1] == []


def test_error_codes_are_collected_from_the_domains(document):
    assert {"not_found", "email_taken"} <= set(
        document["components"]["schemas"]["ErrorCode"]["enum"]
    )


def test_default_validation_error_schema_is_not_published(document):
    assert "HTTPValidationError" not in document["components"]["schemas"]


def test_response_field_with_a_default_is_required(document):
    assert document["components"]["schemas"]["Health"]["required"] == ["status"]


def test_server_event_is_published_under_its_name(document):
    events = document["components"]["schemas"]["ServerEvents"]["properties"]

    assert events["notification:new"] == {"$ref": "#/components/schemas/NotificationNewEvent"}


def test_export_needs_no_settings(document, tmp_path):
    output_file = tmp_path / "openapi.json"

    CliRunner().invoke(cli, ["export-openapi", str(output_file)], env={"DATABASE_URL": None})

    assert json.loads(output_file.read_bytes()) == document
