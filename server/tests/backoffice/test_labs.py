from kushal.backoffice.paging import PAGE_SIZE
from tests.support.backoffice import get_input_value, get_page_text, read_page, submit_form
from tests.support.catalog import create_lab, create_package
from tests.support.responses import list_items

NEW_LAB_PATH = "/backoffice/labs/new"


async def add_lab(staff_client, **overrides):
    fields = {"name": "Sahyog Diagnostics", "city": "Pune"} | overrides
    return await submit_form(staff_client, NEW_LAB_PATH, fields, page=NEW_LAB_PATH)


async def test_new_lab_is_listed_as_not_certified(staff_client):
    response = await add_lab(staff_client)

    assert "Pune 0 Not certified" in get_page_text(response)


async def test_change_is_recorded_with_its_author(staff_client):
    await add_lab(staff_client)

    assert "Lab Sahyog Diagnostics Added Neha Joshi" in await read_page(staff_client, "/backoffice/audit-log")


async def test_confirmation_is_shown_once(staff_client):
    response = await add_lab(staff_client)

    assert "Sahyog Diagnostics: Added" in get_page_text(response)
    assert "Sahyog Diagnostics: Added" not in await read_page(staff_client, "/backoffice/labs")


async def test_refused_form_keeps_its_values(staff_client):
    assert get_input_value(await add_lab(staff_client, city=" "), "name") == "Sahyog Diagnostics"


async def test_refused_form_marks_the_field(staff_client):
    assert "City Fill this in" in get_page_text(await add_lab(staff_client, city=" "))


async def test_duplicate_name_is_refused_in_any_case(staff_client, session):
    await create_lab(session, name="SAHYOG DIAGNOSTICS")

    assert "Another lab has this name" in get_page_text(await add_lab(staff_client))


async def test_markup_in_a_name_is_shown_as_text(staff_client):
    response = await add_lab(staff_client, name="<b>A & B</b>")

    assert "<b>" not in response.text
    assert "<b>A & B</b>" in get_page_text(response)


async def test_withdrawing_certification_hides_the_packages(staff_client, session, client):
    package = await create_package(session)

    await submit_form(staff_client, f"/backoffice/labs/{package.lab_id}/certification", {"is_certified": "False"})

    assert await list_items(client, "/packages") == []


async def test_rows_beyond_the_page_size_are_on_the_next_page(staff_client, session):
    for index in range(PAGE_SIZE + 1):
        await create_lab(session, name=f"Lab {index:03d}")

    assert f"Lab {PAGE_SIZE:03d}" not in await read_page(staff_client, "/backoffice/labs")
    assert f"Lab {PAGE_SIZE:03d}" in await read_page(staff_client, "/backoffice/labs", page=2)
