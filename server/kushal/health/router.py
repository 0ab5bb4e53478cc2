from typing import Annotated

from fastapi import APIRouter, Query

from kushal.auth.dependencies import UserIdDep
from kushal.core.dependencies import NowDep, SessionDep
from kushal.core.pagination import DEFAULT_PAGE_SIZE, CursorQuery, LimitQuery, Page
from kushal.core.schemas import CalendarDate
from kushal.health import deletion, summaries, timeline, uploads
from kushal.health.models import HealthMetric, HealthSource
from kushal.health.schemas import (
    HealthBatchInput,
    HealthBatchResponse,
    HealthReadingResponse,
    HealthSummaryResponse,
    SampleId,
)
from kushal.members.dependencies import QueriedMemberDep

router = APIRouter(tags=["health"])


# Several times a full batch, so that an oversized one is refused with its limit and not with a bare 413.
MAX_BATCH_BODY_BYTES = 2 * 1024 * 1024


@router.post("/health-samples", max_body_size=MAX_BATCH_BODY_BYTES)
async def store_health_samples(
    body: HealthBatchInput, session: SessionDep, user_id: UserIdDep, now: NowDep
) -> HealthBatchResponse:
    return await uploads.store_samples(session, user_id=user_id, batch=body, now=now)


@router.get("/health-samples")
async def list_health_readings(
    session: SessionDep,
    member: QueriedMemberDep,
    metric: HealthMetric | None = None,
    source: HealthSource | None = None,
    day: CalendarDate | None = None,
    limit: LimitQuery = DEFAULT_PAGE_SIZE,
    cursor: CursorQuery = None,
) -> Page[HealthReadingResponse]:
    return await timeline.list_readings(
        session, member_id=member.id, metric=metric, source=source, day=day, limit=limit, cursor=cursor
    )


@router.delete("/health-samples/{sample_id}", status_code=204)
async def delete_health_reading(sample_id: SampleId, session: SessionDep, user_id: UserIdDep, now: NowDep) -> None:
    await deletion.delete_reading(session, user_id=user_id, sample_id=sample_id, now=now)


@router.get("/health-summary")
async def get_health_summary(
    session: SessionDep,
    member: QueriedMemberDep,
    now: NowDep,
    day_count: Annotated[int, Query(alias="days", ge=1, le=90)] = 7,
    metric: HealthMetric | None = None,
) -> HealthSummaryResponse:
    metrics = list(HealthMetric) if metric is None else [metric]
    return await summaries.summarize_period(session, member_id=member.id, metrics=metrics, day_count=day_count, now=now)
