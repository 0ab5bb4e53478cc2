from datetime import datetime
from decimal import Decimal
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kushal.auth.users import lock_user
from kushal.core.errors import NotFoundError
from kushal.core.events import PushTopic, publish_event
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.medicines.events import publish_medicine_change
from kushal.medicines.models import Medicine
from kushal.medicines.service import lock_medicine
from kushal.members.models import Member
from kushal.members.service import get_member
from kushal.providers.service import get_verified_chemist
from kushal.refills.defaults import list_refill_defaults
from kushal.refills.errors import InvalidRefillTransitionError, PharmacyRequiredError, RefillUnitChangedError
from kushal.refills.models import RefillOrder, RefillState
from kushal.refills.schemas import RefillInput

MAX_ORDERS_PER_HOUR = 40

ALLOWED_TRANSITIONS: dict[RefillState, set[RefillState]] = {
    RefillState.SENT: {RefillState.ACCEPTED, RefillState.CANCELLED},
    RefillState.ACCEPTED: {RefillState.READY, RefillState.CANCELLED},
    RefillState.READY: {RefillState.CANCELLED},
    RefillState.CANCELLED: set(),
}


async def _publish_order_change(session: AsyncSession, *, order: RefillOrder) -> None:
    await publish_event(session, user_id=order.medicine.user_id, topic=PushTopic.REFILLS, record_id=order.id)


async def create_order(
    session: AsyncSession, *, user_id: UUID, refill_input: RefillInput, now: datetime
) -> RefillOrder:
    """Create an order, or return the medicine's open one, so that a retry or a second tap orders nothing more."""
    medicine = await lock_medicine(session, user_id=user_id, medicine_id=refill_input.medicine_id)
    open_order = await session.scalar(
        select(RefillOrder)
        .where(RefillOrder.medicine_id == medicine.id, RefillOrder.closed_at.is_(None))
        .options(joinedload(RefillOrder.pharmacy))
    )
    if open_order is not None:
        return open_order

    await enforce_account_rate_limit(
        session, user_id=user_id, action="refill_order", max_requests=MAX_ORDERS_PER_HOUR, now=now
    )
    [default] = await list_refill_defaults(session, medicine_filter=Medicine.id == medicine.id, now=now)
    if refill_input.pharmacy_id is not None:
        pharmacy = await get_verified_chemist(session, provider_id=refill_input.pharmacy_id)
        medicine.pharmacy_id = pharmacy.id
    elif default.pharmacy is not None:
        pharmacy = await get_verified_chemist(session, provider_id=default.pharmacy.id)
    else:
        raise PharmacyRequiredError

    order = RefillOrder(
        medicine=medicine,
        pharmacy=pharmacy,
        qty=refill_input.qty or default.qty,
        unit=medicine.unit,
        state=RefillState.SENT,
        created_at=now,
    )
    session.add(order)
    await session.flush()
    await _publish_order_change(session, order=order)
    return order


async def lock_order(session: AsyncSession, *, order_id: UUID) -> RefillOrder:
    order = await session.scalar(
        select(RefillOrder)
        .where(RefillOrder.id == order_id)
        .options(joinedload(RefillOrder.medicine), joinedload(RefillOrder.pharmacy))
        .with_for_update(of=RefillOrder)
    )
    if order is None:
        raise NotFoundError
    return order


async def lock_own_order(session: AsyncSession, *, user_id: UUID, order_id: UUID) -> RefillOrder:
    """Lock the medicine before its order, the same sequence as a cascading delete."""
    medicine_id = await session.scalar(select(RefillOrder.medicine_id).where(RefillOrder.id == order_id))
    if medicine_id is None:
        raise NotFoundError
    await lock_medicine(session, user_id=user_id, medicine_id=medicine_id)
    return await lock_order(session, order_id=order_id)


async def transition_order(
    session: AsyncSession, *, order: RefillOrder, target_state: RefillState, now: datetime
) -> None:
    if order.closed_at is not None or target_state not in ALLOWED_TRANSITIONS[order.state]:
        raise InvalidRefillTransitionError
    order.state = target_state
    match target_state:
        case RefillState.ACCEPTED:
            order.accepted_at = now
        case RefillState.READY:
            order.ready_at = now
        case RefillState.CANCELLED:
            order.closed_at = now
    await _publish_order_change(session, order=order)


async def cancel_order(session: AsyncSession, *, order: RefillOrder, now: datetime) -> None:
    if order.state is not RefillState.CANCELLED:
        await transition_order(session, order=order, target_state=RefillState.CANCELLED, now=now)


async def decline_order(session: AsyncSession, *, order: RefillOrder, now: datetime) -> None:
    await transition_order(session, order=order, target_state=RefillState.CANCELLED, now=now)
    order.is_declined = True


async def add_order_to_stock(session: AsyncSession, *, order: RefillOrder, now: datetime) -> None:
    """Add the ready `order`'s quantity to stock and close it. A second call changes nothing."""
    if order.state is not RefillState.READY:
        raise InvalidRefillTransitionError
    if order.closed_at is not None:
        return
    if order.unit is not order.medicine.unit:
        raise RefillUnitChangedError
    order.medicine.pills_left = (order.medicine.pills_left or Decimal(0)) + order.qty
    order.closed_at = now
    await _publish_order_change(session, order=order)
    await publish_medicine_change(session, medicine=order.medicine)


async def set_member_pharmacy(session: AsyncSession, *, user_id: UUID, member_id: UUID, pharmacy_id: UUID) -> Member:
    """Send all future refills of `member_id` to `pharmacy_id`, including those of medicines with their own pharmacy."""
    await lock_user(session, user_id=user_id)
    member = await get_member(session, user_id=user_id, member_id=member_id)
    await get_verified_chemist(session, provider_id=pharmacy_id)
    member.pharmacy_id = pharmacy_id
    await session.execute(update(Medicine).where(Medicine.member_id == member_id).values(pharmacy_id=None))
    return member
