from uuid import UUID

from fastapi import APIRouter, Response

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.animals.dependencies import OwnAnimal
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.proofs import drafts, issuing, lifecycle, service
from sonnenplatz.proofs.schemas import (
    IssueProofRequest,
    OwnProof,
    ProofDraft,
    ProofRole,
    ProofVerification,
)
from sonnenplatz.rate_limits import limit_by_address
from sonnenplatz.resources import ResourcesDependency

# The visitors of an expo can share one address.
PUBLIC_RATE_LIMIT = limit_by_address("public_proof", "300/minute")
ISSUE_RATE_LIMIT = limit_by_user("issue_proof", "120/hour")

router = APIRouter(tags=["proofs"])


@router.get("/animals/{animal_id}/proof-draft")
async def get_proof_draft(animal: OwnAnimal, session: SessionDependency) -> ProofDraft:
    return await drafts.build_draft(session, animal=animal)


@router.post("/animals/{animal_id}/proofs", status_code=201, dependencies=[ISSUE_RATE_LIMIT])
async def issue_proof(
    animal_id: UUID,
    body: IssueProofRequest,
    session: SessionDependency,
    resources: ResourcesDependency,
    user: CurrentUser,
) -> OwnProof:
    proof = await issuing.issue_proof(
        session, resources, issuer_id=user.id, animal_id=animal_id, request=body
    )
    return service.build_own_proof(resources.settings, proof=proof, user_id=user.id)


@router.get("/animals/{animal_id}/proofs")
async def list_animal_proofs(
    animal: OwnAnimal,
    session: SessionDependency,
    resources: ResourcesDependency,
    page: PageDependency,
) -> Page[OwnProof]:
    return await service.fetch_animal_proofs_page(
        session, resources.settings, animal=animal, page=page
    )


@router.get("/proofs")
async def list_proofs(
    session: SessionDependency,
    resources: ResourcesDependency,
    user: CurrentUser,
    page: PageDependency,
    role: ProofRole = ProofRole.ISSUER,
) -> Page[OwnProof]:
    return await service.fetch_proofs_page(
        session, resources.settings, user_id=user.id, role=role, page=page
    )


@router.get("/proofs/{proof_id}")
async def get_proof(
    proof_id: UUID, session: SessionDependency, resources: ResourcesDependency, user: CurrentUser
) -> OwnProof:
    proof = await service.get_own_proof(session, user_id=user.id, proof_id=proof_id)
    return service.build_own_proof(resources.settings, proof=proof, user_id=user.id)


@router.post("/proofs/{proof_id}/revoke")
async def revoke_proof(
    proof_id: UUID, session: SessionDependency, resources: ResourcesDependency, user: CurrentUser
) -> OwnProof:
    await lock_user(session, user_id=user.id)
    proof = await service.get_issued_proof(session, issuer_id=user.id, proof_id=proof_id)
    await lifecycle.revoke_proof(session, proof=proof)
    return service.build_own_proof(resources.settings, proof=proof, user_id=user.id)


@router.get("/public/proof/{token}", dependencies=[PUBLIC_RATE_LIMIT])
async def verify_proof(
    token: str, session: SessionDependency, response: Response
) -> ProofVerification:
    """Needs no sign-in. An unknown token answers 200, so that no error can be read as `unknown`."""
    response.headers["Cache-Control"] = "no-store"
    return await service.verify_proof(session, token=token)
