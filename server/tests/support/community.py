from datetime import date
from uuid import UUID

from kushal.community.models import Challenge, PointsEvent, PointsReason
from tests.support.responses import list_items
from tests.support.time import DEFAULT_NOW


async def join_community(account, display_name="Asha K."):
    response = await account.client.put("/community/profile", json={"displayName": display_name})
    return response.raise_for_status().json()


async def get_community_profile(account):
    response = await account.client.get("/community/profile")
    return response.raise_for_status().json()


async def get_total_points(account):
    return (await get_community_profile(account))["totalPoints"]


async def insert_points(session, account, points, day="2026-12-01"):
    """Give `account` any number of points. Call it before joining, since it does not update the profile."""
    session.add(
        PointsEvent(
            user_id=UUID(account.user_id),
            reason=PointsReason.CHALLENGE,
            points=points,
            day=date.fromisoformat(day),
            at=DEFAULT_NOW,
        )
    )
    await session.flush()


async def insert_challenge(session, **overrides):
    defaults = {
        "title": "Sankranti walk",
        "metric": "steps",
        "target": 10_000,
        "start_date": date(2027, 1, 9),
        "end_date": date(2027, 1, 13),
        "is_weekly": False,
    }
    challenge = Challenge(**defaults | overrides)
    session.add(challenge)
    await session.flush()
    return challenge


async def post_cheer(sender, recipient):
    return await sender.client.post("/cheers", json={"toUserId": recipient.user_id})


async def list_standings(account, scope="neighborhood"):
    rows = await list_items(account.client, "/leaderboards", scope=scope)
    return [(row["rank"], row["displayName"], row["weekPoints"]) for row in rows]
