from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from sonnenplatz.clock import convert_to_berlin_date, get_current_time
from sonnenplatz.database import Entity

# The privacy policy states this period.
EXPORT_LIFETIME = timedelta(days=7)
MIN_EXPORT_INTERVAL = timedelta(hours=24)


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class AccountExport(Entity):
    """A user's latest request for an archive of their data. A new request replaces the row."""

    __tablename__ = "account_exports"
    __table_args__ = (
        CheckConstraint(
            "num_nonnulls(archive_id, size_bytes, expires_at)"
            " = CASE status WHEN 'ready' THEN 3 ELSE 0 END",
            name="archive_when_ready",
        ),
        Index(None, "next_attempt_at", postgresql_where=text("status = 'pending'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), unique=True)
    client_id: Mapped[UUID]
    status: Mapped[ExportStatus] = mapped_column(default=ExportStatus.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # Holds one reference to its media row.
    archive_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    expires_at: Mapped[datetime | None] = mapped_column(index=True)

    @property
    def file_name(self) -> str:
        return f"sonnenplatz-{convert_to_berlin_date(self.created_at)}.zip"

    @property
    def renewable_at(self) -> datetime:
        return self.created_at + MIN_EXPORT_INTERVAL

    @property
    def can_renew(self) -> bool:
        if self.status == ExportStatus.READY:
            return self.renewable_at <= get_current_time()
        return self.status == ExportStatus.FAILED
