from kushal.backoffice.pages.booking_actions import compute_revision
from kushal.bookings.models import Booking
from tests.support.backoffice import get_page_text, submit_form
from tests.support.bookings import get_booking, pay_booking
from tests.support.files import PDF_CONTENT

ACTION_FIELDS = {
    "quote": {"name_1": "Serum ferritin", "price_1": "450", "fasting_hours": "0"},
    "collector": {"name": "Ravi Pawar", "phone": "98220 55555"},
    "collection": {},
    "report": {},
    "cancellation": {"note": "The sample was spoiled"},
}
NEXT_ACTIONS = {
    "awaiting_quote": "quote",
    "confirmed": "collector",
    "collector_assigned": "collection",
    "sample_collected": "report",
}


class BookingDriver:
    """Moves one booking through the staff forms and the customer's API."""

    def __init__(self, booking, *, client, staff_client, session):
        self.booking = booking
        self.path = f"/backoffice/bookings/{booking['id']}"
        self.client = client
        self.staff_client = staff_client
        self.session = session

    async def fetch_booking(self):
        return await get_booking(self.client, self.booking)

    async def submit_action(self, action, *, content=PDF_CONTENT, **overrides):
        """Submit the form of `action`, even if the page does not offer it, and return the next page's text."""
        stored_booking = await self.session.get(Booking, self.booking["id"], populate_existing=True)
        fields = {"revision": compute_revision(stored_booking)} | ACTION_FIELDS[action] | overrides
        files = {"file": ("report.pdf", content)} if action == "report" else None
        response = await submit_form(self.staff_client, f"{self.path}/{action}", fields, page=self.path, files=files)
        return get_page_text(response)

    async def advance_to(self, target_state):
        booking = await self.fetch_booking()
        while (state := booking["state"]) != target_state:
            if target_state == "cancelled":
                await self.submit_action("cancellation")
            elif state == "pending_payment":
                await pay_booking(self.client, booking)
            else:
                await self.submit_action(NEXT_ACTIONS[state])
            booking = await self.fetch_booking()
            assert booking["state"] != state
        return booking
