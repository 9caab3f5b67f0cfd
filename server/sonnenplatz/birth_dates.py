from datetime import date
from enum import StrEnum

from sonnenplatz.clock import is_future_date
from sonnenplatz.errors import OutOfRangeError

MIN_BIRTH_DATE = date(1900, 1, 1)


class DatePrecision(StrEnum):
    DAY = "day"
    MONTH = "month"
    YEAR = "year"


def normalize_birth_date(
    birth_date: date | None, precision: DatePrecision | None
) -> tuple[date | None, DatePrecision | None]:
    """Return the first day of the period that `precision` names, and that precision."""
    if birth_date is None:
        return None, None
    if precision == DatePrecision.YEAR:
        birth_date = birth_date.replace(month=1, day=1)
    elif precision == DatePrecision.MONTH:
        birth_date = birth_date.replace(day=1)
    if is_future_date(birth_date):
        raise OutOfRangeError(f"birthDate {birth_date} is in the future", field="birthDate")
    return birth_date, precision or DatePrecision.DAY
