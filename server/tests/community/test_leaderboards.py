from kushal.community.leaderboards import LEADERBOARD_SIZE
from tests.support.community import get_community_profile, list_standings
from tests.support.health import store_steps
from tests.support.members import build_profile
from tests.support.time import parse_ist


async def test_ties_share_a_rank(joined_account, create_neighbor):
    for display_name, week_points in [("Farah", 40), ("Joseph", 40), ("Vikram", 20)]:
        await create_neighbor(display_name, week_points)

    standings = await list_standings(joined_account)

    assert [(rank, points) for rank, _, points in standings] == [(1, 40), (1, 40), (3, 20), (4, 0)]


async def test_own_row_follows_the_top_rows_with_its_true_rank(joined_account, create_neighbor):
    for index in range(LEADERBOARD_SIZE + 2):
        await create_neighbor(f"Walker {index}", week_points=10)

    standings = await list_standings(joined_account)

    assert standings[LEADERBOARD_SIZE:] == [(LEADERBOARD_SIZE + 3, "Asha K.", 0)]


async def test_user_who_has_not_joined_sees_their_own_row(account, create_neighbor):
    await create_neighbor("Farah", week_points=10)
    await store_steps(account, 8_000)

    assert await list_standings(account) == [(1, "", 20), (2, "Farah", 10)]


async def test_neighborhood_excludes_other_pincodes(joined_account, create_neighbor):
    await create_neighbor("Farah", week_points=10, pincode="411001")

    assert await list_standings(joined_account) == [(1, "Asha K.", 0)]


async def test_city_ignores_case_and_spacing(create_neighbor):
    viewer = await create_neighbor("Asha", city="Navi Mumbai", pincode="400703")
    await create_neighbor("Farah", week_points=10, city=" naviMUMBAI ", pincode="400706")
    await create_neighbor("Joseph", week_points=20, city="Mumbai", pincode="400001")

    assert await list_standings(viewer, "city") == [(1, "Farah", 10), (2, "Asha", 0)]


async def test_points_still_count_on_sunday_at_23_59_ist(joined_account, clock):
    await store_steps(joined_account, 8_000)

    clock.now = parse_ist("2027-01-17 23:59:59")

    assert await list_standings(joined_account) == [(1, "Asha K.", 20)]


async def test_leaderboard_resets_on_monday_at_00_00_ist(joined_account, neighbor, clock):
    await store_steps(neighbor, 8_000)

    clock.now = parse_ist("2027-01-18 00:00")

    assert await list_standings(joined_account) == [(1, "Asha K.", 0), (1, "Farah K.", 0)]


async def test_steps_on_monday_at_05_00_ist_count_for_the_new_week(joined_account, clock):
    clock.now = parse_ist("2027-01-18 05:10")

    await store_steps(joined_account, 8_000, at="2027-01-18 05:00")

    assert await list_standings(joined_account) == [(1, "Asha K.", 20)]


async def test_sunday_steps_synced_on_monday_count_only_for_the_tier(account, clock):
    clock.now = parse_ist("2027-01-18 07:00")

    await store_steps(account, 8_000, at="2027-01-17 23:59")

    profile = await get_community_profile(account)
    assert (profile["totalPoints"], profile["weekPoints"]) == (20, 0)


async def test_changing_the_pincode_moves_the_user_to_the_new_neighborhood(joined_account, create_neighbor):
    await create_neighbor("Farah", week_points=10, city="Nashik", pincode="422005")

    await joined_account.client.put("/me/profile", json=build_profile(city="Nashik", pincode="422005"))

    assert await list_standings(joined_account) == [(1, "Farah", 10), (2, "Asha K.", 0)]
