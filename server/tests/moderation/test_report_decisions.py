from uuid import uuid4

import pytest
from sqlalchemy import select

from sonnenplatz.accounts.mail_tokens import create_mail_token
from sonnenplatz.accounts.models import MailToken, SignIn
from tests.factories.accounts import PASSWORD, create_auth_headers, create_user
from tests.factories.animals import create_animal
from tests.factories.listings import create_listings
from tests.factories.proofs import create_proof


async def test_overview_counts_open_reports(call_moderation, send_report, listing):
    await send_report("listing", listing)

    assert (await call_moderation("GET", "/overview")).json()["openReportCount"] == 1


async def test_queue_query_count_is_independent_of_its_length(
    session, author, send_report, list_items, executed_statements
):
    for listing in await create_listings(session, seller=author, count=3):
        await send_report("listing", listing)
    executed_statements.clear()
    await list_items("/reports?limit=1")
    expected_count = len(executed_statements)
    executed_statements.clear()

    await list_items("/reports")

    assert len(executed_statements) == expected_count


async def test_review_lists_earlier_measures(
    call_moderation, report_and_decide, send_report, author, listing
):
    entry = await report_and_decide("listing", listing, "remove_listing")
    report_id = await send_report("user", author)

    review = (await call_moderation("GET", f"/reports/{report_id}")).json()

    assert [measure["id"] for measure in review["earlierMeasures"]] == [entry["id"]]


async def test_decision_needs_a_reason(send_report, decide_report, listing):
    response = await decide_report(
        await send_report("listing", listing), "remove_listing", reason=" "
    )

    assert list(response.json()["fields"]) == ["reason"]


@pytest.mark.parametrize("action", ["remove_post", "withdraw_badge", "create_expo"])
async def test_action_must_fit_the_target(send_report, decide_report, listing, action):
    response = await decide_report(await send_report("listing", listing), action)

    assert response.json()["code"] == "decision_unavailable"


async def test_replayed_decision_is_logged_once(send_report, decide_report, listing):
    report_id, client_id = await send_report("listing", listing), str(uuid4())

    first = await decide_report(report_id, "remove_listing", clientId=client_id)
    second = await decide_report(report_id, "remove_listing", clientId=client_id)

    assert second.json()["id"] == first.json()["id"]


async def test_decision_resolves_only_the_reports_on_its_target(
    session, send_report, report_and_decide, list_items, author, listing
):
    await send_report(
        "listing", listing, await create_auth_headers(session, await create_user(session))
    )
    unrelated_id = await send_report("user", author)

    await report_and_decide("listing", listing, "remove_listing")

    assert [report["id"] for report in await list_items("/reports")] == [unrelated_id]


async def test_undone_dismissal_reopens_the_report(
    report_and_decide, undo_entry, list_items, listing
):
    await report_and_decide("listing", listing, "dismiss_report")

    await undo_entry()

    assert len(await list_items("/reports")) == 1


async def test_undone_dismissal_skips_a_repeated_report(
    report_and_decide, send_report, undo_entry, list_items, listing
):
    await report_and_decide("listing", listing, "dismiss_report")
    repeat_id = await send_report("listing", listing)

    (await undo_entry()).raise_for_status()

    assert [report["id"] for report in await list_items("/reports")] == [repeat_id]


async def test_log_finds_an_entry_by_its_reference(report_and_decide, list_items, author, listing):
    entry = await report_and_decide("listing", listing, "remove_listing")
    await report_and_decide("user", author, "dismiss_report")

    assert [item["id"] for item in await list_items(f"/log?reference={entry['reference']}")] == [
        entry["id"]
    ]


@pytest.mark.parametrize(
    ("action", "expected_reason"), [("dismiss_report", "Falsche Angaben."), ("remove_listing", "")]
)
async def test_reporter_reads_only_the_reason_of_a_dismissal(
    client, auth_headers, report_and_decide, listing, action, expected_reason
):
    await report_and_decide("listing", listing, action)
    payload = (await client.get("/notifications", headers=auth_headers)).json()["items"][0][
        "payload"
    ]

    outcome = await client.get(f"/reports/{payload['reportId']}/outcome", headers=auth_headers)

    assert (payload["type"], outcome.json()["reason"]) == ("report_outcome", expected_reason)


