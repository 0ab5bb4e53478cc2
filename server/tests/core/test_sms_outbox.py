import asyncio

import pytest

from kushal.core.sms_outbox import enqueue_sms

PHONE = "+919876543210"


@pytest.fixture(autouse=True)
async def enqueue_message(session, clock):
    enqueue_sms(session, phone=PHONE, text="Your report is ready.", now=clock.now)
    await session.flush()


async def test_concurrent_workers_send_a_queued_message_once(run_jobs, sms_inbox):
    await asyncio.gather(run_jobs(), run_jobs())

    assert [message.text for message in sms_inbox.list_messages(PHONE)] == ["Your report is ready."]


async def test_message_is_sent_after_a_gateway_failure(run_jobs, runtime, clock, sms_inbox, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(runtime.settings, "smtp_security", "starttls")
        await run_jobs()
    clock.advance(minutes=1)

    await run_jobs()

    assert len(sms_inbox.list_messages(PHONE)) == 1
