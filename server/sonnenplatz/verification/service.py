"""The applicant's side of a verification."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media import service as media_service
from sonnenplatz.media.models import PHOTO_CONTENT_TYPE, MediaPurpose
from sonnenplatz.resources import Resources
from sonnenplatz.verification.errors import VerificationExistsError, VerificationRequiredError
from sonnenplatz.verification.models import EvidenceKind, VerificationRequest, VerificationStatus
from sonnenplatz.verification.pdf_pages import render_pdf_pages
from sonnenplatz.verification.schemas import VerificationCreate


async def find_latest_request(
    session: AsyncSession, *, user_id: UUID
) -> VerificationRequest | None:
    return await session.scalar(
        select(VerificationRequest)
        .where(VerificationRequest.user_id == user_id)
        .order_by(VerificationRequest.created_at.desc())
        .limit(1)
    )


async def request_verification(
    session: AsyncSession, resources: Resources, *, user_id: UUID, body: VerificationCreate
) -> VerificationRequest:
    own_requests = select(VerificationRequest).where(VerificationRequest.user_id == user_id)
    if replayed_request := await find_replayed_row(session, own_requests, client_id=body.client_id):
        return replayed_request
    user = await lock_user(session, user_id=user_id)
    pending_request = await session.scalar(
        own_requests.filter_by(status=VerificationStatus.PENDING)
    )
    if user.verified or pending_request:
        raise VerificationExistsError(f"User {user_id} is verified or has a pending request")

    await media_service.attach_media(
        session,
        owner_id=user_id,
        media_ids=body.document_ids,
        purposes=[MediaPurpose.VERIFICATION],
        field="documentIds",
    )
    page_ids = []
    for document_id in body.document_ids:
        page_ids += await create_document_pages(session, resources, document_id=document_id)
    request = VerificationRequest(
        user_id=user_id,
        client_id=body.client_id,
        evidence_kinds=[kind.value for kind in EvidenceKind if kind in body.evidence_kinds],
        document_ids=body.document_ids,
        page_ids=page_ids,
    )
    session.add(request)
    await session.flush()
    return request


async def create_document_pages(
    session: AsyncSession, resources: Resources, *, document_id: UUID
) -> list[UUID]:
    """Return the ids of the photos that show `document_id`. A photo is its own only page."""
    document = await media_service.get_media(session, media_id=document_id)
    if document.is_photo:
        return [document.id]
    content = await media_service.read_media_file(resources, media=document)
    page_ids = []
    for files in await render_pdf_pages(content):
        page = await media_service.create_attached_media(
            session,
            resources,
            owner_id=document.owner_id,
            purpose=MediaPurpose.VERIFICATION,
            content_type=PHOTO_CONTENT_TYPE,
            files=files,
        )
        page_ids.append(page.id)
    return page_ids


async def set_map_visibility(session: AsyncSession, *, user: User, enabled: bool) -> None:
    await lock_user(session, user_id=user.id)
    if enabled and not user.verified:
        raise VerificationRequiredError(f"User {user.id} is not verified")
    user.is_shown_on_map = enabled
