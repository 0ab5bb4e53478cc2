import pytest
from sqlalchemy import select, update

from kushal.bookings.models import Booking, BookingState
from kushal.core.database import Base
from kushal.core.sms_outbox import enqueue_sms
from tests.support.bookings import create_booking, pay_booking, prepare_booking_request, start_checkout, submit_card
from tests.support.community import insert_challenge, join_community, post_cheer
from tests.support.files import is_in_storage, upload_prescription
from tests.support.health import delete_only_reading, store_steps
from tests.support.medicines import create_medicine, log_dose
from tests.support.providers import create_appointment, create_provider
from tests.support.refills import create_refill
from tests.support.responses import get_refusal

# Every other table counts as personal, so a new one fails these tests until it is filled below or listed here.
IMPERSONAL_TABLES = {
    "audit_entries",
    "challenges",
    "import_drafts",
    "labs",
    "packages",
    "payments",
    "providers",
    "rate_limit_windows",
    "refunds",
    "service_areas",
    "staff_accounts",
    "staff_sessions",
}
PERSONAL_TABLES = set(Base.metadata.tables) - IMPERSONAL_TABLES


async def read_tables(session, table_names):
    return {name: (await session.execute(select(Base.metadata.tables[name]))).all() for name in table_names}


@pytest.fixture
async def pending_booking(session, account):
    return await create_booking(account.client, await prepare_booking_request(session, account))


@pytest.fixture
async def rows_of_other_account(session, other_account):
    await join_community(other_account, "Farah K.")
    return await read_tables(session, PERSONAL_TABLES)


@pytest.fixture
async def filled_account(session, clock, create_account, other_account, rows_of_other_account):
    account = await create_account(name="Asha Kulkarni")
    client = account.client
    await client.post("/auth/code", json={"phone": account.phone})
    enqueue_sms(session, phone=account.phone, text="Your report is ready.", now=clock.now)
    booking_request = await prepare_booking_request(session, account)
    prescription = await upload_prescription(client)
    await pay_booking(client, await create_booking(client, booking_request, prescriptionFileId=prescription["id"]))
    await create_appointment(client, account.self_member_id, await create_provider(session))
    await create_refill(session, account)
    medicine = await create_medicine(account, name="Shelcal")
    await join_community(account)
    await client.post(f"/challenges/{(await insert_challenge(session)).id}/join")
    await store_steps(account, 90_000)
    await delete_only_reading(account)
    await store_steps(account, 9000)
    await post_cheer(account, other_account)
    await post_cheer(other_account, account)
    clock.advance(hours=11)
    await log_dose(client, medicine, "2027-01-11 20:00")
    return account


async def test_filled_account_has_a_row_in_every_personal_table(session, filled_account, rows_of_other_account):
    rows = await read_tables(session, PERSONAL_TABLES)

    assert [name for name in PERSONAL_TABLES if rows[name] == rows_of_other_account[name]] == []


async def test_only_the_rows_of_other_accounts_remain(session, filled_account, rows_of_other_account):
    await filled_account.client.delete("/me")

    rows = await read_tables(session, PERSONAL_TABLES)
    # A file's row has no owner from now on, and goes when the job deletes its content.
    rows["files"] = [row for row in rows["files"] if row.owner_user_id is not None]
    assert rows == rows_of_other_account


async def test_no_table_names_the_user(session, filled_account):
    await filled_account.client.delete("/me")

    database_text = str(await read_tables(session, Base.metadata.tables))
    assert [text for text in (filled_account.user_id, filled_account.phone, "Asha") if text in database_text] == []


async def test_files_are_erased_from_storage(client, runtime, run_jobs):
    prescription = await upload_prescription(client)

    await client.delete("/me")
    await run_jobs()

    assert not is_in_storage(runtime, prescription["id"])


async def test_token_is_revoked(client):
    await client.delete("/me")

    assert get_refusal(await client.get("/me")) == (401, "token_revoked")


async def test_uncollected_booking_is_refunded(client, clock, run_jobs, payment_provider, pending_booking):
    await pay_booking(client, pending_booking)

    await client.delete("/me")
    clock.advance(minutes=1)
    await run_jobs()

    assert list(payment_provider.refunded_paise_by_key.values()) == [pending_booking["amountPaise"]]


async def test_card_charged_after_deletion_is_refunded(client, clock, run_jobs, payment_provider, pending_booking):
    checkout_url = await start_checkout(client, pending_booking)
    await client.delete("/me")

    await submit_card(client, checkout_url)
    for _ in range(2):
        clock.advance(minutes=1)
        await run_jobs()

    assert list(payment_provider.refunded_paise_by_key.values()) == [pending_booking["amountPaise"]]


async def test_collected_booking_is_not_refunded(client, session, pending_booking):
    await pay_booking(client, pending_booking)
    await session.execute(update(Booking).values(state=BookingState.SAMPLE_COLLECTED))

    await client.delete("/me")

    assert await read_tables(session, ["bookings", "refunds"]) == {"bookings": [], "refunds": []}
