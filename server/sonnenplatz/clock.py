from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

BERLIN = ZoneInfo("Europe/Berlin")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_current_berlin_date() -> date:
    return convert_to_berlin_date(get_current_time())


def is_future_date(day: date) -> bool:
    # The calendar date on a phone east of Berlin can be one day ahead.
    return day > get_current_berlin_date() + timedelta(days=1)


def convert_to_berlin_date(instant: datetime) -> date:
    return instant.astimezone(BERLIN).date()


def get_berlin_day_start(day: date) -> datetime:
    """Return the UTC instant at which `day` begins in Berlin."""
    return datetime.combine(day, time.min, BERLIN).astimezone(UTC)
