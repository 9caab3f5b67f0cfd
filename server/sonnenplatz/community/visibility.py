from sqlalchemy import ColumnElement, Select, and_, or_, select
from sqlalchemy.orm import aliased, joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.blocks.visibility import ViewerId, build_visible_user_condition
from sonnenplatz.community.models import Post


def build_readable_condition(post: type[Post], *, viewer_id: ViewerId) -> ColumnElement[bool]:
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


def select_readable_posts(*, viewer_id: ViewerId) -> Select[Post]:
    return select_posts().where(build_readable_condition(Post, viewer_id=viewer_id))


def select_visible_posts(*, viewer_id: ViewerId) -> Select[Post]:
    """Select the readable posts, and the deleted or removed ones that have a readable reply."""
    reply = aliased(Post, name="reply")
    # Scalar subqueries run once per row. For EXISTS inside OR, PostgreSQL may hash a whole table.
    is_author_deleted = select(User.deleted_at.is_not(None)).where(User.id == Post.author_id)
    is_deleted_or_removed = or_(
        Post.deleted_at.is_not(None),
        Post.removed_at.is_not(None),
        is_author_deleted.correlate(Post).scalar_subquery(),
    )
    readable_reply_id = (
        select(reply.id)
        .where(reply.parent_id == Post.id, build_readable_condition(reply, viewer_id=viewer_id))
        .limit(1)
        .correlate(Post)
        .scalar_subquery()
    )
    return select_posts().where(
        or_(
            build_readable_condition(Post, viewer_id=viewer_id),
            and_(is_deleted_or_removed, readable_reply_id.is_not(None)),
        )
    )
