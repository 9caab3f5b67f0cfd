"""The page that a proof's QR code opens on a phone without the app."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sonnenplatz.database import SessionDependency
from sonnenplatz.proofs.router import PUBLIC_RATE_LIMIT
from sonnenplatz.proofs.schemas import PublicProof
from sonnenplatz.proofs.service import build_proof_url, find_proof_by_token
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/share/proof/{token}", dependencies=[PUBLIC_RATE_LIMIT])
async def show_proof_page(
    token: str, session: SessionDependency, resources: ResourcesDependency
) -> HTMLResponse:
    proof = await find_proof_by_token(session, token=token)
    if proof is None:
        return render_page("proofs/unknown.html", status_code=404)
    return render_page(
        "proofs/proof.html",
        proof=PublicProof.model_validate(proof),
        token=token,
        page_url=build_proof_url(resources.settings, proof=proof),
    )
