from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.community.models import Challenge, CommunityProfile, FeedEntry, FeedEntryKind
from kushal.community.neighbors import build_neighbor, get_cheered_user_ids, get_location
from kushal.community.schemas import FeedEntryResponse
from kushal.community.tiers import Tier
from kushal.core.pagination import Page, paginate_by_time, split_page


async def post_feed_entry(
    session: AsyncSession,
    *,
    user_id: UUID,
    kind: FeedEntryKind,
    now: datetime,
    tier: Tier | None = None,
    challenge_id: UUID | None = None,
) -> None:
    """Add an entry to the feed of the user's city, unless the user has not joined the community."""
    profile = await session.get(CommunityProfile, user_id)
    if profile is not None:
        session.add(
            FeedEntry(
                user_id=user_id, city_key=profile.city_key, kind=kind, tier=tier, challenge_id=challenge_id, at=now
            )
        )


async def list_feed_entries(
    session: AsyncSession, *, user_id: UUID, limit: int, cursor: str | None, now: datetime
) -> Page[FeedEntryResponse]:
    location = await get_location(session, user_id=user_id)
    statement = (
        select(FeedEntry, CommunityProfile, Challenge)
        .join(CommunityProfile, CommunityProfile.user_id == FeedEntry.user_id)
        .outerjoin(Challenge, Challenge.id == FeedEntry.challenge_id)
        .where(FeedEntry.city_key == location.city_key)
    )
    result = await session.execute(
        paginate_by_time(statement, sort_columns=(FeedEntry.at, FeedEntry.id), limit=limit, cursor=cursor)
    )
    rows, next_cursor = split_page(
        result.all(), limit=limit, get_sort_key=lambda row: (row.FeedEntry.at, row.FeedEntry.id)
    )

    cheered_user_ids = await get_cheered_user_ids(session, user_id=user_id, now=now)
    items = [
        FeedEntryResponse(
            id=entry.id,
            author=build_neighbor(profile, cheered_user_ids=cheered_user_ids),
            is_self=entry.user_id == user_id,
            kind=entry.kind,
            tier=entry.tier,
            challenge=challenge,
            at=entry.at,
        )
        for entry, profile, challenge in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
