from hashlib import sha256
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Form, Response, UploadFile
from pydantic import BaseModel, ValidationError
from starlette.datastructures import FormData

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.fields import RupeeAmount
from kushal.backoffice.validation import REQUIRED_MESSAGE, describe_error
from kushal.bookings import fulfillment, quotes
from kushal.bookings.models import Booking, CancelReason
from kushal.bookings.schemas import MAX_ITEMS
from kushal.catalog.schemas import FastingHours
from kushal.core.dependencies import SettingsDep
from kushal.core.errors import NotFoundError
from kushal.core.money import format_rupees
from kushal.core.phone import Phone
from kushal.core.schemas import LongText, Name
from kushal.files.errors import FileTypeUnsupportedError
from kushal.files.service import MAX_UPLOAD_BODY_BYTES
from kushal.staff.errors import StaffActionError

router = APIRouter(prefix="/bookings/{booking_id}")


class QuoteLineForm(BaseModel):
    name: Name
    price: RupeeAmount


def get_audit_subject(booking: Booking) -> str:
    return f"Booking {booking.code}"


def compute_revision(booking: Booking) -> str:
    """Return a value that changes with everything that staff base a decision on."""
    values = (
        booking.state,
        booking.slot_start,
        booking.items,
        booking.fasting_hours,
        booking.collector_name,
        booking.collector_phone,
        booking.report_file_id,
    )
    return sha256("\n".join(map(str, values)).encode()).hexdigest()


async def lock_unchanged_booking(
    booking_id: UUID, revision: Annotated[str, Form()], context: StaffContextDep
) -> Booking:
    booking = await context.session.get(Booking, booking_id, with_for_update=True)
    if booking is None:
        raise NotFoundError
    if compute_revision(booking) != revision:
        raise StaffActionError(
            "Nothing was saved, because this booking changed after you opened it. Check it below and try again."
        )
    return booking


BookingDep = Annotated[Booking, Depends(lock_unchanged_booking)]


def _parse_quote_lines(form: FormData) -> list[quotes.QuoteLine]:
    """Read the fields name_1, price_1, name_2 and so on, skipping blank lines."""
    lines = []
    for line_number in range(1, MAX_ITEMS + 1):
        values = {name: str(form.get(f"{name}_{line_number}", "")).strip() for name in QuoteLineForm.model_fields}
        if not any(values.values()):
            continue
        try:
            line = QuoteLineForm.model_validate(values)
        except ValidationError as error:
            details = error.errors()[0]
            raise StaffActionError(describe_error(details), field_name=f"{details['loc'][0]}_{line_number}") from error
        lines.append(quotes.QuoteLine(name=line.name, price_paise=line.price))
    if not lines:
        raise StaffActionError(REQUIRED_MESSAGE, field_name="name_1")
    return lines


@router.post("/quote")
async def quote_booking(
    booking: BookingDep, fasting_hours: Annotated[FastingHours, Form()], context: StaffContextDep
) -> Response:
    lines = _parse_quote_lines(await context.request.form())
    verb = "Quote corrected to" if booking.has_unpaid_quote else "Quoted"
    await quotes.quote_booking(
        context.session, booking=booking, lines=lines, fasting_hours=fasting_hours, now=context.now
    )
    action = f"{verb} {format_rupees(sum(line.price_paise for line in lines))}"
    return await context.finish_action(subject=get_audit_subject(booking), action=action)


@router.post("/collector")
async def assign_collector(
    booking: BookingDep, name: Annotated[Name, Form()], phone: Annotated[Phone, Form()], context: StaffContextDep
) -> Response:
    await fulfillment.assign_collector(context.session, booking=booking, name=name, phone=phone, now=context.now)
    return await context.finish_action(subject=get_audit_subject(booking), action=f"Assigned to {name}")


@router.post("/collection")
async def mark_sample_collected(booking: BookingDep, context: StaffContextDep) -> Response:
    await fulfillment.mark_sample_collected(context.session, booking=booking, now=context.now)
    return await context.finish_action(subject=get_audit_subject(booking), action="Marked as collected")


@router.post("/report", max_body_size=MAX_UPLOAD_BODY_BYTES)
async def upload_report(
    booking: BookingDep, file: UploadFile, context: StaffContextDep, settings: SettingsDep
) -> Response:
    action = "Report replaced" if booking.report_file_id else "Report uploaded"
    try:
        await fulfillment.attach_report(
            context.session, settings=settings, booking=booking, content=await file.read(), now=context.now
        )
    except FileTypeUnsupportedError as error:
        raise StaffActionError("That file isn't a PDF", field_name="file") from error
    return await context.finish_action(subject=get_audit_subject(booking), action=action)


@router.post("/cancellation")
async def cancel_booking(booking: BookingDep, note: Annotated[LongText, Form()], context: StaffContextDep) -> Response:
    await fulfillment.cancel_booking_as_staff(context.session, booking=booking, note=note, now=context.now)
    action = "Declined" if booking.cancel_reason is CancelReason.QUOTE_DECLINED else "Cancelled"
    return await context.finish_action(subject=get_audit_subject(booking), action=action)
