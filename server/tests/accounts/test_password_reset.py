import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import text

from tests.factories.accounts import PASSWORD

NEW_PASSWORD = "ein neues Passwört"


@pytest.fixture
def request_link(client, user, deliver_mails):
    async def request_link():
        await client.post("/auth/password-reset", json={"email": user.email})
        return (await deliver_mails())[0].links[0]

    return request_link


async def submit_form(client, link, password=NEW_PASSWORD, repeated_password=NEW_PASSWORD):
    return await client.post(
        link, data={"password": password, "repeated_password": repeated_password}
    )


async def test_reset_request_answers_alike_for_known_and_unknown_addresses(client, user):
    known = await client.post("/auth/password-reset", json={"email": user.email})
    unknown = await client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert known.status_code == unknown.status_code == 204


async def test_unknown_address_gets_no_mail(client, deliver_mails):
    await client.post("/auth/password-reset", json={"email": "nobody@example.com"})

    assert await deliver_mails() == []


@pytest.mark.parametrize(("password", "expected_status"), [(NEW_PASSWORD, 200), (PASSWORD, 401)])
async def test_only_the_new_password_works_after_a_reset(
    client, user, request_link, password, expected_status
):
    await submit_form(client, await request_link())

    response = await client.post("/auth/login", json={"email": user.email, "password": password})

    assert response.status_code == expected_status


async def test_reset_revokes_all_sign_ins(client, auth_headers, request_link):
    await submit_form(client, await request_link())

    assert (await client.get("/account", headers=auth_headers)).status_code == 401


async def test_reset_revokes_other_mail_tokens(client, request_link):
    first_link = await request_link()

    await submit_form(client, await request_link())

    assert (await client.get(first_link)).status_code == 404


async def test_reset_confirms_the_address(client, session, user, request_link):
    user.email_confirmed_at = None
    await session.flush()

    await submit_form(client, await request_link())

    await session.refresh(user)
    assert user.is_email_confirmed


@pytest.mark.parametrize(("minutes", "expected_status"), [(59, 200), (61, 404)])
async def test_reset_link_lasts_one_hour(
    client, request_link, time_machine, minutes, expected_status
):
    link = await request_link()
    time_machine.move_to(timedelta(minutes=minutes))

    assert (await submit_form(client, link)).status_code == expected_status


@pytest.mark.parametrize(
    "passwords",
    [("", ""), ("x" * 7, "x" * 7), ("x" * 201, "x" * 201), ("password 1", "password 2")],
    ids=["empty", "too short", "too long", "mismatch"],
)
async def test_invalid_form_keeps_the_link_valid(client, request_link, passwords):
    link = await request_link()

    invalid_response = await submit_form(client, link, *passwords)
    valid_response = await submit_form(client, link)

    assert (invalid_response.status_code, valid_response.status_code) == (422, 200)


async def test_database_holds_no_plain_token_after_sending(session, request_link):
    token = (await request_link()).rpartition("/")[2]

    [stored_row] = await session.scalars(
        text("SELECT t::text FROM mail_tokens t UNION SELECT m::text FROM outgoing_mails m")
    )

    assert token not in stored_row


@pytest.mark.real_commits
async def test_parallel_submissions_consume_the_link_once(client, session, request_link):
    await session.commit()
    link = await request_link()

    responses = await asyncio.gather(*(submit_form(client, link) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [200, 404, 404]


@pytest.mark.usefixtures("release_rate_limits")
async def test_sixth_reset_request_for_one_address_is_rate_limited(client, user):
    responses = [
        await client.post("/auth/password-reset", json={"email": user.email}) for _ in range(6)
    ]

    assert [response.status_code for response in responses] == [204] * 5 + [429]
