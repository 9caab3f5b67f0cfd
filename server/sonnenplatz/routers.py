from sonnenplatz.health import router as health_router

ROUTERS = [
    health_router,
]
