from uuid import UUID

from sqlalchemy import delete, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.models import Block
from sonnenplatz.blocks.schemas import BlockedUser
from sonnenplatz.errors import InvalidValueError, NotFoundError
from sonnenplatz.pagination import Page, PageRequest, fetch_page


async def block_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Hide the two users from each other. A repeated block changes nothing."""
    if blocker_id == blocked_id:
        raise InvalidValueError("userId is the caller's own id", field="userId")
    if await session.get(User, blocked_id) is None:
        raise NotFoundError(f"User {blocked_id} does not exist")
    await session.execute(
        insert(Block).values(blocker_id=blocker_id, blocked_id=blocked_id).on_conflict_do_nothing()
    )


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Delete the block of `blocker_id`, if any. A block in the other direction stays."""
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )


async def find_blocker_ids(
    session: AsyncSession, *, user_id: UUID, other_user_id: UUID
) -> set[UUID]:
    """Return those of the two users who block the other one."""
    pairs = [(user_id, other_user_id), (other_user_id, user_id)]
    is_between_users = tuple_(Block.blocker_id, Block.blocked_id).in_(pairs)
    return set(await session.scalars(select(Block.blocker_id).where(is_between_users)))


async def fetch_blocked_users_page(
    session: AsyncSession, *, blocker_id: UUID, page: PageRequest
) -> Page[BlockedUser]:
    statement = (
        select(Block)
        .where(Block.blocker_id == blocker_id)
        .options(joinedload(Block.blocked_user, innerjoin=True))
    )
    blocks, next_cursor = await fetch_page(
        session, statement, timestamp_column=Block.created_at, id_column=Block.id, page=page
    )
    items = [
        BlockedUser(
            user=UserSummary.model_validate(block.blocked_user), blocked_at=block.created_at
        )
        for block in blocks
    ]
    return Page[BlockedUser](items=items, next_cursor=next_cursor)
