from uuid import UUID

from fastapi import APIRouter

from kushal.auth.dependencies import UserIdDep
from kushal.core.dependencies import NowDep, SessionDep
from kushal.core.schemas import ItemList
from kushal.medicines.models import Medicine
from kushal.members.schemas import MemberPharmacyInput, MemberResponse
from kushal.refills import defaults, queries, service
from kushal.refills.schemas import RefillDefaultResponse, RefillInput, RefillResponse

router = APIRouter(tags=["refills"])


@router.get("/refill-defaults")
async def list_refill_defaults(session: SessionDep, user_id: UserIdDep, now: NowDep) -> ItemList[RefillDefaultResponse]:
    items = await defaults.list_refill_defaults(session, medicine_filter=Medicine.user_id == user_id, now=now)
    return ItemList(items=items)


@router.get("/refills")
async def list_refills(session: SessionDep, user_id: UserIdDep) -> ItemList[RefillResponse]:
    """List each medicine's latest order."""
    orders = await queries.list_latest_orders(session, user_id=user_id)
    return ItemList(items=[RefillResponse.model_validate(order) for order in orders])


@router.post("/refills", status_code=201)
async def create_refill(body: RefillInput, session: SessionDep, user_id: UserIdDep, now: NowDep) -> RefillResponse:
    order = await service.create_order(session, user_id=user_id, refill_input=body, now=now)
    return RefillResponse.model_validate(order)


@router.post("/refills/{refill_id}/cancel")
async def cancel_refill(refill_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> RefillResponse:
    order = await service.lock_own_order(session, user_id=user_id, order_id=refill_id)
    await service.cancel_order(session, order=order, now=now)
    return RefillResponse.model_validate(order)


@router.post("/refills/{refill_id}/add-to-stock")
async def add_refill_to_stock(refill_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> RefillResponse:
    order = await service.lock_own_order(session, user_id=user_id, order_id=refill_id)
    await service.add_order_to_stock(session, order=order, now=now)
    return RefillResponse.model_validate(order)


@router.put("/members/{member_id}/pharmacy")
async def set_member_pharmacy(
    member_id: UUID, body: MemberPharmacyInput, session: SessionDep, user_id: UserIdDep
) -> MemberResponse:
    member = await service.set_member_pharmacy(
        session, user_id=user_id, member_id=member_id, pharmacy_id=body.pharmacy_id
    )
    return MemberResponse.model_validate(member)
