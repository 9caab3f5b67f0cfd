"""What can happen to a proof after it is issued."""

from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.clock import get_current_time
from sonnenplatz.media.service import detach_media
from sonnenplatz.notifications.payloads import ProofUpdatePayload
from sonnenplatz.notifications.service import notify_user
from sonnenplatz.proofs.models import Proof


async def revoke_proof(session: AsyncSession, *, proof: Proof) -> None:
    """Revoke `proof` permanently and notify its recipient. A repeat changes nothing."""
    if proof.is_revoked:
        return
    proof.revoked_at = get_current_time()
    await session.flush()
    if proof.recipient_id:
        payload = ProofUpdatePayload(proof_id=proof.id, status="revoked")
        await notify_user(
            session, user_id=proof.recipient_id, payload=payload, excerpt=proof.number
        )


async def anonymize_issued_proofs(session: AsyncSession, *, issuer_id: UUID) -> None:
    """Reduce the proofs of a deleted account to their number, status and public animal facts."""
    proofs = (await session.scalars(select(Proof).where(Proof.issuer_id == issuer_id))).all()
    media_ids = [
        media_id for proof in proofs for media_id in (proof.photo_id, proof.pdf_id) if media_id
    ]
    for proof in proofs:
        proof.details = None
        proof.photo_id = None
        proof.pdf_id = None
    await detach_media(session, media_ids=media_ids)


async def unlink_received_proofs(session: AsyncSession, *, recipient_id: UUID) -> None:
    """Remove a deleted account from the proofs it received. The caller deletes its media."""
    await session.execute(
        update(Proof)
        .where(Proof.recipient_id == recipient_id)
        .values(recipient_id=None, recipient_animal_id=None, recipient_pdf_id=None)
    )
