from datetime import date, datetime

import pytest

from sonnenplatz.clock import get_berlin_day_start, get_current_berlin_date


def test_berlin_date_changes_before_the_utc_date(time_machine):
    time_machine.move_to("2027-06-30T22:30Z")

    assert get_current_berlin_date() == date(2027, 7, 1)


@pytest.mark.parametrize(
    ("day", "expected"),
    [(date(2027, 1, 1), "2026-12-31T23:00Z"), (date(2027, 7, 1), "2027-06-30T22:00Z")],
)
def test_berlin_day_start_follows_daylight_saving_time(day, expected):
    assert get_berlin_day_start(day) == datetime.fromisoformat(expected)
