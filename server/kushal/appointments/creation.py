from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.appointments.errors import (
    AppointmentAlreadyCreatedError,
    AppointmentLimitError,
    AppointmentSlotInvalidError,
    AppointmentSlotTakenError,
)
from kushal.appointments.models import Appointment, AppointmentState
from kushal.appointments.queries import build_upcoming_condition
from kushal.appointments.schemas import AppointmentInput
from kushal.appointments.slots import list_slot_starts
from kushal.auth.users import lock_user
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.members.service import get_member
from kushal.providers.service import get_verified_provider

MAX_UPCOMING_APPOINTMENTS = 16
MAX_APPOINTMENTS_PER_HOUR = 40


async def _enforce_upcoming_limit(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    result = await session.execute(
        select(func.count()).where(Appointment.user_id == user_id, build_upcoming_condition(now))
    )
    if result.scalar_one() >= MAX_UPCOMING_APPOINTMENTS:
        raise AppointmentLimitError(limit=MAX_UPCOMING_APPOINTMENTS)


async def create_appointment(
    session: AsyncSession,
    *,
    user_id: UUID,
    appointment_input: AppointmentInput,
    idempotency_key: str | None,
    now: datetime,
) -> UUID:
    """Return the id of a new appointment, or of the one that an identical request with `idempotency_key` created."""
    await lock_user(session, user_id=user_id)
    member = await get_member(session, user_id=user_id, member_id=appointment_input.member_id)
    provider = await get_verified_provider(session, provider_id=appointment_input.provider_id)
    slot_start = appointment_input.slot_start
    if idempotency_key is not None:
        saved = await session.scalar(
            select(Appointment).where(Appointment.user_id == user_id, Appointment.idempotency_key == idempotency_key)
        )
        if saved is not None:
            if (saved.member_id, saved.provider_id, saved.slot_start) != (member.id, provider.id, slot_start):
                raise AppointmentAlreadyCreatedError(appointmentId=str(saved.id))
            return saved.id

    if slot_start not in list_slot_starts(provider, now=now):
        raise AppointmentSlotInvalidError
    await _enforce_upcoming_limit(session, user_id=user_id, now=now)
    await enforce_account_rate_limit(
        session, user_id=user_id, action="appointment", max_requests=MAX_APPOINTMENTS_PER_HOUR, now=now
    )

    appointment_id = await session.scalar(
        insert(Appointment)
        .values(
            user_id=user_id,
            member_id=member.id,
            provider_id=provider.id,
            idempotency_key=idempotency_key,
            patient_name=member.name,
            slot_start=slot_start,
            state=AppointmentState.REQUESTED,
            created_at=now,
        )
        .on_conflict_do_nothing()
        .returning(Appointment.id)
    )
    if appointment_id is None:
        raise AppointmentSlotTakenError
    return appointment_id
