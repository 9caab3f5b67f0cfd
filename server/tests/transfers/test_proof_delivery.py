from datetime import timedelta

import pytest

from sonnenplatz.clock import get_current_time
from sonnenplatz.privacy.erasure import erase_user_content
from tests.factories.proofs import BUYER, post_proof, read_pdf_text
from tests.support.rows import list_notification_payloads
from tests.transfers.helpers import list_received_proofs


@pytest.fixture
async def proof(seller_client, animal, listing):
    return (await post_proof(seller_client, animal.id, fatherIdentifier="Ring 7")).json()


@pytest.fixture
async def received_proof(client, proof, transfer_path):
    await client.post(f"{transfer_path}/accept")
    [received_proof] = await list_received_proofs(client)
    return received_proof


async def test_buyer_gets_their_own_copy_of_the_pdf(client, proof, received_proof):
    assert received_proof["pdfId"] != proof["pdfId"]
    assert proof["number"] in await read_pdf_text(client, received_proof)


async def test_proof_is_private_until_the_acceptance(client, proof, transfer_path):
    assert (await client.get(f"/proofs/{proof['id']}")).status_code == 404


async def test_proof_issued_after_the_acceptance_is_delivered(
    client, seller_client, animal, received_animal
):
    proof = (await post_proof(seller_client, animal.id)).json()

    page = (await client.get(f"/animals/{received_animal['id']}/proofs")).json()
    assert proof["number"] in await read_pdf_text(client, page["items"][0])


async def test_proof_of_a_restored_animal_is_not_delivered(
    client, seller_client, animal, received_animal
):
    await seller_client.post(f"/animals/{animal.id}/restore")
    (await post_proof(seller_client, animal.id)).raise_for_status()

    assert await list_received_proofs(client) == []


async def test_proof_issued_after_a_block_is_not_delivered(
    client, seller_client, seller, animal, received_animal
):
    await client.put(f"/blocks/{seller.id}")
    (await post_proof(seller_client, animal.id)).raise_for_status()

    assert await list_received_proofs(client) == []


async def test_revoked_proof_is_not_delivered(client, seller_client, proof, transfer_path):
    await seller_client.post(f"/proofs/{proof['id']}/revoke")
    (await client.post(f"{transfer_path}/accept")).raise_for_status()

    assert await list_received_proofs(client) == []


async def test_proof_older_than_the_listing_is_not_delivered(
    client, session, listing, proof, transfer_path
):
    listing.created_at = get_current_time() + timedelta(seconds=1)
    await session.flush()
    (await client.post(f"{transfer_path}/accept")).raise_for_status()

    assert await list_received_proofs(client) == []


async def test_buyers_pdf_survives_the_sellers_deletion(client, session, seller, received_proof):
    await erase_user_content(session, user_id=seller.id)

    [anonymized_proof] = await list_received_proofs(client)
    assert "Katrin Vogt" in await read_pdf_text(client, anonymized_proof)


async def test_buyer_cannot_revoke(client, received_proof):
    assert (await client.post(f"/proofs/{received_proof['id']}/revoke")).status_code == 404


async def test_revocation_notifies_the_buyer(seller_client, session, user, received_proof):
    await seller_client.post(f"/proofs/{received_proof['id']}/revoke")

    expected = {"type": "proof_update", "proofId": received_proof["id"], "status": "revoked"}
    assert expected in await list_notification_payloads(session, user)


async def test_resale_proof_is_filled_from_the_received_one(client, received_proof):
    draft = (await client.get(f"/animals/{received_proof['animalId']}/proof-draft")).json()

    assert draft["seller"] == BUYER
    assert draft["father"] == {"name": "Balu", "identifier": "Ring 7"}
