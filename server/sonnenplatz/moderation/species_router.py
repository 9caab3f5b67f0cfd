from uuid import UUID

from fastapi import APIRouter

from sonnenplatz.accounts.dependencies import CurrentModerator
from sonnenplatz.database import SessionDependency
from sonnenplatz.moderation import species_editing, species_requests
from sonnenplatz.moderation.species_schemas import (
    CreateSpeciesRequest,
    ManagedSpecies,
    SpeciesContent,
    SpeciesRequest,
    SpeciesRequestDecision,
)
from sonnenplatz.pagination import Page, PageDependency
from sonnenplatz.species.service import get_species

router = APIRouter(prefix="/moderation", tags=["moderation"])


@router.post("/species", status_code=201)
async def create_species(
    body: CreateSpeciesRequest, session: SessionDependency, moderator: CurrentModerator
) -> ManagedSpecies:
    species = await species_editing.create_species(session, moderator=moderator, request=body)
    return ManagedSpecies.model_validate(species)


@router.get("/species/{species_id}")
async def get_managed_species(
    species_id: UUID, session: SessionDependency, _moderator: CurrentModerator
) -> ManagedSpecies:
    return ManagedSpecies.model_validate(await get_species(session, species_id=species_id))


@router.put("/species/{species_id}")
async def update_species(
    species_id: UUID, body: SpeciesContent, session: SessionDependency, moderator: CurrentModerator
) -> ManagedSpecies:
    species = await species_editing.update_species(
        session, moderator=moderator, species_id=species_id, content=body
    )
    return ManagedSpecies.model_validate(species)


@router.get("/species-requests")
async def list_species_requests(
    session: SessionDependency, page: PageDependency, _moderator: CurrentModerator
) -> Page[SpeciesRequest]:
    return await species_requests.fetch_request_page(session, page=page)


@router.post("/species-requests/decisions", status_code=204)
async def decide_species_request(
    body: SpeciesRequestDecision, session: SessionDependency, moderator: CurrentModerator
) -> None:
    await species_requests.decide_request(
        session, moderator=moderator, name=body.name, species_id=body.species_id
    )
