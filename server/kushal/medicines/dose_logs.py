from datetime import date, datetime, timedelta
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.awards import award_dose_plan
from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.errors import NotFoundError
from kushal.medicines.errors import DoseNotScheduledError, DoseOutsideLogWindowError
from kushal.medicines.expansion import ONE_DAY, list_doses_on_day, list_prescribed_times
from kushal.medicines.models import DoseLog, DoseStatus, Medicine, Schedule
from kushal.medicines.queries import CORRECTION_WINDOW, list_dose_logs
from kushal.medicines.schemas import DoseLogInput
from kushal.medicines.service import lock_medicine

MISS_DELAY = timedelta(hours=2)


def _validate_due_time(schedule: Schedule, *, log_input: DoseLogInput, now: datetime) -> None:
    due_day = get_ist_date(log_input.due_at)
    # A closed schedule is accepted, because an offline phone goes on reminding from it.
    if log_input.due_at not in list_prescribed_times(schedule, day=due_day):
        raise DoseNotScheduledError
    # The window is measured from the action, so that a phone that was offline for weeks loses no log.
    action_day = get_ist_date(min(log_input.at, now))
    if due_day < action_day - CORRECTION_WINDOW or log_input.due_at > now + ONE_DAY:
        raise DoseOutsideLogWindowError(days=CORRECTION_WINDOW.days)


def _update_stock(medicine: Medicine, *, log: DoseLog) -> None:
    """Return to stock what `log` subtracted earlier, then subtract its dose if it is taken."""
    if medicine.pills_left is None:
        log.subtracted_stock = Decimal(0)
        return
    available_stock = medicine.pills_left + log.subtracted_stock
    log.subtracted_stock = min(log.dose, available_stock) if log.status is DoseStatus.TAKEN else Decimal(0)
    medicine.pills_left = available_stock - log.subtracted_stock


async def _is_dose_plan_complete(session: AsyncSession, *, member_id: UUID, day: date) -> bool:
    schedules = await session.scalars(
        select(Schedule)
        .join(Medicine)
        .where(
            Medicine.member_id == member_id,
            Schedule.effective_until.is_(None) | (Schedule.effective_until > combine_ist(day)),
        )
    )
    expected_keys = {(dose.schedule.medicine_id, dose.due_at) for dose in list_doses_on_day(schedules, day=day)}
    logs = await list_dose_logs(session, member_id=member_id, day=day)
    logged_keys = {(log.medicine_id, log.due_at) for log in logs}
    return expected_keys <= logged_keys and all(log.status is DoseStatus.TAKEN for log in logs)


async def log_dose(session: AsyncSession, *, user_id: UUID, log_input: DoseLogInput, now: datetime) -> DoseLog:
    """Apply the action unless the dose has one with the same or a later `at`, so that a replay changes nothing."""
    schedule = await session.get(Schedule, log_input.schedule_id)
    if schedule is None:
        raise NotFoundError
    medicine = await lock_medicine(session, user_id=user_id, medicine_id=schedule.medicine_id)
    _validate_due_time(schedule, log_input=log_input, now=now)

    log = await session.scalar(
        select(DoseLog).where(DoseLog.medicine_id == medicine.id, DoseLog.due_at == log_input.due_at)
    ) or DoseLog(medicine_id=medicine.id, due_at=log_input.due_at, subtracted_stock=Decimal(0))
    if log.at is not None and log.at >= log_input.at:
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
    _update_stock(medicine, log=log)
    session.add(log)

    due_day = get_ist_date(log.due_at)
    if status is DoseStatus.TAKEN and await _is_dose_plan_complete(session, member_id=medicine.member_id, day=due_day):
        await award_dose_plan(session, user_id=user_id, day=due_day, now=now)
    return log
