"""Demo proofs with invented names and addresses, and one open transfer."""

from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.animals import get_demo_animal
from dev.seed.context import SeedContext
from sonnenplatz.animals.models import Animal, AnimalOrigin
from sonnenplatz.clock import get_current_berlin_date
from sonnenplatz.listings.models import Listing
from sonnenplatz.proofs.issuing import issue_proof
from sonnenplatz.proofs.lifecycle import revoke_proof
from sonnenplatz.proofs.models import Proof
from sonnenplatz.proofs.schemas import IssueProofRequest, ProofParty
from sonnenplatz.transfers.offers import offer_transfer

SELLER = ProofParty(name="Katrin Vogt", address="Am Beispielhang 12\n53111 Bonn")
SOLD_LISTING_TITLE = "Clown, Männchen"


async def seed_proofs(context: SeedContext) -> None:
    session = context.session
    archived_animal = await get_demo_animal(context, login="pro", name="Simba")
    address = "Musterstraße 8\n50667 Köln"
    misspelled_proof = await issue_demo_proof(context, archived_animal, "Mara Lindener", address)
    await revoke_proof(session, proof=misspelled_proof)
    await issue_demo_proof(context, archived_animal, "Mara Lindner", address)

    sold_animal = await get_demo_animal(context, login="pro", name="KP-26-01")
    statement = select(Listing).where(
        Listing.title.startswith(SOLD_LISTING_TITLE), Listing.buyer_id == context.users["plus"].id
    )
    listing = (await session.scalars(statement)).one()
    listing.animal_id = sold_animal.id
    await issue_demo_proof(context, sold_animal, "Jonas Weber", "Probeweg 3\n40213 Düsseldorf")
    await offer_transfer(session, listing=listing)


async def issue_demo_proof(
    context: SeedContext, animal: Animal, buyer_name: str, buyer_address: str
) -> Proof:
    request = IssueProofRequest(
        client_id=uuid4(),
        seller=SELLER,
        buyer=ProofParty(name=buyer_name, address=buyer_address),
        handover_date=get_current_berlin_date() + timedelta(days=1),
        origin=AnimalOrigin.OWN_BREEDING,
        father_identifier="Zuchtbuch-Nr. 2020-07",
        mother_identifier="Zuchtbuch-Nr. 2021-02",
    )
    return await issue_proof(
        context.session,
        context.resources,
        issuer_id=animal.owner_id,
        animal_id=animal.id,
        request=request,
    )
