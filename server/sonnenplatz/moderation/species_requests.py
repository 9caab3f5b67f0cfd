"""Keepers' requests for missing species. A request is the typed species name of an animal."""

from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import ColumnElement, Select, and_, delete, exists, func, select, tuple_, update
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.moderation import log
from sonnenplatz.moderation.models import DismissedSpeciesRequest, LogEntry, ModerationAction
from sonnenplatz.moderation.species_schemas import SpeciesRequest
from sonnenplatz.pagination import Page, PageRequest, decode_cursor, encode_cursor
from sonnenplatz.schemas import LongText
from sonnenplatz.species.service import get_species

REQUEST_KEY = func.lower(Animal.custom_species_name)
IS_REQUESTED = and_(
    Animal.species_id.is_(None),
    ~exists().where(
        DismissedSpeciesRequest.animal_id == Animal.id,
        DismissedSpeciesRequest.name == Animal.custom_species_name,
    ),
)


class RequestCursor(BaseModel):
    key: LongText


class RequestState(BaseModel):
    names_by_animal_id: dict[UUID, str | None]
    linked_species_id: UUID | None


def select_species_requests() -> Select[str, str | None, int]:
    return (
        select(
            REQUEST_KEY.label("id"),
            func.min(Animal.custom_species_name).label("name"),
            func.count().label("animal_count"),
        )
        .where(IS_REQUESTED)
        .group_by(REQUEST_KEY)
    )


async def fetch_request_page(session: AsyncSession, *, page: PageRequest) -> Page[SpeciesRequest]:
    statement = select_species_requests().order_by(REQUEST_KEY).limit(page.limit + 1)
    if page.cursor:
        statement = statement.where(decode_cursor(page.cursor, RequestCursor).key < REQUEST_KEY)
    rows = (await session.execute(statement)).all()
    items = [SpeciesRequest.model_validate(row) for row in rows[: page.limit]]
    if len(rows) <= page.limit:
        return Page(items=items, next_cursor=None)
    return Page(items=items, next_cursor=encode_cursor(RequestCursor(key=items[-1].id)))


async def decide_request(
    session: AsyncSession, *, moderator: User, name: str, species_id: UUID | None
) -> None:
    """Link the animals recorded under `name` to `species_id`, or dismiss the request if it is None.

    A repeat finds no animals and succeeds without effect.
    """
    await log.lock_log(session)
    species = await get_species(session, species_id=species_id) if species_id else None
    has_name = and_(IS_REQUESTED, func.lower(name) == REQUEST_KEY)
    await lock_animal_owners(session, has_name)
    animals = (await session.scalars(select(Animal).where(has_name))).all()
    if not animals:
        return
    state = RequestState(
        names_by_animal_id={animal.id: animal.custom_species_name for animal in animals},
        linked_species_id=species_id,
    )
    if species:
        action = ModerationAction.RESOLVE_SPECIES_REQUEST
        for animal in animals:
            animal.species_id, animal.custom_species_name = species.id, None
    else:
        action = ModerationAction.DISMISS_SPECIES_REQUEST
        session.add_all(
            DismissedSpeciesRequest(animal_id=animal.id, name=animal.custom_species_name)
            for animal in animals
        )
    await log.record_action(
        session,
        action,
        moderator=moderator,
        target_id=None,
        target_label=f"{name} → {species.scientific_name}" if species else name,
        previous_state=state,
    )


async def unlink_animals(session: AsyncSession, entry: LogEntry) -> None:
    """Restore the typed names, except where the keeper has chosen another species since."""
    state = RequestState.model_validate(entry.previous_state)
    await lock_animal_owners(session, Animal.id.in_(state.names_by_animal_id))
    for animal_id, name in state.names_by_animal_id.items():
        await session.execute(
            update(Animal)
            .filter_by(id=animal_id, species_id=state.linked_species_id)
            .values(species_id=None, custom_species_name=name)
        )


async def reopen_request(session: AsyncSession, entry: LogEntry) -> None:
    state = RequestState.model_validate(entry.previous_state)
    key = tuple_(DismissedSpeciesRequest.animal_id, DismissedSpeciesRequest.name)
    await session.execute(
        delete(DismissedSpeciesRequest).where(key.in_(state.names_by_animal_id.items()))
    )


async def lock_animal_owners(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Lock the owners of the animals that match `condition`, as `Animal.revision` requires."""
    await session.execute(
        select(User.id)
        .where(User.id.in_(select(Animal.owner_id).where(condition)))
        .order_by(User.id)
        .with_for_update(key_share=True)
    )
