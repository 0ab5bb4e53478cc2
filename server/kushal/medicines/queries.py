from collections.abc import Sequence
from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, selectinload
from sqlalchemy.sql.base import ExecutableOption

from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.errors import NotFoundError
from kushal.medicines.expansion import ONE_DAY
from kushal.medicines.models import DoseLog, DoseStatus, Medicine, Schedule
from kushal.medicines.schemas import AdherenceResponse, MedicineResponse
from kushal.medicines.stock import compute_refill_threshold

CORRECTION_WINDOW = timedelta(days=7)


def _build_schedule_loader(*, closed_after: datetime) -> ExecutableOption:
    """Return an option that loads the current revision's schedules, and older ones closed after `closed_after`."""
    owner = aliased(Medicine)
    current_revision = select(owner.revision).where(owner.id == Schedule.medicine_id).scalar_subquery()
    return selectinload(
        Medicine.schedules.and_((Schedule.revision == current_revision) | (Schedule.effective_until > closed_after))
    )


async def _list_responses(
    session: AsyncSession, *conditions: ColumnElement[bool], now: datetime
) -> list[MedicineResponse]:
    today = get_ist_date(now)
    window_start = combine_ist(today - CORRECTION_WINDOW)
    medicines = await session.scalars(
        select(Medicine)
        .where(*conditions)
        .order_by(Medicine.created_at, Medicine.id)
        .options(
            _build_schedule_loader(closed_after=window_start),
            selectinload(Medicine.recent_logs.and_(DoseLog.due_at >= window_start)),
        )
        .execution_options(populate_existing=True)
    )
    return [
        MedicineResponse.model_validate(
            vars(medicine) | {"refill_threshold": compute_refill_threshold(medicine, today=today)}
        )
        for medicine in medicines
    ]


async def list_medicines(
    session: AsyncSession, *, user_id: UUID, member_id: UUID | None, now: datetime
) -> list[MedicineResponse]:
    member_conditions = [] if member_id is None else [Medicine.member_id == member_id]
    return await _list_responses(session, Medicine.user_id == user_id, *member_conditions, now=now)


async def get_medicine(session: AsyncSession, *, user_id: UUID, medicine_id: UUID, now: datetime) -> MedicineResponse:
    responses = await _list_responses(session, Medicine.user_id == user_id, Medicine.id == medicine_id, now=now)
    if not responses:
        raise NotFoundError
    return responses[0]


async def list_dose_logs(session: AsyncSession, *, member_id: UUID, day: date) -> Sequence[DoseLog]:
    logs = await session.scalars(
        select(DoseLog)
        .join(Medicine)
        .where(
            Medicine.member_id == member_id,
            DoseLog.due_at >= combine_ist(day),
            DoseLog.due_at < combine_ist(day + ONE_DAY),
            DoseLog.status != DoseStatus.UNDONE,
        )
        .order_by(DoseLog.due_at, Medicine.created_at)
    )
    return logs.all()


async def get_adherence(session: AsyncSession, *, member_id: UUID, day_count: int, now: datetime) -> AdherenceResponse:
    """Count the logs of scheduled doses in the last `day_count` days, including today."""
    start = combine_ist(get_ist_date(now) - timedelta(days=day_count - 1))
    result = await session.execute(
        select(
            func.count().filter(DoseLog.status == DoseStatus.TAKEN).label("taken_count"),
            func.count().filter(DoseLog.status == DoseStatus.SKIPPED).label("skipped_count"),
            func.count().filter(DoseLog.status == DoseStatus.MISSED).label("missed_count"),
        )
        .join_from(DoseLog, Medicine)
        .where(Medicine.member_id == member_id, DoseLog.due_at >= start, DoseLog.schedule_id.is_not(None))
    )
    return AdherenceResponse.model_validate(result.one())
