from collections.abc import Hashable, Sequence
from typing import Annotated

from pydantic import model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.fields import DecimalComma, PincodeCell
from kushal.backoffice.imports.importer import Column, Importer, ImportRow
from kushal.catalog.models import ServiceArea
from kushal.catalog.schemas import DEFAULT_SLOT_CAPACITY, ServiceAreaInput, SlotCapacity
from kushal.catalog.service_areas import upsert_service_areas
from kushal.core.schemas import Latitude, Longitude, Name


class ServiceAreaRow(ImportRow):
    pincode: PincodeCell
    city: Name
    lat: Annotated[Latitude, DecimalComma] | None = None
    lng: Annotated[Longitude, DecimalComma] | None = None
    slot_capacity: SlotCapacity = DEFAULT_SLOT_CAPACITY

    @model_validator(mode="before")
    @classmethod
    def fill_city(cls, cells: dict[str, str]) -> dict[str, str]:
        # Postal directories leave the city of some rural pincodes blank.
        return {"city": cells.get("district") or cells.get("state", "")} | cells

    def get_key(self) -> Hashable:
        return self.pincode

    def get_label(self) -> str:
        return self.pincode


async def _load_rows(session: AsyncSession) -> dict[Hashable, ServiceAreaRow]:
    result = await session.execute(select(ServiceArea.__table__))
    return {area["pincode"]: ServiceAreaRow.model_construct(**area) for area in result.mappings()}


async def _save_rows(session: AsyncSession, rows: Sequence[ServiceAreaRow]) -> None:
    await upsert_service_areas(session, areas=[ServiceAreaInput.model_validate(row) for row in rows])


SERVICE_AREA_IMPORTER = Importer(
    name="service-areas",
    title="Service areas",
    description=(
        "Rows are matched by pincode. A blank city takes the district or the state. "
        f"A new area takes {DEFAULT_SLOT_CAPACITY} bookings a slot unless a capacity is given."
    ),
    columns=[
        Column(
            "pincode",
            "Pincode",
            ["pin", "postal code", "post code", "zip", "zip code"],
            required_as="Pincode",
            is_key=True,
        ),
        Column("city", "City", ["city name", "town"], required_as="City"),
        Column("district", "District", ["district name"], required_as="City"),
        Column("state", "State", ["state name"]),
        Column("lat", "Latitude", ["lat"]),
        Column("lng", "Longitude", ["lng", "lon", "long"]),
        Column("slot_capacity", "Capacity", ["slot capacity", "capacity per slot"], accepts_default=True),
    ],
    row_model=ServiceAreaRow,
    load_rows=_load_rows,
    save_rows=_save_rows,
)
