from collections.abc import Sequence
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload, selectinload

from kushal.medicines.models import Medicine
from kushal.medicines.schemas import MAX_STOCK
from kushal.medicines.stock import compute_supply
from kushal.members.models import Member
from kushal.providers.models import Provider
from kushal.refills.models import RefillOrder
from kushal.refills.schemas import RefillDefaultResponse

DEFAULT_SUPPLY_DAYS = 30
UNSCHEDULED_QTY = 10


def _compute_first_qty(medicine: Medicine) -> int:
    return min(ceil(compute_supply(medicine, day_count=DEFAULT_SUPPLY_DAYS)), MAX_STOCK) or UNSCHEDULED_QTY


async def list_refill_defaults(
    session: AsyncSession, *, medicine_filter: ColumnElement[bool]
) -> list[RefillDefaultResponse]:
    medicine_pharmacy = aliased(Provider)
    member_pharmacy = aliased(Provider)
    last_qty = (
        select(RefillOrder.qty)
        .where(RefillOrder.medicine_id == Medicine.id, RefillOrder.unit == Medicine.unit)
        .order_by(RefillOrder.number.desc())
        .limit(1)
        .scalar_subquery()
    )
    rows = await session.execute(
        select(Medicine, last_qty, medicine_pharmacy, member_pharmacy)
        .join(Member, Member.id == Medicine.member_id)
        .outerjoin(medicine_pharmacy, (medicine_pharmacy.id == Medicine.pharmacy_id) & medicine_pharmacy.is_verified)
        .outerjoin(member_pharmacy, (member_pharmacy.id == Member.pharmacy_id) & member_pharmacy.is_verified)
        .where(medicine_filter)
        .options(selectinload(Medicine.schedules))
    )
    return [
        RefillDefaultResponse(
            medicine_id=medicine.id, qty=qty or _compute_first_qty(medicine), pharmacy=pharmacy or fallback_pharmacy
        )
        for medicine, qty, pharmacy, fallback_pharmacy in rows
    ]


async def list_latest_orders(session: AsyncSession, *, user_id: UUID) -> Sequence[RefillOrder]:
    """Return each medicine's latest order, which is its open one if it has any."""
    orders = await session.scalars(
        select(RefillOrder)
        .join(Medicine)
        .where(Medicine.user_id == user_id)
        .ext(distinct_on(RefillOrder.medicine_id))
        .order_by(RefillOrder.medicine_id, RefillOrder.number.desc())
        .options(joinedload(RefillOrder.pharmacy))
    )
    return orders.all()
