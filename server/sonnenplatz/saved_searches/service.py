from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.errors import NotFoundError
from sonnenplatz.geo.service import get_postcode
from sonnenplatz.listings.filters import build_filter_parameters, has_filter_values
from sonnenplatz.saved_searches.errors import SavedSearchEmptyError, SavedSearchLimitReachedError
from sonnenplatz.saved_searches.models import SavedSearch
from sonnenplatz.saved_searches.schemas import SaveSearchRequest, SearchCriteria
from sonnenplatz.species.service import get_optional_species
from sonnenplatz.text_search import build_search_patterns

MAX_SAVED_SEARCH_COUNT = 20


async def list_saved_searches(session: AsyncSession, *, user_id: UUID) -> list[SavedSearch]:
    searches = await session.scalars(
        select(SavedSearch)
        .where(SavedSearch.user_id == user_id)
        .options(joinedload(SavedSearch.species), joinedload(SavedSearch.center))
        .order_by(SavedSearch.created_at.desc())
    )
    return list(searches)


async def save_search(
    session: AsyncSession, *, user: User, request: SaveSearchRequest
) -> SavedSearch:
    """Store the search, or return the user's stored search with the same criteria."""
    await lock_user(session, user_id=user.id)
    search = await _build_saved_search(session, user, request)
    criteria = SearchCriteria.model_validate(search)
    stored_searches = await list_saved_searches(session, user_id=user.id)
    for stored_search in stored_searches:
        if SearchCriteria.model_validate(stored_search) == criteria:
            return stored_search
    if len(stored_searches) >= MAX_SAVED_SEARCH_COUNT:
        raise SavedSearchLimitReachedError(
            f"A user has at most {MAX_SAVED_SEARCH_COUNT} saved searches"
        )
    session.add(search)
    await session.flush()
    return search


async def delete_saved_search(session: AsyncSession, *, user_id: UUID, search_id: UUID) -> None:
    deleted_id = await session.scalar(
        delete(SavedSearch)
        .where(SavedSearch.id == search_id, SavedSearch.user_id == user_id)
        .returning(SavedSearch.id)
    )
    if deleted_id is None:
        raise NotFoundError(f"Saved search {search_id} does not exist")


async def _build_saved_search(
    session: AsyncSession, user: User, request: SaveSearchRequest
) -> SavedSearch:
    query_patterns = build_search_patterns(request.query)
    if not query_patterns and not has_filter_values(request):
        raise SavedSearchEmptyError("A saved search needs a query or a filter")

    species = await get_optional_species(session, species_id=request.species_id)

    postcode = (request.postcode or user.postcode) if request.radius_km else None
    parameters = build_filter_parameters(request, viewer=user)
    del parameters["viewer_id"], parameters["seller_id"]
    return SavedSearch(
        user_id=user.id,
        query=request.query,
        query_patterns=query_patterns,
        postcode=postcode,
        center=await get_postcode(session, code=postcode) if postcode else None,
        species=species,
        **parameters,
    )
