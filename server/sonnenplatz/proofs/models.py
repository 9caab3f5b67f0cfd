from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.clock import convert_to_berlin_date
from sonnenplatz.database import Entity


class Proof(Entity):
    """A proof of origin. Only the deletion of its issuer's account changes what it states."""

    __tablename__ = "proofs"
    __table_args__ = (
        UniqueConstraint("issuer_id", "client_id"),
        Index(None, "issuer_id", "created_at", "id"),
        Index(None, "recipient_id", "created_at", "id"),
    )

    issuer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID]
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    token: Mapped[str] = mapped_column(unique=True)
    animal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("animals.id", ondelete="SET NULL"), index=True
    )
    revoked_at: Mapped[datetime | None]

    # A `ProofFacts`, which is public.
    facts: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # A `ProofDetails`, which only the issuer and the recipient read.
    details: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Each media id holds one reference to its row.
    photo_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))
    pdf_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))

    # The user who accepted the animal's transfer, their profile of it and their copy of the PDF.
    recipient_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    recipient_animal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("animals.id", ondelete="SET NULL"), index=True
    )
    recipient_pdf_id: Mapped[UUID | None] = mapped_column(ForeignKey("media.id"))

    issuer: Mapped[User] = relationship(foreign_keys=issuer_id, lazy="raise")

    @property
    def issued_on(self) -> date:
        return convert_to_berlin_date(self.created_at)

    @property
    def number(self) -> str:
        return f"HN-{self.issued_on.year}-{self.sequence:06}"

    @property
    def is_revoked(self) -> bool:
        return self.revoked_at is not None

    @property
    def issuer_name(self) -> str | None:
        return None if self.issuer.is_deleted else self.issuer.display_name
