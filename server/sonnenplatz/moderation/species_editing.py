"""Moderators' changes to the species table, and their effect on listings and animals."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, exists, func, or_, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import NEXT_REVISION, Animal
from sonnenplatz.clock import get_current_time, is_future_date
from sonnenplatz.errors import OutOfRangeError
from sonnenplatz.listings.checks import check_species
from sonnenplatz.listings.content import update_derived_columns
from sonnenplatz.listings.errors import CertificateNumberRequiredError, SpeciesTradeProhibitedError
from sonnenplatz.listings.lifecycle import pause_listing
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.moderation import log
from sonnenplatz.moderation.errors import (
    IncubationRangeInvalidError,
    ScientificNameTakenError,
    UndoTargetInUseError,
)
from sonnenplatz.moderation.models import LogEntry, ModerationAction
from sonnenplatz.moderation.species_requests import decide_request, lock_animal_owners
from sonnenplatz.moderation.species_schemas import CreateSpeciesRequest, SpeciesContent
from sonnenplatz.notifications.payloads import ListingPausedPayload
from sonnenplatz.notifications.service import notify_user
from sonnenplatz.saved_searches.models import SavedSearch
from sonnenplatz.species.models import ReproductionMode, Species
from sonnenplatz.species.protection import list_related_species
from sonnenplatz.species.service import get_species

# Listings and the animals on keepers' phones hold copies of these fields.
COPIED_FIELDS = {
    "scientific_name",
    "german_name",
    "english_name",
    "synonyms",
    "trade_names",
    "group",
}
# A change of one of these can make an active listing unpublishable.
TRADE_FIELDS = {"eu_annex", "trade_prohibition_basis"}


async def create_species(
    session: AsyncSession, *, moderator: User, request: CreateSpeciesRequest
) -> Species:
    if entry := await log.find_replayed_entry(session, moderator, request.client_id):
        return await get_species(session, species_id=entry.get_target_id())
    await log.lock_log(session)
    species = Species()
    await save_content(session, species, request)
    await log.record_action(
        session,
        ModerationAction.CREATE_SPECIES,
        moderator=moderator,
        target_id=species.id,
        target_label=species.scientific_name,
        client_id=request.client_id,
    )
    if request.requested_name:
        await decide_request(
            session, moderator=moderator, name=request.requested_name, species_id=species.id
        )
    return species


async def update_species(
    session: AsyncSession, *, moderator: User, species_id: UUID, content: SpeciesContent
) -> Species:
    await log.lock_log(session)
    species = await get_species(session, species_id=species_id)
    previous_content = SpeciesContent.model_validate(species)
    if content != previous_content:
        await save_content(session, species, content)
        await log.record_action(
            session,
            ModerationAction.UPDATE_SPECIES,
            moderator=moderator,
            target_id=species.id,
            target_label=species.scientific_name,
            previous_state=previous_content,
        )
    return species


async def restore_species(session: AsyncSession, entry: LogEntry) -> None:
    species = await get_species(session, species_id=entry.get_target_id())
    await save_content(session, species, SpeciesContent.model_validate(entry.previous_state))


async def delete_unused_species(session: AsyncSession, entry: LogEntry) -> None:
    # The foreign key of a saved search cascades; every other one refuses the deletion.
    if await session.scalar(select(exists().where(SavedSearch.species_id == entry.target_id))):
        raise UndoTargetInUseError(f"A saved search refers to species {entry.target_id}")
    try:
        await session.execute(delete(Species).where(Species.id == entry.target_id))
    except IntegrityError as error:
        raise UndoTargetInUseError(f"Other rows refer to species {entry.target_id}") from error


async def save_content(session: AsyncSession, species: Species, content: SpeciesContent) -> None:
    await check_content(session, species, content)
    values = {field: getattr(content, field) for field in SpeciesContent.model_fields}
    changed_fields = {field for field, value in values.items() if getattr(species, field) != value}
    for field in changed_fields:
        setattr(species, field, values[field])
    species.taxon_key = content.taxon_key or derive_taxon_key(content.scientific_name)
    species.edited_at = get_current_time()
    session.add(species)
    await session.flush()
    if changed_fields & COPIED_FIELDS:
        await refresh_copies(session, species)
    if changed_fields & (COPIED_FIELDS | TRADE_FIELDS):
        await pause_unpublishable_listings(session, species)


def derive_taxon_key(scientific_name: str) -> str:
    return f"name:{scientific_name.lower().replace(' ', '-')}"


async def check_content(session: AsyncSession, species: Species, content: SpeciesContent) -> None:
    duplicate_id = await session.scalar(
        select(Species.id).where(
            func.lower(Species.scientific_name) == content.scientific_name.lower()
        )
    )
    if duplicate_id not in {None, species.id}:
        raise ScientificNameTakenError(
            f"Species {duplicate_id} is named {content.scientific_name!r}", field="scientificName"
        )
    checked_on = content.legal_status_checked_on
    if checked_on and is_future_date(checked_on):
        raise OutOfRangeError(
            f"legalStatusCheckedOn {checked_on} is in the future", field="legalStatusCheckedOn"
        )
    check_incubation_range(content)


def check_incubation_range(content: SpeciesContent) -> None:
    min_days, max_days = content.incub_min_days, content.incub_max_days
    if min_days is None and max_days is None:
        return
    if content.reproduction_mode != ReproductionMode.EGG_LAYING:
        raise IncubationRangeInvalidError(
            "A live-bearing species has no incubation range", field="incubMinDays"
        )
    if min_days is None or max_days is None or min_days > max_days:
        raise IncubationRangeInvalidError(
            f"incubMinDays {min_days} and incubMaxDays {max_days} are not a range",
            field="incubMinDays" if min_days is None else "incubMaxDays",
        )


async def refresh_copies(session: AsyncSession, species: Species) -> None:
    is_of_species = Animal.species_id == species.id
    await lock_animal_owners(session, is_of_species)
    await session.execute(update(Animal).where(is_of_species).values(revision=NEXT_REVISION))
    for listing in await lock_listings(session, Listing.species_id == species.id):
        await update_derived_columns(session, listing=listing)


async def pause_unpublishable_listings(session: AsyncSession, species: Species) -> None:
    """Check the active listings of `species`, and those whose typed subspecies may name it."""
    related_ids = [related.id for related in await list_related_species(session, species)]
    may_be_affected = or_(
        Listing.species_id == species.id,
        and_(Listing.species_id.in_(related_ids), Listing.subspecies.is_not(None)),
    )
    is_active = Listing.status == ListingStatus.ACTIVE
    for listing in await lock_listings(session, is_active, may_be_affected):
        try:
            await check_species(session, listing=listing)
        except (SpeciesTradeProhibitedError, CertificateNumberRequiredError):
            pause_listing(listing)
            payload = ListingPausedPayload(listing_id=listing.id)
            await notify_user(
                session, user_id=listing.seller_id, payload=payload, excerpt=listing.title
            )


async def lock_listings(
    session: AsyncSession, *conditions: ColumnElement[bool]
) -> Sequence[Listing]:
    listings = await session.scalars(
        select(Listing)
        .where(Listing.deleted_at.is_(None), *conditions)
        .options(joinedload(Listing.species))
        .order_by(Listing.id)
        .with_for_update(of=Listing, key_share=True)
    )
    return listings.all()
