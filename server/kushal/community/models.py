from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kushal.community.tiers import Tier
from kushal.core.database import Base, Record


class PointsReason(StrEnum):
    DOSE_PLAN = "dose_plan"
    STEP_GOAL = "step_goal"
    CHALLENGE = "challenge"


class ChallengeMetric(StrEnum):
    """No metric counts doses, because the feed names each completed challenge."""

    STEPS = "steps"
    STEP_GOAL_DAYS = "step_goal_days"


class FeedEntryKind(StrEnum):
    STEP_GOAL = "step_goal"
    CHALLENGE = "challenge"
    TIER = "tier"


class PointsEvent(Record):
    __tablename__ = "points_events"
    __table_args__ = (UniqueConstraint("user_id", "day", "reason"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    reason: Mapped[PointsReason]
    points: Mapped[int]
    # The IST day that the points were earned for. It precedes `at` after a late sync.
    day: Mapped[date]
    at: Mapped[datetime]


class CommunityProfile(Base):
    """Exists only while the user has joined. Every query about other users reads it, so nobody else can be shown."""

    __tablename__ = "community_profiles"
    __table_args__ = (
        Index(None, "city_key", "week_start", "week_points", "user_id"),
        Index(None, "pincode", "week_start", "week_points", "user_id"),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    display_name: Mapped[str]
    # The remaining columns are derived from users and points_events, so that a leaderboard is one index scan.
    city_key: Mapped[str]
    pincode: Mapped[str]
    total_points: Mapped[int]
    # `week_points` counts only while `week_start` is the current week's, so the weekly reset needs no job.
    week_start: Mapped[date]
    week_points: Mapped[int]


class StepTotal(Base):
    """The account holder's steps on one IST day, as reported by the health package."""

    __tablename__ = "step_totals"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    steps: Mapped[int]


class Challenge(Record):
    __tablename__ = "challenges"
    __table_args__ = (
        CheckConstraint("start_date <= end_date", name="date_order"),
        CheckConstraint("target > 0", name="positive_target"),
        Index("uq_challenges_weekly", "start_date", unique=True, postgresql_where=text("is_weekly")),
    )

    title: Mapped[str]
    metric: Mapped[ChallengeMetric]
    target: Mapped[int]
    # Both dates are inclusive.
    start_date: Mapped[date]
    end_date: Mapped[date] = mapped_column(index=True)
    is_weekly: Mapped[bool]


class ChallengeEntry(Base):
    __tablename__ = "challenge_entries"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), primary_key=True)
    challenge_id: Mapped[UUID] = mapped_column(
        ForeignKey("challenges.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    progress: Mapped[int]
    is_completed: Mapped[bool]


class FeedEntry(Record):
    __tablename__ = "feed_entries"
    __table_args__ = (Index(None, "city_key", "at", "id"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("community_profiles.user_id", ondelete="CASCADE"), index=True)
    city_key: Mapped[str]
    kind: Mapped[FeedEntryKind]
    tier: Mapped[Tier | None]
    challenge_id: Mapped[UUID | None] = mapped_column(ForeignKey("challenges.id", ondelete="CASCADE"), index=True)
    at: Mapped[datetime]


class Cheer(Record):
    __tablename__ = "cheers"
    __table_args__ = (
        UniqueConstraint("from_user_id", "day", "to_user_id"),
        CheckConstraint("from_user_id <> to_user_id", name="distinct_users"),
        Index(None, "to_user_id", "at", "id"),
    )

    from_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    to_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    day: Mapped[date]
    at: Mapped[datetime]
