from io import BytesIO
from uuid import uuid4

from reportlab.pdfgen.canvas import Canvas

from sonnenplatz.media.models import MediaPurpose
from sonnenplatz.verification.models import VerificationRequest
from tests.factories.media import create_stored_photo


async def create_verification_request(session, resources, *, user):
    """Create a pending request with one readable photo."""
    photo = await create_stored_photo(
        session, resources, owner=user, purpose=MediaPurpose.VERIFICATION, reference_count=1
    )
    request = VerificationRequest(
        user_id=user.id,
        client_id=uuid4(),
        evidence_kinds=["permit"],
        document_ids=[photo.id],
        page_ids=[photo.id],
    )
    session.add(request)
    await session.flush()
    return request


def build_pdf(*, page_count=1, password=None):
    output = BytesIO()
    canvas = Canvas(output, encrypt=password)
    for _ in range(page_count):
        canvas.drawString(100, 700, "Sachkundenachweis")
        canvas.showPage()
    canvas.save()
    return output.getvalue()
