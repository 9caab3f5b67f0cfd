import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.mail_router import create_mail_router
from tests.factories.accounts import build_register_body


@pytest.fixture
async def dev_client(client, mail_sink, deliver_mails):
    for email in ["lena@example.com", "jonas@example.com"]:
        await client.post("/auth/register", json=build_register_body(email=email))
    await deliver_mails()
    app = FastAPI()
    app.include_router(create_mail_router(mail_sink))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://test") as dev_client:
        yield dev_client


async def test_mails_can_be_filtered_by_recipient(dev_client):
    response = await dev_client.get("/dev/mails.json", params={"to": "Lena@example.com"})

    assert [mail["to"] for mail in response.json()] == ["lena@example.com"]


async def test_page_links_to_the_html_of_a_mail(dev_client, mail_sink):
    mail = mail_sink.list_mails()[0]
    path = f"/dev/mails/{mail.id}"

    assert path in (await dev_client.get("/dev/mails")).text
    assert (await dev_client.get(path)).text == mail.html


async def test_release_app_has_no_mail_page(client):
    assert (await client.get("/dev/mails")).status_code == 404
