from io import BytesIO

import pytest
from openpyxl import Workbook

from kushal.backoffice.imports.packages import PACKAGE_IMPORTER
from kushal.backoffice.imports.plan import build_import_plan
from kushal.backoffice.imports.service_areas import SERVICE_AREA_IMPORTER
from kushal.backoffice.imports.tables import MAX_ROWS
from kushal.files.service import MAX_FILE_BYTES
from kushal.staff.errors import StaffActionError


def build_workbook(**rows_by_sheet):
    workbook = Workbook(write_only=True)
    for name, rows in rows_by_sheet.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


async def build_plan(session, content, importer=PACKAGE_IMPORTER):
    encoded_content = content.encode() if isinstance(content, str) else content
    return await build_import_plan(session, importer=importer, content=encoded_content, defaults={"lab": "Sahyog"})


async def parse_single_row(session, content, importer=PACKAGE_IMPORTER):
    plan = await build_plan(session, content, importer)
    assert plan.errors == []
    [change] = plan.changes
    return change.updated


EQUIVALENT_FILES = {
    "clean": "name,list price,offer price\nLipid Profile,1299,999.50\n",
    "other header names": "TEST NAME,M.R.P. (₹),Discounted_Price (Rs.)\nLipid Profile,1299,999.5",
    "camel case": "name,listPrice,offerPrice\nLipid Profile,1299.0,999.5",
    "BOM and CRLF": "\ufeffName,MRP,Price\r\nLipid Profile,1299,999.50\r\n",
    "semicolons": "sep=;\nName;MRP;Price\nLipid Profile;1299;999,50",
    "tabs": "Name\tMRP\tPrice\nLipid Profile\t1,299\t999.50",
    "spaces": ' Name , MRP , Price \n  Lipid\u00a0 Profile , "₹1,299", Rs. 999.50/- ',
    "title and blank rows": "Rate card, January\n\nName,MRP,Price\n,,\nLipid Profile,1299,999.50\n\n",
    "repeated header and total": "Name,MRP,Price\nLipid Profile,1299,999.50\nName,MRP,Price\nTotal,1299,999.50",
    "repeated row": "Name,MRP,Price\nLipid Profile,1299,999.50\nLipid Profile,1299,999.50",
    "workbook": build_workbook(
        Cover=[["Rate card"]], Rates=[[], [None, "Name", "MRP", "Price"], [None, "Lipid Profile", 1299, 999.5]]
    ),
}


@pytest.mark.parametrize("variant", EQUIVALENT_FILES)
async def test_file_as_people_save_it_gives_the_same_package(session, variant):
    row = await parse_single_row(session, EQUIVALENT_FILES[variant])

    assert (row.name, row.list_price_paise, row.offer_price_paise) == ("Lipid Profile", 129_900, 99_950)


@pytest.mark.parametrize("header", ["Cost", "MRP", "Offer price"])
async def test_one_price_column_means_no_discount(session, header):
    row = await parse_single_row(session, f"Name,{header}\nTSH,300")

    assert (row.list_price_paise, row.offer_price_paise) == (30_000, 30_000)


async def test_durations_are_read_with_their_units(session):
    row = await parse_single_row(session, "Name,Price,Fasting,TAT\nTSH,300,10-12 hrs,1 day")

    assert (row.fasting_hours, row.turnaround_hours) == (12, 24)


@pytest.mark.parametrize(
    ("cell", "expected"),
    [
        ("TSH, Vitamin D (25-OH, total)", ["TSH", "Vitamin D (25-OH, total)"]),
        ("Bilirubin, Total\nSGPT\n", ["Bilirubin, Total", "SGPT"]),
    ],
)
async def test_tests_cell_is_split_into_names(session, cell, expected):
    assert (await parse_single_row(session, f'Name,Price,Tests\nPanel,300,"{cell}"')).tests == expected


@pytest.mark.parametrize("cell", ["411 038", "4,11,038", "411038.0", "४११०३८"])
async def test_pincode_is_read_in_any_number_format(session, cell):
    assert (await parse_single_row(session, f'Pincode,City\n"{cell}",Pune', SERVICE_AREA_IMPORTER)).pincode == "411038"


async def test_blank_city_takes_the_state(session):
    row = await parse_single_row(session, "PIN Code,City,State\n403001,,Goa", SERVICE_AREA_IMPORTER)

    assert row.city == "Goa"


@pytest.mark.parametrize("price", ["1.299", "free", "0", "-300", "$300", "9999999"])
async def test_unclear_price_is_reported_by_row_and_column(session, price):
    plan = await build_plan(session, f"Rates\nName,Cost\n\nTSH,{price}")

    assert [(error.row_number, error.column, error.value) for error in plan.errors] == [(4, "Cost", price)]


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        ("Name,Price\nTSH,1,299", "more cells than the header"),
        ("Name,Price\nTSH,300\nTSH,350", "Row 2 gives other values for TSH"),
        ("Name,MRP,Price\nTSH,300,350", "can't be above the list price"),
        ("Name,Price\nTSH,", "Enter a price"),
    ],
)
async def test_inconsistent_row_is_explained(session, content, expected):
    [error] = (await build_plan(session, content)).errors

    assert expected in error.message


REFUSED_FILES = {
    "no “Name” column": "Code,Price\nT1,300",
    "no “Price” column": "Code,Name\nT1,TSH",
    "two “Price” columns": "Name,Price,Price\nTSH,300,250",
    "is empty": "\n\n",
    "no rows under its header": "Name,Price\n",
    "quotation mark is misplaced": 'Price,Name\n300,"TSH\n400,CBC\n',
    "Save it as “CSV UTF-8”": "Name,Price\nTSH,300".encode("utf-16"),
    "over 10 MB": b"x" * (MAX_FILE_BYTES + 1),
    "over 50,000 rows": "Name,Price\n" + "TSH,300\n" * (MAX_ROWS + 1),
}


@pytest.mark.parametrize("expected", REFUSED_FILES)
async def test_unusable_file_is_refused_with_its_cause(session, expected):
    with pytest.raises(StaffActionError, match=expected):
        await build_plan(session, REFUSED_FILES[expected])
