"""The link between a listing and the profile of the animal that it offers."""

from uuid import UUID

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.schemas import PedigreeAnimal
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.errors import AnimalAlreadyListedError
from sonnenplatz.listings.models import OPEN_LINKED_ROWS, Listing, ListingStatus
from sonnenplatz.listings.schemas import ListedAnimal
from sonnenplatz.pedigrees.tree import build_pedigree


async def check_animal_is_linkable(
    session: AsyncSession, *, seller_id: UUID, animal_id: UUID
) -> None:
    """Refuse another user's animal and one with an open listing. The seller must be locked."""
    animal = await session.get(Animal, animal_id)
    if animal is None or animal.owner_id != seller_id:
        raise NotFoundError(f"animalId {animal_id} does not exist", field="animalId")
    statement = select(Listing.id).where(Listing.animal_id == animal_id, text(OPEN_LINKED_ROWS))
    if listing_id := await session.scalar(statement):
        raise AnimalAlreadyListedError(
            f"animalId {animal_id} is linked to the open listing {listing_id}", field="animalId"
        )


async def list_listed_animals(session: AsyncSession, *, seller_id: UUID) -> list[ListedAnimal]:
    statement = select(Listing.animal_id, Listing.id.label("listing_id"), Listing.status).where(
        Listing.seller_id == seller_id, text(OPEN_LINKED_ROWS)
    )
    return [ListedAnimal.model_validate(row) for row in await session.execute(statement)]


async def find_linked_pedigree(session: AsyncSession, *, listing: Listing) -> PedigreeAnimal | None:
    """Only an active listing makes its animal's pedigree public."""
    if listing.animal_id is None or listing.status != ListingStatus.ACTIVE:
        return None
    return await build_pedigree(session, animal_id=listing.animal_id)
