"""Issues a proof and delivers it to the animal's new keeper."""

import asyncio
import secrets
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.service import is_animal_writable, lock_own_animal
from sonnenplatz.errors import InvalidValueError, RequiredError
from sonnenplatz.idempotency import find_replayed_row
from sonnenplatz.media.models import PDF_CONTENT_TYPE, MediaPurpose, MediaSize
from sonnenplatz.media.service import (
    copy_media,
    lock_public_photo,
    read_media_file,
    retain_media,
    store_file,
)
from sonnenplatz.notifications.payloads import ProofUpdatePayload
from sonnenplatz.notifications.service import notify_user
from sonnenplatz.pdf.text import find_unprintable_characters
from sonnenplatz.proofs.drafts import build_draft, find_successor
from sonnenplatz.proofs.errors import HandoverBeforeBirthError, UnprintableCharacterError
from sonnenplatz.proofs.lifecycle import revoke_proof
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.pdf import ProofDocument, render_pdf
from sonnenplatz.proofs.schemas import IssueProofRequest, ProofDetails, ProofDraft, ProofParent
from sonnenplatz.proofs.service import build_proof_url, get_issued_proof, select_proofs
from sonnenplatz.resources import Resources

TOKEN_BYTE_COUNT = 16


async def issue_proof(
    session: AsyncSession,
    resources: Resources,
    *,
    issuer_id: UUID,
    animal_id: UUID,
    request: IssueProofRequest,
) -> Proof:
    own_proofs = select_proofs().where(Proof.issuer_id == issuer_id)
    if replayed_proof := await find_replayed_row(session, own_proofs, client_id=request.client_id):
        return replayed_proof
    animal = await lock_own_animal(session, owner_id=issuer_id, animal_id=animal_id)
    draft = await build_draft(session, animal=animal)
    _check_request(request, draft)
    # The first call loads the fonts.
    await asyncio.to_thread(_check_parties_printable, request)
    if request.replaced_proof_id:
        await _revoke_replaced_proof(session, animal, request.replaced_proof_id)

    details = _build_details(request, draft)
    proof = Proof(
        issuer=animal.owner,
        client_id=request.client_id,
        token=secrets.token_urlsafe(TOKEN_BYTE_COUNT),
        animal_id=animal.id,
        facts=draft.facts.model_dump(mode="json"),
        details=details.model_dump(mode="json"),
    )
    session.add(proof)
    await session.flush()
    await _store_pdf(session, resources, proof, draft, details)
    await _update_profile(session, animal, details)
    if successor := await find_successor(session, animal=animal):
        await deliver_proof(session, resources, proof=proof, received_animal=successor)
        payload = ProofUpdatePayload(proof_id=proof.id, status="received")
        await notify_user(
            session,
            user_id=successor.owner_id,
            payload=payload,
            actor=animal.owner,
            excerpt=proof.number,
        )
    return proof


async def deliver_proof(
    session: AsyncSession, resources: Resources, *, proof: Proof, received_animal: Animal
) -> None:
    """Give the owner of `received_animal` access to `proof` and their own copy of its PDF."""
    proof.recipient_id = received_animal.owner_id
    proof.recipient_animal_id = received_animal.id
    if proof.pdf_id:
        pdf = await copy_media(
            session, resources, media_id=proof.pdf_id, new_owner_id=received_animal.owner_id
        )
        proof.recipient_pdf_id = pdf.id


def _check_request(request: IssueProofRequest, draft: ProofDraft) -> None:
    if draft.is_certificate_required and not request.certificate_number:
        raise RequiredError("An Annex A species needs certificateNumber", field="certificateNumber")
    birth_date = draft.facts.birth_date
    if birth_date and request.handover_date < birth_date:
        raise HandoverBeforeBirthError(
            f"handoverDate {request.handover_date} is before the birth date {birth_date}",
            field="handoverDate",
        )


def _check_parties_printable(request: IssueProofRequest) -> None:
    for role, party in (("seller", request.seller), ("buyer", request.buyer)):
        for name, text in party:
            if characters := find_unprintable_characters(text):
                raise UnprintableCharacterError(
                    f"The PDF font cannot print {characters} in {role}.{name}",
                    field=f"{role}.{name}",
                )


async def _revoke_replaced_proof(session: AsyncSession, animal: Animal, proof_id: UUID) -> None:
    proof = await get_issued_proof(session, issuer_id=animal.owner_id, proof_id=proof_id)
    if proof.animal_id != animal.id:
        raise InvalidValueError(
            f"replacedProofId {proof_id} is not a proof of animal {animal.id}",
            field="replacedProofId",
        )
    await revoke_proof(session, proof=proof)


def _build_details(request: IssueProofRequest, draft: ProofDraft) -> ProofDetails:
    parents = {
        "father": ProofParent(name=draft.father.name, identifier=request.father_identifier),
        "mother": ProofParent(name=draft.mother.name, identifier=request.mother_identifier),
    }
    return ProofDetails.model_validate(dict(draft) | dict(request) | parents)


async def _store_pdf(
    session: AsyncSession,
    resources: Resources,
    proof: Proof,
    draft: ProofDraft,
    details: ProofDetails,
) -> None:
    photo_content = None
    if photo := await lock_public_photo(session, photo_id=draft.photo_id):
        photo_content = await read_media_file(resources, media=photo, size=MediaSize.MEDIUM)
        proof.photo_id = photo.id
        await retain_media(session, media_ids=[photo.id])
    document = ProofDocument(
        number=proof.number,
        issued_on=proof.issued_on,
        url=build_proof_url(resources.settings, proof=proof),
        facts=draft.facts,
        details=details,
        photo=photo_content,
    )
    pdf = await store_file(
        session,
        resources,
        owner_id=proof.issuer_id,
        purpose=MediaPurpose.PROOF,
        content=await render_pdf(document),
        content_type=PDF_CONTENT_TYPE,
    )
    proof.pdf_id = pdf.id


async def _update_profile(session: AsyncSession, animal: Animal, details: ProofDetails) -> None:
    """Save what was typed for the proof in the profile too, unless that is read-only."""
    if await is_animal_writable(session, animal=animal):
        animal.origin = details.origin
        animal.marking = details.marking
        animal.certificate_number = details.certificate_number
