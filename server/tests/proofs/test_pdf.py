import gc
import unicodedata
from datetime import date

import pypdfium2
import pytest
import zxingcpp
from reportlab.lib.utils import ImageReader

from dev.pdf_reader import render_page
from sonnenplatz.main import YOUNG_OBJECT_THRESHOLD
from sonnenplatz.proofs.pdf import DECLARATION_TOP
from tests.factories.animals import create_animal
from tests.factories.proofs import BUYER, download_pdf, post_proof, read_pdf_text


async def test_pdf_holds_what_authorities_ask_for(client, proof):
    text = await read_pdf_text(client, proof)

    expected_texts = [
        proof["number"],
        "Übergabedatum / Date of handover 9. Januar 2027",
        "Abgebende Person / Seller Katrin Vogt Am Hang 12 53111 Bonn",
        "Übernehmende Person / Buyer Mara Lindner Domstraße 8 50667 Köln",
        "Unterschrift abgebende Person / Seller's signature",
        "Unterschrift übernehmende Person / Buyer's signature",
        "Art / Species Königspython",
        "Scientific name Python regius",
        "Morph Pastel",
        "Sex 0.1 Weiblich / female",
        "Date of birth 28. Juli 2026",
        "Marking Chip 999",
        "Protection status Anhang B",
        "Kind of origin Eigene Nachzucht / own breeding",
        "Father Zeus Kennzeichnung, Bescheinigung / Marking, certificate Ring 7",
        "Mother Nala Kennzeichnung, Bescheinigung / Marking, certificate Chip 276",
        "EU certificate DE-K-42",
    ]
    assert [expected for expected in expected_texts if expected not in text] == []


async def test_pdf_says_that_it_is_not_an_official_document(client, proof):
    text = await read_pdf_text(client, proof)

    assert "kein behördliches Dokument und kein Ersatz für eine EU-Bescheinigung" in text
    assert "the seller's declaration, not an official document" in text


async def test_qr_code_holds_the_public_link(client, proof):
    [barcode] = zxingcpp.read_barcodes(render_page(await download_pdf(client, proof)))

    assert barcode.text == proof["url"]


@pytest.mark.parametrize("name", ["Işık & Łąka <GbR>", "Nguyễn Thị Hương", "Ольга Їжак"])
@pytest.mark.parametrize("normal_form", ["NFC", "NFD"])
async def test_buyer_name_comes_out_unchanged(client, animal, name, normal_form):
    buyer = BUYER | {"name": unicodedata.normalize(normal_form, name)}
    response = await post_proof(client, animal.id, buyer=buyer)

    assert name in await read_pdf_text(client, response.json())


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Nala 🐍❤️", "Nala"), ("Nala ♀", "Nala ♀"), ("Nala 王", "Nala [U+738B]"), ("🐍", "[U+1F40D]")],
)
async def test_name_loses_its_emoji_but_no_letter(client, session, user, name, expected):
    animal = await create_animal(session, owner=user, name=name)

    response = await post_proof(client, animal.id)

    assert f"Name or no. {expected} Farbform" in await read_pdf_text(client, response.json())


async def test_birth_month_is_printed_without_a_day(client, session, user):
    animal = await create_animal(
        session, owner=user, birth_date=date(2026, 7, 1), birth_date_precision="month"
    )
    response = await post_proof(client, animal.id)

    assert "Date of birth Juli 2026" in await read_pdf_text(client, response.json())


async def test_longest_values_fit_above_the_declaration_on_one_page(client, animal):
    short_text, long_text = "Ж" * 100, "Ж" * 200
    profile_fields = ["name", "subspecies", "morph", "externalFather", "externalMother"]
    profile = dict.fromkeys(profile_fields, short_text)
    body = {
        "seller": {"name": short_text, "address": long_text},
        "buyer": {"name": short_text, "address": long_text},
        "marking": short_text,
        "certificateNumber": short_text,
        "fatherIdentifier": long_text,
        "motherIdentifier": long_text,
    }
    await client.patch(f"/animals/{animal.id}", json=profile)
    response = await post_proof(client, animal.id, **body)

    with pypdfium2.PdfDocument(await download_pdf(client, response.json())) as document:
        [page] = document
        body_text = page.get_textpage().get_text_bounded(bottom=DECLARATION_TOP)
    assert body_text.count("Ж") == str([profile, body]).count("Ж")


@pytest.fixture
def api_gc_threshold():
    thresholds = gc.get_threshold()
    gc.set_threshold(YOUNG_OBJECT_THRESHOLD)
    yield
    gc.set_threshold(*thresholds)


@pytest.mark.usefixtures("api_gc_threshold")
async def test_rendered_pdf_leaves_no_photo_in_memory(client, animal):
    gc.collect()

    response = await post_proof(client, animal.id)

    assert response.json()["photoId"]
    assert ImageReader not in map(type, gc.get_objects())
