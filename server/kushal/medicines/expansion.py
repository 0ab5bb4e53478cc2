"""Schedule expansion. The app repeats this rule to work offline; tests/medicines/expansion_cases.json tests both."""

from collections.abc import Iterable, Iterator
from datetime import date, datetime, time, timedelta
from itertools import takewhile
from typing import NamedTuple

from kushal.core.clock import combine_ist, get_ist_date
from kushal.medicines.models import Schedule

ONE_DAY = timedelta(days=1)


class Dose(NamedTuple):
    schedule: Schedule
    due_at: datetime


def list_prescribed_times(schedule: Schedule, *, day: date) -> list[datetime]:
    """Return the due times that `schedule` names on `day`, whether or not it was in effect then."""
    if day.isoweekday() not in schedule.weekdays or not schedule.start_date <= day <= (schedule.end_date or day):
        return []
    return [combine_ist(day, time.fromisoformat(clock_time)) for clock_time in schedule.times]


def _iterate_due_times(schedule: Schedule, *, start: datetime) -> Iterator[datetime]:
    start = max(start, schedule.effective_from)
    day = max(get_ist_date(start), schedule.start_date)
    while schedule.end_date is None or day <= schedule.end_date:
        for due_at in list_prescribed_times(schedule, day=day):
            if schedule.effective_until is not None and due_at >= schedule.effective_until:
                return
            if due_at >= start:
                yield due_at
        day += ONE_DAY


def list_doses(schedules: Iterable[Schedule], *, start: datetime, end: datetime) -> list[Dose]:
    """Return the doses due from `start`, inclusive, to `end`, exclusive."""
    return [
        Dose(schedule, due_at)
        for schedule in schedules
        for due_at in takewhile(lambda due_at: due_at < end, _iterate_due_times(schedule, start=start))
    ]


def list_doses_on_day(schedules: Iterable[Schedule], *, day: date) -> list[Dose]:
    return list_doses(schedules, start=combine_ist(day), end=combine_ist(day + ONE_DAY))


def find_next_due_time(schedules: Iterable[Schedule], *, start: datetime) -> datetime | None:
    first_due_times = (next(_iterate_due_times(schedule, start=start), None) for schedule in schedules)
    return min(filter(None, first_due_times), default=None)
