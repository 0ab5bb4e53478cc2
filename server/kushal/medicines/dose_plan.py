"""A member's dose plan is their scheduled doses of one day."""

from datetime import date, datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.awards import award_dose_plan
from kushal.core.clock import combine_ist
from kushal.medicines.expansion import list_doses_on_day
from kushal.medicines.models import DoseStatus, Medicine, Schedule
from kushal.medicines.queries import list_dose_logs


async def _is_plan_complete(session: AsyncSession, *, member_id: UUID, day: date) -> bool:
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


async def award_plan_if_complete(
    session: AsyncSession, *, user_id: UUID, member_id: UUID, day: date, now: datetime
) -> None:
    if await _is_plan_complete(session, member_id=member_id, day=day):
        await award_dose_plan(session, user_id=user_id, day=day, now=now)
