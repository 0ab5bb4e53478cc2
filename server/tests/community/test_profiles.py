import pytest

from tests.support.community import get_community_profile, join_community, list_standings
from tests.support.health import store_steps
from tests.support.responses import get_refusal


async def test_points_earned_before_joining_count_on_the_leaderboard(account):
    await store_steps(account, 8_000)

    await join_community(account, "Asha K.")

    assert await list_standings(account) == [(1, "Asha K.", 20)]


async def test_joining_again_changes_the_display_name(joined_account):
    profile = await join_community(joined_account, "  आशा   के. ")

    assert profile["displayName"] == "आशा के."


@pytest.mark.parametrize("display_name", ["", "   ", "\u200b", "9876543210", "A" * 31])
async def test_invalid_display_name_is_refused(client, display_name):
    response = await client.put("/community/profile", json={"displayName": display_name})

    assert get_refusal(response) == (422, "invalid_input")


async def test_client_cannot_set_its_points(client):
    response = await client.put("/community/profile", json={"displayName": "Asha", "totalPoints": 9_000})

    assert response.json()["totalPoints"] == 0


async def test_leaving_keeps_the_points(joined_account):
    await store_steps(joined_account, 8_000)

    await joined_account.client.delete("/community/profile")

    profile = await get_community_profile(joined_account)
    assert (profile["displayName"], profile["totalPoints"]) == (None, 20)
