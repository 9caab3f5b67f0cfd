import re
from uuid import uuid4

import pytest

from tests.factories.animals import create_animal, create_animals
from tests.factories.proofs import BUYER, download_pdf, post_proof


async def list_proofs(client):
    return (await client.get("/proofs")).json()["items"]


@pytest.mark.parametrize("tier", ["free", "plus", "pro"])
async def test_every_tier_issues_proofs(client, session, user, animal, tier):
    user.tier = tier
    await session.flush()

    assert (await post_proof(client, animal.id)).status_code == 201


async def test_number_holds_the_year_and_six_digits(proof):
    assert re.fullmatch(rf"HN-{proof['issuedOn'][:4]}-\d{{6}}", proof["number"])


async def test_double_tap_issues_one_proof(client, animal):
    client_id = str(uuid4())
    await post_proof(client, animal.id, clientId=client_id)
    await post_proof(client, animal.id, clientId=client_id)

    assert len(await list_proofs(client)) == 1


async def test_annex_a_needs_the_certificate_number(client, session, user):
    tortoise = await create_animal(session, owner=user, scientific_name="Testudo hermanni")

    response = await post_proof(client, tortoise.id)

    assert response.json()["fields"] == {"certificateNumber": "required"}


async def test_handover_before_the_birth_is_refused(client, animal):
    response = await post_proof(client, animal.id, handoverDate="2026-07-27")

    assert response.json()["fields"] == {"handoverDate": "handover_before_birth"}


@pytest.mark.parametrize("name", ["王伟", "דוד כהן"])
async def test_unprintable_buyer_name_is_refused(client, animal, name):
    response = await post_proof(client, animal.id, buyer=BUYER | {"name": name})

    assert response.json()["fields"] == {"buyer.name": "unprintable_character"}


async def test_typed_marking_is_saved_in_the_profile(client, animal, proof):
    assert (await client.get(f"/animals/{animal.id}")).json()["marking"] == "Chip 999"


async def test_proof_of_a_read_only_animal_leaves_its_profile_unchanged(client, session, user):
    *_, read_only_animal = await create_animals(session, owner=user, count=21)

    response = await post_proof(client, read_only_animal.id, marking="Chip 999")

    assert response.status_code == 201
    assert (await client.get(f"/animals/{read_only_animal.id}")).json()["marking"] is None


async def test_editing_the_animal_leaves_the_proof_unchanged(client, animal, proof):
    changes = {"name": "Kira", "morph": "Clown", "photoIds": []}
    (await client.patch(f"/animals/{animal.id}", json=changes)).raise_for_status()

    assert (await client.get(f"/proofs/{proof['id']}")).json() == proof


async def test_photo_and_pdf_outlive_the_animal(client, animal, proof):
    pdf = await download_pdf(client, proof)
    (await client.delete(f"/animals/{animal.id}")).raise_for_status()

    assert (await client.get(f"/media/{proof['photoId']}/small")).status_code == 200
    assert await download_pdf(client, proof) == pdf


async def test_correction_revokes_and_reissues(client, animal, proof):
    await post_proof(client, animal.id, replacedProofId=proof["id"])

    new_proof, old_proof = await list_proofs(client)
    assert (new_proof["isRevoked"], old_proof["isRevoked"]) == (False, True)
    assert new_proof["number"] != old_proof["number"]


async def test_refused_correction_keeps_the_proof_valid(client, animal, proof):
    await post_proof(client, animal.id, replacedProofId=proof["id"], handoverDate="2020-01-01")

    assert await list_proofs(client) == [proof]


async def test_correction_of_another_animals_proof_is_refused(client, animal, proof):
    response = await post_proof(client, animal.mother_id, replacedProofId=proof["id"])

    assert response.json()["fields"] == {"replacedProofId": "invalid_value"}


async def test_revoking_twice_leaves_the_proof_revoked(client, proof):
    await client.post(f"/proofs/{proof['id']}/revoke")

    assert (await client.post(f"/proofs/{proof['id']}/revoke")).json()["isRevoked"] is True
