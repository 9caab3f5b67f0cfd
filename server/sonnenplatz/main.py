import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import partial

import socketio
from fastapi import FastAPI

from sonnenplatz.allocator import pin_mmap_threshold
from sonnenplatz.body_limits import BodyLimitMiddleware
from sonnenplatz.config import Settings
from sonnenplatz.discovery import import_domain_modules
from sonnenplatz.error_handlers import register_error_handlers
from sonnenplatz.realtime.gateway import SocketGateway
from sonnenplatz.resources import close_resources, create_resources
from sonnenplatz.routers import ROUTERS
from sonnenplatz.web.rendering import static_files

# At the default of 700, the objects of unfinished requests are promoted and cause full collections.
YOUNG_OBJECT_THRESHOLD = 20_000


def create_app(settings: Settings) -> FastAPI:
    import_domain_modules("models")
    # The API is documented by the exported openapi.json, not by the running server.
    app = FastAPI(openapi_url=None, lifespan=run_lifespan)
    app.state.resources = create_resources(settings)
    app.state.socket_gateway = SocketGateway(app.state.resources)
    app.add_middleware(BodyLimitMiddleware)
    # It answers /socket.io/. Under a mount, each open socket would hold the router's stack frames.
    app.add_middleware(partial(socketio.ASGIApp, app.state.resources.socket_server))
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    app.mount("/static", static_files)
    return app


def create_app_from_environment() -> FastAPI:
    return create_app(Settings())


@asynccontextmanager
async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
    pin_mmap_threshold()
    # A garbage collection would block the event loop for 100 ms to visit the imported modules.
    gc.collect()
    gc.freeze()
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
    revocation_checks = asyncio.create_task(app.state.socket_gateway.run_revocation_checks())
    yield
    revocation_checks.cancel()
    await close_resources(app.state.resources)
