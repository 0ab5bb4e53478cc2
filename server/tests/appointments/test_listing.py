import pytest

from tests.support.members import create_member
from tests.support.providers import create_appointment
from tests.support.responses import list_all_pages, list_items
from tests.support.time import parse_ist


@pytest.mark.parametrize(("now", "expected_scope"), [("2027-01-12 10:59", "upcoming"), ("2027-01-12 11:00", "past")])
async def test_appointment_is_upcoming_until_its_slot_ends(client, clock, appointment, now, expected_scope):
    clock.now = parse_ist(now)

    assert await list_all_pages(client, "/appointments", scope=expected_scope) == [appointment]


async def test_upcoming_appointments_are_paged_soonest_first(account, provider, appointment):
    earlier_appointment = await create_appointment(
        account.client, account.self_member_id, provider, parse_ist("2027-01-12 10:00")
    )

    appointments = await list_all_pages(account.client, "/appointments", scope="upcoming", limit=1)

    assert appointments == [earlier_appointment, appointment]


async def test_cancelled_appointment_is_not_upcoming(client, appointment):
    await client.post(f"/appointments/{appointment['id']}/cancel")

    assert await list_items(client, "/appointments", scope="upcoming") == []


async def test_member_filter_excludes_other_members(client, appointment):
    member = await create_member(client)

    assert await list_items(client, "/appointments", memberId=member["id"]) == []
