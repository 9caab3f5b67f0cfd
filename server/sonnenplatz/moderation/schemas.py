from datetime import datetime
from uuid import UUID

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.realtime.server import ServerEvent
from sonnenplatz.reports.models import ReportReason, ReportStatus, ReportTargetType
from sonnenplatz.schemas import ApiModel, RequiredLongText


class ModerationOverview(ApiModel):
    open_report_count: int
    pending_verification_count: int
    judging_event_count: int
    species_request_count: int


class LogEntryDetail(ApiModel):
    id: UUID
    reference: str
    action: ModerationAction
    target_label: str
    reason: str
    created_at: datetime
    moderator: UserSummary
    affected_user: UserSummary | None
    undone_at: datetime | None
    undone_by: UserSummary | None
    undo_reason: str


class LogEntryReview(LogEntryDetail):
    """`reportId` is the oldest report that the entry decided."""

    can_undo: bool
    report_id: UUID | None


class UndoRequest(ApiModel):
    reason: RequiredLongText


class DecisionRequest(ApiModel):
    """`action` is one of the report's `availableActions`."""

    client_id: UUID
    action: ModerationAction
    reason: RequiredLongText


class SnapshotItemDetail(ApiModel):
    id: UUID
    author: UserSummary | None
    text: str
    photo_ids: list[UUID]
    written_at: datetime


class ReportAttributes(ApiModel):
    id: UUID
    reference: str
    status: ReportStatus
    target_type: ReportTargetType | None
    reason: ReportReason
    details: str
    location: str
    created_at: datetime


class ReportSummary(ReportAttributes):
    """`target` is null for a web report whose `location` names no known content."""

    target: SnapshotItemDetail | None


class ReportReview(ReportSummary):
    """`context` holds the messages before a reported one. A web report has no `reporter`."""

    target_id: UUID | None
    context: list[SnapshotItemDetail]
    reporter: UserSummary | None
    reporter_name: str
    reporter_email: str
    is_author_suspended: bool
    other_open_reports: list[ReportAttributes]
    decisions: list[LogEntryDetail]
    earlier_measures: list[LogEntryDetail]
    available_actions: list[ModerationAction]


class DecisionNotice(ApiModel):
    """What a reporter or an affected user learns. It names neither moderator nor reporter."""

    reference: str
    action: ModerationAction
    target_label: str
    reason: str
    created_at: datetime
    undone_at: datetime | None
    undo_reason: str
    objection_email: str


class ReportOutcome(DecisionNotice):
    report: ReportAttributes


class MessageChangedEvent(ServerEvent):
    """A moderator removed or restored a message of this conversation."""

    event_name = "message:changed"

    conversation_id: UUID
