from typing import Annotated
from uuid import UUID

from pydantic import BaseModel, Field
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.errors import InvalidValueError, NotFoundError
from sonnenplatz.pagination import PageRequest, fetch_page_by_key
from sonnenplatz.schemas import LongText
from sonnenplatz.species.models import DEFAULT_POPULARITY_RANK, Species, SpeciesGroup
from sonnenplatz.text_search import build_search_conditions, normalize_text


class SpeciesCursor(BaseModel):
    """The sort key of a page's last row, with the fields in sort order."""

    is_partial_match: bool
    popularity_rank: Annotated[int, Field(ge=0, le=DEFAULT_POPULARITY_RANK)]
    german_name: LongText
    id: UUID


async def get_species(session: AsyncSession, *, species_id: UUID) -> Species:
    species = await session.get(Species, species_id)
    if species is None:
        raise NotFoundError(f"Species {species_id} does not exist")
    return species


async def get_optional_species(session: AsyncSession, *, species_id: UUID | None) -> Species | None:
    """Return the species of a request's optional `speciesId`. An unknown id is a field error."""
    if species_id is None:
        return None
    species = await session.get(Species, species_id)
    if species is None:
        raise InvalidValueError(f"speciesId {species_id} is unknown", field="speciesId")
    return species


async def search_species(
    session: AsyncSession, *, query: str, group: SpeciesGroup | None, page: PageRequest
) -> tuple[list[Species], str | None]:
    """Return a page and the next cursor: exact name matches first, then the most commonly kept."""
    is_partial_match = ~Species.normalized_names.contains([normalize_text(query)])
    statement = select(Species).where(*build_search_conditions(Species.search_text, query))
    if group:
        statement = statement.where(Species.group == group)
    return await fetch_page_by_key(
        session,
        statement,
        sort_key=(is_partial_match, Species.popularity_rank, Species.german_name, Species.id),
        cursor_class=SpeciesCursor,
        page=page,
    )
