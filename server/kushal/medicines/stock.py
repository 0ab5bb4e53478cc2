from datetime import date, timedelta
from decimal import Decimal

from kushal.medicines.models import DoseLog, DoseStatus, Medicine

LOW_STOCK_QUANTITY = Decimal(5)
LOW_STOCK_DAYS = 5


def update_stock(medicine: Medicine, *, log: DoseLog) -> None:
    """Return to stock what `log` subtracted earlier, then subtract its dose if it is taken."""
    if medicine.pills_left is None:
        log.subtracted_stock = Decimal(0)
        return
    available_stock = medicine.pills_left + log.subtracted_stock
    log.subtracted_stock = min(log.dose, available_stock) if log.status is DoseStatus.TAKEN else Decimal(0)
    medicine.pills_left = available_stock - log.subtracted_stock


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


def compute_refill_threshold(medicine: Medicine, *, today: date) -> Decimal | None:
    """Return the stock at or below which a refill is prompted, or None if `medicine` is paused or finished."""
    end_date = max((schedule.end_date or date.max for schedule in medicine.current_schedules), default=date.max)
    if not medicine.active or end_date < today:
        return None
    remaining_day_count = (end_date - today).days + 1
    if remaining_day_count <= LOW_STOCK_DAYS:
        return LOW_STOCK_QUANTITY
    return max(LOW_STOCK_QUANTITY, compute_supply(medicine, day_count=LOW_STOCK_DAYS))
