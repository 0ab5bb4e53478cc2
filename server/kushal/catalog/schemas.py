from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from kushal.catalog.models import PackageCategory
from kushal.core.schemas import ApiModel, Latitude, Longitude, LongText, Name, NormalizedText, Pincode, PricePaise

DEFAULT_SORT_ORDER = 1000
DEFAULT_SLOT_CAPACITY = 10

FastingHours = Annotated[int, Field(ge=0, le=24)]
PackageCode = Annotated[str, StringConstraints(min_length=1, max_length=80, to_upper=True), NormalizedText]
TestList = Annotated[list[LongText], Field(min_length=1, max_length=200)]
AliasList = Annotated[list[LongText], Field(max_length=20)]
SortOrder = Annotated[int, Field(ge=0, le=1_000_000)]
SlotCapacity = Annotated[int, Field(gt=0, le=10_000)]


def validate_price_order(*, list_price_paise: int, offer_price_paise: int) -> None:
    if offer_price_paise > list_price_paise:
        raise ValueError("The offer price can't be above the list price")


class LabInput(ApiModel):
    name: Name
    city: Name


class PackageInput(ApiModel):
    lab_id: UUID
    code: PackageCode
    name: LongText
    category: PackageCategory
    tests: TestList
    aliases: AliasList = Field(default=[])
    list_price_paise: PricePaise
    offer_price_paise: PricePaise
    fasting_hours: FastingHours = 0
    turnaround_hours: Literal[24, 48] = 24
    is_active: bool = True
    sort_order: SortOrder = DEFAULT_SORT_ORDER

    @model_validator(mode="after")
    def check_price_order(self) -> Self:
        validate_price_order(list_price_paise=self.list_price_paise, offer_price_paise=self.offer_price_paise)
        return self


class PackageSummary(ApiModel):
    id: UUID
    lab_name: str
    name: str
    category: PackageCategory
    test_count: int
    list_price_paise: int
    offer_price_paise: int
    fasting_hours: int
    turnaround_hours: int
    discount_percent: int


class PackageResponse(PackageSummary):
    lab_id: UUID
    tests: list[str]


class ServiceAreaInput(ApiModel):
    pincode: Pincode
    city: Name
    lat: Latitude | None = None
    lng: Longitude | None = None
    slot_capacity: SlotCapacity


class CoverageResponse(ApiModel):
    pincode: str
    is_served: bool
    city: str | None
