from uuid import UUID

from sonnenplatz.accounts.schemas import UserSummary
from sonnenplatz.animals.schemas import PedigreeAnimal
from sonnenplatz.proofs.schemas import OwnProof
from sonnenplatz.schemas import ApiModel
from sonnenplatz.transfers.models import TransferStatus


class Handover(ApiModel):
    """The seller's view of a sold listing's proof and transfer."""

    animal_id: UUID | None
    buyer: UserSummary | None
    proof: OwnProof | None
    transfer_status: TransferStatus | None
    can_offer: bool


class TransferContent(ApiModel):
    """What the buyer gets by accepting."""

    animal: PedigreeAnimal
    photo_count: int
    weight_count: int
    shedding_count: int
    feeding_count: int
    proof_number: str | None


class TransferSummary(ApiModel):
    id: UUID
    status: TransferStatus
    received_animal_id: UUID | None


class TransferOffer(TransferSummary):
    """The buyer's view. `content` is set only while the offer is open."""

    seller: UserSummary
    content: TransferContent | None
