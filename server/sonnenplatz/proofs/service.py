"""Finds proofs and builds what each reader may see of them."""

from uuid import UUID

from sqlalchemy import Select, or_, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.animals.models import Animal
from sonnenplatz.config import Settings
from sonnenplatz.errors import NotFoundError
from sonnenplatz.pagination import Page, PageRequest, fetch_page
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.schemas import (
    OwnProof,
    ProofDetails,
    ProofRole,
    ProofStatus,
    ProofVerification,
    PublicProof,
)


def select_proofs() -> Select[Proof]:
    return select(Proof).options(joinedload(Proof.issuer, innerjoin=True))


async def get_own_proof(session: AsyncSession, *, user_id: UUID, proof_id: UUID) -> Proof:
    """Return a proof that the user issued or received."""
    is_party = or_(Proof.issuer_id == user_id, Proof.recipient_id == user_id)
    return await _get_proof(session, select_proofs().where(is_party), proof_id)


async def get_issued_proof(session: AsyncSession, *, issuer_id: UUID, proof_id: UUID) -> Proof:
    return await _get_proof(session, select_proofs().where(Proof.issuer_id == issuer_id), proof_id)


async def find_proof_by_token(session: AsyncSession, *, token: str) -> Proof | None:
    # PostgreSQL refuses a text parameter that contains NUL.
    if not token.isprintable():
        return None
    return (await session.scalars(select_proofs().where(Proof.token == token))).one_or_none()


async def verify_proof(session: AsyncSession, *, token: str) -> ProofVerification:
    proof = await find_proof_by_token(session, token=token)
    if proof is None:
        return ProofVerification(status=ProofStatus.UNKNOWN, proof=None)
    status = ProofStatus.REVOKED if proof.is_revoked else ProofStatus.VALID
    return ProofVerification(status=status, proof=PublicProof.model_validate(proof))


async def fetch_proofs_page(
    session: AsyncSession,
    settings: Settings,
    *,
    user_id: UUID,
    role: ProofRole,
    page: PageRequest,
) -> Page[OwnProof]:
    user_column = Proof.issuer_id if role == ProofRole.ISSUER else Proof.recipient_id
    statement = select_proofs().where(user_column == user_id)
    return await _fetch_own_proofs(session, settings, statement, user_id, page)


async def fetch_animal_proofs_page(
    session: AsyncSession, settings: Settings, *, animal: Animal, page: PageRequest
) -> Page[OwnProof]:
    statement = select_animal_proofs(animal_id=animal.id)
    return await _fetch_own_proofs(session, settings, statement, animal.owner_id, page)


def select_animal_proofs(*, animal_id: UUID) -> Select[Proof]:
    """Select the proofs that were issued for the profile or received with it."""
    return select_proofs().where(
        or_(Proof.animal_id == animal_id, Proof.recipient_animal_id == animal_id)
    )


def build_proof_url(settings: Settings, *, proof: Proof) -> str:
    return f"{settings.public_url}/share/proof/{proof.token}"


def build_own_proof(settings: Settings, *, proof: Proof, user_id: UUID) -> OwnProof:
    is_issuer = proof.issuer_id == user_id
    return OwnProof(
        **dict(PublicProof.model_validate(proof)),
        role=ProofRole.ISSUER if is_issuer else ProofRole.RECIPIENT,
        url=build_proof_url(settings, proof=proof),
        animal_id=proof.animal_id if is_issuer else proof.recipient_animal_id,
        pdf_id=proof.pdf_id if is_issuer else proof.recipient_pdf_id,
        details=ProofDetails.model_validate(proof.details) if proof.details else None,
    )


async def _fetch_own_proofs(
    session: AsyncSession,
    settings: Settings,
    statement: Select[Proof],
    user_id: UUID,
    page: PageRequest,
) -> Page[OwnProof]:
    proofs, next_cursor = await fetch_page(
        session, statement, timestamp_column=Proof.created_at, id_column=Proof.id, page=page
    )
    items = [build_own_proof(settings, proof=proof, user_id=user_id) for proof in proofs]
    return Page[OwnProof](items=items, next_cursor=next_cursor)


async def _get_proof(session: AsyncSession, statement: Select[Proof], proof_id: UUID) -> Proof:
    proof = await session.scalar(statement.where(Proof.id == proof_id))
    if proof is None:
        raise NotFoundError(f"Proof {proof_id} does not exist")
    return proof
