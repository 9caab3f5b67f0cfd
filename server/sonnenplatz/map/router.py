from typing import Annotated

from fastapi import APIRouter, Query

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.database import SessionDependency
from sonnenplatz.map.clustering import cluster_cells, limit_zoom
from sonnenplatz.map.pins import fetch_pin_page
from sonnenplatz.map.schemas import ClusterRequest, MapCluster, MapPin, PinRequest
from sonnenplatz.map.viewports import fetch_viewport_cells
from sonnenplatz.pagination import Page

router = APIRouter(prefix="/map", tags=["map"])


@router.get("/clusters")
async def list_map_clusters(
    session: SessionDependency, user: CurrentUser, request: Annotated[ClusterRequest, Query()]
) -> list[MapCluster]:
    """Return the markers of a viewport. A `zoom` that is too high for its size is lowered."""
    zoom = limit_zoom(request.zoom, viewport=request)
    cells = await fetch_viewport_cells(session, viewer_id=user.id, map_filter=request, zoom=zoom)
    return cluster_cells(cells, zoom=zoom)


@router.get("/pins")
async def list_map_pins(
    session: SessionDependency, user: CurrentUser, request: Annotated[PinRequest, Query()]
) -> Page[MapPin]:
    """Return the expos, then the breeders, then the listings inside the bounds."""
    return await fetch_pin_page(session, viewer=user, request=request)
