"""The API's operations and the HTML pages, as one OpenAPI document."""

from copy import copy

import schemathesis
from fastapi.openapi.utils import get_openapi

from sonnenplatz.openapi import build_openapi_document
from sonnenplatz.routers import ROUTERS
from tests.bad_input.generation import EDGE_VALUES_BY_TYPE


def build_document():
    routes = [route for router in ROUTERS for route in router.routes]
    page_routes = [copy(route) for route in routes if not route.include_in_schema]
    for route in page_routes:
        route.include_in_schema = True
    pages = get_openapi(title="Pages", version="1", routes=page_routes)
    document = build_openapi_document()
    document["paths"] |= pages["paths"]
    document["components"]["schemas"] |= pages["components"]["schemas"]
    return document


DOCUMENT = build_document()
OPERATIONS_BY_LABEL = {
    result.ok().label: result.ok()
    for result in schemathesis.openapi.from_dict(DOCUMENT).get_all_operations()
}


def list_alternatives(schema):
    """Resolve the references and unions of `schema`."""
    if "$ref" in schema:
        return list_alternatives(DOCUMENT["components"]["schemas"][schema["$ref"].split("/")[-1]])
    if members := schema.get("anyOf") or schema.get("oneOf"):
        return [alternative for member in members for alternative in list_alternatives(member)]
    return [schema]


def get_field_schemas(operation):
    """Return the schema of each parameter and body property, keyed by location and name."""
    definition = DOCUMENT["paths"][operation.path][operation.method.lower()]
    schemas = {
        (parameter["in"], parameter["name"]): parameter["schema"]
        for parameter in definition.get("parameters", [])
    }
    for content in definition.get("requestBody", {}).get("content", {}).values():
        for body in list_alternatives(content["schema"]):
            schemas |= {("body", name): schema for name, schema in body["properties"].items()}
    return schemas


def list_edge_values(schema):
    values = []
    for alternative in list_alternatives(schema):
        type_name = alternative.get("format") or alternative.get("type")
        values += alternative.get("enum") or EDGE_VALUES_BY_TYPE.get(type_name, [])
        values += [alternative[bound] for bound in ("minimum", "maximum") if bound in alternative]
        if "items" in alternative:
            values += [[], *([item] for item in list_edge_values(alternative["items"]))]
    return values
