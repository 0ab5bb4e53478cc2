import pytest

from tests.support.providers import CENTER, create_provider
from tests.support.responses import list_all_pages, list_items


async def search_names(client, **params):
    return [provider["name"] for provider in await list_all_pages(client, "/providers", **CENTER, **params)]


async def test_radius_includes_4_9_km_and_excludes_5_1_km(client, session):
    await create_provider(session, name="Inside", km_north=4.9)
    await create_provider(session, name="Outside", km_north=5.1)

    assert await search_names(client, radius=5) == ["Inside"]


async def test_radius_accounts_for_shorter_degrees_of_longitude(client, session):
    await create_provider(session, km_north=0, lng=CENTER["lng"] + 0.047)

    [provider] = await list_items(client, "/providers", **CENTER, radius=5)

    assert provider["distanceKm"] == pytest.approx(4.956, abs=0.001)


async def test_corner_of_the_bounding_box_is_excluded(client, session):
    await create_provider(session, km_north=4, lng=CENTER["lng"] + 0.04)

    assert await search_names(client, radius=5) == []


async def test_unverified_provider_is_not_listed(client, session):
    await create_provider(session, is_verified=False)

    assert await search_names(client) == []


async def test_unverified_provider_cannot_be_opened(client, session):
    provider = await create_provider(session, is_verified=False)

    assert (await client.get(f"/providers/{provider.id}")).status_code == 404


async def test_pages_run_nearest_first_across_equal_distances(client, session):
    for km_north in (3, 2, 1, 2, 2):
        await create_provider(session, name=f"{km_north} km", km_north=km_north)

    assert await search_names(client, limit=2) == ["1 km", "2 km", "2 km", "2 km", "3 km"]


async def test_pages_skip_nothing_between_dense_and_sparse_areas(client, session):
    distances_km = [1, 2, 3, 3.9, 4.1, 12, 13, 24]
    for km_north in distances_km:
        await create_provider(session, name=str(km_north), km_north=km_north)

    assert await search_names(client, radius=25, limit=2) == [str(distance_km) for distance_km in distances_km]


@pytest.mark.parametrize("params", [{"type": "physio"}, {"specialty": " sports INJURIES "}])
async def test_filter_excludes_other_providers(client, session, params):
    await create_provider(session, name="Physio", type="physio", specialty="Sports injuries")
    await create_provider(session, name="Doctor", type="doctor", specialty="ENT")

    assert await search_names(client, **params) == ["Physio"]


async def test_specialties_are_those_in_range_listed_once(client, session):
    for specialty, km_north in (("ENT", 1), ("ent", 2), ("Cardiology", 3), (None, 3), ("Dermatology", 9)):
        await create_provider(session, specialty=specialty, km_north=km_north)

    assert await list_items(client, "/providers/specialties", **CENTER, radius=5) == ["Cardiology", "ENT"]


@pytest.mark.parametrize(
    ("field", "value"), [("lat", 91), ("lng", -181), ("lat", "nan"), ("radius", 1.9), ("radius", 26)]
)
async def test_refusal_names_the_parameter_that_is_out_of_range(client, field, value):
    response = await client.get("/providers", params=CENTER | {field: value})

    assert (response.status_code, response.json()["params"]["field"]) == (422, field)


async def test_tiny_distance_does_not_underflow(client, session):
    await create_provider(session, lat=0, lng=0)

    [provider] = await list_items(client, "/providers", lat=1e-200, lng=0)

    assert provider["distanceKm"] == 0
