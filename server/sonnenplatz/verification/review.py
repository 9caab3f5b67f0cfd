"""The moderator's side of a verification."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.service import lock_user
from sonnenplatz.clock import get_current_time
from sonnenplatz.errors import NotFoundError
from sonnenplatz.media.service import delete_media
from sonnenplatz.pagination import PageRequest, fetch_page
from sonnenplatz.verification.errors import VerificationStatusChangedError
from sonnenplatz.verification.models import VerificationRequest, VerificationStatus
from sonnenplatz.verification.notifications import notify_applicant


async def list_requests(
    session: AsyncSession, *, status: VerificationStatus, page: PageRequest
) -> tuple[Sequence[VerificationRequest], str | None]:
    return await fetch_page(
        session,
        select_requests().where(VerificationRequest.status == status),
        timestamp_column=VerificationRequest.created_at,
        id_column=VerificationRequest.id,
        page=page,
        is_oldest_first=status == VerificationStatus.PENDING,
    )


async def get_request(session: AsyncSession, *, request_id: UUID) -> VerificationRequest:
    request = await session.scalar(select_requests().where(VerificationRequest.id == request_id))
    if request is None:
        raise NotFoundError(f"Verification request {request_id} does not exist")
    return request


async def approve_request(session: AsyncSession, *, request_id: UUID, note: str) -> None:
    request = await lock_request(session, request_id, expected_status=VerificationStatus.PENDING)
    request.user.verified = True
    await record_decision(session, request, status=VerificationStatus.APPROVED, note=note)


async def reject_request(session: AsyncSession, *, request_id: UUID, note: str) -> None:
    request = await lock_request(session, request_id, expected_status=VerificationStatus.PENDING)
    await record_decision(session, request, status=VerificationStatus.REJECTED, note=note)


async def withdraw_badge(session: AsyncSession, *, request_id: UUID, note: str) -> None:
    request = await lock_request(session, request_id, expected_status=VerificationStatus.APPROVED)
    request.user.verified = False
    request.user.is_shown_on_map = False
    await record_decision(session, request, status=VerificationStatus.WITHDRAWN, note=note)


def select_requests() -> Select[VerificationRequest]:
    return select(VerificationRequest).options(joinedload(VerificationRequest.user, innerjoin=True))


async def lock_request(
    session: AsyncSession, request_id: UUID, *, expected_status: VerificationStatus
) -> VerificationRequest:
    """Lock the applicant, so that the second of two parallel decisions sees the first."""
    request = await get_request(session, request_id=request_id)
    await lock_user(session, user_id=request.user_id)
    await session.refresh(request, ["status"])
    if request.status != expected_status:
        raise VerificationStatusChangedError(
            f"Verification request {request_id} is {request.status}, not {expected_status}"
        )
    return request


async def record_decision(
    session: AsyncSession, request: VerificationRequest, *, status: VerificationStatus, note: str
) -> None:
    await delete_media(session, media_ids={*request.document_ids, *request.page_ids})
    request.document_ids = []
    request.page_ids = []
    request.status = status
    request.note = note
    request.decided_at = get_current_time()
    await notify_applicant(session, request=request)
