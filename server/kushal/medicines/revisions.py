"""Changes to a medicine's schedules. Each applies from an instant on, so past doses keep their time and quantity."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import product

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.medicines.errors import DuplicateDoseTimeError, MixedDoseUnitsError
from kushal.medicines.events import publish_medicine_change
from kushal.medicines.expansion import ONE_DAY, list_doses_on_day
from kushal.medicines.models import Medicine, Schedule
from kushal.medicines.queries import list_dose_logs
from kushal.medicines.schemas import ScheduleInput

MAX_REVISIONS_PER_HOUR = 300


def _validate_schedules(schedule_inputs: Sequence[ScheduleInput]) -> None:
    weekly_times = [pair for schedule in schedule_inputs for pair in product(schedule.weekdays, schedule.times)]
    if len(weekly_times) != len(set(weekly_times)):
        raise DuplicateDoseTimeError
    if len({schedule.unit for schedule in schedule_inputs}) > 1:
        raise MixedDoseUnitsError


def _list_current_inputs(medicine: Medicine) -> list[ScheduleInput]:
    return [ScheduleInput.model_validate(schedule) for schedule in medicine.current_schedules]


def _collect_times(schedules: Iterable[Schedule | ScheduleInput]) -> set[str]:
    return {clock_time for schedule in schedules for clock_time in schedule.times}


async def _find_started_revision(session: AsyncSession, *, medicine: Medicine, now: datetime) -> int | None:
    """Return the latest revision that has a dose due or logged today."""
    today = get_ist_date(now)
    logs = await list_dose_logs(session, member_id=medicine.member_id, day=today)
    due_doses = [dose for dose in list_doses_on_day(medicine.schedules, day=today) if dose.due_at <= now]
    schedule_ids = {log.schedule_id for log in logs} | {dose.schedule.id for dose in due_doses}
    return max((schedule.revision for schedule in medicine.schedules if schedule.id in schedule_ids), default=None)


async def _get_effective_from(
    session: AsyncSession, *, medicine: Medicine, schedule_inputs: Sequence[ScheduleInput], now: datetime
) -> datetime:
    """Return `now`, or tomorrow if new times could repeat a dose that is already due or logged today."""
    started_revision = await _find_started_revision(session, medicine=medicine, now=now)
    started_times = _collect_times(schedule for schedule in medicine.schedules if schedule.revision == started_revision)
    new_times = _collect_times(schedule_inputs)
    if started_times and new_times and new_times != started_times:
        return combine_ist(get_ist_date(now) + ONE_DAY)
    return now


def _close_schedules(medicine: Medicine, *, effective_until: datetime) -> None:
    for schedule in medicine.schedules:
        schedule.effective_until = min(schedule.effective_until or effective_until, effective_until)


async def _add_revision(
    session: AsyncSession, *, medicine: Medicine, schedule_inputs: Sequence[ScheduleInput], now: datetime
) -> None:
    await enforce_account_rate_limit(
        session, user_id=medicine.user_id, action="schedule_revision", max_requests=MAX_REVISIONS_PER_HOUR, now=now
    )
    effective_from = await _get_effective_from(session, medicine=medicine, schedule_inputs=schedule_inputs, now=now)
    _close_schedules(medicine, effective_until=effective_from)
    medicine.revision += 1
    medicine.schedules.extend(
        Schedule(
            **schedule_input.model_dump(),
            revision=medicine.revision,
            effective_from=effective_from,
            effective_until=None if medicine.active else effective_from,
        )
        for schedule_input in schedule_inputs
    )
    medicine.misses_checked_until = min(medicine.misses_checked_until or now, now)


async def replace_schedules(
    session: AsyncSession, *, medicine: Medicine, schedule_inputs: Sequence[ScheduleInput], now: datetime
) -> None:
    _validate_schedules(schedule_inputs)
    if sorted(schedule_inputs, key=lambda schedule: schedule.times) != _list_current_inputs(medicine):
        await _add_revision(session, medicine=medicine, schedule_inputs=schedule_inputs, now=now)


async def pause_medicine(session: AsyncSession, *, medicine: Medicine, now: datetime) -> None:
    medicine.active = False
    _close_schedules(medicine, effective_until=now)
    await publish_medicine_change(session, medicine=medicine)


async def resume_medicine(session: AsyncSession, *, medicine: Medicine, now: datetime) -> None:
    if not medicine.active:
        medicine.active = True
        await _add_revision(session, medicine=medicine, schedule_inputs=_list_current_inputs(medicine), now=now)
        await publish_medicine_change(session, medicine=medicine)
