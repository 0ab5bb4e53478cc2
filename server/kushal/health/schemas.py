from dataclasses import dataclass
from datetime import date, datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, ValidationError, ValidatorFunctionWrapHandler, WrapValidator

from kushal.core.schemas import ApiModel, Instant
from kushal.health.models import HealthMetric, HealthSource
from kushal.health.units import HealthUnit

MAX_BATCH_SIZE = 2_000

SampleId = Annotated[int, Field(ge=1, lt=2**53)]


class SampleMetric(StrEnum):
    """The metrics of an upload, in which a blood pressure is two samples with the same `at`."""

    STEPS = "steps"
    HEART_RATE = "heartRate"
    SPO2 = "spo2"
    BP_SYS = "bpSys"
    BP_DIA = "bpDia"
    GLUCOSE = "glucose"
    WEIGHT = "weight"


# Not an ApiModel, whose instances are three objects each: a batch of those keeps the garbage collector busy.
@dataclass(slots=True)
class HealthSampleInput:
    metric: SampleMetric
    value: float
    unit: HealthUnit
    at: Instant
    source: HealthSource


def _replace_malformed_store_sample(sample: object, validate: ValidatorFunctionWrapHandler) -> object:
    """Return None for a malformed health-store `sample`, so that it does not fail its batch."""
    try:
        return validate(sample)
    except ValidationError:
        if isinstance(sample, dict) and sample.get("source") == HealthSource.HEALTH_STORE:
            return None
        raise


class HealthBatchInput(ApiModel):
    member_id: UUID
    samples: list[Annotated[HealthSampleInput | None, WrapValidator(_replace_malformed_store_sample)]] = Field(
        json_schema_extra={"maxItems": MAX_BATCH_SIZE}
    )


class HealthBatchResponse(ApiModel):
    stored_count: int = Field(description="Readings added or raised; duplicates are not counted")
    rejected_count: int = Field(description="Health-store readings skipped as invalid")


class HealthReadingResponse(ApiModel):
    id: int
    metric: HealthMetric
    value: float
    diastolic: float | None
    unit: HealthUnit
    at: datetime
    source: HealthSource
    is_daily_total: bool


class HealthDayResponse(ApiModel):
    day: date
    value: float = Field(description="The day's steps, or the mean of its readings")
    diastolic: float | None
    reading_count: int


class HealthStatistics(ApiModel):
    latest: float
    mean: float
    min: float
    max: float


class MetricSummaryResponse(ApiModel):
    metric: HealthMetric
    unit: HealthUnit
    days: list[HealthDayResponse] = Field(description="Only the days that have a reading, oldest first")
    statistics: HealthStatistics
    diastolic_statistics: HealthStatistics | None


class HealthSummaryResponse(ApiModel):
    start_date: date
    end_date: date
    step_goal: int
    metrics: list[MetricSummaryResponse] = Field(description="Only the metrics that have a reading in the period")
