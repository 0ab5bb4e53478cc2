from uuid import UUID

from fastapi import APIRouter

from kushal.auth.dependencies import UserIdDep
from kushal.community import challenges, cheers, feed, leaderboards, points, profiles
from kushal.community.schemas import (
    ChallengeResponse,
    CheerInput,
    CommunityProfileInput,
    CommunityProfileResponse,
    FeedEntryResponse,
    LeaderboardRowResponse,
    LeaderboardScope,
    PointsEventResponse,
    ReceivedCheerResponse,
)
from kushal.core.dependencies import NowDep, SessionDep
from kushal.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from kushal.core.schemas import ItemList

router = APIRouter(tags=["community"])


@router.get("/community/profile")
async def get_community_profile(session: SessionDep, user_id: UserIdDep, now: NowDep) -> CommunityProfileResponse:
    return await profiles.get_profile(session, user_id=user_id, now=now)


@router.put("/community/profile")
async def join_community(
    body: CommunityProfileInput, session: SessionDep, user_id: UserIdDep, now: NowDep
) -> CommunityProfileResponse:
    await profiles.join_community(session, user_id=user_id, display_name=body.display_name, now=now)
    return await profiles.get_profile(session, user_id=user_id, now=now)


@router.delete("/community/profile", status_code=204)
async def leave_community(session: SessionDep, user_id: UserIdDep) -> None:
    await profiles.leave_community(session, user_id=user_id)


@router.get("/community/points")
async def list_points_events(
    session: SessionDep, user_id: UserIdDep, limit: LimitQuery = DEFAULT_PAGE_SIZE, cursor: CursorQuery = None
) -> Page[PointsEventResponse]:
    return await points.list_points_events(session, user_id=user_id, limit=limit, cursor=cursor)


@router.get("/community/feed")
async def list_feed_entries(
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[FeedEntryResponse]:
    return await feed.list_feed_entries(session, user_id=user_id, limit=limit, cursor=cursor, now=now)


@router.get("/leaderboards")
async def list_leaderboard_rows(
    session: SessionDep, user_id: UserIdDep, now: NowDep, scope: LeaderboardScope = LeaderboardScope.NEIGHBORHOOD
) -> ItemList[LeaderboardRowResponse]:
    return ItemList(items=await leaderboards.list_leaderboard_rows(session, user_id=user_id, scope=scope, now=now))


@router.get("/challenges")
async def list_challenges(session: SessionDep, user_id: UserIdDep, now: NowDep) -> ItemList[ChallengeResponse]:
    return ItemList(items=await challenges.list_challenges(session, user_id=user_id, now=now))


@router.post("/challenges/{challenge_id}/join", status_code=204)
async def join_challenge(challenge_id: UUID, session: SessionDep, user_id: UserIdDep, now: NowDep) -> None:
    await challenges.join_challenge(session, user_id=user_id, challenge_id=challenge_id, now=now)


@router.post("/cheers", status_code=204)
async def send_cheer(body: CheerInput, session: SessionDep, user_id: UserIdDep, now: NowDep) -> None:
    await cheers.send_cheer(session, from_user_id=user_id, to_user_id=body.to_user_id, now=now)


@router.get("/cheers")
async def list_received_cheers(
    session: SessionDep,
    user_id: UserIdDep,
    now: NowDep,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[ReceivedCheerResponse]:
    return await cheers.list_received_cheers(session, user_id=user_id, limit=limit, cursor=cursor, now=now)
