from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship

from sonnenplatz.accounts.models import User
from sonnenplatz.database import Base, Entity


class ModerationAction(StrEnum):
    DISMISS_REPORT = "dismiss_report"
    CLOSE_REPORT = "close_report"
    REMOVE_LISTING = "remove_listing"
    REMOVE_POST = "remove_post"
    REMOVE_MESSAGE = "remove_message"
    REMOVE_RATING = "remove_rating"
    REMOVE_EVENT_ENTRY = "remove_event_entry"
    REVOKE_PROOF = "revoke_proof"
    SUSPEND_USER = "suspend_user"
    WITHDRAW_BADGE = "withdraw_badge"
    APPROVE_VERIFICATION = "approve_verification"
    REJECT_VERIFICATION = "reject_verification"
    CREATE_CHANNEL = "create_channel"
    UPDATE_CHANNEL = "update_channel"
    ARCHIVE_CHANNEL = "archive_channel"
    UNARCHIVE_CHANNEL = "unarchive_channel"
    REORDER_CHANNELS = "reorder_channels"
    CREATE_PHOTO_EVENT = "create_photo_event"
    UPDATE_PHOTO_EVENT = "update_photo_event"
    DELETE_PHOTO_EVENT = "delete_photo_event"
    PICK_WINNER = "pick_winner"
    CREATE_EXPO = "create_expo"
    UPDATE_EXPO = "update_expo"
    DELETE_EXPO = "delete_expo"
    CREATE_SPECIES = "create_species"
    UPDATE_SPECIES = "update_species"
    RESOLVE_SPECIES_REQUEST = "resolve_species_request"
    DISMISS_SPECIES_REQUEST = "dismiss_species_request"


class LogEntry(Entity):
    """One action of a moderator and, once it is undone, who undid it and why."""

    __tablename__ = "moderation_log_entries"
    __table_args__ = (
        UniqueConstraint("moderator_id", "client_id"),
        CheckConstraint("num_nulls(undone_at, undone_by_id) <> 1", name="undo_is_complete"),
        Index(None, "created_at", "id"),
        Index(None, "affected_user_id", "created_at", "id"),
        Index(None, "target_id", "created_at"),
    )

    moderator_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    client_id: Mapped[UUID | None]
    action: Mapped[ModerationAction]
    # `action` determines the table. The row may be deleted, so this is no foreign key.
    target_id: Mapped[UUID | None]
    # The target's name or first words at the time. Empty for a user, whose name is never copied.
    target_label: Mapped[str] = mapped_column(default="")
    affected_user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    reason: Mapped[str] = mapped_column(default="")
    # The values that an undo restores.
    previous_state: Mapped[dict[str, Any]] = mapped_column(JSONB, default=dict)

    undone_at: Mapped[datetime | None]
    undone_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    undo_reason: Mapped[str] = mapped_column(default="")

    moderator: Mapped[User] = relationship(foreign_keys=moderator_id, lazy="raise")
    affected_user: Mapped[User | None] = relationship(foreign_keys=affected_user_id, lazy="raise")
    undone_by: Mapped[User | None] = relationship(foreign_keys=undone_by_id, lazy="raise")

    @property
    def reference(self) -> str:
        """The short id that an objection quotes."""
        return self.id.hex[:8].upper()

    def get_target_id(self) -> UUID:
        """Return `target_id`, which only a reordering and a species request lack."""
        if self.target_id is None:
            raise ValueError(f"Log entry {self.id} with the action {self.action} has no target_id")
        return self.target_id


class ReportDecision(Base):
    """Links a report to each log entry that decided it."""

    __tablename__ = "report_decisions"

    report_id: Mapped[UUID] = mapped_column(
        ForeignKey("reports.id", ondelete="CASCADE"), primary_key=True
    )
    log_entry_id: Mapped[UUID] = mapped_column(
        ForeignKey("moderation_log_entries.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class DismissedSpeciesRequest(Base):
    """An animal's typed species name that a moderator declined. Another name is a new request."""

    __tablename__ = "dismissed_species_requests"

    animal_id: Mapped[UUID] = mapped_column(
        ForeignKey("animals.id", ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str] = mapped_column(primary_key=True)
