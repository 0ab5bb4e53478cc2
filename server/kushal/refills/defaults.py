"""The quantity and pharmacy of a one-tap order."""

from datetime import date, datetime
from math import ceil

from sqlalchemy import ColumnElement, exists, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, selectinload

from kushal.core.clock import get_ist_date
from kushal.medicines.models import Medicine, Schedule
from kushal.medicines.schemas import MAX_STOCK
from kushal.medicines.stock import compute_course_supply, compute_supply
from kushal.members.models import Member
from kushal.providers.models import Provider
from kushal.refills.models import RefillOrder
from kushal.refills.schemas import RefillDefaultResponse

DEFAULT_SUPPLY_DAYS = 30
UNSCHEDULED_QTY = 10

# Such an order may have been capped by an end date that no longer applies.
IS_FOR_CLOSED_COURSE = exists().where(
    Schedule.medicine_id == RefillOrder.medicine_id,
    Schedule.end_date.is_not(None),
    Schedule.effective_until >= RefillOrder.created_at,
)
LAST_QTY = (
    select(RefillOrder.qty)
    .where(RefillOrder.medicine_id == Medicine.id, RefillOrder.unit == Medicine.unit, ~IS_FOR_CLOSED_COURSE)
    .order_by(RefillOrder.number.desc())
    .limit(1)
    .scalar_subquery()
)


def _compute_qty(medicine: Medicine, *, last_qty: int | None, today: date) -> int:
    """Return the usual quantity, capped at what the rest of the course needs beyond the stock."""
    usual_qty = last_qty or compute_supply(medicine, day_count=DEFAULT_SUPPLY_DAYS) or UNSCHEDULED_QTY
    course_supply = compute_course_supply(medicine, today=today)
    if not course_supply:
        return min(ceil(usual_qty), MAX_STOCK)
    shortfall = course_supply - (medicine.pills_left or 0)
    return min(ceil(usual_qty), ceil(shortfall if shortfall > 0 else course_supply), MAX_STOCK)


async def list_refill_defaults(
    session: AsyncSession, *, medicine_filter: ColumnElement[bool], now: datetime
) -> list[RefillDefaultResponse]:
    medicine_pharmacy = aliased(Provider)
    member_pharmacy = aliased(Provider)
    rows = await session.execute(
        select(Medicine, LAST_QTY, medicine_pharmacy, member_pharmacy)
        .join(Member, Member.id == Medicine.member_id)
        .outerjoin(medicine_pharmacy, (medicine_pharmacy.id == Medicine.pharmacy_id) & medicine_pharmacy.is_verified)
        .outerjoin(member_pharmacy, (member_pharmacy.id == Member.pharmacy_id) & member_pharmacy.is_verified)
        .where(medicine_filter)
        .options(selectinload(Medicine.schedules))
    )
    return [
        RefillDefaultResponse(
            medicine_id=medicine.id,
            qty=_compute_qty(medicine, last_qty=last_qty, today=get_ist_date(now)),
            pharmacy=pharmacy or fallback_pharmacy,
        )
        for medicine, last_qty, pharmacy, fallback_pharmacy in rows
    ]
