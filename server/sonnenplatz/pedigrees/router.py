from fastapi import APIRouter, Response

from sonnenplatz.animals.dependencies import LockedOwnAnimal, OwnAnimal
from sonnenplatz.database import SessionDependency
from sonnenplatz.errors import NotFoundError
from sonnenplatz.pedigrees import service
from sonnenplatz.pedigrees.schemas import PedigreeShare, PublicPedigree
from sonnenplatz.rate_limits import limit_by_address
from sonnenplatz.resources import ResourcesDependency

# The visitors of an expo can share one address.
PUBLIC_RATE_LIMIT = limit_by_address("public_pedigree", "300/minute")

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
