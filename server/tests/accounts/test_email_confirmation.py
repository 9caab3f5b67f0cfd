from datetime import timedelta

import pytest

from sonnenplatz.accounts.mails import queue_notification_mail
from sonnenplatz.mail.service import MailContent
from tests.factories.accounts import build_register_body, create_user


@pytest.fixture
async def user(session):
    return await create_user(session, email_confirmed_at=None)


@pytest.fixture
async def link(client, auth_headers, deliver_mails):
    await client.post("/account/confirmation-mail", headers=auth_headers)
    [mail] = await deliver_mails()
    return mail.links[0]


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [("de", "Bestätige deine E-Mail-Adresse"), ("en", "Confirm your e-mail address")],
)
async def test_registration_sends_a_confirmation_in_the_users_language(
    client, deliver_mails, language, expected_subject
):
    await client.post("/auth/register", json=build_register_body(language=language))

    [mail] = await deliver_mails()

    assert (mail.to, mail.subject) == ("lena@example.com", expected_subject)


async def test_opening_the_link_does_not_confirm(client, session, user, link):
    response = await client.get(link)

    await session.refresh(user)
    assert response.status_code == 200
    assert not user.is_email_confirmed


async def test_submitting_the_opened_page_confirms(client, session, user, link):
    await client.get(link)

    await client.post(link)

    await session.refresh(user)
    assert user.is_email_confirmed


async def test_confirmation_link_works_once(client, link):
    await client.post(link)

    response = await client.post(link)

    assert response.status_code == 404
    assert "Dieser Link gilt nicht mehr" in response.text


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (25, 404)])
async def test_confirmation_link_lasts_24_hours(client, link, time_machine, hours, expected_status):
    time_machine.move_to(timedelta(hours=hours))

    assert (await client.post(link)).status_code == expected_status


async def test_confirmation_token_cannot_reset_the_password(client, link):
    form = {"password": "new password", "repeated_password": "new password"}

    response = await client.post(link.replace("confirm-email", "reset-password"), data=form)

    assert response.status_code == 404


async def test_confirmed_address_gets_no_further_confirmation(
    client, auth_headers, link, deliver_mails
):
    await client.post(link)

    await client.post("/account/confirmation-mail", headers=auth_headers)

    assert len(await deliver_mails()) == 1


@pytest.mark.usefixtures("release_rate_limits")
async def test_sixth_confirmation_mail_is_rate_limited(client, auth_headers):
    responses = [
        await client.post("/account/confirmation-mail", headers=auth_headers) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]


async def test_notification_mails_go_only_to_confirmed_addresses(session, user, deliver_mails):
    confirmed_user = await create_user(session)
    content = MailContent(subject="Neue Nachricht", heading="Hallo", paragraphs=[])

    queue_notification_mail(session, user=user, content=content)
    queue_notification_mail(session, user=confirmed_user, content=content)
    await session.flush()

    assert [mail.to for mail in await deliver_mails()] == [confirmed_user.email]
