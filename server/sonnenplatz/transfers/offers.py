"""The seller's side of a transfer. For a change, the caller locks the seller."""

from uuid import UUID

from sqlalchemy import exists, or_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sonnenplatz.accounts.models import User
from sonnenplatz.animals.models import Animal
from sonnenplatz.blocks.service import is_user_visible
from sonnenplatz.errors import NotFoundError
from sonnenplatz.listings.models import Listing, ListingStatus
from sonnenplatz.notifications.payloads import TransferOfferPayload
from sonnenplatz.notifications.service import (
    notify_user,
    send_notification_mail,
    withdraw_notifications,
)
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.service import select_proofs
from sonnenplatz.transfers.errors import TransferClosedError, TransferUnavailableError
from sonnenplatz.transfers.mails import build_offer_mail
from sonnenplatz.transfers.models import Transfer, TransferStatus


async def get_sold_listing(session: AsyncSession, *, seller_id: UUID, listing_id: UUID) -> Listing:
    """A sale outlives the deletion of its listing."""
    listing = await session.get(Listing, listing_id)
    if listing is None or listing.seller_id != seller_id or listing.sold_at is None:
        raise NotFoundError(f"Listing {listing_id} is not a sale of the user")
    return listing


async def find_transfer(session: AsyncSession, *, listing: Listing) -> Transfer | None:
    statement = select(Transfer).where(Transfer.listing_id == listing.id)
    return (await session.scalars(statement)).one_or_none()


async def find_sale_proof(session: AsyncSession, *, listing_id: UUID) -> Proof | None:
    """Return the animal's newest valid proof. One that predates the listing names another buyer."""
    statement = (
        select_proofs()
        .join(Listing, Listing.animal_id == Proof.animal_id)
        .where(
            Listing.id == listing_id,
            Proof.created_at >= Listing.created_at,
            Proof.revoked_at.is_(None),
            or_(Proof.recipient_id.is_(None), Proof.recipient_id == Listing.buyer_id),
        )
        .order_by(Proof.sequence.desc())
        .limit(1)
    )
    return (await session.scalars(statement)).first()


async def can_offer_transfer(
    session: AsyncSession, *, listing: Listing, transfer: Transfer | None
) -> bool:
    if listing.status != ListingStatus.SOLD:
        return False
    if transfer and transfer.status == TransferStatus.ACCEPTED:
        return False
    if not await is_user_visible(session, user_id=listing.buyer_id, viewer_id=listing.seller_id):
        return False
    is_animal_transferable = exists().where(
        Animal.id == listing.animal_id, Animal.successor_id.is_(None)
    )
    has_open_offer = exists().where(
        Transfer.animal_id == listing.animal_id, Transfer.status == TransferStatus.OFFERED
    )
    return bool(await session.scalar(select(is_animal_transferable & ~has_open_offer)))


async def offer_transfer(session: AsyncSession, *, listing: Listing) -> None:
    """A repeat changes nothing. A declined or withdrawn offer opens again, without a mail."""
    transfer = await find_transfer(session, listing=listing)
    if transfer and transfer.effective_status == TransferStatus.OFFERED:
        return
    if not await can_offer_transfer(session, listing=listing, transfer=transfer):
        raise TransferUnavailableError(
            f"Listing {listing.id} has no reachable buyer, or no animal that can be transferred"
        )
    seller = await session.get_one(User, listing.seller_id)
    buyer = await session.get_one(User, listing.buyer_id)
    animal = await session.get_one(Animal, listing.animal_id)
    is_first_offer = transfer is None
    if transfer is None:
        transfer = Transfer(
            listing_id=listing.id, seller=seller, buyer_id=buyer.id, animal_id=animal.id
        )
        session.add(transfer)
    transfer.status = TransferStatus.OFFERED
    await session.flush()
    payload = TransferOfferPayload(transfer_id=transfer.id)
    await notify_user(session, user_id=buyer.id, payload=payload, actor=seller, excerpt=animal.name)
    if is_first_offer:
        await send_notification_mail(
            session,
            user=buyer,
            payload=payload,
            content=build_offer_mail(seller.display_name, animal.name, buyer.language),
        )


async def withdraw_transfer(session: AsyncSession, *, listing: Listing) -> None:
    transfer = await find_transfer(session, listing=listing)
    if transfer and transfer.status == TransferStatus.ACCEPTED:
        raise TransferClosedError(f"Transfer {transfer.id} is already accepted")
    if transfer and transfer.status == TransferStatus.OFFERED:
        transfer.status = TransferStatus.WITHDRAWN
        await withdraw_notifications(session, payload=TransferOfferPayload(transfer_id=transfer.id))
