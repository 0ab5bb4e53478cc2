from collections import Counter
from collections.abc import Hashable, Sequence
from hashlib import sha256
from typing import Annotated, Self

from pydantic import BeforeValidator, Field, model_validator
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.fields import FastingDuration, RupeeAmount, SeparatedList, TurnaroundDuration
from kushal.backoffice.imports.importer import Column, Importer, ImportRow
from kushal.catalog.labs import get_or_create_lab_ids
from kushal.catalog.models import Lab, Package, PackageCategory
from kushal.catalog.schemas import (
    DEFAULT_SORT_ORDER,
    AliasList,
    PackageCode,
    PackageInput,
    SortOrder,
    TestList,
    validate_price_order,
)
from kushal.catalog.search import split_words
from kushal.catalog.service import upsert_packages
from kushal.core.schemas import LongText, Name


def _derive_code(name: str) -> str:
    return f"P-{sha256(name.casefold().encode()).hexdigest()[:12].upper()}"


class PackageRow(ImportRow):
    name: LongText
    lab: Name
    code: PackageCode | None = None
    category: Annotated[PackageCategory, BeforeValidator(lambda text: "_".join(split_words(text)))] = (
        PackageCategory.OTHER
    )
    list_price_paise: RupeeAmount = 0
    offer_price_paise: RupeeAmount = 0
    # Stands for whichever of the two prices the row lacks.
    price_paise: RupeeAmount = Field(default=0, exclude=True)
    tests: Annotated[TestList, SeparatedList] = Field(default=[])
    aliases: Annotated[AliasList, SeparatedList] = Field(default=[])
    fasting_hours: FastingDuration = 0
    turnaround_hours: TurnaroundDuration = 48
    is_active: bool = True
    sort_order: SortOrder = DEFAULT_SORT_ORDER

    @model_validator(mode="after")
    def resolve_prices(self) -> Self:
        self.list_price_paise = self.list_price_paise or self.price_paise or self.offer_price_paise
        self.offer_price_paise = self.offer_price_paise or self.price_paise or self.list_price_paise
        if not self.list_price_paise:
            raise ValueError("Enter a price")
        validate_price_order(list_price_paise=self.list_price_paise, offer_price_paise=self.offer_price_paise)
        return self

    def get_code(self) -> str:
        return self.code or _derive_code(self.name)

    def get_key(self) -> Hashable:
        return self.lab.casefold(), self.get_code()

    def get_label(self) -> str:
        return self.name


async def _load_rows(session: AsyncSession) -> dict[Hashable, PackageRow]:
    """Return each package under its code, and also under its name if that is unique in its lab."""
    result = await session.execute(select(Package.__table__, Lab.name.label("lab")).join(Lab))
    rows = [PackageRow.model_construct(**package) for package in result.mappings()]
    name_keys = [(row.lab.casefold(), _derive_code(row.name)) for row in rows]
    name_counts = Counter(name_keys)
    rows_by_name: dict[Hashable, PackageRow] = {
        key: row for key, row in zip(name_keys, rows, strict=True) if name_counts[key] == 1
    }
    return rows_by_name | {row.get_key(): row for row in rows}


async def _save_rows(session: AsyncSession, rows: Sequence[PackageRow]) -> None:
    lab_ids = await get_or_create_lab_ids(session, names=[row.lab for row in rows])
    packages = [
        PackageInput.model_validate(
            row.model_dump() | {"lab_id": lab_ids[row.lab], "code": row.get_code(), "tests": row.tests or [row.name]}
        )
        for row in rows
    ]
    await upsert_packages(session, packages=packages)


PACKAGE_IMPORTER = Importer(
    name="packages",
    title="Packages",
    description=(
        "Rows are matched by lab and code, or by name where there is no code. A row with one price has no discount. "
        "A new lab is added as not certified, so its packages stay hidden until you certify it."
    ),
    columns=[
        Column(
            "name",
            "Name",
            ["package name", "package", "test name", "test", "investigation", "title"],
            required_as="Name",
        ),
        Column("lab", "Lab", ["lab name", "laboratory"], required_as="Lab", is_key=True, accepts_default=True),
        Column("price_paise", "Price", ["rate", "cost", "amount", "charges", "fee"], required_as="Price"),
        Column(
            "list_price_paise", "List price", ["mrp", "market price", "original price", "list"], required_as="Price"
        ),
        Column(
            "offer_price_paise",
            "Offer price",
            ["discounted price", "selling price", "sale price", "offer"],
            required_as="Price",
        ),
        Column("code", "Code", ["package code", "test code", "sku"], is_key=True),
        Column("category", "Category"),
        Column("tests", "Tests", ["tests included", "included tests", "parameters"]),
        Column("aliases", "Aliases", ["search aliases", "also known as", "keywords"]),
        Column("fasting_hours", "Fasting hours", ["fasting time"]),
        Column("turnaround_hours", "Turnaround hours", ["turnaround time", "tat", "report time"]),
        Column("is_active", "Active", ["is active"]),
        Column("sort_order", "Sort order"),
    ],
    row_model=PackageRow,
    load_rows=_load_rows,
    save_rows=_save_rows,
)
