"""Fills a new proof from the profile, its listings and the user's earlier proofs."""

from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.animals.models import Animal, AnimalOrigin
from sonnenplatz.blocks.visibility import select_blocked_user_ids
from sonnenplatz.listings.models import Listing
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.schemas import (
    ProofDetails,
    ProofDraft,
    ProofFacts,
    ProofParent,
    ProofParty,
    ProtectionStatus,
)
from sonnenplatz.proofs.service import select_animal_proofs
from sonnenplatz.species.protection import (
    Protection,
    resolve_protection,
)

RECENT_PROOF_COUNT = 8


async def build_draft(session: AsyncSession, *, animal: Animal) -> ProofDraft:
    """`animal` comes from `get_own_animal`."""
    protection = await _find_protection(session, animal)
    successor = await find_successor(session, animal=animal)
    animal_details = await _list_details(session, select_animal_proofs(animal_id=animal.id))
    earlier_fathers = [details.father for details in animal_details]
    earlier_mothers = [details.mother for details in animal_details]
    return ProofDraft(
        facts=ProofFacts.model_validate(animal),
        photo_id=next(iter(animal.photo_ids), None),
        animal_name=animal.name,
        subspecies=animal.subspecies,
        protection_status=ProtectionStatus.from_protection(protection),
        is_trade_prohibited=protection is not None and protection.is_trade_prohibited,
        is_certificate_required=protection is not None and protection.is_certificate_required,
        origin=animal.origin or (AnimalOrigin.OWN_BREEDING if animal.mother_id else None),
        marking=animal.marking,
        certificate_number=(
            animal.certificate_number or await _find_listed_certificate_number(session, animal)
        ),
        father=await _build_parent(
            session, animal.father_id, animal.external_father, earlier_fathers
        ),
        mother=await _build_parent(
            session, animal.mother_id, animal.external_mother, earlier_mothers
        ),
        seller=await _find_own_party(session, animal.owner_id),
        recent_buyers=await _list_recent_buyers(session, animal.owner_id),
        recipient_name=successor.owner.display_name if successor else None,
    )


async def find_successor(session: AsyncSession, *, animal: Animal) -> Animal | None:
    """Return the buyer's profile of a transferred `animal`, with its `owner` loaded.

    A block hides it, so that a blocked seller cannot send the buyer further proofs.
    """
    if animal.successor_id is None:
        return None
    statement = select(Animal).where(
        Animal.id == animal.successor_id,
        Animal.owner_id.not_in(select_blocked_user_ids(viewer_id=animal.owner_id)),
    )
    return (await session.scalars(statement.options(joinedload(Animal.owner)))).one_or_none()


async def _find_protection(session: AsyncSession, animal: Animal) -> Protection | None:
    if animal.species is None:
        return None
    return await resolve_protection(session, species=animal.species, subspecies=animal.subspecies)


async def _list_details(session: AsyncSession, statement: Select[Proof]) -> list[ProofDetails]:
    """Return the newest first."""
    proofs = await session.scalars(
        statement.order_by(Proof.created_at.desc()).limit(RECENT_PROOF_COUNT)
    )
    return [ProofDetails.model_validate(proof.details) for proof in proofs if proof.details]


async def _find_own_party(session: AsyncSession, user_id: UUID) -> ProofParty | None:
    if issued_details := await _list_details(session, select(Proof).filter_by(issuer_id=user_id)):
        return issued_details[0].seller
    received_details = await _list_details(session, select(Proof).filter_by(recipient_id=user_id))
    return received_details[0].buyer if received_details else None


async def _list_recent_buyers(session: AsyncSession, issuer_id: UUID) -> list[ProofParty]:
    valid_proofs = select(Proof).filter_by(issuer_id=issuer_id, revoked_at=None)
    buyers_by_name: dict[str, ProofParty] = {}
    for details in await _list_details(session, valid_proofs):
        buyers_by_name.setdefault(details.buyer.name, details.buyer)
    return list(buyers_by_name.values())


async def _find_listed_certificate_number(session: AsyncSession, animal: Animal) -> str | None:
    return await session.scalar(
        select(Listing.certificate_number)
        .where(Listing.animal_id == animal.id, Listing.certificate_number.is_not(None))
        .order_by(Listing.created_at.desc())
        .limit(1)
    )


async def _build_parent(
    session: AsyncSession,
    parent_id: UUID | None,
    external_name: str | None,
    earlier_parents: list[ProofParent],
) -> ProofParent:
    parent = await session.get(Animal, parent_id) if parent_id else None
    name = parent.name if parent else external_name
    identifiers = [parent.marking, parent.certificate_number] if parent else []
    earlier_identifiers = (
        earlier.identifier for earlier in earlier_parents if earlier.name == name
    )
    identifier = ", ".join(filter(None, identifiers)) or next(earlier_identifiers, "")
    return ProofParent(name=name, identifier=identifier)
