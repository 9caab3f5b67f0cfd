from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    Uuid,
    and_,
    bindparam,
    case,
    or_,
    select,
)
from sqlalchemy.orm import aliased

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.models import Block

ViewerId = UUID | SQLColumnExpression[UUID]

# The alias keeps the condition valid in a statement that selects from `users` itself.
VisibleUser = aliased(User, name="visible_user")

# The viewer of a cached statement, which is executed with `{"viewer_id": …}`.
VIEWER_ID = bindparam("viewer_id", type_=Uuid[UUID]())


def select_blocked_user_ids(*, viewer_id: ViewerId) -> Select[UUID]:
    """Select the users who have a block with the viewer, either way."""
    return select(
        case((Block.blocker_id == viewer_id, Block.blocked_id), else_=Block.blocker_id)
    ).where(or_(Block.blocker_id == viewer_id, Block.blocked_id == viewer_id))


def build_visible_user_condition(
    user_id: SQLColumnExpression[UUID], *, viewer_id: ViewerId
) -> ColumnElement[bool]:
    """Match a user who is not suspended or deleted and has no block with the viewer, either way."""
    # A scalar subquery is one index lookup per row. For EXISTS, PostgreSQL may read all of `users`.
    return (
        select(build_visible_account_condition(VisibleUser, viewer_id=viewer_id))
        .where(VisibleUser.id == user_id)
        .correlate_except(VisibleUser)
        .scalar_subquery()
    )


def build_visible_account_condition(
    user: type[User], *, viewer_id: ViewerId
) -> ColumnElement[bool]:
    """Match a visible `user` in a statement that selects from it: `User` or an alias of it."""
    blocked_user_ids = select_blocked_user_ids(viewer_id=viewer_id)
    return and_(
        user.suspended_at.is_(None),
        user.deleted_at.is_(None),
        # PostgreSQL hashes a NOT IN subquery once; NOT EXISTS would probe `blocks` for every row.
        user.id.not_in(blocked_user_ids.correlate_except(Block)),
    )
