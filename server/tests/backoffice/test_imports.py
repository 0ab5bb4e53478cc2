from tests.support.backoffice import get_input_value, get_page_text, read_page, submit_form
from tests.support.catalog import create_lab, create_package
from tests.support.responses import list_items

PRICE_LIST = "Code,Name,Price\nT1,TSH,300\n"


async def upload_file(staff_client, content, *, kind="packages"):
    files = {"file": ("rates.csv", content.encode())}
    return await submit_form(
        staff_client, f"/backoffice/imports/{kind}", {"lab": "sahyog"}, page="/backoffice/imports", files=files
    )


async def import_file(staff_client, content, *, kind="packages"):
    preview_path = (await upload_file(staff_client, content, kind=kind)).url.path
    return get_page_text(await submit_form(staff_client, preview_path, page=preview_path))


async def test_preview_shows_the_change_without_saving_it(staff_client, session, client):
    await create_package(session, lab=await create_lab(session, name="Sahyog"), code="T1", name="TSH")

    response = await upload_file(staff_client, PRICE_LIST)

    assert "Offer price: ₹300 (was ₹600)" in get_page_text(response)
    assert [package["offerPricePaise"] for package in await list_items(client, "/packages")] == [60_000]


async def test_imported_package_of_a_certified_lab_is_searchable(staff_client, session, client):
    await create_lab(session, name="Sahyog")

    await import_file(staff_client, PRICE_LIST)

    assert [package["testCount"] for package in await list_items(client, "/packages", q="tsh")] == [1]


async def test_unknown_lab_is_added_as_not_certified(staff_client):
    await import_file(staff_client, PRICE_LIST)

    assert "sahyog 1 Not certified" in await read_page(staff_client, "/backoffice/labs")


async def test_repeated_import_changes_nothing(staff_client):
    await import_file(staff_client, PRICE_LIST + ",CBC,250")

    assert "0 added, 0 updated, 2 unchanged" in await import_file(staff_client, PRICE_LIST + ",CBC,250")


async def test_row_without_a_code_updates_only_its_columns_of_the_package_with_that_name(staff_client, session, client):
    await create_package(session, lab=await create_lab(session, name="Sahyog"), name="TSH", fasting_hours=8)

    await import_file(staff_client, "Name,Price\nTSH,300")

    [package] = await list_items(client, "/packages")
    assert (package["offerPricePaise"], package["fastingHours"]) == (30_000, 8)


async def test_one_bad_row_stops_the_whole_import(staff_client, session, client):
    await create_lab(session, name="Sahyog")

    page_text = await import_file(staff_client, PRICE_LIST + "T2,CBC,ask")

    assert "Nothing was imported" in page_text
    assert await list_items(client, "/packages") == []


async def test_refused_file_returns_to_the_form_with_its_defaults(staff_client):
    response = await upload_file(staff_client, "Code,Price\nT1,300")

    assert "The file has no “Name” column" in get_page_text(response)
    assert get_input_value(response, "lab") == "sahyog"


async def test_imported_pincode_is_served(staff_client, client):
    await import_file(staff_client, "Pincode,City\n682001,Kochi", kind="service-areas")

    assert (await client.get("/coverage", params={"pincode": "682001"})).json()["city"] == "Kochi"


async def test_default_with_a_nul_is_reported_by_the_preview(staff_client):
    files = {"file": ("packages.csv", b"Name,Price\nTSH,300")}

    response = await submit_form(staff_client, "/backoffice/imports/packages", {"lab": "a\0b"}, files=files)

    assert "Remove the unsupported characters" in get_page_text(response)
