from collections.abc import Sequence
from importlib.metadata import version
from typing import Any

from fastapi import FastAPI
from pydantic import BaseModel
from pydantic.json_schema import JsonSchemaMode, models_json_schema

from sonnenplatz.errors import ApiError, ErrorResponse
from sonnenplatz.realtime.schemas import build_socket_models
from sonnenplatz.realtime.server import client_events_by_name
from sonnenplatz.routers import ROUTERS


def build_openapi_document() -> dict[str, Any]:
    app = FastAPI(
        title="Sonnenplatz",
        version=version("sonnenplatz"),
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
    )
    for router in ROUTERS:
        app.include_router(router)
    document = app.openapi()
    schemas = build_socket_schemas() | document["components"]["schemas"]
    schemas["ErrorCode"]["enum"] = sorted(ApiError.classes_by_code)
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def build_socket_schemas() -> dict[str, Any]:
    schemas = build_model_schemas(build_socket_models(), "serialization")
    # The app may omit a payload field that has a default.
    payload_classes = [event.payload_class for event in client_events_by_name.values()]
    return schemas | build_model_schemas(payload_classes, "validation")


def build_model_schemas(models: Sequence[type[BaseModel]], mode: JsonSchemaMode) -> dict[str, Any]:
    _, schema = models_json_schema(
        [(model, mode) for model in models], ref_template="#/components/schemas/{model}"
    )
    return dict(schema.get("$defs", {}))
