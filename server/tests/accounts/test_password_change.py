import pytest

from tests.factories.accounts import PASSWORD, create_auth_headers

NEW_PASSWORD = "ein neues Passwört"


@pytest.fixture
def change_password(client, auth_headers):
    async def change_password(password=PASSWORD, new_password=NEW_PASSWORD):
        body = {"password": password, "newPassword": new_password}
        return await client.post("/account/password", json=body, headers=auth_headers)

    return change_password


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_the_new_password_works(
    client, user, change_password, password, expected_status
):
    await change_password()

    response = await client.post("/auth/login", json={"email": user.email, "password": password})

    assert response.status_code == expected_status


async def test_change_ends_only_the_other_sign_ins(
    client, session, user, auth_headers, change_password
):
    other_headers = await create_auth_headers(session, user)

    await change_password()

    assert (await client.get("/account", headers=other_headers)).status_code == 401
    assert (await client.get("/account", headers=auth_headers)).status_code == 200


async def test_change_is_announced_by_mail(user, change_password, deliver_mails):
    await change_password()

    [mail] = await deliver_mails()
    assert (mail.to, mail.subject) == (user.email, "Dein Passwort wurde geändert")


async def test_change_needs_the_current_password(change_password):
    response = await change_password(password="not the password")

    assert response.json()["fields"] == {"password": "incorrect_password"}


async def test_short_new_password_is_refused(change_password):
    response = await change_password(new_password="x" * 7)

    assert response.json()["fields"] == {"newPassword": "too_short"}
