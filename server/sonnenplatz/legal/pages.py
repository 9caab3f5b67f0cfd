import json
from importlib.resources import files
from typing import Literal

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from sonnenplatz.accounts.service import CONSENT_VERSION
from sonnenplatz.accounts.tiers import TIER_LIMITS
from sonnenplatz.resources import ResourcesDependency
from sonnenplatz.web.rendering import render_page

LegalPage = Literal["imprint", "privacy", "terms", "ranking"]

router = APIRouter(prefix="/legal", include_in_schema=False)


@router.get("/licenses")
def show_licenses() -> HTMLResponse:
    """`npm run generate:licenses` writes licenses.json from the app's packages."""
    licenses = json.loads(files("sonnenplatz.legal").joinpath("licenses.json").read_bytes())
    return render_page("legal/licenses.html", licenses=licenses)


@router.get("/{page}")
async def show_legal_page(page: LegalPage, resources: ResourcesDependency) -> HTMLResponse:
    settings = resources.settings
    return render_page(
        f"legal/{page}.html",
        operator={
            "name": settings.operator_name,
            "address": settings.operator_address,
            "email": settings.operator_email,
            "phone": settings.operator_phone,
            "details": settings.operator_details,
        },
        version=CONSENT_VERSION,
        tier_limits=TIER_LIMITS,
    )
