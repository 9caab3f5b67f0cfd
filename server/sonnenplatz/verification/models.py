from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Entity

MAX_DOCUMENT_COUNT = 5


class EvidenceKind(StrEnum):
    PERMIT = "permit"
    COMPETENCE_CERTIFICATE = "competence_certificate"
    CLUB_MEMBERSHIP = "club_membership"
    STOCK_REPORT = "stock_report"
    TRADE_REGISTRATION = "trade_registration"


class VerificationStatus(StrEnum):
    """`withdrawn` is an approval that a moderator took back."""

    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    WITHDRAWN = "withdrawn"


class VerificationRequest(Entity):
    """An application for the verified badge. The decision deletes its documents and pages."""

    __tablename__ = "verification_requests"
    __table_args__ = (
        UniqueConstraint("user_id", "client_id"),
        CheckConstraint("(status = 'pending') = (decided_at IS NULL)", name="decided_has_time"),
        CheckConstraint(
            "(status = 'pending') = (cardinality(document_ids) > 0)", name="documents_while_pending"
        ),
        Index(
            "ix_verification_requests_current",
            "user_id",
            unique=True,
            postgresql_where=text("status IN ('pending', 'approved')"),
        ),
        Index(None, "status", "created_at", "id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    client_id: Mapped[UUID]
    # Values of EvidenceKind.
    evidence_kinds: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The uploaded photos and PDFs.
    document_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    # What the moderator views: each uploaded photo, and one rendered photo for each PDF page.
    page_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid))
    status: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.PENDING)
    note: Mapped[str] = mapped_column(default="")
    decided_at: Mapped[datetime | None]

    user: Mapped[User] = relationship(lazy="raise")
