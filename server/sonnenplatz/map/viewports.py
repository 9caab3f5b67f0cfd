"""Returns a viewport's cells. A wide viewport takes them from a sum that viewers share."""

from uuid import UUID

from cachetools import TTLCache
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.blocks.visibility import VIEWER_ID, select_blocked_user_ids
from sonnenplatz.map.cells import Cell
from sonnenplatz.map.locations import fetch_cells
from sonnenplatz.map.schemas import MapBounds, MapFilter

# Up to this zoom, a phone's viewport holds thousands of postcode centers.
MAX_WIDE_ZOOM = 8
# A smaller market is summed quickly, and one listing more or less shows in its markers.
MIN_CACHED_LISTING_COUNT = 10_000
CACHE_SECONDS = 10
MAX_CACHED_CELL_COUNT = 5000

BLOCKED_USER_IDS = select_blocked_user_ids(viewer_id=VIEWER_ID)

world_cells_cache: TTLCache[object, list[Cell]] = TTLCache(
    maxsize=MAX_CACHED_CELL_COUNT, ttl=CACHE_SECONDS, getsizeof=len
)


async def fetch_viewport_cells(
    session: AsyncSession, *, viewer_id: UUID, map_filter: MapFilter, zoom: float
) -> list[Cell]:
    if zoom > MAX_WIDE_ZOOM:
        return await fetch_cells(session, viewer_id=viewer_id, map_filter=map_filter, zoom=zoom)

    blocked_user_ids = await session.scalars(BLOCKED_USER_IDS, {"viewer_id": viewer_id})
    cache_key = (zoom, frozenset(map_filter.layers), frozenset(blocked_user_ids))
    cells = world_cells_cache.get(cache_key)
    if cells is None:
        world = MapFilter(
            min_lat=-90, max_lat=90, min_lng=-180, max_lng=180, layers=map_filter.layers
        )
        cells = await fetch_cells(session, viewer_id=viewer_id, map_filter=world, zoom=zoom)
        if sum(cell.listing_count for cell in cells) >= MIN_CACHED_LISTING_COUNT:
            world_cells_cache[cache_key] = cells
    return [cell for cell in cells if _has_overlap(cell, map_filter)]


def _has_overlap(cell: Cell, bounds: MapBounds) -> bool:
    return (
        cell.min_lat <= bounds.max_lat
        and cell.max_lat >= bounds.min_lat
        and cell.min_lng <= bounds.max_lng
        and cell.max_lng >= bounds.min_lng
    )
