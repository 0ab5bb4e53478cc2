from datetime import date, timedelta
from decimal import Decimal

from kushal.medicines.models import Medicine

LOW_STOCK_QUANTITY = 5
LOW_STOCK_DAYS = 5


def compute_supply(medicine: Medicine, *, day_count: int) -> Decimal:
    """Return the quantity that the current schedules use in `day_count` average days."""
    weekly_quantity = sum(
        (schedule.dose * len(schedule.times) * len(schedule.weekdays) for schedule in medicine.current_schedules),
        start=Decimal(0),
    )
    return weekly_quantity * day_count / 7


def _count_weekdays(weekdays: list[int], *, first_day: date, last_day: date) -> int:
    week_count, extra_day_count = divmod(max((last_day - first_day).days + 1, 0), 7)
    extra_days = (first_day + timedelta(days=offset) for offset in range(extra_day_count))
    return week_count * len(weekdays) + sum(day.isoweekday() in weekdays for day in extra_days)


def compute_course_supply(medicine: Medicine, *, today: date) -> Decimal | None:
    """Return the quantity that the current schedules use from `today` to their end, or None if one has no end."""
    supply = Decimal(0)
    for schedule in medicine.current_schedules:
        if schedule.end_date is None:
            return None
        first_day = max(today, schedule.start_date)
        day_count = _count_weekdays(schedule.weekdays, first_day=first_day, last_day=schedule.end_date)
        supply += schedule.dose * len(schedule.times) * day_count
    return supply


def is_refill_needed(medicine: Medicine, *, today: date) -> bool:
    end_date = max((schedule.end_date or date.max for schedule in medicine.current_schedules), default=date.max)
    if medicine.pills_left is None or not medicine.active or end_date < today:
        return False
    if medicine.pills_left <= LOW_STOCK_QUANTITY:
        return True
    remaining_day_count = (end_date - today).days + 1
    return remaining_day_count > LOW_STOCK_DAYS and medicine.pills_left <= compute_supply(
        medicine, day_count=LOW_STOCK_DAYS
    )
