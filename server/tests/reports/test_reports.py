import asyncio
from uuid import uuid4

import pytest
from sqlalchemy import select, update

from sonnenplatz.notifications.models import Notification
from sonnenplatz.reports.models import Report, ReportStatus


async def test_only_the_reporter_is_notified(session, user, listing, send_report):
    receipt = (await send_report("listing", listing)).json()

    [notification] = await session.scalars(select(Notification))
    assert notification.user_id == user.id
    assert notification.payload == {"type": "report_receipt", "reportId": receipt["id"]}


async def test_receipt_mail_quotes_the_reference(listing, send_report, deliver_mails):
    receipt = (await send_report("listing", listing)).json()

    [mail] = await deliver_mails()
    assert receipt["reference"] in mail.subject


async def test_replay_returns_the_same_receipt(listing, send_report):
    client_id = str(uuid4())

    first_response = await send_report("listing", listing, clientId=client_id)
    second_response = await send_report("listing", listing, clientId=client_id)

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_second_open_report_of_a_target_is_refused(listing, send_report):
    await send_report("listing", listing)

    assert (await send_report("listing", listing)).json()["code"] == "already_reported"


async def test_target_can_be_reported_again_after_the_decision(session, listing, send_report):
    await send_report("listing", listing)
    await session.execute(update(Report).values(status=ReportStatus.RESOLVED))

    assert (await send_report("listing", listing)).status_code == 201


@pytest.mark.real_commits
async def test_parallel_reports_of_a_target_store_one(session, listing, send_report):
    await session.commit()

    responses = await asyncio.gather(*(send_report("listing", listing) for _ in range(3)))

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_own_content_is_refused(user, send_report):
    assert (await send_report("user", user)).json()["code"] == "own_content_report"
