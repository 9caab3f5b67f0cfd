import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor

# All documents share ReportLab's font objects, which are not thread-safe.
render_executor = ThreadPoolExecutor(max_workers=1)


async def render_in_thread(draw_document: Callable[[], bytes]) -> bytes:
    return await asyncio.wrap_future(render_executor.submit(draw_document))
