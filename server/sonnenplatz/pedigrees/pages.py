"""The page that a pedigree's QR code opens on a phone without the app."""

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sonnenplatz.database import SessionDependency
from sonnenplatz.pedigrees.router import PUBLIC_RATE_LIMIT
from sonnenplatz.pedigrees.service import find_public_pedigree
from sonnenplatz.web.rendering import render_page

router = APIRouter(include_in_schema=False)


@router.get("/share/pedigree/{token}", dependencies=[PUBLIC_RATE_LIMIT])
async def show_pedigree_page(token: str, session: SessionDependency) -> HTMLResponse:
    pedigree = await find_public_pedigree(session, token=token)
    if pedigree is None:
        return render_page("pedigrees/invalid.html", status_code=404)
    return render_page(
        "pedigrees/pedigree.html",
        animal=pedigree.animal,
        keeper_name=pedigree.keeper_name,
        token=token,
    )
