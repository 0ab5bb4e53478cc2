from datetime import time
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, PlainSerializer, model_validator

from kushal.core.phone import Phone
from kushal.core.schemas import ApiModel, Latitude, Longitude, LongText, Name, PricePaise
from kushal.providers.models import ProviderType

OpeningTime = Annotated[time, PlainSerializer(lambda value: f"{value:%H:%M}", return_type=str, when_used="json")]


class ProviderInput(ApiModel):
    registration_number: Name
    type: ProviderType
    name: Name
    specialty: Name | None = None
    address: LongText
    phone: Phone
    lat: Latitude
    lng: Longitude
    fee_paise: PricePaise | None = None
    rating: float | None = Field(default=None, ge=1, le=5)
    rating_count: int = Field(default=0, ge=0, le=10_000_000)
    opens_at: time
    closes_at: time
    open_weekdays: list[Annotated[int, Field(ge=1, le=7)]] = Field(min_length=1, max_length=7)

    @model_validator(mode="after")
    def check_opening_hours(self) -> Self:
        if self.opens_at >= self.closes_at:
            raise ValueError("The closing time must be after the opening time")
        return self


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
