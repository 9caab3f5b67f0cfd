from sonnenplatz.blocks.models import Block


async def create_block(session, *, blocker, blocked):
    session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    await session.flush()
