"""The appointment state machine."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.errors import InvalidAppointmentTransitionError
from kushal.appointments.models import ACTIVE_STATES, Appointment, AppointmentState
from kushal.appointments.notices import enqueue_state_sms
from kushal.appointments.queries import build_upcoming_condition
from kushal.core.errors import NotFoundError
from kushal.core.events import PushTopic, publish_events

ALLOWED_TRANSITIONS: dict[AppointmentState, set[AppointmentState]] = {
    AppointmentState.REQUESTED: {AppointmentState.CONFIRMED, AppointmentState.CANCELLED},
    AppointmentState.CONFIRMED: {AppointmentState.DONE, AppointmentState.CANCELLED},
    AppointmentState.CANCELLED: set(),
    AppointmentState.DONE: set(),
}


async def _lock_appointments(session: AsyncSession, *conditions: ColumnElement[bool]) -> Sequence[Appointment]:
    # A member's appointments overlap with a provider's, so both sets are locked in the same order.
    statement = select(Appointment).where(*conditions).order_by(Appointment.id).with_for_update()
    return (await session.scalars(statement)).all()


async def _lock_appointment(session: AsyncSession, *conditions: ColumnElement[bool]) -> Appointment:
    appointments = await _lock_appointments(session, *conditions)
    if not appointments:
        raise NotFoundError
    return appointments[0]


async def _transition_appointments(
    session: AsyncSession, *, appointments: Sequence[Appointment], target_state: AppointmentState
) -> None:
    for appointment in appointments:
        if target_state not in ALLOWED_TRANSITIONS[appointment.state]:
            raise InvalidAppointmentTransitionError
        appointment.state = target_state
    user_id_by_appointment_id = {appointment.id: appointment.user_id for appointment in appointments}
    await publish_events(session, topic=PushTopic.APPOINTMENTS, user_id_by_record_id=user_id_by_appointment_id)


async def cancel_appointment_as_user(session: AsyncSession, *, user_id: UUID, appointment_id: UUID) -> None:
    """Cancel `appointment_id`. Repeating the request changes nothing."""
    appointment = await _lock_appointment(session, Appointment.id == appointment_id, Appointment.user_id == user_id)
    if appointment.state is not AppointmentState.CANCELLED:
        await _transition_appointments(session, appointments=[appointment], target_state=AppointmentState.CANCELLED)


async def transition_appointment_as_staff(
    session: AsyncSession, *, appointment_id: UUID, target_state: AppointmentState, now: datetime
) -> Appointment:
    """Move `appointment_id` to `target_state`, and send an SMS if a future appointment is confirmed or cancelled."""
    appointment = await _lock_appointment(session, Appointment.id == appointment_id)
    await _transition_appointments(session, appointments=[appointment], target_state=target_state)
    if target_state is not AppointmentState.DONE:
        await enqueue_state_sms(session, appointments=[appointment], now=now)
    return appointment


async def cancel_member_appointments(session: AsyncSession, *, member_id: UUID) -> None:
    appointments = await _lock_appointments(
        session, Appointment.member_id == member_id, Appointment.state.in_(ACTIVE_STATES)
    )
    await _transition_appointments(session, appointments=appointments, target_state=AppointmentState.CANCELLED)


async def cancel_provider_appointments(session: AsyncSession, *, provider_id: UUID, now: datetime) -> None:
    appointments = await _lock_appointments(
        session, Appointment.provider_id == provider_id, build_upcoming_condition(now)
    )
    await _transition_appointments(session, appointments=appointments, target_state=AppointmentState.CANCELLED)
    await enqueue_state_sms(session, appointments=appointments, now=now)
