from uuid import UUID

from fastapi import APIRouter, Depends

from sonnenplatz.accounts.dependencies import get_current_user
from sonnenplatz.database import SessionDependency
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.schemas import ShortText
from sonnenplatz.species import service
from sonnenplatz.species.models import SpeciesGroup
from sonnenplatz.species.protection import (
    Protection,
    resolve_protection,
)
from sonnenplatz.species.schemas import SpeciesDetail, SpeciesSummary

router = APIRouter(prefix="/species", tags=["species"], dependencies=[Depends(get_current_user)])


@router.get("")
async def list_species(
    session: SessionDependency,
    page: PageDependency,
    query: ShortText = "",
    group: SpeciesGroup | None = None,
) -> Page[SpeciesSummary]:
    """Search by German, English, scientific or trade name. The best match comes first."""
    matches, next_cursor = await service.search_species(
        session, query=query, group=group, page=page
    )
    items = [SpeciesSummary.model_validate(species) for species in matches]
    return Page(items=items, next_cursor=next_cursor)


@router.get("/{species_id}")
async def get_species(session: SessionDependency, species_id: UUID) -> SpeciesDetail:
    return SpeciesDetail.from_species(await service.get_species(session, species_id=species_id))


@router.get("/{species_id}/protection")
async def get_species_protection(
    session: SessionDependency, species_id: UUID, subspecies: ShortText = ""
) -> Protection:
    """Return the protection of the species, or of the typed `subspecies` if that is stricter."""
    species = await service.get_species(session, species_id=species_id)
    return await resolve_protection(session, species=species, subspecies=subspecies)
