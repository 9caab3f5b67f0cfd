from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.clock import get_current_time
from sonnenplatz.proofs.lifecycle import anonymize_issued_proofs
from sonnenplatz.proofs.models import Proof
from sonnenplatz.reports.models import SnapshotItem
from sonnenplatz.reports.schemas import WebReportForm
from sonnenplatz.reports.web_reports import create_web_report
from tests.factories.accounts import create_auth_headers, create_user

PRIVATE_TEXTS = ["Katrin Vogt", "Am Hang", "Mara", "Domstra", "Chip ", "DE-K-42", "Ring 7"]


async def open_public_path(client, proof, prefix="/public"):
    client.headers.pop("Authorization", None)
    return await client.get(proof["url"].replace("/share", prefix))


@pytest.fixture
async def anonymized_proof(session, user, proof):
    user.deleted_at = get_current_time()
    await anonymize_issued_proofs(session, issuer_id=user.id)
    return proof


async def test_issued_proof_is_valid(client, proof):
    assert (await open_public_path(client, proof)).json()["status"] == "valid"
    assert "Gültig" in (await open_public_path(client, proof, "/share")).text


async def test_revoked_proof_is_revoked(client, proof):
    await client.post(f"/proofs/{proof['id']}/revoke")

    assert (await open_public_path(client, proof)).json()["status"] == "revoked"
    assert "Widerrufen" in (await open_public_path(client, proof, "/share")).text


@pytest.mark.parametrize("token", ["abc", "%00"])
async def test_other_token_is_unknown(client, token):
    assert (await client.get(f"/public/proof/{token}")).json()["status"] == "unknown"
    assert "Nachweis unbekannt" in (await client.get(f"/share/proof/{token}")).text


async def test_page_shows_the_public_facts(client, proof):
    page = (await open_public_path(client, proof, "/share")).text

    expected_texts = [proof["number"], proof["photoId"], "Lena Hoffmann", "Königspython"]
    expected_texts += ["Pastel", "Weiblich", "28. Juli 2026"]
    assert [text for text in expected_texts if text not in page] == []


@pytest.mark.parametrize("prefix", ["/public", "/share"])
async def test_no_private_detail_is_public(client, proof, prefix):
    response = (await open_public_path(client, proof, prefix)).raise_for_status()

    assert [text for text in PRIVATE_TEXTS if text in response.text] == []


@pytest.mark.parametrize("prefix", ["/public", "/share"])
async def test_status_is_never_cached(client, proof, prefix):
    assert (await open_public_path(client, proof, prefix)).headers["Cache-Control"] == "no-store"


async def test_deleted_issuers_proof_keeps_status_and_animal_facts(client, anonymized_proof):
    verification = (await open_public_path(client, anonymized_proof)).json()

    assert verification["status"] == "valid"
    assert verification["proof"]["facts"] == anonymized_proof["facts"]


async def test_deleted_issuers_proof_loses_names_and_addresses(client, session, anonymized_proof):
    assert await session.scalar(select(Proof.details)) is None
    assert "Gelöschtes Konto" in (await open_public_path(client, anonymized_proof, "/share")).text


async def test_anonymizing_deletes_the_issuers_pdf(client, session, user, proof):
    await anonymize_issued_proofs(session, issuer_id=user.id)

    assert (await client.get(f"/media/{proof['pdfId']}/original")).status_code == 404


async def test_report_keeps_only_the_public_facts(client, session, proof):
    headers = await create_auth_headers(session, await create_user(session))
    target = {"targetType": "proof", "targetId": proof["id"]}
    body = target | {"clientId": str(uuid4()), "reason": "fraud", "details": ""}

    await client.post("/reports", json=body, headers=headers)

    snapshot_text = await session.scalar(select(SnapshotItem.text))
    assert snapshot_text == f"{proof['number']}\nPython regius\nPastel"


async def test_web_report_of_the_link_targets_the_proof(session, proof):
    form = WebReportForm.model_construct(
        client_id=uuid4(), location=proof["url"], reason="fraud", details="", name="", email=""
    )

    report = await create_web_report(session, form=form)

    assert (report.target_type, str(report.target_id)) == ("proof", proof["id"])
