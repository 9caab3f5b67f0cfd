from uuid import UUID

from fastapi import APIRouter
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.accounts.models import User
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation.errors import OwnCaseError
from sonnenplatz.moderation.log import record_action
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.verification import review
from sonnenplatz.verification.models import VerificationRequest, VerificationStatus
from sonnenplatz.verification.schemas import (
    VerificationApproval,
    VerificationRefusal,
    VerificationReview,
)

router = APIRouter(prefix="/moderation/verifications", tags=["verification"])


@router.get("")
async def list_verifications(
    _moderator: CurrentModerator,
    session: SessionDependency,
    page: PageDependency,
    status: VerificationStatus = VerificationStatus.PENDING,
) -> Page[VerificationReview]:
    requests, next_cursor = await review.list_requests(session, status=status, page=page)
    return Page(
        items=[VerificationReview.model_validate(request) for request in requests],
        next_cursor=next_cursor,
    )


@router.get("/{request_id}")
async def get_verification(
    request_id: UUID, _moderator: CurrentModerator, session: SessionDependency
) -> VerificationReview:
    request = await review.get_request(session, request_id=request_id)
    return VerificationReview.model_validate(request)


@router.post("/{request_id}/approve")
async def approve_verification(
    request_id: UUID,
    body: VerificationApproval,
    moderator: CurrentModerator,
    session: SessionDependency,
) -> VerificationReview:
    request = await review.get_request(session, request_id=request_id)
    if request.user_id == moderator.id:
        raise OwnCaseError(f"Verification request {request_id} is the moderator's own")
    await review.approve_request(session, request_id=request_id, note=body.note)
    await log_decision(
        session, ModerationAction.APPROVE_VERIFICATION, moderator=moderator, request=request
    )
    return VerificationReview.model_validate(request)


@router.post("/{request_id}/reject")
async def reject_verification(
    request_id: UUID,
    body: VerificationRefusal,
    moderator: CurrentModerator,
    session: SessionDependency,
) -> VerificationReview:
    request = await review.reject_request(session, request_id=request_id, note=body.note)
    await log_decision(
        session, ModerationAction.REJECT_VERIFICATION, moderator=moderator, request=request
    )
    return VerificationReview.model_validate(request)


@router.post("/{request_id}/withdraw")
async def withdraw_verification(
    request_id: UUID,
    body: VerificationRefusal,
    moderator: CurrentModerator,
    session: SessionDependency,
) -> VerificationReview:
    request = await review.withdraw_badge(session, request_id=request_id, note=body.note)
    await log_decision(
        session, ModerationAction.WITHDRAW_BADGE, moderator=moderator, request=request
    )
    return VerificationReview.model_validate(request)


async def log_decision(
    session: AsyncSession,
    action: ModerationAction,
    *,
    moderator: User,
    request: VerificationRequest,
) -> None:
    await record_action(
        session,
        action,
        moderator=moderator,
        target_id=request.id,
        affected_user_id=request.user_id,
        reason=request.note,
    )
