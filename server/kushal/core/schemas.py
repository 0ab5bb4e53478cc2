"""Base models and field types of the API."""

import unicodedata
from datetime import UTC, date, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AfterValidator, AwareDatetime, BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

ItemT = TypeVar("ItemT")

MIN_YEAR = 1900
MAX_YEAR = 2199
MAX_PRICE_PAISE = 50_000_000


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
    )


class ItemList(ApiModel, Generic[ItemT]):
    items: list[ItemT]


def _normalize_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    text = " ".join(value.split())
    # PostgreSQL cannot store NUL (category Cc) or a lone surrogate (category Cs).
    if any(unicodedata.category(character) in {"Cc", "Cs"} for character in text):
        raise ValueError("Remove the unsupported characters")
    return text


def _normalize_digits(value: object) -> object:
    if not isinstance(value, str):
        return value
    return "".join(str(unicodedata.decimal(character, character)) for character in value if not character.isspace())


def _convert_to_utc(instant: datetime) -> datetime:
    if not MIN_YEAR <= instant.year <= MAX_YEAR:
        raise ValueError(f"The year must be from {MIN_YEAR} to {MAX_YEAR}")
    return instant.astimezone(UTC)


# Every string that a client sends needs this validator or a pattern. It goes last in Annotated, so that it runs first.
NormalizedText = BeforeValidator(_normalize_text)
NormalizedDigits = BeforeValidator(_normalize_digits)

Name = Annotated[str, StringConstraints(min_length=1, max_length=80), NormalizedText]
LongText = Annotated[str, StringConstraints(min_length=1, max_length=300), NormalizedText]
SearchText = Annotated[str, StringConstraints(max_length=100), NormalizedText]
Pincode = Annotated[str, StringConstraints(pattern=r"^[1-9][0-9]{5}$"), NormalizedDigits]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
PricePaise = Annotated[int, Field(gt=0, le=MAX_PRICE_PAISE)]
Instant = Annotated[AwareDatetime, AfterValidator(_convert_to_utc)]
CalendarDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]
