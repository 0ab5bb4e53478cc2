import re
from collections.abc import Sequence
from math import ceil
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased, joinedload, selectinload

from kushal.auth.models import User
from kushal.medicines.models import Medicine
from kushal.medicines.schemas import MAX_STOCK
from kushal.medicines.stock import compute_supply
from kushal.members.models import Member
from kushal.providers.models import Provider
from kushal.refills.models import RefillOrder, RefillState
from kushal.refills.schemas import RefillDefaultResponse

DEFAULT_SUPPLY_DAYS = 30
UNSCHEDULED_QTY = 10
PHONE_DIGIT_COUNT = 10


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


def _build_search_filter(query: str) -> ColumnElement[bool]:
    digits = re.sub(r"[^0-9]", "", query)
    if len(digits) >= PHONE_DIGIT_COUNT:
        return User.phone == f"+91{digits[-PHONE_DIGIT_COUNT:]}"
    return RefillOrder.number == int(digits or 0)


def select_refill_queue(*, state: RefillState | None, query: str) -> Select[RefillOrder, Medicine, Provider, str, str]:
    """Select orders with their medicine, pharmacy, patient name and phone.

    A `state` selects its open orders, oldest first, and None the closed ones, newest first. A `query` with an order
    code or a phone number searches every state.
    """
    statement = (
        select(RefillOrder, Medicine, Provider, Member.name, User.phone)
        .join(RefillOrder.medicine)
        .join(RefillOrder.pharmacy)
        .join(Member, Member.id == Medicine.member_id)
        .join(User, User.id == Medicine.user_id)
    )
    if query:
        return statement.where(_build_search_filter(query)).order_by(RefillOrder.number.desc())
    if state is None:
        return statement.where(RefillOrder.closed_at.is_not(None)).order_by(RefillOrder.number.desc())
    return statement.where(RefillOrder.closed_at.is_(None), RefillOrder.state == state).order_by(RefillOrder.number)
