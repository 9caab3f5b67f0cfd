from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query, Response

from sonnenplatz.accounts.dependencies import CurrentUser
from sonnenplatz.accounts.rate_limits import limit_by_user
from sonnenplatz.animals.dependencies import LockedOwnAnimal, OwnAnimal
from sonnenplatz.animals.schemas import AnimalSelection
from sonnenplatz.animals.service import get_own_animals, lock_own_animals
from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import NotFoundError
from sonnenplatz.media.router import BINARY_CONTENT
from sonnenplatz.pedigrees import service
from sonnenplatz.pedigrees.labels import LABELS_PER_SHEET, render_label_picture, render_label_sheets
from sonnenplatz.pedigrees.schemas import PedigreeShare, PublicPedigree
from sonnenplatz.rate_limits import limit_by_address
from sonnenplatz.resources import ResourcesDependency

# The visitors of an expo can share one address.
PUBLIC_RATE_LIMIT = limit_by_address("public_pedigree", "300/minute")
LABEL_RATE_LIMIT = limit_by_user("label", "300/hour")
LABEL_SHEET_RATE_LIMIT = limit_by_user("label_sheets", "30/hour")
# The ids are in the URL, which proxies commonly limit to 8 KB.
MAX_LABEL_COUNT = 5 * LABELS_PER_SHEET

router = APIRouter(tags=["pedigrees"])


@router.get("/animals/{animal_id}/share")
async def get_pedigree_share(animal: OwnAnimal, resources: ResourcesDependency) -> PedigreeShare:
    return service.build_share(resources.settings, animal=animal)


@router.put("/animals/{animal_id}/share")
async def share_pedigree(animal: LockedOwnAnimal, resources: ResourcesDependency) -> PedigreeShare:
    """Make the pedigree readable by link. A repeat returns the same link."""
    service.share_pedigree(animal)
    return service.build_share(resources.settings, animal=animal)


@router.delete("/animals/{animal_id}/share")
async def withdraw_pedigree_share(
    animal: LockedOwnAnimal, resources: ResourcesDependency
) -> PedigreeShare:
    """Invalidate the link permanently. Sharing again creates another one."""
    service.withdraw_share(animal)
    return service.build_share(resources.settings, animal=animal)


@router.get(
    "/animals/{animal_id}/share/label",
    response_class=Response,
    responses={200: {"content": BINARY_CONTENT}},
    dependencies=[LABEL_RATE_LIMIT],
)
async def download_label(animal: OwnAnimal, resources: ResourcesDependency) -> Response:
    """Return the label with the QR code as a PNG. An unshared pedigree answers 404."""
    label = service.build_label(resources.settings, animal=animal, language=animal.owner.language)
    return Response(await render_label_picture(label), media_type="image/png")


@router.put("/pedigree-shares", status_code=204)
async def share_pedigrees(
    body: AnimalSelection, session: SessionDependency, user: CurrentUser
) -> None:
    """Share the pedigree of each animal. Existing links stay the same."""
    for animal in await lock_own_animals(session, owner_id=user.id, animal_ids=body.animal_ids):
        service.share_pedigree(animal)


@router.get(
    "/pedigree-shares/labels",
    response_class=Response,
    responses={200: {"content": BINARY_CONTENT}},
    dependencies=[LABEL_SHEET_RATE_LIMIT],
)
async def download_label_sheets(
    animal_ids: Annotated[
        list[UUID], Query(alias="animalId", min_length=1, max_length=MAX_LABEL_COUNT)
    ],
    session: SessionDependency,
    user: CurrentUser,
    resources: ResourcesDependency,
) -> Response:
    """Return a PDF with the labels in the given order. An unshared pedigree answers 404."""
    labels = [
        service.build_label(resources.settings, animal=animal, language=animal.owner.language)
        for animal in await get_own_animals(session, owner_id=user.id, animal_ids=animal_ids)
    ]
    return Response(await render_label_sheets(labels), media_type="application/pdf")


@router.get("/public/pedigree/{token}", dependencies=[PUBLIC_RATE_LIMIT])
async def get_public_pedigree(
    token: str, session: SessionDependency, response: Response
) -> PublicPedigree:
    """Needs no sign-in. An unknown or withdrawn token answers 404."""
    pedigree = await service.find_public_pedigree(session, token=token)
    if pedigree is None:
        raise NotFoundError("token is unknown or withdrawn")
    response.headers["Cache-Control"] = "no-store"
    return pedigree
