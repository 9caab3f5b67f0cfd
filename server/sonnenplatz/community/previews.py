"""Subqueries for excerpts and counts whose cost does not depend on the number of posts."""

from sqlalchemy import ColumnElement, ScalarSelect, func, select
from sqlalchemy.orm import aliased

from sonnenplatz.blocks.visibility import ViewerId
from sonnenplatz.community.models import Post
from sonnenplatz.community.schemas import PostCount
from sonnenplatz.community.visibility import build_readable_condition

EXCERPT_LENGTH = 120
MAX_POST_COUNT = 99
# Bounds the work even if the viewer may read none of the newest posts.
MAX_SCANNED_POST_COUNT = 500


def create_recent_post_alias(*conditions: ColumnElement[bool]) -> type[Post]:
    recent_posts = (
        select(Post)
        .where(*conditions)
        .order_by(Post.created_at.desc())
        .limit(MAX_SCANNED_POST_COUNT)
        .correlate_except(Post)
    )
    return aliased(Post, recent_posts.subquery())


def select_latest_excerpt(
    *conditions: ColumnElement[bool], viewer_id: ViewerId
) -> ScalarSelect[str]:
    post = create_recent_post_alias(*conditions)
    return (
        select(func.left(post.text, EXCERPT_LENGTH))
        .where(build_readable_condition(post, viewer_id=viewer_id))
        .order_by(post.created_at.desc())
        .limit(1)
        .scalar_subquery()
    )


def select_post_count(*conditions: ColumnElement[bool], viewer_id: ViewerId) -> ScalarSelect[int]:
    """Count up to `MAX_POST_COUNT + 1` readable posts, for `build_post_count`."""
    post = create_recent_post_alias(*conditions)
    counted_posts = (
        select(post.id)
        .where(build_readable_condition(post, viewer_id=viewer_id))
        .limit(MAX_POST_COUNT + 1)
    )
    return select(func.count()).select_from(counted_posts.subquery()).scalar_subquery()


def build_post_count(row_count: int) -> PostCount:
    return PostCount(value=min(row_count, MAX_POST_COUNT), is_capped=row_count > MAX_POST_COUNT)


def build_excerpt(text: str) -> str:
    """Return the start of `text` as a single line."""
    return " ".join(text[:EXCERPT_LENGTH].split())
