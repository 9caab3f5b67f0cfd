from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from sonnenplatz.accounts.models import SellerType
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.schemas import ApiModel, LongText, RequiredLongText
from sonnenplatz.verification.models import MAX_DOCUMENT_COUNT, EvidenceKind, VerificationStatus
from sonnenplatz.verification.pdf_pages import MAX_PDF_PAGE_COUNT


class VerificationCreate(ApiModel):
    client_id: UUID
    evidence_kinds: Annotated[set[EvidenceKind], Field(min_length=1)]
    document_ids: Annotated[list[UUID], Field(min_length=1, max_length=MAX_DOCUMENT_COUNT)]


class Verification(ApiModel):
    id: UUID
    status: VerificationStatus
    evidence_kinds: list[EvidenceKind]
    note: str
    created_at: datetime
    decided_at: datetime | None


class VerificationOverview(ApiModel):
    latest_request: Verification | None
    max_document_count: int = MAX_DOCUMENT_COUNT
    max_pdf_page_count: int = MAX_PDF_PAGE_COUNT


class Applicant(UserSummary):
    """What a moderator compares with the documents."""

    postcode: str | None
    seller_type: SellerType
    imprint: str


class VerificationReview(Verification):
    user: Applicant
    page_ids: list[UUID]


class VerificationApproval(ApiModel):
    note: LongText = ""


class VerificationRefusal(ApiModel):
    note: RequiredLongText


class MapVisibilityUpdate(ApiModel):
    enabled: bool
