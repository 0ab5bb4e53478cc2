from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kushal.auth.users import lock_user
from kushal.core.errors import NotFoundError
from kushal.medicines.errors import MedicineLimitError
from kushal.medicines.events import publish_medicine_change
from kushal.medicines.models import Medicine
from kushal.medicines.revisions import replace_schedules
from kushal.medicines.schemas import MedicineInput, MedicineUpdate
from kushal.members.service import get_member
from kushal.providers.service import get_verified_chemist

MAX_MEDICINES = 200


async def _find_medicine_for_update(session: AsyncSession, *conditions: ColumnElement[bool]) -> Medicine | None:
    medicines = await session.scalars(
        select(Medicine).where(*conditions).options(selectinload(Medicine.schedules)).with_for_update(key_share=True)
    )
    return medicines.one_or_none()


async def lock_medicine(session: AsyncSession, *, user_id: UUID, medicine_id: UUID) -> Medicine:
    """Lock the account and then the medicine, which guards its stock, schedules, logs and refill orders."""
    await lock_user(session, user_id=user_id)
    medicine = await _find_medicine_for_update(session, Medicine.id == medicine_id, Medicine.user_id == user_id)
    if medicine is None:
        raise NotFoundError
    return medicine


async def save_medicine(session: AsyncSession, *, medicine: Medicine, update: MedicineUpdate, now: datetime) -> None:
    if update.pharmacy_id is not None and update.pharmacy_id != medicine.pharmacy_id:
        await get_verified_chemist(session, provider_id=update.pharmacy_id)
    medicine.pharmacy_id = update.pharmacy_id
    medicine.name = update.name
    medicine.strength = update.strength
    medicine.form = update.form
    medicine.unit = update.schedules[0].unit if update.schedules else update.unit
    if "pills_left" in update.model_fields_set:
        medicine.pills_left = update.pills_left
    session.add(medicine)
    await replace_schedules(session, medicine=medicine, schedule_inputs=update.schedules, now=now)
    await session.flush()
    await publish_medicine_change(session, medicine=medicine)


async def delete_medicine(session: AsyncSession, *, medicine: Medicine) -> None:
    await session.delete(medicine)
    await publish_medicine_change(session, medicine=medicine)


async def _enforce_medicine_limit(session: AsyncSession, *, user_id: UUID) -> None:
    result = await session.execute(select(func.count()).where(Medicine.user_id == user_id))
    if result.scalar_one() >= MAX_MEDICINES:
        raise MedicineLimitError(limit=MAX_MEDICINES)


async def create_medicine(
    session: AsyncSession, *, user_id: UUID, medicine_input: MedicineInput, idempotency_key: str | None, now: datetime
) -> Medicine:
    """Create a medicine. A retry with the same `idempotency_key` updates the one that the first request created."""
    await lock_user(session, user_id=user_id)
    member = await get_member(session, user_id=user_id, member_id=medicine_input.member_id)
    medicine = None
    if idempotency_key is not None:
        medicine = await _find_medicine_for_update(
            session, Medicine.member_id == member.id, Medicine.idempotency_key == idempotency_key
        )
    if medicine is None:
        await _enforce_medicine_limit(session, user_id=user_id)
        medicine = Medicine(
            user_id=user_id,
            member_id=member.id,
            idempotency_key=idempotency_key,
            active=True,
            revision=0,
            schedules=[],
            created_at=now,
        )
    await save_medicine(session, medicine=medicine, update=medicine_input, now=now)
    return medicine
