import asyncio

TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.1


async def wait_until(predicate):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not predicate():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
