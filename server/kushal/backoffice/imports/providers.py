from collections.abc import Hashable, Sequence
from datetime import time
from typing import Annotated, Self

from pydantic import AfterValidator, BeforeValidator, Field, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.fields import DecimalComma, RupeeAmount
from kushal.backoffice.imports.importer import Column, Importer, ImportRow
from kushal.backoffice.opening_hours import parse_clock_time, parse_weekdays
from kushal.core.phone import Phone
from kushal.core.schemas import Latitude, Longitude, LongText, Name
from kushal.providers.models import Provider, ProviderType
from kushal.providers.service import upsert_providers

TYPE_SYNONYMS = {
    "physiotherapist": ProviderType.PHYSIO,
    "physiotherapy": ProviderType.PHYSIO,
    "pharmacy": ProviderType.CHEMIST,
    "medical store": ProviderType.CHEMIST,
    "laboratory": ProviderType.LAB,
}


def _normalize_type(text: str) -> str:
    type_name = text.strip().casefold()
    return TYPE_SYNONYMS.get(type_name, type_name)


class ProviderRow(ImportRow):
    """A provider as staff enter it, in a file or in the form."""

    registration_number: Annotated[Name, AfterValidator(str.upper)]
    type: Annotated[ProviderType, BeforeValidator(_normalize_type)]
    name: Name
    specialty: Name | None = None
    address: LongText
    # Spreadsheets export a number cell as 9876510000.0.
    phone: Annotated[Phone, BeforeValidator(lambda text: text.removesuffix(".0"))]
    lat: Annotated[Latitude, DecimalComma]
    lng: Annotated[Longitude, DecimalComma]
    fee_paise: RupeeAmount | None = None
    rating: Annotated[float, Field(ge=1, le=5), DecimalComma] | None = None
    rating_count: Annotated[int, Field(ge=0, le=10_000_000), BeforeValidator(lambda text: text.replace(",", ""))] = 0
    opens_at: Annotated[time, BeforeValidator(parse_clock_time)]
    closes_at: Annotated[time, BeforeValidator(parse_clock_time)]
    open_weekdays: Annotated[list[int], BeforeValidator(parse_weekdays)]

    @model_validator(mode="after")
    def check_opening_hours(self) -> Self:
        if self.opens_at >= self.closes_at:
            raise ValueError("The closing time must be after the opening time")
        return self

    def get_key(self) -> Hashable:
        return self.registration_number

    def get_label(self) -> str:
        return self.name


async def _load_rows(session: AsyncSession) -> dict[Hashable, ProviderRow]:
    result = await session.execute(select(Provider.__table__))
    return {row["registration_number"]: ProviderRow.model_construct(**row) for row in result.mappings()}


async def save_provider_rows(session: AsyncSession, rows: Sequence[ProviderRow]) -> None:
    await upsert_providers(session, providers=[row.model_dump() for row in rows])


PROVIDER_IMPORTER = Importer(
    name="providers",
    title="Providers",
    description="Rows are matched by registration number. A new provider stays out of the app until you verify it.",
    columns=[
        Column(
            "registration_number",
            "Registration number",
            ["registration", "registration no", "reg no", "licence no", "license no"],
            required_as="Registration number",
            is_key=True,
        ),
        Column("name", "Name", ["provider", "provider name"], required_as="Name"),
        Column("type", "Type", ["provider type", "category"], required_as="Type", accepts_default=True),
        Column("specialty", "Specialty", ["speciality", "specialisation", "specialization"]),
        Column("address", "Address", required_as="Address"),
        Column("phone", "Phone", ["phone number", "mobile", "contact", "contact number"], required_as="Phone"),
        Column("lat", "Latitude", ["lat"], required_as="Latitude"),
        Column("lng", "Longitude", ["lng", "lon", "long"], required_as="Longitude"),
        Column("opens_at", "Opens", ["opens at", "opening time"], required_as="Opens", accepts_default=True),
        Column("closes_at", "Closes", ["closes at", "closing time"], required_as="Closes", accepts_default=True),
        Column("open_weekdays", "Days", ["open days", "working days"], required_as="Days", accepts_default=True),
        Column("fee_paise", "Fee", ["fees", "consultation fee"]),
        Column("rating", "Rating"),
        Column("rating_count", "Rating count", ["number of ratings", "reviews"]),
    ],
    row_model=ProviderRow,
    load_rows=_load_rows,
    save_rows=save_provider_rows,
)
