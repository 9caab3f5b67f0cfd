from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from sonnenplatz.body_limits import BodyLimitMiddleware
from sonnenplatz.config import Settings
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.error_handlers import register_error_handlers
from sonnenplatz.resources import close_resources, create_resources
from sonnenplatz.routers import ROUTERS
from sonnenplatz.web.rendering import static_files


def create_app(settings: Settings) -> FastAPI:
    import_domain_modules("models")
    # The API is documented by the exported openapi.json, not by the running server.
    app = FastAPI(openapi_url=None, lifespan=close_resources_on_shutdown)
    app.state.resources = create_resources(settings)
    app.add_middleware(BodyLimitMiddleware)
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app


def create_app_from_environment() -> FastAPI:
    return create_app(Settings())


@asynccontextmanager
async def close_resources_on_shutdown(app: FastAPI) -> AsyncIterator[None]:
    yield
    await close_resources(app.state.resources)
