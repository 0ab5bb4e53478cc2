import asyncio

import asyncpg
import pytest

from kushal.core.events import EVENT_CHANNEL, Event
from tests.support.medicines import build_medicine, log_dose, log_unscheduled_dose

TIMEOUT_SECONDS = 15


@pytest.fixture
async def receive_topic(database_url, medicine):
    """Return a function that awaits the topic of the next event after `medicine` was created."""
    payloads = asyncio.Queue()
    connection = await asyncpg.connect(database_url)
    await connection.add_listener(EVENT_CHANNEL, lambda *arguments: payloads.put_nowait(arguments[-1]))

    async def receive():
        return Event.model_validate_json(await asyncio.wait_for(payloads.get(), TIMEOUT_SECONDS)).message.topic

    yield receive
    await connection.close()


async def test_scheduled_dose_log_is_published(client, medicine, receive_topic):
    await log_dose(client, medicine, "2027-01-11 20:00")

    assert await receive_topic() == "medicines"


async def test_unscheduled_dose_log_is_published(client, medicine, receive_topic):
    await log_unscheduled_dose(client, medicine)

    assert await receive_topic() == "medicines"


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/pause")])
async def test_change_of_a_medicine_is_published(client, medicine, receive_topic, method, suffix):
    await client.request(method, f"/medicines/{medicine['id']}{suffix}", json=build_medicine())

    assert await receive_topic() == "medicines"


async def test_resume_is_published(client, medicine, receive_topic):
    await client.post(f"/medicines/{medicine['id']}/pause")
    await receive_topic()

    await client.post(f"/medicines/{medicine['id']}/resume")

    assert await receive_topic() == "medicines"
