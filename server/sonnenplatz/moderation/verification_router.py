from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation import badges
from sonnenplatz.moderation.models import ModerationAction
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.verification import review
from sonnenplatz.verification.models import VerificationStatus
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
    request = await badges.decide_request(
        session,
        ModerationAction.APPROVE_VERIFICATION,
        moderator=moderator,
        request_id=request_id,
        note=body.note,
    )
    return VerificationReview.model_validate(request)


@router.post("/{request_id}/reject")
async def reject_verification(
    request_id: UUID,
    body: VerificationRefusal,
    moderator: CurrentModerator,
    session: SessionDependency,
) -> VerificationReview:
    request = await badges.decide_request(
        session,
        ModerationAction.REJECT_VERIFICATION,
        moderator=moderator,
        request_id=request_id,
        note=body.note,
    )
    return VerificationReview.model_validate(request)


@router.post("/{request_id}/withdraw")
async def withdraw_verification(
    request_id: UUID,
    body: VerificationRefusal,
    moderator: CurrentModerator,
    session: SessionDependency,
) -> VerificationReview:
    request = await badges.decide_request(
        session,
        ModerationAction.WITHDRAW_BADGE,
        moderator=moderator,
        request_id=request_id,
        note=body.note,
    )
    return VerificationReview.model_validate(request)
