from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Form, Response
from sqlalchemy import select

from kushal.appointments.models import ACTIVE_STATES, Appointment, AppointmentState
from kushal.appointments.states import transition_appointment_as_staff
from kushal.auth.models import User
from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.paging import PageNumberQuery, fetch_row_page
from kushal.core.formatting import format_date_time
from kushal.providers.models import Provider
from kushal.providers.service import get_provider

router = APIRouter(prefix="/appointments")

SELECT_QUEUE_ROWS = select(Appointment, Provider.name, Provider.phone, User.phone).join(Appointment.provider).join(User)


@router.get("")
async def list_appointments(
    context: StaffContextDep, state: AppointmentState = AppointmentState.REQUESTED, page_number: PageNumberQuery = 1
) -> Response:
    statement = SELECT_QUEUE_ROWS.where(Appointment.state == state)
    if state in ACTIVE_STATES:
        statement = statement.order_by(Appointment.slot_start, Appointment.id)
    else:
        statement = statement.order_by(Appointment.slot_start.desc(), Appointment.id.desc())
    page = await fetch_row_page(context.session, statement, page_number=page_number)
    return context.render_page("appointments.html", page=page, state=state, states=AppointmentState)


@router.post("/{appointment_id}/state")
async def set_appointment_state(
    appointment_id: UUID, state: Annotated[AppointmentState, Form()], context: StaffContextDep
) -> Response:
    appointment = await transition_appointment_as_staff(
        context.session, appointment_id=appointment_id, target_state=state, now=context.now
    )
    provider = await get_provider(context.session, provider_id=appointment.provider_id)
    subject = f"Appointment with {provider.name} on {format_date_time(appointment.slot_start)}"
    return await context.finish_action(subject=subject, action=f"Marked as {state}")
