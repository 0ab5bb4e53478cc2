"""Fictional neighbors in every sample city, and the points of the test logins."""

from datetime import datetime, timedelta
from itertools import count
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.cities import CITIES
from dev.sample_data.family import SampleFamily
from dev.sample_data.near_active_tier import seed_near_active_tier_login
from dev.sample_data.points import insert_points
from kushal.auth.models import User
from kushal.community.challenge_admin import create_challenge, create_weekly_challenge
from kushal.community.challenges import join_challenge, list_challenges
from kushal.community.cheers import send_cheer
from kushal.community.models import ChallengeMetric, FeedEntry, FeedEntryKind, PointsReason
from kushal.community.profiles import build_profile, join_community
from kushal.community.schemas import ChallengeInput
from kushal.community.tiers import Tier, get_tier
from kushal.core.clock import get_ist_date

DISPLAY_NAMES = [
    *("Vikram S.", "Farah K.", "Joseph D.", "Gurpreet B.", "Lakshmi N.", "Tenzin W.", "Ananya R.", "Imran Q."),
    *("Meenal P.", "Debashish G.", "Ruksana A.", "Karthik V.", "Shirin M.", "Naveen T.", "Pooja J.", "Arjun L."),
]
NEIGHBORHOOD_SIZE = 5
USERS_PER_OTHER_CITY = 3


async def _seed_neighbor(session: AsyncSession, *, user: User, display_name: str, now: datetime) -> None:
    random = Random(user.phone)
    history_days = random.choice([14, 30, 45, 90])
    activity_rate = random.uniform(0.4, 0.95)
    ages_by_reason = {
        PointsReason.STEP_GOAL: [age for age in range(history_days) if random.random() < activity_rate],
        PointsReason.DOSE_PLAN: [age for age in range(history_days) if random.random() < activity_rate],
        PointsReason.CHALLENGE: list(range(random.randint(1, 12), history_days, 14)),
    }
    await insert_points(session, user=user, ages_by_reason=ages_by_reason, now=now)
    profile = await build_profile(session, user_id=user.id, display_name=display_name, now=now)
    session.add(profile)
    await session.flush()

    def add_feed_entry(kind: FeedEntryKind, *, age: int, tier: Tier | None = None) -> None:
        at = now - timedelta(days=age, minutes=random.randint(5, 360))
        session.add(FeedEntry(user_id=user.id, city_key=profile.city_key, kind=kind, tier=tier, at=at))

    for age in ages_by_reason[PointsReason.STEP_GOAL][:2]:
        add_feed_entry(FeedEntryKind.STEP_GOAL, age=age)
    tier = get_tier(profile.total_points)
    if tier is not Tier.STARTER:
        add_feed_entry(FeedEntryKind.TIER, age=random.randint(0, 2), tier=tier)


async def _seed_neighbors(session: AsyncSession, *, family: SampleFamily, now: datetime) -> list[User]:
    """Return the new users, of whom the first NEIGHBORHOOD_SIZE share the family's pincode."""
    phone_suffixes = count()
    users = []
    for city in CITIES:
        is_home_city = city.name == family.user.city
        for index in range(len(DISPLAY_NAMES) if is_home_city else USERS_PER_OTHER_CITY):
            is_home_pincode = is_home_city and index < NEIGHBORHOOD_SIZE
            pincode = family.user.pincode if is_home_pincode else str(city.first_pincode + index)
            # No mobile number starts with 0, so nobody can sign in as a neighbor.
            phone = f"+91{next(phone_suffixes):010d}"
            users.append(User(phone=phone, city=city.name, pincode=pincode, created_at=family.user.created_at))
    session.add_all(users)
    await session.flush()

    for index, user in enumerate(users):
        await _seed_neighbor(session, user=user, display_name=DISPLAY_NAMES[index % len(DISPLAY_NAMES)], now=now)
    return users


async def _seed_challenges(session: AsyncSession, *, family: SampleFamily, now: datetime) -> None:
    await create_weekly_challenge(session, now=now)
    [weekly_challenge] = await list_challenges(session, user_id=family.user.id, now=now)
    await join_challenge(session, user_id=family.user.id, challenge_id=weekly_challenge.id, now=now)

    today = get_ist_date(now)
    challenge_input = ChallengeInput(
        title="Morning walkers' month",
        metric=ChallengeMetric.STEP_GOAL_DAYS,
        start_date=today - timedelta(days=9),
        end_date=today + timedelta(days=20),
        target=20,
    )
    await create_challenge(session, challenge_input=challenge_input, now=now)


async def seed_community(session: AsyncSession, *, family: SampleFamily, now: datetime) -> None:
    neighbors = await _seed_neighbors(session, family=family, now=now)
    await seed_near_active_tier_login(session, now=now)
    await _seed_challenges(session, family=family, now=now)

    # The family's sample steps earn the step awards of the last 7 days.
    ages_by_reason = {
        PointsReason.STEP_GOAL: list(range(8, 64, 2)),
        PointsReason.DOSE_PLAN: list(range(1, 41)),
        PointsReason.CHALLENGE: [13, 27, 41],
    }
    await insert_points(session, user=family.user, ages_by_reason=ages_by_reason, now=now)
    await join_community(session, user_id=family.user.id, display_name="Asha K.", now=now)
    for index, neighbor in enumerate(neighbors[:3]):
        sent_at = now - timedelta(hours=1 + 11 * index)
        await send_cheer(session, from_user_id=neighbor.id, to_user_id=family.user.id, now=sent_at)
