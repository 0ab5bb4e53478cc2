from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kushal.core.schemas import ApiModel
from kushal.medicines.models import DoseUnit
from kushal.medicines.schemas import MAX_STOCK
from kushal.refills.models import RefillState


class RefillInput(ApiModel):
    medicine_id: UUID
    pharmacy_id: UUID | None = Field(None, description="Also becomes the medicine's pharmacy.")
    qty: Annotated[int, Field(gt=0, le=MAX_STOCK)] | None = None


class PharmacyResponse(ApiModel):
    id: UUID
    name: str
    address: str
    phone: str


class RefillDefaultResponse(ApiModel):
    """What an order without `pharmacyId` and `qty` would hold."""

    medicine_id: UUID
    qty: int
    pharmacy: PharmacyResponse | None


class RefillResponse(ApiModel):
    id: UUID
    code: str
    medicine_id: UUID
    pharmacy_id: UUID
    pharmacy: PharmacyResponse
    qty: int
    unit: DoseUnit
    state: RefillState
    is_declined: bool = Field(description="Cancelled by staff on the pharmacy's behalf.")
    created_at: datetime
    accepted_at: datetime | None
    ready_at: datetime | None
    closed_at: datetime | None
