from datetime import datetime, time
from uuid import uuid4

from kushal.providers.models import Provider
from tests.support.responses import list_items
from tests.support.time import parse_ist

CENTER = {"lat": 18.52, "lng": 73.857}
KM_PER_DEGREE = 111.195
APPOINTMENT_SLOT_START = parse_ist("2027-01-12 10:30")


async def create_provider(session, *, km_north=1.0, **overrides):
    """Create a verified doctor `km_north` of CENTER, open Monday to Saturday from 10:00 to 12:00."""
    defaults = {
        "registration_number": uuid4().hex,
        "type": "doctor",
        "name": "Dr Neha Joshi",
        "address": "4 Station Road, Pune",
        "phone": "+919876510000",
        "lat": CENTER["lat"] + km_north / KM_PER_DEGREE,
        "lng": CENTER["lng"],
        "rating_count": 0,
        "opens_at": time(10),
        "closes_at": time(12),
        "open_weekdays": [1, 2, 3, 4, 5, 6],
        "is_verified": True,
    }
    provider = Provider(**defaults | overrides)
    session.add(provider)
    await session.flush()
    return provider


def build_appointment_request(member_id, provider, slot_start=APPOINTMENT_SLOT_START):
    return {"memberId": member_id, "providerId": str(provider.id), "slotStart": slot_start.isoformat()}


async def create_appointment(client, member_id, provider, slot_start=APPOINTMENT_SLOT_START):
    response = await client.post("/appointments", json=build_appointment_request(member_id, provider, slot_start))
    return response.raise_for_status().json()


async def list_slot_starts(client, provider, *, is_available=True):
    slots = await list_items(client, f"/providers/{provider.id}/slots")
    return [datetime.fromisoformat(slot["slotStart"]) for slot in slots if slot["isAvailable"] is is_available]
