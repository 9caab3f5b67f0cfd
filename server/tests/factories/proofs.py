from uuid import uuid4

from dev.pdf_reader import extract_page_texts
from sonnenplatz.proofs.issuing import issue_proof
from sonnenplatz.proofs.schemas import IssueProofRequest

SELLER = {"name": "Katrin Vogt", "address": "Am Hang 12\n53111 Bonn"}
BUYER = {"name": "Mara Lindner", "address": "Domstraße 8\n50667 Köln"}


def build_proof_body(**overrides):
    defaults = {
        "clientId": str(uuid4()),
        "seller": SELLER,
        "buyer": BUYER,
        "handoverDate": "2027-01-09",
        "origin": "own_breeding",
    }
    return defaults | overrides


async def create_proof(session, resources, *, animal, **overrides):
    """Issue a proof with its PDF. `overrides` are fields of the request body."""
    request = IssueProofRequest.model_validate(build_proof_body(**overrides))
    proof = await issue_proof(
        session, resources, issuer_id=animal.owner_id, animal_id=animal.id, request=request
    )
    await session.flush()
    return proof


async def post_proof(client, animal_id, **overrides):
    return await client.post(f"/animals/{animal_id}/proofs", json=build_proof_body(**overrides))


async def download_pdf(client, proof):
    """`proof` is an `OwnProof` response."""
    response = await client.get(f"/media/{proof['pdfId']}/original")
    return response.raise_for_status().content


async def read_pdf_text(client, proof):
    [text] = extract_page_texts(await download_pdf(client, proof))
    return text
