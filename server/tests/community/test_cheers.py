import asyncio

import pytest

from tests.support.community import get_community_profile, join_community, post_cheer
from tests.support.responses import get_refusal, list_items
from tests.support.time import parse_ist


async def list_cheered_names(account):
    rows = await list_items(account.client, "/leaderboards")
    return [row["displayName"] for row in rows if row["isCheeredToday"]]


async def test_recipient_sees_the_sender(joined_account, neighbor):
    await post_cheer(joined_account, neighbor)

    [cheer] = await list_items(neighbor.client, "/cheers")

    assert cheer["sender"]["displayName"] == "Asha K."


async def test_profile_counts_only_the_cheers_of_this_week(joined_account, neighbor, clock):
    await post_cheer(joined_account, neighbor)
    clock.now = parse_ist("2027-01-18 00:00")
    await post_cheer(joined_account, neighbor)

    assert (await get_community_profile(neighbor))["weekCheerCount"] == 1


async def test_second_cheer_on_one_ist_day_is_refused(joined_account, neighbor, clock):
    await post_cheer(joined_account, neighbor)
    clock.now = parse_ist("2027-01-11 23:59")

    response = await post_cheer(joined_account, neighbor)

    assert get_refusal(response) == (409, "duplicate_cheer")


async def test_concurrent_cheers_store_one(joined_account, neighbor):
    responses = await asyncio.gather(*(post_cheer(joined_account, neighbor) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [204, 409, 409, 409]


async def test_rejoining_does_not_allow_a_second_cheer(joined_account, neighbor):
    await post_cheer(joined_account, neighbor)
    await joined_account.client.delete("/community/profile")
    await join_community(joined_account)

    assert get_refusal(await post_cheer(joined_account, neighbor)) == (409, "duplicate_cheer")


@pytest.mark.parametrize(("now", "expected_names"), [("2027-01-11 23:59", ["Farah K."]), ("2027-01-12 00:00", [])])
async def test_cheer_is_marked_until_ist_midnight(joined_account, neighbor, clock, now, expected_names):
    await post_cheer(joined_account, neighbor)

    clock.now = parse_ist(now)

    assert await list_cheered_names(joined_account) == expected_names


async def test_cheering_oneself_is_refused(joined_account):
    assert get_refusal(await post_cheer(joined_account, joined_account)) == (422, "self_cheer")


async def test_sender_must_have_joined(account, neighbor):
    assert get_refusal(await post_cheer(account, neighbor)) == (409, "community_not_joined")


async def test_recipient_who_has_not_joined_is_not_found(joined_account, other_account):
    assert get_refusal(await post_cheer(joined_account, other_account)) == (404, "not_found")


async def test_recipient_in_another_city_is_not_found(joined_account, create_neighbor):
    recipient = await create_neighbor("Joseph", city="Kochi", pincode="682001")

    assert get_refusal(await post_cheer(joined_account, recipient)) == (404, "not_found")
