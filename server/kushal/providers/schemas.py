from datetime import time
from typing import Annotated
from uuid import UUID

from pydantic import Field, PlainSerializer

from kushal.core.schemas import ApiModel
from kushal.providers.models import ProviderType

OpeningTime = Annotated[time, PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json")]


class ProviderResponse(ApiModel):
    id: UUID
    registration_number: str
    type: ProviderType
    name: str
    specialty: str | None
    address: str
    phone: str
    lat: float
    lng: float
    fee_paise: int | None
    rating: float | None
    rating_count: int
    opens_at: OpeningTime
    closes_at: OpeningTime
    open_weekdays: list[int]
    is_verified: bool = Field(serialization_alias="verified")


class NearbyProviderResponse(ProviderResponse):
    distance_km: float
