from datetime import datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.clock import get_ist_date
from kushal.core.errors import NotFoundError
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.medicines.dose_plan import award_plan_if_complete
from kushal.medicines.errors import DoseNotScheduledError, DoseOutsideLogWindowError
from kushal.medicines.events import publish_medicine_change
from kushal.medicines.expansion import ONE_DAY, list_prescribed_times
from kushal.medicines.models import DoseLog, DoseStatus, FoodTiming, Medicine, Schedule
from kushal.medicines.queries import CORRECTION_WINDOW
from kushal.medicines.schemas import DoseAction, DoseLogInput, UnscheduledDoseLogInput
from kushal.medicines.service import lock_medicine
from kushal.medicines.stock import update_stock

MISS_DELAY = timedelta(hours=2)
MAX_UNSCHEDULED_LOGS_PER_HOUR = 300


def _validate_log_window(action: DoseAction, *, now: datetime) -> None:
    # The window is measured from the action, so that a phone that was offline for weeks loses no log.
    action_day = get_ist_date(min(action.at, now))
    if get_ist_date(action.due_at) < action_day - CORRECTION_WINDOW or action.due_at > now + ONE_DAY:
        raise DoseOutsideLogWindowError(days=CORRECTION_WINDOW.days)


async def _get_or_build_log(session: AsyncSession, *, medicine_id: UUID, due_at: datetime) -> DoseLog:
    log = await session.scalar(select(DoseLog).where(DoseLog.medicine_id == medicine_id, DoseLog.due_at == due_at))
    return log or DoseLog(medicine_id=medicine_id, due_at=due_at, subtracted_stock=Decimal(0))


def _is_superseded(action: DoseAction, *, log: DoseLog) -> bool:
    """An action with the same `at` as `log` is a replay."""
    return log.at is not None and log.at >= action.at


async def _save_log(session: AsyncSession, *, medicine: Medicine, log: DoseLog) -> None:
    update_stock(medicine, log=log)
    session.add(log)
    await publish_medicine_change(session, medicine=medicine)


async def log_dose(session: AsyncSession, *, user_id: UUID, log_input: DoseLogInput, now: datetime) -> DoseLog:
    schedule = await session.get(Schedule, log_input.schedule_id)
    if schedule is None:
        raise NotFoundError
    medicine = await lock_medicine(session, user_id=user_id, medicine_id=schedule.medicine_id)
    due_day = get_ist_date(log_input.due_at)
    # A closed schedule is accepted, because an offline phone goes on reminding from it.
    if log_input.due_at not in list_prescribed_times(schedule, day=due_day):
        raise DoseNotScheduledError
    _validate_log_window(log_input, now=now)
    log = await _get_or_build_log(session, medicine_id=medicine.id, due_at=log_input.due_at)
    if _is_superseded(log_input, log=log):
        return log

    log.at = log_input.at
    status = DoseStatus(log_input.status)
    if status is DoseStatus.UNDONE and now >= log.due_at + MISS_DELAY:
        status = DoseStatus.MISSED
    if status is log.status:
        return log
    log.status = status
    log.schedule_id = schedule.id
    log.dose = schedule.dose
    log.unit = schedule.unit
    log.food_timing = schedule.food_timing
    await _save_log(session, medicine=medicine, log=log)
    if status is DoseStatus.TAKEN:
        await award_plan_if_complete(session, user_id=user_id, member_id=medicine.member_id, day=due_day, now=now)
    return log


async def log_unscheduled_dose(
    session: AsyncSession, *, user_id: UUID, log_input: UnscheduledDoseLogInput, now: datetime
) -> None:
    """Record or undo a dose taken when needed. It is never missed, and is no part of the day's plan."""
    medicine = await lock_medicine(session, user_id=user_id, medicine_id=log_input.medicine_id)
    await enforce_account_rate_limit(
        session, user_id=user_id, action="unscheduled_dose_log", max_requests=MAX_UNSCHEDULED_LOGS_PER_HOUR, now=now
    )
    _validate_log_window(log_input, now=now)
    log = await _get_or_build_log(session, medicine_id=medicine.id, due_at=log_input.due_at)
    if _is_superseded(log_input, log=log):
        return

    log.at = log_input.at
    log.status = DoseStatus(log_input.status)
    log.dose = log_input.dose
    log.unit = medicine.unit
    log.food_timing = FoodTiming.ANY
    await _save_log(session, medicine=medicine, log=log)
