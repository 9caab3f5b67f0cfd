"""Suspensions and the verified badge."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.mail_tokens import revoke_mail_tokens
from sonnenplatz.accounts.models import SignIn
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.accounts.sign_ins import revoke_sign_ins
from sonnenplatz.clock import get_current_time
from sonnenplatz.moderation.errors import UndoUnavailableError
from sonnenplatz.moderation.models import LogEntry
from sonnenplatz.verification import review
from sonnenplatz.verification.models import VerificationRequest, VerificationStatus
from sonnenplatz.verification.service import find_latest_request


async def suspend_user(session: AsyncSession, entry: LogEntry) -> None:
    user = await lock_user(session, user_id=entry.get_target_id())
    user.suspended_at = get_current_time()
    await revoke_sign_ins(session, SignIn.user_id == user.id)
    await revoke_mail_tokens(session, user=user)


async def lift_suspension(session: AsyncSession, entry: LogEntry) -> None:
    user = await lock_user(session, user_id=entry.get_target_id())
    user.suspended_at = None


async def find_approved_request_id(session: AsyncSession, *, user_id: UUID) -> UUID | None:
    return await session.scalar(
        select(VerificationRequest.id).filter_by(
            user_id=user_id, status=VerificationStatus.APPROVED
        )
    )


async def undo_approval(session: AsyncSession, entry: LogEntry) -> None:
    await review.withdraw_badge(session, request_id=entry.get_target_id(), note=entry.undo_reason)


async def restore_badge(session: AsyncSession, entry: LogEntry) -> None:
    request = await review.lock_request(
        session, entry.get_target_id(), expected_status=VerificationStatus.WITHDRAWN
    )
    if await find_latest_request(session, user_id=request.user_id) is not request:
        raise UndoUnavailableError(f"User {request.user_id} has a newer verification request")
    request.user.verified = True
    await review.record_decision(
        session, request, status=VerificationStatus.APPROVED, note=entry.undo_reason
    )
