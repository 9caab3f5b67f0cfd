from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, exists, or_, select
from sqlalchemy.orm import aliased, joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import build_visible_user_condition
from sonnenplatz.community.models import Post


def build_readable_condition(post: type[Post], *, viewer_id: UUID) -> ColumnElement[bool]:
    """Match the posts whose content `viewer_id` may read. `post` is `Post` or an alias of it."""
    return and_(
        post.deleted_at.is_(None),
        post.removed_at.is_(None),
        build_visible_user_condition(post.author_id, viewer_id=viewer_id),
    )


def select_posts() -> Select[Post]:
    return select(Post).options(
        joinedload(Post.author, innerjoin=True), joinedload(Post.channel, innerjoin=True)
    )


def select_readable_posts(*, viewer_id: UUID) -> Select[Post]:
    return select_posts().where(build_readable_condition(Post, viewer_id=viewer_id))


def select_visible_posts(*, viewer_id: UUID) -> Select[Post]:
    """Select the readable posts, and the deleted or removed ones that have a readable reply."""
    reply = aliased(Post, name="reply")
    is_deleted_or_removed = or_(
        Post.deleted_at.is_not(None),
        Post.removed_at.is_not(None),
        Post.author.has(User.deleted_at.is_not(None)),
    )
    has_readable_reply = exists().where(
        reply.parent_id == Post.id, build_readable_condition(reply, viewer_id=viewer_id)
    )
    is_visible = or_(
        build_readable_condition(Post, viewer_id=viewer_id),
        and_(is_deleted_or_removed, has_readable_reply.correlate(Post)),
    )
    # The subquery runs once per row. For the bare OR, PostgreSQL would hash all of `users`.
    return select_posts().where(select(is_visible).correlate(Post).scalar_subquery())
