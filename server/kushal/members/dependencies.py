from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query

from kushal.auth.dependencies import UserIdDep
from kushal.core.dependencies import SessionDep
from kushal.members.models import Member
from kushal.members.service import get_member


async def get_optional_member_id(
    session: SessionDep, user_id: UserIdDep, member_id: Annotated[UUID | None, Query(alias="memberId")] = None
) -> UUID | None:
    """Return the `memberId` query parameter, after checking that the member belongs to the signed-in account."""
    if member_id is not None:
        await get_member(session, user_id=user_id, member_id=member_id)
    return member_id


async def get_queried_member(
    session: SessionDep, user_id: UserIdDep, member_id: Annotated[UUID, Query(alias="memberId")]
) -> Member:
    return await get_member(session, user_id=user_id, member_id=member_id)


QueriedMemberDep = Annotated[Member, Depends(get_queried_member)]
OptionalMemberIdDep = Annotated[UUID | None, Depends(get_optional_member_id)]
