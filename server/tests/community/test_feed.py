from tests.support.community import insert_challenge, insert_points, join_community
from tests.support.health import store_steps
from tests.support.responses import list_all_pages, list_items
from tests.support.time import parse_ist


async def test_tier_change_is_posted(client, other_account, session):
    await insert_points(session, other_account, 490)
    await join_community(other_account)

    await store_steps(other_account, 8_000)

    entries = await list_items(client, "/community/feed")
    assert {(entry["kind"], entry["tier"]) for entry in entries} == {("step_goal", None), ("tier", "Active")}


async def test_completed_challenge_is_posted_with_its_title(client, neighbor, session):
    challenge = await insert_challenge(session, title="Lohri walk", target=1_000)
    await neighbor.client.post(f"/challenges/{challenge.id}/join")

    await store_steps(neighbor, 1_000)

    [entry] = await list_items(client, "/community/feed")
    assert entry["challenge"]["title"] == "Lohri walk"


async def test_feed_is_paged_latest_first(client, create_neighbor, clock):
    for hour, display_name in [(10, "Farah"), (11, "Joseph"), (12, "Vikram")]:
        clock.now = parse_ist(f"2027-01-11 {hour}:00")
        await store_steps(await create_neighbor(display_name), 8_000)

    entries = await list_all_pages(client, "/community/feed", limit=2)

    assert [entry["author"]["displayName"] for entry in entries] == ["Vikram", "Joseph", "Farah"]


async def test_feed_excludes_other_cities(client, create_neighbor):
    await store_steps(await create_neighbor("Joseph", city="Kochi", pincode="682001"), 8_000)

    assert await list_items(client, "/community/feed") == []
