"""Index the users that periodic tasks look for."""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_index("ix_users_paying", "users", ["id", "tier"], postgresql_where="tier <> 'free'")
    op.create_index(
        "ix_users_deleted_at", "users", ["deleted_at"], postgresql_where="deleted_at IS NOT NULL"
    )
