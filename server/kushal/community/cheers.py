from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.errors import CommunityNotJoinedError, DuplicateCheerError, SelfCheerError
from kushal.community.models import Cheer, CommunityProfile
from kushal.community.neighbors import build_neighbor, get_cheered_user_ids
from kushal.community.points import get_week_start
from kushal.community.schemas import ReceivedCheerResponse
from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.errors import NotFoundError
from kushal.core.events import PushTopic, publish_event
from kushal.core.pagination import Page, paginate_by_time, split_page
from kushal.core.rate_limits import enforce_account_rate_limit

MAX_CHEERS_PER_HOUR = 100

# The inner join hides the cheers of senders who have left the community.
SELECT_CHEERS = select(Cheer, CommunityProfile).join(CommunityProfile, CommunityProfile.user_id == Cheer.from_user_id)


async def send_cheer(session: AsyncSession, *, from_user_id: UUID, to_user_id: UUID, now: datetime) -> None:
    if from_user_id == to_user_id:
        raise SelfCheerError
    sender = await session.get(CommunityProfile, from_user_id)
    if sender is None:
        raise CommunityNotJoinedError
    recipient = await session.get(CommunityProfile, to_user_id)
    if recipient is None or (recipient.city_key != sender.city_key and recipient.pincode != sender.pincode):
        raise NotFoundError

    await enforce_account_rate_limit(
        session, user_id=from_user_id, action="cheer", max_requests=MAX_CHEERS_PER_HOUR, now=now
    )
    cheer_id = await session.scalar(
        insert(Cheer)
        .values(from_user_id=from_user_id, to_user_id=to_user_id, day=get_ist_date(now), at=now)
        .on_conflict_do_nothing()
        .returning(Cheer.id)
    )
    if cheer_id is None:
        raise DuplicateCheerError
    await publish_event(session, user_id=to_user_id, topic=PushTopic.COMMUNITY, record_id=cheer_id)


async def count_week_cheers(session: AsyncSession, *, user_id: UUID, now: datetime) -> int:
    cheers = SELECT_CHEERS.where(Cheer.to_user_id == user_id, Cheer.at >= combine_ist(get_week_start(now)))
    result = await session.execute(select(func.count()).select_from(cheers.subquery()))
    return result.scalar_one()


async def list_received_cheers(
    session: AsyncSession, *, user_id: UUID, limit: int, cursor: str | None, now: datetime
) -> Page[ReceivedCheerResponse]:
    statement = SELECT_CHEERS.where(Cheer.to_user_id == user_id)
    result = await session.execute(
        paginate_by_time(statement, sort_columns=(Cheer.at, Cheer.id), limit=limit, cursor=cursor)
    )
    rows, next_cursor = split_page(result.all(), limit=limit, get_sort_key=lambda row: (row.Cheer.at, row.Cheer.id))

    cheered_user_ids = await get_cheered_user_ids(session, user_id=user_id, now=now)
    items = [
        ReceivedCheerResponse(
            id=cheer.id, sender=build_neighbor(profile, cheered_user_ids=cheered_user_ids), at=cheer.at
        )
        for cheer, profile in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
