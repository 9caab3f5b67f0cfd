from datetime import timedelta

import pytest

from sonnenplatz.accounts.tasks import delete_expired_tokens
from tests.factories.accounts import PASSWORD, create_user

NEW_EMAIL = "neu@example.com"


@pytest.fixture
def request_change(client, auth_headers):
    async def request_change(email=NEW_EMAIL, password=PASSWORD):
        body = {"email": email, "password": password}
        return await client.post("/account/email", json=body, headers=auth_headers)

    return request_change


@pytest.fixture
async def link(request_change, deliver_mails):
    await request_change()
    return next(mail.links[0] for mail in await deliver_mails() if mail.to == NEW_EMAIL)


async def can_sign_in(client, email):
    response = await client.post("/auth/login", json={"email": email, "password": PASSWORD})
    return response.status_code == 200


async def test_only_the_new_address_works_after_the_confirmation(client, user, link):
    old_email = user.email

    await client.post(link)

    assert await can_sign_in(client, NEW_EMAIL)
    assert not await can_sign_in(client, old_email)


async def test_only_the_old_address_works_after_merely_opening_the_link(client, user, link):
    await client.get(link)

    assert await can_sign_in(client, user.email)
    assert not await can_sign_in(client, NEW_EMAIL)


async def test_account_shows_the_normalized_pending_address(request_change):
    response = await request_change(email=" Neu@Example.com ")

    assert response.json()["pendingEmail"] == NEW_EMAIL


async def test_confirmation_ends_the_pending_state(client, auth_headers, link):
    await client.post(link)

    account = (await client.get("/account", headers=auth_headers)).json()
    assert (account["email"], account["pendingEmail"]) == (NEW_EMAIL, None)


async def test_old_address_is_told_without_the_link(user, link, deliver_mails):
    [mail] = [mail for mail in await deliver_mails() if mail.to == user.email]

    assert mail.subject == "Deine E-Mail-Adresse soll geändert werden"
    assert link not in mail.links


async def test_incorrect_password_is_a_field_error(request_change):
    response = await request_change(password="not the password")

    assert response.status_code == 422
    assert response.json()["fields"] == {"password": "incorrect_password"}


async def test_current_address_is_refused(user, request_change):
    response = await request_change(email=user.email.upper())

    assert response.json()["fields"] == {"email": "email_unchanged"}


async def test_address_of_another_account_is_refused(session, request_change):
    await create_user(session, email=NEW_EMAIL)

    assert (await request_change()).json()["fields"] == {"email": "email_taken"}


async def test_address_taken_before_the_confirmation_keeps_the_old_one(client, session, user, link):
    await create_user(session, email=NEW_EMAIL)

    response = await client.post(link)

    assert response.status_code == 409
    assert await can_sign_in(client, user.email)


async def test_link_works_once(client, link):
    await client.post(link)

    assert (await client.post(link)).status_code == 404


async def test_second_request_revokes_the_first_link(client, link, request_change):
    await request_change(email="anders@example.com")

    assert (await client.post(link)).status_code == 404


async def test_cancelling_revokes_the_link(client, auth_headers, link):
    await client.delete("/account/pending-email", headers=auth_headers)

    assert (await client.post(link)).status_code == 404


async def test_password_change_revokes_the_link(client, auth_headers, link):
    body = {"password": PASSWORD, "newPassword": "ein neues Passwort"}
    await client.post("/account/password", json=body, headers=auth_headers)

    assert (await client.post(link)).status_code == 404


async def test_confirmation_revokes_a_reset_link_of_the_old_address(
    client, user, link, deliver_mails
):
    await client.post("/auth/password-reset", json={"email": user.email})
    reset_link = (await deliver_mails())[0].links[0]

    await client.post(link)

    assert (await client.get(reset_link)).status_code == 404


@pytest.mark.parametrize(("hours", "expected_status"), [(23, 200), (25, 404)])
async def test_link_lasts_24_hours(client, link, time_machine, hours, expected_status):
    time_machine.move_to(timedelta(hours=hours))

    assert (await client.post(link)).status_code == expected_status


@pytest.mark.usefixtures("link")
@pytest.mark.parametrize(("hours", "expected_email"), [(23, NEW_EMAIL), (25, None)])
async def test_pending_address_expires_with_its_link(
    session, resources, user, time_machine, hours, expected_email
):
    time_machine.move_to(timedelta(hours=hours))

    await delete_expired_tokens(resources)

    await session.refresh(user)
    assert user.pending_email == expected_email


@pytest.mark.usefixtures("release_rate_limits")
async def test_eleventh_password_attempt_is_rate_limited(request_change):
    responses = [await request_change(password="not the password") for _ in range(11)]

    assert [response.status_code for response in responses] == [422] * 10 + [429]
