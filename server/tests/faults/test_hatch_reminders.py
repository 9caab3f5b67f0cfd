from datetime import datetime, timedelta

import pytest

from sonnenplatz.breeding.tasks import send_hatch_reminders
from sonnenplatz.clock import BERLIN, get_current_berlin_date
from sonnenplatz.mail.tasks import send_due_mails
from sonnenplatz.notifications.models import Notification
from tests.factories.breeding import create_clutch, create_mating
from tests.faults.helpers import fetch_column, wait_for_mails
from tests.faults.services import interrupt_server


@pytest.fixture(autouse=True)
def berlin_morning(time_machine):
    time_machine.move_to(datetime(2026, 7, 23, 9, tzinfo=BERLIN).timestamp())


@pytest.fixture
def scheduled_tasks():
    return [send_hatch_reminders, send_due_mails]


async def create_due_clutch(session, owner):
    mating = await create_mating(session, owner=owner)
    laid_date = get_current_berlin_date() - timedelta(days=mating.female.species.incub_min_days)
    await create_clutch(session, mating=mating, laid_date=laid_date)
    await session.commit()


async def test_reminder_due_during_a_redis_outage_arrives_once_afterwards(
    resources, session, redis_server, user, worker, mail_sink
):
    async with interrupt_server(redis_server):
        await worker.wait_for_log("Couldn't apply scheduled task")
        await create_due_clutch(session, user)
    await worker.wait_for_further_runs(send_hatch_reminders, run_count=3)

    assert await wait_for_mails(resources, mail_sink) == [user.email]
    assert await fetch_column(resources, Notification.user_id) == [user.id]


async def test_reminder_due_during_an_smtp_outage_arrives_once_afterwards(
    resources, session, smtp_server, user, worker, mail_sink
):
    async with interrupt_server(smtp_server):
        await create_due_clutch(session, user)
        await worker.wait_for_log("is retried")

    assert await wait_for_mails(resources, mail_sink) == [user.email]
