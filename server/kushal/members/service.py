from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.auth.users import lock_user
from kushal.core.clock import get_ist_date
from kushal.core.errors import NotFoundError
from kushal.core.events import PushTopic, publish_event
from kushal.members.errors import FutureBirthDateError, MemberLimitError, SelfMemberRequiredError
from kushal.members.models import Member, Relation
from kushal.members.schemas import MemberInput, PersonInput

MAX_MEMBERS = 8


async def list_members(session: AsyncSession, *, user_id: UUID) -> Sequence[Member]:
    """Return the account's members, Self first and the others in creation order."""
    members = await session.scalars(
        select(Member)
        .where(Member.user_id == user_id)
        .order_by(Member.relation != Relation.SELF, Member.created_at, Member.id)
    )
    return members.all()


async def get_member(session: AsyncSession, *, user_id: UUID, member_id: UUID) -> Member:
    member = await session.scalar(select(Member).where(Member.id == member_id, Member.user_id == user_id))
    if member is None:
        raise NotFoundError
    return member


async def find_self_member(session: AsyncSession, *, user_id: UUID) -> Member | None:
    members = await session.scalars(select(Member).where(Member.user_id == user_id, Member.relation == Relation.SELF))
    return members.one_or_none()


async def publish_member_change(session: AsyncSession, *, member: Member) -> None:
    await publish_event(session, user_id=member.user_id, topic=PushTopic.MEMBERS, record_id=member.id)


async def _save_member(session: AsyncSession, *, member: Member, person: PersonInput, now: datetime) -> None:
    if person.dob > get_ist_date(now):
        raise FutureBirthDateError
    member.name = person.name
    member.dob = person.dob
    member.sex = person.sex
    session.add(member)
    await session.flush()
    await publish_member_change(session, member=member)


async def save_self_member(session: AsyncSession, *, user_id: UUID, person: PersonInput, now: datetime) -> Member:
    member = await find_self_member(session, user_id=user_id)
    if member is None:
        member = Member(user_id=user_id, relation=Relation.SELF, created_at=now)
    await _save_member(session, member=member, person=person, now=now)
    return member


async def create_member(
    session: AsyncSession, *, user_id: UUID, member_input: MemberInput, idempotency_key: str | None, now: datetime
) -> Member:
    """Create a member. A retry with the same `idempotency_key` updates the member that the first request created."""
    await lock_user(session, user_id=user_id)
    members = await list_members(session, user_id=user_id)
    if not members or member_input.relation is Relation.SELF:
        raise SelfMemberRequiredError

    member = next((saved for saved in members if idempotency_key and saved.idempotency_key == idempotency_key), None)
    if member is None:
        if len(members) >= MAX_MEMBERS:
            raise MemberLimitError(limit=MAX_MEMBERS)
        member = Member(user_id=user_id, idempotency_key=idempotency_key, created_at=now)
    member.relation = member_input.relation
    await _save_member(session, member=member, person=member_input, now=now)
    return member


async def update_member(session: AsyncSession, *, member: Member, member_input: MemberInput, now: datetime) -> None:
    if member.is_self != (member_input.relation is Relation.SELF):
        raise SelfMemberRequiredError
    member.relation = member_input.relation
    await _save_member(session, member=member, person=member_input, now=now)
