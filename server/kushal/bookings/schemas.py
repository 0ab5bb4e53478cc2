from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from kushal.bookings.models import BookingState, CancelReason
from kushal.catalog.models import PackageCategory
from kushal.core.schemas import ApiModel, Instant, Name
from kushal.payments.models import RefundState
from kushal.payments.provider import PaymentState

MAX_ITEMS = 20


class SlotAvailability(StrEnum):
    AVAILABLE = "available"
    BELOW_MIN_LEAD_TIME = "below_min_lead_time"
    AT_CAPACITY = "at_capacity"


class SlotResponse(ApiModel):
    slot_start: datetime
    availability: SlotAvailability


class BookingScope(StrEnum):
    ALL = "all"
    UPCOMING = "upcoming"
    PAST = "past"
    REPORTS = "reports"


class BookingInput(ApiModel):
    member_id: UUID
    address_id: UUID
    slot_start: Instant
    package_ids: list[UUID] = Field(default=[], max_length=MAX_ITEMS)
    custom_tests: list[Name] = Field(default=[], max_length=MAX_ITEMS)
    prescription_file_id: UUID | None = None


class RescheduleInput(ApiModel):
    slot_start: Instant


class BookingItem(ApiModel):
    """One priced line. `package_id` is null for a line that staff quoted."""

    package_id: UUID | None
    name: str
    category: PackageCategory
    list_price_paise: int
    offer_price_paise: int


class RefundResponse(ApiModel):
    state: RefundState
    amount_paise: int
    initiated_at: datetime
    completed_at: datetime | None


class StoredBookingFields(ApiModel):
    id: UUID
    code: str
    state: BookingState
    member_id: UUID | None
    patient_name: str
    address_id: UUID | None
    address_label: str
    address_line: str
    pincode: str
    slot_start: datetime
    items: list[BookingItem]
    custom_tests: list[str]
    prescription_file_id: UUID | None
    amount_paise: int | None
    fasting_hours: int
    turnaround_hours: int
    payment_due_at: datetime | None
    collector_name: str | None
    collector_phone: str | None
    report_due_at: datetime | None
    report_file_id: UUID | None
    cancel_reason: CancelReason | None
    cancel_note: str | None
    created_at: datetime
    quoted_at: datetime | None
    confirmed_at: datetime | None
    collector_assigned_at: datetime | None
    sample_collected_at: datetime | None
    report_ready_at: datetime | None
    cancelled_at: datetime | None


class BookingResponse(StoredBookingFields):
    package_ids: list[UUID]
    payment_state: PaymentState | None = Field(description="State of the latest attempt to pay `amountPaise`")
    payment_ref: str | None
    refund: RefundResponse | None = Field(description="That of the latest payment that has one")
    is_delayed: bool
    can_cancel: bool
    can_reschedule: bool
    needs_new_slot: bool
    min_lead_hours: int = Field(description="How far ahead a new slot must be")


class BookingDefaultResponse(ApiModel):
    member_id: UUID
    address_id: UUID | None


class CheckoutResponse(ApiModel):
    checkout_url: str
    return_url: str
    amount_paise: int = Field(description="What the page charges. Open it only if the user was shown this amount")
