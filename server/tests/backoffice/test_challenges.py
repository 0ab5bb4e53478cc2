import pytest

from tests.support.backoffice import get_page_text, read_page, submit_form
from tests.support.community import insert_challenge
from tests.support.health import store_steps
from tests.support.responses import list_items

NEW_CHALLENGE_PATH = "/backoffice/challenges/new"


async def add_challenge(staff_client, **overrides):
    fields = {
        "title": "Sankranti walk",
        "metric": "step_goal_days",
        "target": "3",
        "start_date": "2027-01-11",
        "end_date": "2027-01-15",
    } | overrides
    return await submit_form(staff_client, NEW_CHALLENGE_PATH, fields, page=NEW_CHALLENGE_PATH)


async def test_new_challenge_is_offered_in_the_app(staff_client, client):
    await add_challenge(staff_client)

    [challenge] = await list_items(client, "/challenges")

    assert (challenge["title"], challenge["daysLeft"]) == ("Sankranti walk", 5)


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"end_date": "2027-01-10"}, "A challenge runs for 1 to 92 days"),
        ({"target": "6"}, "The challenge has only 5 days"),
        ({"start_date": "2027-01-01", "end_date": "2027-01-10"}, "The last day of this challenge has passed"),
    ],
)
async def test_impossible_challenge_is_refused(staff_client, overrides, expected_message):
    assert expected_message in get_page_text(await add_challenge(staff_client, **overrides))


async def test_list_counts_joined_and_completed_entries(staff_client, session, account, other_account):
    challenge = await insert_challenge(session)
    for participant in (account, other_account):
        await participant.client.post(f"/challenges/{challenge.id}/join")

    await store_steps(account, challenge.target)

    assert "13 Jan 2027 2 1 Running" in await read_page(staff_client, "/backoffice/challenges")


async def test_challenge_without_entries_can_be_deleted(staff_client, session, client):
    challenge = await insert_challenge(session)

    await submit_form(staff_client, f"/backoffice/challenges/{challenge.id}/delete")

    assert await list_items(client, "/challenges") == []


async def test_running_challenge_with_an_entry_cannot_be_deleted(staff_client, session, client):
    challenge = await insert_challenge(session)
    await client.post(f"/challenges/{challenge.id}/join")

    response = await submit_form(staff_client, f"/backoffice/challenges/{challenge.id}/delete")

    assert "can't be deleted" in get_page_text(response)
