from uuid import UUID

from fastapi import APIRouter, Response
from sqlalchemy.orm import load_only

from kushal.auth.models import User
from kushal.backoffice.context import StaffContext, StaffContextDep
from kushal.backoffice.pages.booking_actions import compute_revision, get_audit_subject
from kushal.backoffice.paging import PageNumberQuery, fetch_page
from kushal.bookings import queues
from kushal.bookings.models import Booking
from kushal.bookings.queries import SELECT_BOOKINGS
from kushal.bookings.schemas import MAX_ITEMS
from kushal.core.dependencies import SettingsDep
from kushal.core.errors import NotFoundError
from kushal.core.schemas import SearchText
from kushal.files.downloads import build_download_response
from kushal.files.service import get_file
from kushal.staff.audit import SELECT_AUDIT_ENTRIES
from kushal.staff.models import AuditEntry

router = APIRouter(prefix="/bookings")

LOAD_LISTED_COLUMNS = load_only(
    Booking.number,
    Booking.state,
    Booking.cancel_reason,
    Booking.amount_paise,
    Booking.patient_name,
    Booking.contact_phone,
    Booking.slot_start,
    Booking.pincode,
    Booking.address_line,
    Booking.collector_name,
    Booking.report_due_at,
    raiseload=True,
)


async def _get_booking(context: StaffContext, *, booking_id: UUID) -> Booking:
    bookings = await context.session.scalars(SELECT_BOOKINGS.where(Booking.id == booking_id))
    booking = bookings.unique().one_or_none()
    if booking is None:
        raise NotFoundError
    return booking


@router.get("")
async def list_bookings(
    context: StaffContextDep,
    queue: queues.BookingQueue = queues.BookingQueue.NEEDS_QUOTE,
    q: SearchText = "",
    page_number: PageNumberQuery = 1,
) -> Response:
    session = context.session
    statement = queues.select_search_results(q) if q else queues.select_queue(queue)
    return context.render_page(
        "bookings/list.html",
        page=await fetch_page(session, statement.options(LOAD_LISTED_COLUMNS), page_number=page_number),
        selected_queue=None if q else queue,
        counts=await queues.count_queues(session, now=context.now),
        is_slot_missed=queues.is_slot_missed,
    )


@router.get("/{booking_id}")
async def show_booking(booking_id: UUID, context: StaffContextDep) -> Response:
    session = context.session
    booking = await _get_booking(context, booking_id=booking_id)
    file_id = booking.prescription_file_id
    select_history = SELECT_AUDIT_ENTRIES.where(AuditEntry.subject == get_audit_subject(booking))
    return context.render_page(
        "bookings/detail.html",
        booking=booking,
        revision=compute_revision(booking),
        account_phone=(await session.get_one(User, booking.user_id)).phone,
        prescription=await get_file(session, user_id=booking.user_id, file_id=file_id) if file_id else None,
        audit_entries=(await fetch_page(session, select_history, page_number=1)).rows,
        max_quote_lines=MAX_ITEMS,
    )


@router.get("/{booking_id}/files/{file_id}")
async def download_booking_file(
    booking_id: UUID, file_id: UUID, context: StaffContextDep, settings: SettingsDep
) -> Response:
    booking = await _get_booking(context, booking_id=booking_id)
    if file_id not in {booking.prescription_file_id, booking.report_file_id}:
        raise NotFoundError
    stored_file = await get_file(context.session, user_id=booking.user_id, file_id=file_id)
    return await build_download_response(settings, stored_file=stored_file)
