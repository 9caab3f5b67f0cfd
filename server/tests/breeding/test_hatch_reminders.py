"""The `clutch` fixture's hatch window is 26 July to 5 August 2026."""

import asyncio
from datetime import date, datetime

import pytest
from sqlalchemy import func, select

from sonnenplatz.animals.editing import delete_animal
from sonnenplatz.breeding.clutches import delete_clutch, fail_clutch, update_clutch
from sonnenplatz.breeding.reminders import get_reminder_date
from sonnenplatz.breeding.schemas import ClutchContent
from sonnenplatz.breeding.tasks import send_hatch_reminders
from sonnenplatz.clock import BERLIN
from sonnenplatz.mail.models import OutgoingMail
from sonnenplatz.notifications.models import Notification


def parse_berlin_time(text):
    return datetime.fromisoformat(text).replace(tzinfo=BERLIN).timestamp()


@pytest.fixture
def run_scan(resources, time_machine, emitted_events):
    """`await run_scan(berlin_time)` returns the number of notifications that the scan sent."""

    async def run_scan(berlin_time):
        time_machine.move_to(parse_berlin_time(berlin_time))
        emitted_events.clear()
        await send_hatch_reminders(resources)
        return sum(event.name == "notification:new" for event in emitted_events)

    return run_scan


async def edit_clutch(session, clutch, **changes):
    content = ClutchContent.model_validate(clutch).model_copy(update=changes)
    await update_clutch(session, clutch=clutch, content=content)


@pytest.mark.usefixtures("clutch")
@pytest.mark.parametrize(
    ("berlin_time", "expected_count"),
    [
        ("2026-07-22 08:00", 0),
        ("2026-07-23 07:30", 0),
        ("2026-07-23 08:00", 1),
        ("2026-07-23 22:00", 0),
        ("2026-07-24 08:00", 1),
        ("2026-08-06 08:00", 0),
    ],
)
async def test_reminder_is_due_in_the_morning_from_three_days_before(
    run_scan, berlin_time, expected_count
):
    assert await run_scan(berlin_time) == expected_count


@pytest.mark.usefixtures("clutch")
async def test_reminder_is_sent_once(run_scan):
    await run_scan("2026-07-23 08:00")

    assert await run_scan("2026-07-24 08:00") == 0


@pytest.mark.usefixtures("clutch")
async def test_reminder_mail_names_the_window(run_scan, deliver_mails):
    await run_scan("2026-07-23 08:00")

    [mail] = await deliver_mails()

    assert "zwischen dem 26. Juli 2026 und dem 5. August 2026" in mail.text


@pytest.mark.real_commits
@pytest.mark.usefixtures("clutch")
async def test_overlapping_scans_queue_one_mail(session, resources, time_machine):
    await session.commit()
    time_machine.move_to(parse_berlin_time("2026-07-23 08:00"))

    await asyncio.gather(*(send_hatch_reminders(resources) for _ in range(3)))

    assert await session.scalar(select(func.count(OutgoingMail.id))) == 1


async def test_edit_moves_a_pending_reminder(run_scan, session, clutch):
    await edit_clutch(session, clutch, laid_date=date(2026, 6, 11))

    assert await run_scan("2026-07-23 08:00") == 0
    assert await run_scan("2026-08-02 08:00") == 1


async def test_moved_window_is_announced_again(run_scan, session, clutch):
    await run_scan("2026-07-23 08:00")

    await edit_clutch(session, clutch, laid_date=date(2026, 6, 11))

    assert await run_scan("2026-08-02 08:00") == 1


async def test_edit_that_keeps_the_window_repeats_no_reminder(run_scan, session, clutch):
    await run_scan("2026-07-23 08:00")

    await edit_clutch(session, clutch, fertile=4)

    assert await run_scan("2026-07-24 08:00") == 0


@pytest.mark.usefixtures("hatched_clutch")
async def test_hatched_clutch_has_no_reminder(run_scan):
    assert await run_scan("2026-07-23 08:00") == 0


async def test_failed_clutch_has_no_reminder(run_scan, session, clutch):
    fail_clutch(clutch)
    await session.flush()

    assert await run_scan("2026-07-23 08:00") == 0


async def test_reminder_is_sent_after_the_mother_was_deleted(run_scan, session, clutch):
    await delete_animal(session, animal=clutch.mating.female)
    await session.flush()

    assert await run_scan("2026-07-23 08:00") == 1


async def test_deleting_a_clutch_withdraws_its_notification(run_scan, session, clutch):
    await run_scan("2026-07-23 08:00")
    await session.refresh(clutch)

    await delete_clutch(session, clutch=clutch)

    assert await session.scalar(select(func.count(Notification.id))) == 0


@pytest.mark.parametrize(
    ("berlin_time", "expected_date"),
    [
        ("2026-07-14 15:00", date(2026, 7, 23)),
        ("2026-07-24 15:00", date(2026, 7, 25)),
        ("2026-08-05 15:00", None),
    ],
)
async def test_reminder_date_is_the_next_possible_morning(
    clutch, time_machine, berlin_time, expected_date
):
    time_machine.move_to(parse_berlin_time(berlin_time))

    assert get_reminder_date(clutch) == expected_date
