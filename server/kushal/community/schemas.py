from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints, ValidationInfo, field_validator

from kushal.community.models import ChallengeMetric, FeedEntryKind, PointsReason
from kushal.community.tiers import Tier
from kushal.core.schemas import ApiModel, CalendarDate, Name, NormalizedText

MAX_CHALLENGE_DAYS = 92


def _require_letter(display_name: str) -> str:
    if not any(character.isalpha() for character in display_name):
        raise ValueError("Include at least one letter")
    return display_name


DisplayName = Annotated[str, StringConstraints(max_length=30), NormalizedText, AfterValidator(_require_letter)]


class LeaderboardScope(StrEnum):
    NEIGHBORHOOD = "neighborhood"
    CITY = "city"


class CommunityProfileInput(ApiModel):
    display_name: DisplayName


class TierResponse(ApiModel):
    tier: Tier
    min_points: int


class AwardRuleResponse(ApiModel):
    reason: PointsReason
    points: int


class CommunityProfileResponse(ApiModel):
    display_name: str | None = Field(description="Null until the user joins")
    total_points: int
    week_points: int
    tier: Tier
    week_cheer_count: int
    tiers: list[TierResponse]
    award_rules: list[AwardRuleResponse]
    step_goal: int


class PointsEventResponse(ApiModel):
    id: UUID
    reason: PointsReason
    points: int
    day: date
    at: datetime


class NeighborResponse(ApiModel):
    """Everything that identifies one user to another."""

    user_id: UUID
    display_name: str
    tier: Tier
    is_cheered_today: bool


class LeaderboardRowResponse(NeighborResponse):
    rank: int
    week_points: int
    is_self: bool


class ChallengeSummary(ApiModel):
    title: str
    target: int
    is_weekly: bool


class FeedEntryResponse(ApiModel):
    id: UUID
    author: NeighborResponse
    is_self: bool
    kind: FeedEntryKind
    tier: Tier | None
    challenge: ChallengeSummary | None
    at: datetime


class CheerInput(ApiModel):
    to_user_id: UUID


class ReceivedCheerResponse(ApiModel):
    id: UUID
    sender: NeighborResponse
    at: datetime


class ChallengeInput(ApiModel):
    title: Name
    metric: ChallengeMetric
    start_date: CalendarDate
    end_date: CalendarDate
    target: int = Field(gt=0, le=5_000_000)

    @field_validator("end_date")
    @classmethod
    def check_duration(cls, end_date: date, info: ValidationInfo) -> date:
        if "start_date" in info.data and not 0 <= (end_date - info.data["start_date"]).days < MAX_CHALLENGE_DAYS:
            raise ValueError(f"A challenge runs for 1 to {MAX_CHALLENGE_DAYS} days from its start date")
        return end_date

    @field_validator("target")
    @classmethod
    def check_target_is_reachable(cls, target: int, info: ValidationInfo) -> int:
        if info.data.get("metric") is ChallengeMetric.STEP_GOAL_DAYS and {"start_date", "end_date"} <= info.data.keys():
            day_count = (info.data["end_date"] - info.data["start_date"]).days + 1
            if target > day_count:
                raise ValueError(f"The challenge has only {day_count} days")
        return target


class ChallengeResponse(ChallengeSummary):
    id: UUID
    metric: ChallengeMetric
    starts_at: datetime
    ends_at: datetime
    days_left: int = Field(description="Includes today; 0 once the challenge has ended")
    points: int
    is_joined: bool
    progress: int
    completed: bool
