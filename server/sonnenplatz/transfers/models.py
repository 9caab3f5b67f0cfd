from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Entity


class TransferStatus(StrEnum):
    OFFERED = "offered"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Transfer(Entity):
    """The offer of a sold listing's animal profile to its buyer. Lock the seller to change it."""

    __tablename__ = "transfers"
    __table_args__ = (
        Index(
            "ix_transfers_one_offer_per_animal",
            "animal_id",
            unique=True,
            postgresql_where=text("status = 'offered'"),
        ),
    )

    listing_id: Mapped[UUID] = mapped_column(
        ForeignKey("listings.id", ondelete="CASCADE"), unique=True
    )
    seller_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    buyer_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    status: Mapped[TransferStatus] = mapped_column(default=TransferStatus.OFFERED)
    # The seller's profile, and the copy that the acceptance created for the buyer.
    animal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("animals.id", ondelete="SET NULL"), index=True
    )
    received_animal_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("animals.id", ondelete="SET NULL"), index=True
    )

    seller: Mapped[User] = relationship(foreign_keys=seller_id, lazy="raise")

    @property
    def effective_status(self) -> TransferStatus:
        """Deleting the animal withdraws its offer."""
        if self.status == TransferStatus.OFFERED and self.animal_id is None:
            return TransferStatus.WITHDRAWN
        return self.status

    def get_buyer_status(self, *, is_seller_visible: bool) -> TransferStatus:
        """An open offer reads as withdrawn during a block or its seller's suspension."""
        if self.status == TransferStatus.OFFERED and not is_seller_visible:
            return TransferStatus.WITHDRAWN
        return self.effective_status
