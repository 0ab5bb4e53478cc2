"""Transactions and autocommit sessions take turns on the same pooled connection."""

from sqlalchemy import select

from kushal.core.sms_outbox import QueuedSms, enqueue_sms


async def flush_without_commit(session_factory, *, text, now):
    async with session_factory() as session:
        enqueue_sms(session, phone="+919876543210", text=text, now=now)
        await session.flush()


async def test_transaction_after_an_autocommit_session_rolls_back(runtime, session, clock):
    await flush_without_commit(runtime.autocommit_session_factory, text="autocommit", now=clock.now)

    await flush_without_commit(runtime.session_factory, text="transaction", now=clock.now)

    assert "transaction" not in list(await session.scalars(select(QueuedSms.text)))


async def test_autocommit_session_after_a_transaction_commits(runtime, session, clock):
    await flush_without_commit(runtime.session_factory, text="transaction", now=clock.now)

    await flush_without_commit(runtime.autocommit_session_factory, text="autocommit", now=clock.now)

    assert "autocommit" in list(await session.scalars(select(QueuedSms.text)))
