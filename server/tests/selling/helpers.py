from sqlalchemy import select

from sonnenplatz.blocks.models import Block
from sonnenplatz.notifications.models import Notification


async def list_payloads(session, user):
    statement = select(Notification.payload).where(Notification.user_id == user.id)
    return list(await session.scalars(statement))


async def create_block(session, *, blocker, blocked):
    session.add(Block(blocker_id=blocker.id, blocked_id=blocked.id))
    await session.flush()
