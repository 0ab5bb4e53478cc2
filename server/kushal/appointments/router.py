from uuid import UUID

from fastapi import APIRouter, Depends

from kushal.appointments import creation, queries, slots, states
from kushal.appointments.schemas import AppointmentInput, AppointmentResponse, AppointmentScope, AppointmentSlotResponse
from kushal.auth.dependencies import UserIdDep, get_identity
from kushal.core.dependencies import IdempotencyKeyHeader, NowDep, SessionDep
from kushal.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from kushal.core.schemas import ItemList
from kushal.members.dependencies import OptionalMemberIdDep
from kushal.providers.service import get_verified_provider

router = APIRouter(tags=["appointments"])


@router.get("/providers/{provider_id}/slots", dependencies=[Depends(get_identity)])
async def list_appointment_slots(
    provider_id: UUID, session: SessionDep, now: NowDep
) -> ItemList[AppointmentSlotResponse]:
    provider = await get_verified_provider(session, provider_id=provider_id)
    return ItemList(items=await slots.list_slots(session, provider=provider, now=now))


@router.get("/appointments")
async def list_appointments(
    session: SessionDep,
    user_id: UserIdDep,
    member_id: OptionalMemberIdDep,
    now: NowDep,
    scope: AppointmentScope = AppointmentScope.ALL,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[AppointmentResponse]:
    return await queries.list_appointments(
        session, user_id=user_id, member_id=member_id, scope=scope, limit=limit, cursor=cursor, now=now
    )


@router.post("/appointments", status_code=201)
async def create_appointment(
    body: AppointmentInput,
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> AppointmentResponse:
    appointment_id = await creation.create_appointment(
        session, user_id=user_id, appointment_input=body, idempotency_key=idempotency_key, now=now
    )
    return await queries.get_appointment(session, user_id=user_id, appointment_id=appointment_id)


@router.get("/appointments/{appointment_id}")
async def get_appointment(appointment_id: UUID, session: SessionDep, user_id: UserIdDep) -> AppointmentResponse:
    return await queries.get_appointment(session, user_id=user_id, appointment_id=appointment_id)


@router.post("/appointments/{appointment_id}/cancel")
async def cancel_appointment(appointment_id: UUID, session: SessionDep, user_id: UserIdDep) -> AppointmentResponse:
    await states.cancel_appointment_as_user(session, user_id=user_id, appointment_id=appointment_id)
    return await queries.get_appointment(session, user_id=user_id, appointment_id=appointment_id)
