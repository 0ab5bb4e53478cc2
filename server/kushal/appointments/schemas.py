from datetime import datetime
from enum import StrEnum
from uuid import UUID

from kushal.appointments.models import AppointmentState
from kushal.core.schemas import ApiModel, Instant
from kushal.providers.schemas import ProviderResponse


class AppointmentScope(StrEnum):
    ALL = "all"
    UPCOMING = "upcoming"
    PAST = "past"


class AppointmentSlotResponse(ApiModel):
    slot_start: datetime
    is_available: bool


class AppointmentInput(ApiModel):
    member_id: UUID
    provider_id: UUID
    slot_start: Instant


class AppointmentResponse(ApiModel):
    id: UUID
    member_id: UUID | None
    patient_name: str
    provider_id: UUID
    provider: ProviderResponse
    slot_start: datetime
    state: AppointmentState
