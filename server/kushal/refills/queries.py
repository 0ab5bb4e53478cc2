import re
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Select, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kushal.auth.models import User
from kushal.medicines.models import Medicine
from kushal.members.models import Member
from kushal.providers.models import Provider
from kushal.refills.models import RefillOrder, RefillState

PHONE_DIGIT_COUNT = 10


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
