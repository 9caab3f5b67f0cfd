import re
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from sonnenplatz.reports.models import Report


def build_form(**overrides):
    defaults = {
        "client_id": str(uuid4()),
        "location": "Anzeige „Schnappschildkröte“ aus Köln",
        "reason": "species_protection",
        "details": "Die Art darf nicht gehandelt werden.",
        "name": "Erika Mustermann",
        "email": f"{uuid4().hex}@example.com",
        "good_faith": "on",
    }
    return defaults | overrides


async def test_reporter_gets_a_receipt_without_the_typed_text(client, deliver_mails):
    form = build_form()

    await client.post("/report", data=form)

    [mail] = await deliver_mails()
    assert mail.to == form["email"]
    assert form["details"] not in mail.text


async def test_listing_link_gives_a_snapshot(client, settings, listing, list_snapshot_items):
    link = f"{settings.public_url}/share/listing/{listing.id}"

    await client.post("/report", data=build_form(location=f"Hier: {link}"))

    [item] = await list_snapshot_items()
    assert item.author_id == listing.seller_id


async def test_double_submit_stores_one_report(client, session):
    form = build_form()

    await client.post("/report", data=form)
    await client.post("/report", data=form)

    assert await session.scalar(select(func.count(Report.id))) == 1


@pytest.mark.parametrize("field", ["location", "reason", "details", "name", "email", "good_faith"])
async def test_missing_field_is_marked(client, field):
    response = await client.post("/report", data=build_form(**{field: ""}))

    assert f'aria-describedby="{field}-hint" aria-invalid="true"' in response.text


async def test_refused_form_keeps_the_typed_text_as_text(client):
    response = await client.post("/report", data=build_form(email="erika@", details="<b>Eilt</b>"))

    assert "&lt;b&gt;Eilt&lt;/b&gt;</textarea>" in response.text


async def test_child_safety_report_can_be_anonymous(client):
    response = await client.post(
        "/report", data=build_form(reason="child_safety", name="", email="")
    )

    assert "Danke für deine Meldung" in response.text


@pytest.mark.usefixtures("release_rate_limits")
async def test_eleventh_report_is_rate_limited(client):
    responses = [await client.post("/report", data=build_form()) for _ in range(11)]

    assert [response.status_code for response in responses] == [200] * 10 + [429]


async def test_report_link_of_a_listing_page_fills_in_its_address(client, settings, listing):
    page_url = f"{settings.public_url}/share/listing/{listing.id}"
    [report_link] = re.findall(r'href="(/report[^"]*)"', (await client.get(page_url)).text)

    assert f'value="{page_url}"' in (await client.get(report_link)).text