async def test_outcome_names_what_was_reported(client, auth_headers, report_and_decide, listing):
    await report_and_decide("listing", listing, "remove_listing")
    notifications = (await client.get("/notifications", headers=auth_headers)).json()["items"]
    report_id = notifications[0]["payload"]["reportId"]

    outcome = await client.get(f"/reports/{report_id}/outcome", headers=auth_headers)

    assert outcome.json()["report"]["targetType"] == "listing"


async def test_web_reporter_gets_the_outcome_by_mail(
    client, list_items, decide_report, deliver_mails
):
    form = {
        "client_id": str(uuid4()),
        "location": "Kanal Geckos",
        "reason": "spam",
        "details": "Werbung",
        "name": "Erika",
        "email": "erika@example.com",
        "good_faith": "on",
    }
    await client.post("/report", data=form)
    [report] = await list_items("/reports")

    await decide_report(report["id"], "dismiss_report")

    assert any("keinen Verstoß" in mail.text for mail in await deliver_mails())


async def test_measure_mail_states_reason_and_objection(
    report_and_decide, deliver_mails, settings, listing
):
    await report_and_decide("listing", listing, "remove_listing")

    [mail] = [mail for mail in await deliver_mails() if "Anzeige entfernt" in mail.subject]

    assert "Falsche Angaben." in mail.text
    assert settings.operator_email in mail.text


async def test_only_the_affected_user_reads_a_measure(
    client, session, auth_headers, report_and_decide, author, listing
):
    entry = await report_and_decide("listing", listing, "remove_listing")
    path = f"/measures/{entry['id']}"

    own_response = await client.get(path, headers=await create_auth_headers(session, author))
    other_response = await client.get(path, headers=auth_headers)

    assert (own_response.status_code, other_response.status_code) == (200, 404)


@pytest.mark.parametrize("model", [SignIn, MailToken])
async def test_suspension_revokes_credentials(session, report_and_decide, author, model):
    create_mail_token(session, user_id=author.id, email=author.email, purpose="password_reset")
    await create_auth_headers(session, author)

    await report_and_decide("user", author, "suspend_user")

    assert await session.scalar(select(model).filter_by(user_id=author.id)) is None


async def test_suspension_mail_reaches_an_unconfirmed_address(
    session, report_and_decide, deliver_mails
):
    await report_and_decide(
        "user", await create_user(session, email_confirmed_at=None), "suspend_user"
    )

    assert "Wir haben dein Konto gesperrt" in [mail.subject for mail in await deliver_mails()]


async def test_suspension_refuses_a_sign_in(client, report_and_decide, author):
    credentials = {"email": author.email, "password": PASSWORD}
    await report_and_decide("user", author, "suspend_user")

    response = await client.post("/auth/login", json=credentials)

    assert response.json()["code"] == "account_suspended"


async def test_undone_suspension_allows_a_sign_in(client, report_and_decide, undo_entry, author):
    credentials = {"email": author.email, "password": PASSWORD}
    await report_and_decide("user", author, "suspend_user")

    await undo_entry()

    assert (await client.post("/auth/login", json=credentials)).status_code == 200


async def test_moderator_cannot_suspend_themselves(send_report, decide_report, moderator):
    response = await decide_report(await send_report("user", moderator), "suspend_user")

    assert response.json()["code"] == "self_suspension"


async def test_revocation_is_final(
    client, session, resources, report_and_decide, undo_entry, user, author
):
    proof = await create_proof(
        session, resources, animal=await create_animal(session, owner=author)
    )
    proof.recipient_id = user.id
    await session.flush()
    await report_and_decide("proof", proof, "revoke_proof")

    assert (await undo_entry()).json()["code"] == "undo_unavailable"
    assert (await client.get(f"/public/proof/{proof.token}")).json()["status"] == "revoked"


@pytest.mark.parametrize("action", ["dismiss_report", "close_report"])
async def test_moderator_cannot_dismiss_a_report_about_themselves(
    send_report, decide_report, moderator, action
):
    response = await decide_report(await send_report("user", moderator), action)

    assert response.json()["code"] == "decision_unavailable"
