from tests.support.providers import create_provider, list_slot_starts
from tests.support.time import parse_ist


async def test_slots_are_half_hours_that_end_by_closing_time(client, provider):
    slot_starts = await list_slot_starts(client, provider)

    expected_times = ["11 10:00", "11 10:30", "11 11:00", "11 11:30", "12 10:00"]
    assert slot_starts[:5] == [parse_ist(f"2027-01-{text}") for text in expected_times]


async def test_chemist_has_no_slots(client, session):
    assert await list_slot_starts(client, await create_provider(session, type="chemist")) == []


async def test_requested_slot_is_unavailable(client, provider, appointment):
    assert await list_slot_starts(client, provider, is_available=False) == [parse_ist("2027-01-12 10:30")]


async def test_slot_under_an_hour_away_is_not_offered(client, clock, provider):
    clock.now = parse_ist("2027-01-11 09:01")

    assert (await list_slot_starts(client, provider))[0] == parse_ist("2027-01-11 10:30")
