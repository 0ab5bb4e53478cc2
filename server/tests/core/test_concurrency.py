import asyncio
from pkgutil import resolve_name

import pytest

from kushal.core.database import POOL_SIZE
from kushal.core.runtime import MAX_REQUESTS_PER_SERVICE
from tests.support.bookings import create_booking, prepare_booking_request
from tests.support.files import PDF_CONTENT
from tests.support.responses import get_refusal


@pytest.mark.parametrize(
    ("blocked_function", "path", "arguments", "error_code"),
    [
        ("kushal.auth.codes.send_sms", "/auth/code", {"json": {"phone": "9876543210"}}, "sms_delivery_failed"),
        ("kushal.files.service.write_content", "/files", {"files": {"file": PDF_CONTENT}}, "file_storage_unavailable"),
        (
            "tests.fakes.payment_provider.FakePaymentProvider.create_order",
            "/bookings/{id}/payment",
            {},
            "processor_unavailable",
        ),
    ],
    ids=["sms_gateway", "file_storage", "payment_processor"],
)
async def test_unresponsive_service_cannot_exhaust_the_connection_pool(
    account, session, runtime, monkeypatch, blocked_function, path, arguments, error_code
):
    booking = await create_booking(account.client, await prepare_booking_request(session, account))
    await session.close()
    service_recovered = asyncio.Event()
    call_service = resolve_name(blocked_function)

    async def call_after_recovery(*args, **kwargs):
        await service_recovered.wait()
        return await call_service(*args, **kwargs)

    monkeypatch.setattr(blocked_function, call_after_recovery)
    monkeypatch.setattr("kushal.core.dependencies.SERVICE_QUEUE_TIMEOUT_SECONDS", 0.1)

    requests = [asyncio.create_task(account.client.post(path.format(**booking), **arguments)) for _ in range(POOL_SIZE)]
    first_response = await next(asyncio.as_completed(requests, timeout=15))
    connection_count = runtime.engine.pool.checkedout()
    service_recovered.set()
    await asyncio.gather(*requests)

    assert get_refusal(first_response) == (503, error_code)
    assert connection_count <= MAX_REQUESTS_PER_SERVICE


async def test_request_that_gets_no_session_in_time_is_refused(client, runtime, monkeypatch):
    monkeypatch.setattr(runtime, "session_semaphore", asyncio.Semaphore(0))
    monkeypatch.setattr("kushal.core.dependencies.CONNECTION_TIMEOUT_SECONDS", 0)

    assert get_refusal(await client.get("/me")) == (503, "service_unavailable")
