from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, Uuid
from sqlalchemy import text as sql_text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.database import Entity


class ReportTargetType(StrEnum):
    LISTING = "listing"
    USER = "user"
    POST = "post"
    MESSAGE = "message"
    RATING = "rating"
    EVENT_ENTRY = "event_entry"
    PROOF = "proof"


class ReportReason(StrEnum):
    ANIMAL_WELFARE = "animal_welfare"
    SPECIES_PROTECTION = "species_protection"
    FRAUD = "fraud"
    HARASSMENT = "harassment"
    SPAM = "spam"
    RIGHTS_VIOLATION = "rights_violation"
    CHILD_SAFETY = "child_safety"
    OTHER = "other"


class ReportStatus(StrEnum):
    OPEN = "open"
    RESOLVED = "resolved"


class SnapshotItem(Entity):
    """A copy of one piece of content as it was when it was reported."""

    __tablename__ = "report_snapshot_items"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), index=True
    )
    # 0 is the target. The messages before a reported message count down from -1.
    position: Mapped[int] = mapped_column(default=0)
    # None for the rating of a deleted account.
    author_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    text: Mapped[str]
    # Each id holds one reference to its media row.
    photo_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    written_at: Mapped[datetime]


class Report(Entity):
    """A notice about content, from a user or, without `reporter_id`, from the web form.

    A web report has a target only if its `location` is the link of a public listing or a proof.
    """

    __tablename__ = "reports"
    __table_args__ = (
        UniqueConstraint("reporter_id", "client_id"),
        CheckConstraint("num_nulls(target_type, target_id) <> 1", name="target_is_complete"),
        CheckConstraint("target_id IS NOT NULL OR location <> ''", name="has_target_or_location"),
        Index(
            "ix_reports_open_target",
            "target_id",
            "target_type",
            "reporter_id",
            unique=True,
            postgresql_where=sql_text("status = 'open'"),
        ),
        Index(None, "status", "created_at", "id"),
    )

    reporter_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    target_type: Mapped[ReportTargetType | None]
    target_id: Mapped[UUID | None]
    reason: Mapped[ReportReason]
    details: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN)

    # As typed into the web form.
    location: Mapped[str] = mapped_column(default="")
    reporter_name: Mapped[str] = mapped_column(default="")
    reporter_email: Mapped[str] = mapped_column(default="")

    snapshot: Mapped[list[SnapshotItem]] = relationship(
        order_by=SnapshotItem.position, passive_deletes=True, lazy="raise"
    )

    @property
    def reference(self) -> str:
        """The short id that receipts quote."""
        return self.id.hex[:8].upper()
