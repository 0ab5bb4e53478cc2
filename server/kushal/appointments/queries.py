from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kushal.appointments.models import ACTIVE_STATES, Appointment
from kushal.appointments.schemas import AppointmentResponse, AppointmentScope
from kushal.appointments.slots import SLOT_DURATION
from kushal.core.errors import NotFoundError
from kushal.core.pagination import Page, paginate_by_time, split_page

SELECT_APPOINTMENTS = select(Appointment).options(joinedload(Appointment.provider, innerjoin=True))


def build_upcoming_condition(now: datetime) -> ColumnElement[bool]:
    return Appointment.state.in_(ACTIVE_STATES) & (Appointment.slot_start > now - SLOT_DURATION)


async def get_appointment(session: AsyncSession, *, user_id: UUID, appointment_id: UUID) -> AppointmentResponse:
    appointment = await session.scalar(
        SELECT_APPOINTMENTS.where(Appointment.id == appointment_id, Appointment.user_id == user_id)
    )
    if appointment is None:
        raise NotFoundError
    return AppointmentResponse.model_validate(appointment)


async def list_appointments(
    session: AsyncSession,
    *,
    user_id: UUID,
    member_id: UUID | None,
    scope: AppointmentScope,
    limit: int,
    cursor: str | None,
    now: datetime,
) -> Page[AppointmentResponse]:
    """Return upcoming appointments soonest first, and those of any other `scope` latest first."""
    statement = SELECT_APPOINTMENTS.where(Appointment.user_id == user_id)
    if member_id is not None:
        statement = statement.where(Appointment.member_id == member_id)
    if scope is AppointmentScope.UPCOMING:
        statement = statement.where(build_upcoming_condition(now))
    elif scope is AppointmentScope.PAST:
        statement = statement.where(~build_upcoming_condition(now))

    result = await session.scalars(
        paginate_by_time(
            statement,
            sort_columns=(Appointment.slot_start, Appointment.id),
            is_ascending=scope is AppointmentScope.UPCOMING,
            limit=limit,
            cursor=cursor,
        )
    )
    appointments, next_cursor = split_page(result.all(), limit=limit, get_sort_key=lambda row: (row.slot_start, row.id))
    return Page(items=[AppointmentResponse.model_validate(row) for row in appointments], next_cursor=next_cursor)
