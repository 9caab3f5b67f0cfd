from collections.abc import Collection
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ARRAY, Select, Uuid, and_, any_, bindparam, delete, or_, select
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


class BlockPair(NamedTuple):
    blocker_id: UUID
    blocked_id: UUID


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


async def find_block_pairs(
    session: AsyncSession, *, user_id: UUID, other_user_ids: Collection[UUID]
) -> set[BlockPair]:
    """Return the blocks between `user_id` and `other_user_ids`, in both directions."""
    parameters = {"user_id": user_id, "other_user_ids": list(other_user_ids)}
    return {BlockPair(*row) for row in await session.execute(select_block_pairs(), parameters)}


@cache
def select_block_pairs() -> Select[UUID, UUID]:
    user_id = bindparam("user_id", type_=Uuid)
    any_other_id = any_(bindparam("other_user_ids", type_=ARRAY(Uuid)))
    return select(Block.blocker_id, Block.blocked_id).where(
        or_(
            and_(Block.blocker_id == user_id, Block.blocked_id == any_other_id),
            and_(Block.blocked_id == user_id, Block.blocker_id == any_other_id),
        )
    )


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
