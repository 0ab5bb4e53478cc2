from tests.support.catalog import create_service_area
from tests.support.members import create_address
from tests.support.providers import CENTER, create_provider
from tests.support.responses import list_items


async def test_address_is_located_at_its_service_area(client, session):
    await create_service_area(session, pincode="422005", city="Nashik", lat=20.0, lng=73.8)
    await create_address(client, label="Papa's flat", pincode="422005")

    locations = await list_items(client, "/saved-locations")

    assert locations == [{"label": "Papa's flat", "city": "Nashik", "pincode": "422005", "lat": 20.0, "lng": 73.8}]


async def test_address_without_coordinates_is_left_out(client):
    await create_address(client, pincode="194101")

    assert await list_items(client, "/saved-locations") == []


async def test_profile_pincode_is_a_location_until_an_address_is_saved(client, session):
    await create_service_area(session, **CENTER)

    assert [location["pincode"] for location in await list_items(client, "/saved-locations")] == ["411038"]


async def test_city_is_located_at_the_mean_of_its_pincodes(client, session):
    await create_service_area(session, pincode="411001", city="Pune", lat=18.0, lng=73.0)
    await create_service_area(session, pincode="411002", city="Pune", lat=19.0, lng=74.0)
    await create_service_area(session, pincode="422005", city="Nashik", lat=20.0, lng=73.8)

    cities = await list_items(client, "/cities", q="pun")

    assert [(city["city"], city["lat"], city["lng"]) for city in cities] == [("Pune", 18.5, 73.5)]


async def test_nearest_chemist_is_the_nearest_verified_one(client, session):
    await create_service_area(session, **CENTER)
    await create_provider(session, type="chemist", km_north=1, is_verified=False)
    await create_provider(session, type="chemist", km_north=3)
    expected_chemist = await create_provider(session, type="chemist", km_north=2)

    response = await client.get("/providers/nearest-chemist")

    assert response.json()["chemist"]["id"] == str(expected_chemist.id)
