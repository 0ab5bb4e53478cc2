from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query, Request

from kushal.auth.dependencies import UserIdDep, get_identity
from kushal.bookings import checkout, creation, queries, service, slots
from kushal.bookings.schemas import (
    BookingDefaultResponse,
    BookingInput,
    BookingResponse,
    BookingScope,
    CheckoutResponse,
    RescheduleInput,
    SlotResponse,
)
from kushal.core.dependencies import IdempotencyKeyHeader, NowDep, SessionDep, limit_concurrency
from kushal.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from kushal.core.runtime import ExternalService
from kushal.core.schemas import CalendarDate, ItemList, Pincode
from kushal.members.dependencies import OptionalMemberIdDep
from kushal.payments.dependencies import PaymentProviderDep
from kushal.payments.errors import ProcessorUnavailableError

router = APIRouter(tags=["bookings"])

PROCESSOR_LIMIT = limit_concurrency(ExternalService.PAYMENT_PROCESSOR, refusal_type=ProcessorUnavailableError)

MinLeadHoursQuery = Annotated[int, Query(alias="minLeadHours", ge=slots.MIN_LEAD_HOURS, le=24)]


@router.get("/slots", dependencies=[Depends(get_identity)])
async def list_slots(
    pincode: Pincode,
    session: SessionDep,
    now: NowDep,
    date: CalendarDate | None = None,
    min_lead_hours: MinLeadHoursQuery = slots.MIN_LEAD_HOURS,
) -> ItemList[SlotResponse]:
    return ItemList(
        items=await slots.list_slots(session, pincode=pincode, day=date, min_lead_hours=min_lead_hours, now=now)
    )


@router.get("/booking-defaults")
async def list_booking_defaults(session: SessionDep, user_id: UserIdDep) -> ItemList[BookingDefaultResponse]:
    return ItemList(items=await queries.list_booking_defaults(session, user_id=user_id))


@router.get("/bookings")
async def list_bookings(
    session: SessionDep,
    user_id: UserIdDep,
    member_id: OptionalMemberIdDep,
    now: NowDep,
    scope: BookingScope = BookingScope.ALL,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[BookingResponse]:
    return await queries.list_bookings(
        session, user_id=user_id, member_id=member_id, scope=scope, limit=limit, cursor=cursor, now=now
    )


@router.post("/bookings", status_code=201)
async def create_booking(
    body: BookingInput,
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> BookingResponse:
    booking = await creation.create_booking(
        session, user_id=user_id, booking_input=body, idempotency_key=idempotency_key, now=now
    )
    return await queries.get_booking(session, user_id=user_id, booking_id=booking.id, now=now)


@router.get("/bookings/{booking_id}")
async def get_booking(booking_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> BookingResponse:
    return await queries.get_booking(session, user_id=user_id, booking_id=booking_id, now=now)


@router.post("/bookings/{booking_id}/cancel")
async def cancel_booking(booking_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> BookingResponse:
    booking = await service.lock_booking(session, user_id=user_id, booking_id=booking_id)
    await service.cancel_booking_as_user(session, booking=booking, now=now)
    return await queries.get_booking(session, user_id=user_id, booking_id=booking_id, now=now)


@router.post("/bookings/{booking_id}/reschedule")
async def reschedule_booking(
    booking_id: UUID, body: RescheduleInput, session: SessionDep, user_id: UserIdDep, now: NowDep
) -> BookingResponse:
    booking = await service.lock_booking(session, user_id=user_id, booking_id=booking_id)
    await service.reschedule_booking(session, booking=booking, slot_start=body.slot_start, now=now)
    return await queries.get_booking(session, user_id=user_id, booking_id=booking_id, now=now)


@router.post("/bookings/{booking_id}/payment", dependencies=[PROCESSOR_LIMIT])
async def start_payment(
    booking_id: UUID,
    request: Request,
    session: SessionDep,
    user_id: UserIdDep,
    provider: PaymentProviderDep,
    now: NowDep,
) -> CheckoutResponse:
    booking = await service.lock_booking(session, user_id=user_id, booking_id=booking_id)
    return_url = str(request.url_for("finish_checkout"))
    payment = await checkout.start_payment(session, provider=provider, booking=booking, return_url=return_url, now=now)
    return CheckoutResponse(checkout_url=payment.checkout_url, return_url=return_url, amount_paise=payment.amount_paise)


@router.post("/bookings/{booking_id}/payment/verify", dependencies=[PROCESSOR_LIMIT])
async def verify_payment(
    booking_id: UUID, session: SessionDep, user_id: UserIdDep, provider: PaymentProviderDep, now: NowDep
) -> BookingResponse:
    booking = await queries.get_booking(session, user_id=user_id, booking_id=booking_id, now=now)
    await checkout.verify_pending_payments(session, provider=provider, booking_id=booking.id, now=now)
    return await queries.get_booking(session, user_id=user_id, booking_id=booking_id, now=now)
