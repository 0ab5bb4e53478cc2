from datetime import datetime, timedelta
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import func, select, tuple_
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
from kushal.core.pagination import Page, decode_cursor, split_page
from kushal.core.rate_limits import enforce_rate_limit
from kushal.core.schemas import Instant

MAX_CHEERS_PER_HOUR = 100

SORT_KEY_ADAPTER = TypeAdapter(tuple[Instant, UUID])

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

    await enforce_rate_limit(
        session, key=f"cheers:{from_user_id}", max_requests=MAX_CHEERS_PER_HOUR, window=timedelta(hours=1), now=now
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
    if cursor is not None:
        statement = statement.where(tuple_(Cheer.at, Cheer.id) < decode_cursor(cursor, SORT_KEY_ADAPTER))
    result = await session.execute(statement.order_by(Cheer.at.desc(), Cheer.id.desc()).limit(limit + 1))
    rows, next_cursor = split_page(result.all(), limit=limit, get_sort_key=lambda row: (row.Cheer.at, row.Cheer.id))

    cheered_user_ids = await get_cheered_user_ids(session, user_id=user_id, now=now)
    items = [
        ReceivedCheerResponse(
            id=cheer.id, sender=build_neighbor(profile, cheered_user_ids=cheered_user_ids), at=cheer.at
        )
        for cheer, profile in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
