"""The buyer's side of a transfer."""

from typing import Literal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sonnenplatz.accounts.models import User
from sonnenplatz.accounts.service import lock_user
from sonnenplatz.animals.editing import archive_animal
from sonnenplatz.animals.models import Animal
from sonnenplatz.animals.service import check_can_add_animals
from sonnenplatz.blocks.service import is_user_visible
from sonnenplatz.errors import NotFoundError
from sonnenplatz.notifications.payloads import TransferAnswerPayload, TransferOfferPayload
from sonnenplatz.notifications.service import mark_payload_read, notify_user
from sonnenplatz.proofs.issuing import deliver_proof
from sonnenplatz.resources import Resources
from sonnenplatz.transfers.copying import copy_animal
from sonnenplatz.transfers.errors import TransferClosedError
from sonnenplatz.transfers.models import Transfer, TransferStatus
from sonnenplatz.transfers.offers import find_sale_proof


async def get_received_transfer(
    session: AsyncSession, *, buyer_id: UUID, transfer_id: UUID
) -> Transfer:
    transfer = await session.scalar(
        select(Transfer)
        .where(Transfer.id == transfer_id, Transfer.buyer_id == buyer_id)
        .options(joinedload(Transfer.seller))
        .execution_options(populate_existing=True)
    )
    if transfer is None:
        raise NotFoundError(f"Transfer {transfer_id} does not exist")
    return transfer


async def fetch_buyer_status(session: AsyncSession, *, transfer: Transfer) -> TransferStatus:
    is_seller_visible = await is_user_visible(
        session, user_id=transfer.seller_id, viewer_id=transfer.buyer_id
    )
    return transfer.get_buyer_status(is_seller_visible=is_seller_visible)


async def accept_transfer(
    session: AsyncSession, resources: Resources, *, buyer: User, transfer_id: UUID
) -> Transfer:
    """Copy profile and proof to `buyer`, and archive the seller's. A repeat does nothing."""
    transfer = await _lock_transfer(session, buyer, transfer_id)
    if transfer.status == TransferStatus.ACCEPTED:
        return transfer
    animal = await _get_offered_animal(session, transfer)
    await check_can_add_animals(session, owner=buyer)

    received_animal = await copy_animal(session, resources, animal=animal, buyer=buyer)
    if proof := await find_sale_proof(session, listing_id=transfer.listing_id):
        await deliver_proof(session, resources, proof=proof, received_animal=received_animal)
    archive_animal(animal)
    animal.successor_id = received_animal.id
    transfer.status = TransferStatus.ACCEPTED
    transfer.received_animal_id = received_animal.id
    await _notify_seller(session, transfer, buyer, animal, "accepted")
    return transfer


async def decline_transfer(session: AsyncSession, *, buyer: User, transfer_id: UUID) -> Transfer:
    transfer = await _lock_transfer(session, buyer, transfer_id)
    if transfer.status == TransferStatus.DECLINED:
        return transfer
    animal = await _get_offered_animal(session, transfer)
    transfer.status = TransferStatus.DECLINED
    await _notify_seller(session, transfer, buyer, animal, "declined")
    return transfer


async def _lock_transfer(session: AsyncSession, buyer: User, transfer_id: UUID) -> Transfer:
    """Lock both users and reload the transfer. The id order keeps a swap from deadlocking."""
    transfer = await get_received_transfer(session, buyer_id=buyer.id, transfer_id=transfer_id)
    for user_id in sorted([transfer.seller_id, buyer.id]):
        await lock_user(session, user_id=user_id)
    return await get_received_transfer(session, buyer_id=buyer.id, transfer_id=transfer_id)


async def _get_offered_animal(session: AsyncSession, transfer: Transfer) -> Animal:
    status = await fetch_buyer_status(session, transfer=transfer)
    if status != TransferStatus.OFFERED:
        raise TransferClosedError(f"Transfer {transfer.id} is {status}")
    return await session.get_one(Animal, transfer.animal_id)


async def _notify_seller(
    session: AsyncSession,
    transfer: Transfer,
    buyer: User,
    animal: Animal,
    status: Literal["accepted", "declined"],
) -> None:
    offer_payload = TransferOfferPayload(transfer_id=transfer.id)
    await mark_payload_read(session, user_id=buyer.id, payload=offer_payload)
    payload = TransferAnswerPayload(listing_id=transfer.listing_id, status=status)
    await notify_user(
        session, user_id=transfer.seller_id, payload=payload, actor=buyer, excerpt=animal.name
    )
