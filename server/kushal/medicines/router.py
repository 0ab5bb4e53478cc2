from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kushal.auth.dependencies import UserIdDep
from kushal.core.clock import get_ist_date
from kushal.core.dependencies import IdempotencyKeyHeader, NowDep, SessionDep
from kushal.core.schemas import CalendarDate, ItemList
from kushal.medicines import dose_logs, queries, revisions, service
from kushal.medicines.schemas import (
    AdherenceResponse,
    DoseLogInput,
    DoseLogResponse,
    MedicineInput,
    MedicineResponse,
    MedicineUpdate,
    UnscheduledDoseLogInput,
)
from kushal.members.dependencies import OptionalMemberIdDep, QueriedMemberDep

router = APIRouter(tags=["medicines"])


@router.get("/medicines")
async def list_medicines(
    session: SessionDep, user_id: UserIdDep, member_id: OptionalMemberIdDep, now: NowDep
) -> ItemList[MedicineResponse]:
    return ItemList(items=await queries.list_medicines(session, user_id=user_id, member_id=member_id, now=now))


@router.post("/medicines", status_code=201)
async def create_medicine(
    body: MedicineInput,
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    idempotency_key: IdempotencyKeyHeader = None,
) -> MedicineResponse:
    medicine = await service.create_medicine(
        session, user_id=user_id, medicine_input=body, idempotency_key=idempotency_key, now=now
    )
    return await queries.get_medicine(session, user_id=user_id, medicine_id=medicine.id, now=now)


@router.put("/medicines/{medicine_id}")
async def update_medicine(
    medicine_id: UUID, body: MedicineUpdate, session: SessionDep, user_id: UserIdDep, now: NowDep
) -> MedicineResponse:
    medicine = await service.lock_medicine(session, user_id=user_id, medicine_id=medicine_id)
    await service.save_medicine(session, medicine=medicine, update=body, now=now)
    return await queries.get_medicine(session, user_id=user_id, medicine_id=medicine_id, now=now)


@router.post("/medicines/{medicine_id}/pause")
async def pause_medicine(medicine_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> MedicineResponse:
    medicine = await service.lock_medicine(session, user_id=user_id, medicine_id=medicine_id)
    await revisions.pause_medicine(session, medicine=medicine, now=now)
    return await queries.get_medicine(session, user_id=user_id, medicine_id=medicine_id, now=now)


@router.post("/medicines/{medicine_id}/resume")
async def resume_medicine(medicine_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> MedicineResponse:
    medicine = await service.lock_medicine(session, user_id=user_id, medicine_id=medicine_id)
    await revisions.resume_medicine(session, medicine=medicine, now=now)
    return await queries.get_medicine(session, user_id=user_id, medicine_id=medicine_id, now=now)


@router.delete("/medicines/{medicine_id}", status_code=204)
async def delete_medicine(medicine_id: UUID, session: SessionDep, user_id: UserIdDep) -> None:
    medicine = await service.lock_medicine(session, user_id=user_id, medicine_id=medicine_id)
    await service.delete_medicine(session, medicine=medicine)


@router.put("/dose-logs")
async def log_dose(body: DoseLogInput, session: SessionDep, user_id: UserIdDep, now: NowDep) -> MedicineResponse:
    """Record an action on a dose, and return its medicine with the new stock and logs."""
    log = await dose_logs.log_dose(session, user_id=user_id, log_input=body, now=now)
    return await queries.get_medicine(session, user_id=user_id, medicine_id=log.medicine_id, now=now)


@router.put("/unscheduled-dose-logs")
async def log_unscheduled_dose(
    body: UnscheduledDoseLogInput, session: SessionDep, user_id: UserIdDep, now: NowDep
) -> MedicineResponse:
    """Record or undo a dose taken when needed, and return its medicine with the new stock and logs."""
    await dose_logs.log_unscheduled_dose(session, user_id=user_id, log_input=body, now=now)
    return await queries.get_medicine(session, user_id=user_id, medicine_id=body.medicine_id, now=now)


@router.get("/dose-logs")
async def list_dose_logs(
    session: SessionDep, member: QueriedMemberDep, now: NowDep, date: CalendarDate | None = None
) -> ItemList[DoseLogResponse]:
    logs = await queries.list_dose_logs(session, member_id=member.id, day=date or get_ist_date(now))
    return ItemList(items=[DoseLogResponse.model_validate(log) for log in logs])


@router.get("/adherence")
async def get_adherence(
    session: SessionDep, member: QueriedMemberDep, now: NowDep, days: Annotated[int, Query(ge=1, le=90)]
) -> AdherenceResponse:
    return await queries.get_adherence(session, member_id=member.id, day_count=days, now=now)
