from tests.fakes.payment_provider import TEST_CARD_NUMBER
from tests.support.catalog import create_package, create_service_area
from tests.support.members import create_address
from tests.support.time import parse_ist

DECLINED_CARD_NUMBER = "4000 0000 0000 0002"
DEFAULT_SLOT_START = parse_ist("2027-01-12 10:00")


async def prepare_booking_request(session, account):
    """Create a served address and a package, and return a valid POST /bookings body."""
    await create_service_area(session)
    package = await create_package(session)
    address = await create_address(account.client)
    return {
        "memberId": account.self_member_id,
        "addressId": address["id"],
        "slotStart": DEFAULT_SLOT_START.isoformat(),
        "packageIds": [str(package.id)],
    }


async def create_booking(client, booking_request, **overrides):
    response = await client.post("/bookings", json=booking_request | overrides)
    return response.raise_for_status().json()


async def get_booking(client, booking):
    response = await client.get(f"/bookings/{booking['id']}")
    return response.raise_for_status().json()


async def start_checkout(client, booking):
    response = await client.post(f"/bookings/{booking['id']}/payment")
    return response.raise_for_status().json()["checkoutUrl"]


async def submit_card(client, checkout_url, card_number=TEST_CARD_NUMBER):
    await client.post(checkout_url, data={"cardNumber": card_number})


async def verify_payment(client, booking):
    response = await client.post(f"/bookings/{booking['id']}/payment/verify")
    return response.raise_for_status().json()


async def pay_booking(client, booking, card_number=TEST_CARD_NUMBER):
    await submit_card(client, await start_checkout(client, booking), card_number)
    return await verify_payment(client, booking)
