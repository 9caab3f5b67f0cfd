from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from reportlab.lib.pagesizes import A6
from reportlab.lib.styles import getSampleStyleSheet
from reportlab.platypus import Paragraph, SimpleDocTemplate

from dev.seed.context import SeedContext
from sonnenplatz.media.models import PDF_CONTENT_TYPE, MediaPurpose
from sonnenplatz.media.service import store_file
from sonnenplatz.verification.models import EvidenceKind, VerificationRequest, VerificationStatus
from sonnenplatz.verification.schemas import VerificationCreate
from sonnenplatz.verification.service import request_verification

DOCUMENT_TEXTS = {
    "Sachkundenachweis": "{name} hat die Sachkundeprüfung im Bereich Terraristik bestanden.",
    "Mitgliedsbescheinigung": "{name} ist Mitglied der Terrarienfreunde Musterstadt e. V.",
}


async def seed_verification(context: SeedContext) -> None:
    context.session.add_all(
        VerificationRequest(
            user_id=user.id,
            client_id=uuid4(),
            evidence_kinds=[EvidenceKind.PERMIT.value, EvidenceKind.STOCK_REPORT.value],
            document_ids=[],
            page_ids=[],
            status=VerificationStatus.APPROVED,
            created_at=user.created_at + timedelta(days=30),
            decided_at=user.created_at + timedelta(days=32),
        )
        for user in context.users.values()
        if user.verified
    )
    await create_pending_request(context)


async def create_pending_request(context: SeedContext) -> None:
    applicant = context.users["plus"]
    documents = [
        await store_file(
            context.session,
            context.resources,
            owner_id=applicant.id,
            purpose=MediaPurpose.VERIFICATION,
            content=build_document(title, text.format(name=applicant.display_name)),
            content_type=PDF_CONTENT_TYPE,
        )
        for title, text in DOCUMENT_TEXTS.items()
    ]
    body = VerificationCreate(
        client_id=uuid4(),
        evidence_kinds={EvidenceKind.COMPETENCE_CERTIFICATE, EvidenceKind.CLUB_MEMBERSHIP},
        document_ids=[document.id for document in documents],
    )
    await request_verification(context.session, context.resources, user_id=applicant.id, body=body)


def build_document(title: str, text: str) -> bytes:
    styles = getSampleStyleSheet()
    output = BytesIO()
    SimpleDocTemplate(output, pagesize=A6, leftMargin=24, rightMargin=24).build(
        [
            Paragraph(title, styles["Title"]),
            Paragraph(text, styles["BodyText"]),
            Paragraph("Muster ohne Gültigkeit", styles["Italic"]),
        ]
    )
    return output.getvalue()
