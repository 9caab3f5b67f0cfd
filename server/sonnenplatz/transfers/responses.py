from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.animals.models import Animal
from sonnenplatz.config import Settings
from sonnenplatz.listings.models import Listing
from sonnenplatz.pedigrees.tree import build_pedigree
from sonnenplatz.proofs.service import build_own_proof
from sonnenplatz.records.models import Record, RecordKind
from sonnenplatz.transfers.answers import fetch_buyer_status
from sonnenplatz.transfers.models import Transfer, TransferStatus
from sonnenplatz.transfers.offers import can_offer_transfer, find_sale_proof, find_transfer
from sonnenplatz.transfers.schemas import Handover, TransferContent, TransferOffer, TransferSummary


async def build_handover(
    session: AsyncSession, settings: Settings, *, listing: Listing
) -> Handover:
    buyer = await session.get(User, listing.buyer_id) if listing.buyer_id else None
    proof = await find_sale_proof(session, listing_id=listing.id)
    transfer = await find_transfer(session, listing=listing)
    return Handover(
        animal_id=listing.animal_id,
        buyer=UserSummary.model_validate(buyer) if buyer else None,
        proof=build_own_proof(settings, proof=proof, user_id=listing.seller_id) if proof else None,
        transfer_status=transfer.effective_status if transfer else None,
        can_offer=await can_offer_transfer(session, listing=listing, transfer=transfer),
    )


def build_transfer_summary(transfer: Transfer, *, is_seller_visible: bool) -> TransferSummary:
    return TransferSummary(
        id=transfer.id,
        status=transfer.get_buyer_status(is_seller_visible=is_seller_visible),
        received_animal_id=transfer.received_animal_id,
    )


async def build_transfer_offer(session: AsyncSession, *, transfer: Transfer) -> TransferOffer:
    status = await fetch_buyer_status(session, transfer=transfer)
    is_open = status == TransferStatus.OFFERED
    return TransferOffer(
        id=transfer.id,
        status=status,
        received_animal_id=transfer.received_animal_id,
        seller=UserSummary.model_validate(transfer.seller),
        content=await _build_content(session, transfer) if is_open else None,
    )


async def _build_content(session: AsyncSession, transfer: Transfer) -> TransferContent | None:
    if transfer.animal_id is None:
        return None
    animal = await session.get(Animal, transfer.animal_id)
    pedigree = await build_pedigree(session, animal_id=transfer.animal_id)
    if animal is None or pedigree is None:
        return None
    count_rows = await session.execute(
        select(Record.kind, func.count()).where(Record.animal_id == animal.id).group_by(Record.kind)
    )
    counts_by_kind = dict(count_rows.all())
    proof = await find_sale_proof(session, listing_id=transfer.listing_id)
    return TransferContent(
        animal=pedigree,
        photo_count=len(animal.photo_ids),
        weight_count=counts_by_kind.get(RecordKind.WEIGHT, 0),
        shedding_count=counts_by_kind.get(RecordKind.SHEDDING, 0),
        feeding_count=counts_by_kind.get(RecordKind.FEEDING, 0),
        proof_number=proof.number if proof else None,
    )
