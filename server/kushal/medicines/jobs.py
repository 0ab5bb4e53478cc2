from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.jobs import Job, process_due_rows
from kushal.core.runtime import Runtime
from kushal.medicines.dose_logs import MISS_DELAY
from kushal.medicines.expansion import find_next_due_time, list_doses
from kushal.medicines.models import DoseLog, DoseStatus, Medicine, Schedule

INSERT_MISSED_LOG = insert(DoseLog).on_conflict_do_update(
    index_elements=[DoseLog.medicine_id, DoseLog.due_at],
    set_={"status": DoseStatus.MISSED},
    where=DoseLog.status == DoseStatus.UNDONE,
)


async def record_missed_doses(runtime: Runtime) -> None:
    # The range's end is exclusive, and a dose is missed at exactly MISS_DELAY.
    end = runtime.clock.get_now() - MISS_DELAY + datetime.resolution

    async def record_medicine_misses(session: AsyncSession, medicine: Medicine) -> None:
        schedules = (await session.scalars(select(Schedule).where(Schedule.medicine_id == medicine.id))).all()
        rows = [
            {
                "medicine_id": medicine.id,
                "schedule_id": schedule.id,
                "due_at": due_at,
                "dose": schedule.dose,
                "unit": schedule.unit,
                "food_timing": schedule.food_timing,
                "status": DoseStatus.MISSED,
            }
            for schedule, due_at in list_doses(schedules, start=medicine.misses_checked_until or end, end=end)
        ]
        if rows:
            await session.execute(INSERT_MISSED_LOG, rows)
        medicine.misses_checked_until = find_next_due_time(schedules, start=end)

    await process_due_rows(
        runtime, model=Medicine, is_due=Medicine.misses_checked_until < end, process_row=record_medicine_misses
    )


MEDICINE_JOBS = [Job(record_missed_doses, interval_seconds=15)]
