"""Moderators' logged decisions on the verified badge, and their undos."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.moderation import log
from sonnenplatz.moderation.errors import OwnCaseError, UndoUnavailableError
from sonnenplatz.moderation.models import LogEntry, ModerationAction
from sonnenplatz.verification import review
from sonnenplatz.verification.models import VerificationRequest, VerificationStatus
from sonnenplatz.verification.service import find_latest_request

REVIEW_FUNCTIONS = {
    ModerationAction.APPROVE_VERIFICATION: review.approve_request,
    ModerationAction.REJECT_VERIFICATION: review.reject_request,
    ModerationAction.WITHDRAW_BADGE: review.withdraw_badge,
}


async def decide_request(
    session: AsyncSession, action: ModerationAction, *, moderator: User, request_id: UUID, note: str
) -> VerificationRequest:
    request = await review.get_request(session, request_id=request_id)
    if action == ModerationAction.APPROVE_VERIFICATION and request.user_id == moderator.id:
        raise OwnCaseError(f"Verification request {request_id} is the moderator's own")
    await REVIEW_FUNCTIONS[action](session, request_id=request_id, note=note)
    await log.record_action(
        session,
        action,
        moderator=moderator,
        target_id=request.id,
        affected_user_id=request.user_id,
        reason=note,
    )
    return request


async def find_approved_request_id(session: AsyncSession, *, user_id: UUID) -> UUID | None:
    return await session.scalar(
        select(VerificationRequest.id).filter_by(
            user_id=user_id, status=VerificationStatus.APPROVED
        )
    )


async def undo_approval(session: AsyncSession, entry: LogEntry) -> None:
    await review.withdraw_badge(session, request_id=entry.get_target_id(), note=entry.undo_reason)


async def undo_rejection(session: AsyncSession, entry: LogEntry) -> None:
    """Approve the request. It cannot return to the queue, because its documents are erased."""
    if entry.undone_by is entry.affected_user:
        raise OwnCaseError(f"Verification request {entry.target_id} is the moderator's own")
    await approve_decided_request(session, entry, expected_status=VerificationStatus.REJECTED)


async def undo_withdrawal(session: AsyncSession, entry: LogEntry) -> None:
    await approve_decided_request(session, entry, expected_status=VerificationStatus.WITHDRAWN)


async def approve_decided_request(
    session: AsyncSession, entry: LogEntry, *, expected_status: VerificationStatus
) -> None:
    request = await review.lock_request(
        session, entry.get_target_id(), expected_status=expected_status
    )
    if await find_latest_request(session, user_id=request.user_id) is not request:
        raise UndoUnavailableError(f"User {request.user_id} has a newer verification request")
    request.user.verified = True
    await review.record_decision(
        session, request, status=VerificationStatus.APPROVED, note=entry.undo_reason
    )
