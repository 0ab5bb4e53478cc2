"""Fictional labs, offering the tests in single_tests.csv and the packages in packages.csv."""

import csv
from pathlib import Path
from random import Random

from sqlalchemy.ext.asyncio import AsyncSession

from kushal.catalog.models import Lab
from kushal.catalog.schemas import PackageInput
from kushal.catalog.service import upsert_packages

LAB_CITIES = {
    "Sahyog Diagnostics": "Pune",
    "Narmada Path Labs": "Indore",
    "Kaveri Clinical Labs": "Bengaluru",
    "Aravali Diagnostics": "Delhi",
    "Sundarban Pathology": "Kolkata",
    "Konkan Reference Labs": "Mumbai",
}


def _read_rows(file_name: str) -> list[dict[str, str]]:
    return list(csv.DictReader(Path(__file__).with_name(file_name).read_text(encoding="utf-8").splitlines()))


def _split_list(cell: str) -> list[str]:
    return cell.split(";") if cell else []


def _expand_tests(cell: str, tests_by_code: dict[str, str]) -> list[str]:
    """Return the test names in `cell`, where `@CODE` stands for the tests of the package with that code."""
    tests = []
    for entry in _split_list(cell):
        tests += _expand_tests(tests_by_code[entry[1:]], tests_by_code) if entry.startswith("@") else [entry]
    return list(dict.fromkeys(tests))


def _choose_offer_rupees(row: dict[str, str], random: Random) -> int:
    if row.get("offer_rupees"):
        return int(row["offer_rupees"])
    list_rupees = int(row["list_rupees"])
    step_rupees = 50 if list_rupees >= 800 else 10
    return round(list_rupees * random.uniform(0.41, 0.85) / step_rupees) * step_rupees - 1


async def seed_catalog(session: AsyncSession) -> None:
    labs = [Lab(name=name, city=city, is_certified=True) for name, city in LAB_CITIES.items()]
    session.add_all(labs)
    await session.flush()

    package_rows = _read_rows("packages.csv")
    single_test_rows = [
        row | {"code": f"T{index:03d}", "tests": row["name"]}
        for index, row in enumerate(_read_rows("single_tests.csv"), start=1)
    ]
    tests_by_code = {row["code"]: row["tests"] for row in package_rows}
    random = Random(2)
    packages = [
        PackageInput(
            lab_id=labs[index % len(labs)].id,
            code=row["code"],
            name=row["name"],
            category=row["category"],
            tests=_expand_tests(row["tests"], tests_by_code),
            aliases=_split_list(row["aliases"]),
            list_price_paise=int(row["list_rupees"]) * 100,
            offer_price_paise=_choose_offer_rupees(row, random) * 100,
            fasting_hours=int(row["fasting_hours"]),
            turnaround_hours=int(row["turnaround_hours"]),
            sort_order=index,
        )
        for index, row in enumerate(package_rows + single_test_rows)
    ]
    await upsert_packages(session, packages=packages)
