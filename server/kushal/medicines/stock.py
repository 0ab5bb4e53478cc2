from datetime import date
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
