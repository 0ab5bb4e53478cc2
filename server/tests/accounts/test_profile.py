import pytest

from tests.support.members import build_profile
from tests.support.responses import get_refusal, list_items


async def test_saving_the_profile_again_updates_the_one_self_member(client):
    await client.put("/me/profile", json=build_profile(name="Asha Deshpande"))

    members = await list_items(client, "/members")

    assert [(member["name"], member["isSelf"]) for member in members] == [("Asha Deshpande", True)]


async def test_whitespace_in_a_name_is_collapsed(client):
    response = await client.put("/me/profile", json=build_profile(name="  Asha \n Kulkarni "))

    assert response.json()["profile"]["name"] == "Asha Kulkarni"


@pytest.mark.parametrize(
    ("field", "value"), [("pincode", "41103"), ("name", "  "), ("name", "A\0"), ("dob", "1800-01-01")]
)
async def test_refusal_names_the_invalid_field(client, field, value):
    response = await client.put("/me/profile", json=build_profile(**{field: value}))

    assert (response.status_code, response.json()["params"]["field"]) == (422, field)


async def test_future_birth_date_is_refused(client):
    response = await client.put("/me/profile", json=build_profile(dob="2027-01-12"))

    assert get_refusal(response) == (422, "future_birth_date")
