from uuid import UUID

from fastapi import APIRouter

from kushal.accounts import deletion, service
from kushal.accounts.schemas import AccountResponse, ProfileInput
from kushal.auth.dependencies import UserIdDep
from kushal.core.dependencies import NowDep, SessionDep

router = APIRouter(tags=["accounts"])


@router.get("/me")
async def get_account(session: SessionDep, user_id: UserIdDep) -> AccountResponse:
    return await service.get_account(session, user_id=user_id)


@router.put("/me/profile")
async def save_profile(body: ProfileInput, session: SessionDep, user_id: UserIdDep, now: NowDep) -> AccountResponse:
    await service.save_profile(session, user_id=user_id, profile=body, now=now)
    return await service.get_account(session, user_id=user_id)


@router.delete("/me", status_code=204)
async def delete_account(session: SessionDep, user_id: UserIdDep, now: NowDep) -> None:
    await deletion.delete_account(session, user_id=user_id, now=now)


@router.delete("/members/{member_id}", status_code=204)
async def delete_member(member_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> None:
    await deletion.delete_member(session, user_id=user_id, member_id=member_id, now=now)
