from datetime import date, datetime
from decimal import Decimal
from typing import Annotated, Literal
from uuid import UUID

from pydantic import (
    AfterValidator,
    Field,
    PlainSerializer,
    StringConstraints,
    ValidationInfo,
    WithJsonSchema,
    field_validator,
)

from kushal.core.schemas import ApiModel, CalendarDate, Instant, Name
from kushal.medicines.models import DoseStatus, DoseUnit, FoodTiming, MedicineForm

MAX_TIMES_PER_DAY = 12
MAX_DOSE = 5000
MAX_STOCK = 100_000

Quantity = Annotated[
    Decimal, PlainSerializer(float, return_type=float, when_used="json"), WithJsonSchema({"type": "number"})
]
# `decimal_places` ignores trailing zeros, of which PostgreSQL accepts only a limited number.
TwoDecimalPlaces = AfterValidator(lambda quantity: round(quantity, 2))
DoseQuantity = Annotated[Quantity, Field(gt=0, le=MAX_DOSE, decimal_places=2), TwoDecimalPlaces]
ClockTime = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]
IsoWeekday = Annotated[int, Field(ge=1, le=7)]
SortedUnique = AfterValidator(lambda values: sorted(set(values)))


class ScheduleInput(ApiModel):
    dose: DoseQuantity
    unit: DoseUnit
    times: Annotated[list[ClockTime], Field(min_length=1, max_length=MAX_TIMES_PER_DAY), SortedUnique]
    weekdays: Annotated[list[IsoWeekday], Field(min_length=1, max_length=7), SortedUnique]
    start_date: CalendarDate
    end_date: CalendarDate | None = None
    food_timing: FoodTiming = FoodTiming.ANY

    @field_validator("end_date")
    @classmethod
    def validate_date_order(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        if end_date is not None and end_date < info.data.get("start_date", end_date):
            raise ValueError("It can't be before the start date")
        return end_date


class MedicineUpdate(ApiModel):
    name: Name
    strength: Name | None = None
    form: MedicineForm
    unit: DoseUnit = Field(DoseUnit.DOSE, description="The unit of pillsLeft when there is no schedule.")
    pills_left: Annotated[Quantity, Field(ge=0, le=MAX_STOCK, decimal_places=2), TwoDecimalPlaces] | None = Field(
        None, description="An edit that omits it keeps the stock. Null stops counting."
    )
    pharmacy_id: UUID | None = None
    schedules: list[ScheduleInput] = Field([], max_length=MAX_TIMES_PER_DAY)

    @field_validator("schedules")
    @classmethod
    def validate_time_count(cls, schedules: list[ScheduleInput]) -> list[ScheduleInput]:
        if sum(len(schedule.times) for schedule in schedules) > MAX_TIMES_PER_DAY:
            raise ValueError(f"Use at most {MAX_TIMES_PER_DAY} times")
        return schedules


class MedicineInput(MedicineUpdate):
    member_id: UUID


class ScheduleResponse(ApiModel):
    id: UUID
    revision: int
    dose: Quantity
    unit: DoseUnit
    times: list[str]
    weekdays: list[int]
    start_date: date
    end_date: date | None
    food_timing: FoodTiming
    effective_from: datetime
    effective_until: datetime | None


class DoseAction(ApiModel):
    due_at: Instant
    at: Instant = Field(description="When the user acted. Of the actions on one dose, the latest wins.")


class DoseLogInput(DoseAction):
    schedule_id: UUID
    status: Literal["taken", "skipped", "undone"]


class UnscheduledDoseLogInput(DoseAction):
    """`dueAt` is the time at which the dose was taken, and identifies it for an undo."""

    medicine_id: UUID
    dose: DoseQuantity
    status: Literal["taken", "undone"]


class DoseLogResponse(ApiModel):
    medicine_id: UUID
    schedule_id: UUID | None = Field(description="Null for a dose taken when needed.")
    due_at: datetime
    dose: Quantity
    unit: DoseUnit
    food_timing: FoodTiming
    status: DoseStatus
    at: datetime | None
    subtracted_stock: Quantity = Field(description="What an undo returns to stock.")


class MedicineResponse(ApiModel):
    id: UUID
    member_id: UUID
    name: str
    strength: str | None
    form: MedicineForm
    unit: DoseUnit
    pills_left: Quantity | None
    pharmacy_id: UUID | None
    active: bool
    revision: int
    refill_threshold: Quantity | None = Field(description="A refill is prompted when pillsLeft is at or below this.")
    schedules: list[ScheduleResponse] = Field(description="The current revision, and those closed in the last 7 days.")
    recent_logs: list[DoseLogResponse] = Field(description="Logs that can still be corrected.")


class AdherenceResponse(ApiModel):
    taken_count: int
    skipped_count: int
    missed_count: int
