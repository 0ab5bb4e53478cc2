from tests.support.backoffice import get_input_value, get_page_text, read_page, submit_form
from tests.support.catalog import create_lab, create_package, create_service_area
from tests.support.responses import list_items

AREA_FIELDS = {"pincode": "682 001", "city": "Kochi", "slot_capacity": "4", "lat": "", "lng": ""}


async def submit_package(staff_client, path, **overrides):
    fields = {
        "code": "lft",
        "name": "Liver Panel",
        "category": "liver",
        "tests": "Bilirubin, Total\r\nSGPT\r\n",
        "aliases": "",
        "list_price_paise": "₹1,200",
        "offer_price_paise": "699",
        "turnaround_hours": "24",
    }
    return await submit_form(staff_client, path, fields | overrides, page=path)


async def test_new_package_reaches_the_app(staff_client, session, client):
    lab = await create_lab(session)

    await submit_package(staff_client, "/backoffice/packages/new", lab_id=lab.id, is_active="true")

    [summary] = await list_items(client, "/packages")
    package = (await client.get(f"/packages/{summary['id']}")).json()
    assert (package["tests"], package["offerPricePaise"]) == (["Bilirubin, Total", "SGPT"], 69_900)


async def test_new_package_cannot_replace_one_with_the_same_code(staff_client, session):
    package = await create_package(session, code="LFT")

    response = await submit_package(staff_client, "/backoffice/packages/new", lab_id=package.lab_id)

    assert "has another package with this code" in get_page_text(response)


async def test_offer_above_the_list_price_is_refused_and_kept_in_the_form(staff_client, session):
    lab = await create_lab(session)

    response = await submit_package(staff_client, "/backoffice/packages/new", lab_id=lab.id, offer_price_paise="1500")

    assert "can't be above the list price" in get_page_text(response)
    assert get_input_value(response, "offer_price_paise") == "1500"


async def test_package_saved_as_inactive_leaves_the_catalog(staff_client, session, client):
    package = await create_package(session)

    await submit_package(staff_client, f"/backoffice/packages/{package.id}", lab_id=package.lab_id)

    assert await list_items(client, "/packages") == []


async def test_new_service_area_needs_no_coordinates(staff_client):
    await submit_form(staff_client, "/backoffice/service-areas/new", AREA_FIELDS)

    assert "682001 Kochi 4" in await read_page(staff_client, "/backoffice/service-areas", q="koch")


async def test_capacity_of_a_service_area_can_be_changed(staff_client, session):
    await create_service_area(session, pincode="682001", slot_capacity=20)
    path = "/backoffice/service-areas/682001"

    await submit_form(staff_client, path, AREA_FIELDS, page=path)

    assert get_input_value(await staff_client.get(path), "slot_capacity") == "4"


async def test_removed_service_area_is_not_served(staff_client, session, client):
    await create_service_area(session)

    await submit_form(staff_client, "/backoffice/service-areas/411038/delete")

    assert not (await client.get("/coverage", params={"pincode": "411038"})).json()["isServed"]
