import pytest

from tests.support.catalog import create_lab, create_package, create_service_area
from tests.support.responses import get_refusal, list_all_pages, list_items


@pytest.mark.parametrize(("offer_price_paise", "expected_percent"), [(30_000, 60), (87_500, 13), (100_000, 0)])
async def test_discount_rounds_half_up_and_is_capped_at_60(client, session, offer_price_paise, expected_percent):
    await create_package(session, list_price_paise=100_000, offer_price_paise=offer_price_paise)

    [package] = await list_items(client, "/packages")

    assert package["discountPercent"] == expected_percent


async def test_list_counts_the_tests_of_a_package(client, session):
    await create_package(session, tests=["T3", "T4", "TSH"])

    [package] = await list_items(client, "/packages")

    assert package["testCount"] == 3


async def test_package_names_its_tests(client, session):
    package = await create_package(session, tests=["T3", "T4", "TSH"])

    response = await client.get(f"/packages/{package.id}")

    assert response.json()["tests"] == ["T3", "T4", "TSH"]


async def test_inactive_package_is_not_listed(client, session):
    await create_package(session, is_active=False)

    assert await list_items(client, "/packages") == []


async def test_package_of_an_uncertified_lab_is_not_listed(client, session):
    await create_package(session, lab=await create_lab(session, is_certified=False))

    assert await list_items(client, "/packages") == []


async def test_category_filters_the_list(client, session):
    await create_package(session, name="Lipid Profile", category="heart")
    await create_package(session, name="TSH", category="thyroid")

    packages = await list_items(client, "/packages", category="heart")

    assert [package["name"] for package in packages] == ["Lipid Profile"]


@pytest.mark.parametrize("query", ["", "vitamin", "vitamni"])
async def test_pages_hold_every_package_once(client, session, query):
    names = ["Fat-Soluble Vitamins", "Vitamin", "Vitamin A", "Vitamin B12", "Vitamin D"]
    for name in names:
        await create_package(session, name=name)

    packages = await list_all_pages(client, "/packages", q=query, limit=2)

    assert sorted(package["name"] for package in packages) == names


async def test_malformed_cursor_is_refused(client):
    response = await client.get("/packages", params={"cursor": "not a cursor"})

    assert get_refusal(response) == (422, "invalid_input")


@pytest.mark.parametrize(("pincode", "expected_city"), [("411 038", "Pune"), ("४११०३८", "Pune"), ("194101", None)])
async def test_coverage_names_the_city_of_a_served_pincode(client, session, pincode, expected_city):
    await create_service_area(session)

    response = await client.get("/coverage", params={"pincode": pincode})

    assert response.json()["city"] == expected_city
