from sqlalchemy import select, true

from kushal.core.jobs import process_due_rows
from kushal.core.sms_outbox import QueuedSms, enqueue_sms


async def test_rows_that_raise_are_rolled_back_and_do_not_stop_the_sweep(runtime, session, clock):
    for text in ["invalid", "valid"] * 5:
        enqueue_sms(session, phone="+919876543210", text=text, now=clock.now)
    await session.flush()

    async def delete_then_validate(transaction, sms):
        await transaction.delete(sms)
        await transaction.flush()
        if sms.text == "invalid":
            raise ValueError("text is invalid")

    await process_due_rows(runtime, model=QueuedSms, is_due=true(), process_row=delete_then_validate)

    assert list(await session.scalars(select(QueuedSms.text))) == ["invalid"] * 5
