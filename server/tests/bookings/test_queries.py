import pytest

from tests.support.bookings import create_booking
from tests.support.members import create_address, create_member
from tests.support.responses import list_all_pages, list_items
from tests.support.time import parse_ist


@pytest.mark.parametrize(("scope", "expected_days"), [("upcoming", ["12", "13", "14"]), ("all", ["14", "13", "12"])])
async def test_pages_follow_the_order_of_the_scope(client, booking_request, scope, expected_days):
    for day in (13, 12, 14):
        await create_booking(client, booking_request, slotStart=parse_ist(f"2027-01-{day} 08:00").isoformat())

    bookings = await list_all_pages(client, "/bookings", scope=scope, limit=2)

    assert [booking["slotStart"][8:10] for booking in bookings] == expected_days


async def test_cancelled_booking_is_not_upcoming(client, pending_booking):
    await client.post(f"/bookings/{pending_booking['id']}/cancel")

    assert await list_items(client, "/bookings", scope="upcoming") == []


async def test_member_filter_excludes_other_members(client, pending_booking):
    member = await create_member(client)

    assert await list_items(client, "/bookings", memberId=member["id"]) == []


async def test_booking_of_another_account_is_not_found(other_account, pending_booking):
    response = await other_account.client.get(f"/bookings/{pending_booking['id']}")

    assert response.status_code == 404


async def test_defaults_list_each_members_last_address_with_the_last_member_first(
    client, booking_request, pending_booking
):
    latest_choice = {"memberId": (await create_member(client))["id"], "addressId": (await create_address(client))["id"]}
    await create_booking(client, booking_request, memberId=latest_choice["memberId"])
    await create_booking(client, booking_request, **latest_choice)

    defaults = await list_items(client, "/booking-defaults")

    assert defaults == [
        latest_choice,
        {"memberId": pending_booking["memberId"], "addressId": pending_booking["addressId"]},
    ]
