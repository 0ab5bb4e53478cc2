from datetime import UTC, date, datetime, time, timedelta, timezone
from typing import Protocol

IST = timezone(timedelta(hours=5, minutes=30), "IST")


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_ist_date(instant: datetime) -> date:
    return instant.astimezone(IST).date()


def combine_ist(day: date, clock_time: time = time.min) -> datetime:
    """Return the UTC instant at which IST clocks show `clock_time` on `day`."""
    return datetime.combine(day, clock_time, IST).astimezone(UTC)
