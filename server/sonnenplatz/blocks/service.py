from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.blocks.models import Block
from sonnenplatz.blocks.schemas import BlockChangedEvent, BlockedUser
from sonnenplatz.blocks.visibility import build_visible_account_condition
from sonnenplatz.errors import InvalidValueError, NotFoundError
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.realtime.server import emit_to_user


async def block_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Hide the two users from each other. A repeated block changes nothing."""
    if blocker_id == blocked_id:
        raise InvalidValueError("userId is the caller's own id", field="userId")
    if await session.get(User, blocked_id) is None:
        raise NotFoundError(f"User {blocked_id} does not exist")
    inserted_id = await session.scalar(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id)
        .on_conflict_do_nothing()
        .returning(Block.id)
    )
    if inserted_id:
        emit_to_user(session, user_id=blocked_id, event=BlockChangedEvent())


async def unblock_user(session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID) -> None:
    """Delete the block of `blocker_id`, if any. A block in the other direction stays."""
    deleted_id = await session.scalar(
        delete(Block).filter_by(blocker_id=blocker_id, blocked_id=blocked_id).returning(Block.id)
    )
    if deleted_id:
        emit_to_user(session, user_id=blocked_id, event=BlockChangedEvent())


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


async def is_user_visible(session: AsyncSession, *, user_id: UUID | None, viewer_id: UUID) -> bool:
    is_visible = build_visible_account_condition(User, viewer_id=viewer_id)
    return bool(await session.scalar(select(is_visible).where(User.id == user_id)))
