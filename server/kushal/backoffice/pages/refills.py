from typing import Literal
from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.orm import load_only

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.paging import PageNumberQuery, fetch_row_page
from kushal.core.schemas import SearchText
from kushal.medicines.models import Medicine
from kushal.providers.models import Provider
from kushal.refills import service
from kushal.refills.models import RefillState
from kushal.refills.queries import select_refill_queue

router = APIRouter(prefix="/refills")

LOAD_LISTED_COLUMNS = [
    load_only(Medicine.name, Medicine.strength, raiseload=True),
    load_only(Provider.name, Provider.phone, raiseload=True),
]


@router.get("")
async def list_refill_orders(
    context: StaffContextDep,
    queue: Literal["sent", "accepted", "ready", "closed"] = "sent",
    q: SearchText = "",
    page_number: PageNumberQuery = 1,
) -> Response:
    statement = select_refill_queue(state=None if queue == "closed" else RefillState(queue), query=q)
    page = await fetch_row_page(context.session, statement.options(*LOAD_LISTED_COLUMNS), page_number=page_number)
    return context.render_page("refills.html", page=page, queue=queue)


@router.post("/{order_id}/accept")
async def accept_order(order_id: UUID, context: StaffContextDep) -> Response:
    order = await service.lock_order(context.session, order_id=order_id)
    await service.transition_order(context.session, order=order, target_state=RefillState.ACCEPTED, now=context.now)
    return await context.finish_action(subject=f"Refill {order.code}", action="Accepted")


@router.post("/{order_id}/ready")
async def mark_order_ready(order_id: UUID, context: StaffContextDep) -> Response:
    order = await service.lock_order(context.session, order_id=order_id)
    await service.transition_order(context.session, order=order, target_state=RefillState.READY, now=context.now)
    return await context.finish_action(subject=f"Refill {order.code}", action="Marked as ready")


@router.post("/{order_id}/decline")
async def decline_order(order_id: UUID, context: StaffContextDep) -> Response:
    order = await service.lock_order(context.session, order_id=order_id)
    await service.decline_order(context.session, order=order, now=context.now)
    return await context.finish_action(subject=f"Refill {order.code}", action="Declined")
