from kushal.backoffice.imports.plan import apply_import_plan, build_import_plan
from kushal.backoffice.imports.providers import PROVIDER_IMPORTER
from tests.support.backoffice import get_page_text, submit_form
from tests.support.providers import CENTER, create_appointment, create_provider
from tests.support.responses import list_items

NEW_PROVIDER_PATH = "/backoffice/providers/new"
PROVIDER_FIELDS = CENTER | {
    "name": "Dr Meera Nair",
    "type": "doctor",
    "specialty": "",
    "registration_number": "MMC/1",
    "address": "4 Station Road",
    "phone": "020 2567 8901",
    "opens_at": "09:00",
    "closes_at": "13:00",
    "open_weekdays": "Mon-Sat",
    "fee_paise": "",
    "rating": "",
    "rating_count": "",
}
PROVIDER_CSV = b"""Reg. No,Provider Name,TYPE,Address,Mobile,Lat,Long,Opening time,Closing time,Days,Fees
mmc/1,Tulsi Physio,Physiotherapist,4 Station Road,98765 10000,18.52,73.857,9 am,6.30 pm,Mon to Fri,Rs. 450/-
"""


async def import_providers(session):
    plan = await build_import_plan(session, importer=PROVIDER_IMPORTER, content=PROVIDER_CSV, defaults={})
    await apply_import_plan(session, plan=plan)
    return plan


async def set_verification(staff_client, provider, *, is_verified):
    await submit_form(staff_client, f"/backoffice/providers/{provider.id}/verification", {"is_verified": is_verified})


async def test_added_provider_awaits_verification(staff_client):
    response = await submit_form(staff_client, NEW_PROVIDER_PATH, PROVIDER_FIELDS, page=NEW_PROVIDER_PATH)

    assert "MMC/1 Not verified" in get_page_text(response)


async def test_duplicate_registration_number_is_refused(staff_client, session):
    await create_provider(session, registration_number="MMC/1")

    response = await submit_form(staff_client, NEW_PROVIDER_PATH, PROVIDER_FIELDS, page=NEW_PROVIDER_PATH)

    assert "Another provider has this registration number" in get_page_text(response)


async def test_edit_reaches_the_app(staff_client, client, session):
    path = f"/backoffice/providers/{(await create_provider(session, registration_number='MMC/1')).id}"

    await submit_form(staff_client, path, PROVIDER_FIELDS | {"fee_paise": "₹1,200"}, page=path)

    assert [provider["feePaise"] for provider in await list_items(client, "/providers", **CENTER)] == [120_000]


async def test_verified_provider_is_listed_in_the_app(staff_client, client, session):
    provider = await create_provider(session, is_verified=False)

    await set_verification(staff_client, provider, is_verified=True)

    assert len(await list_items(client, "/providers", **CENTER)) == 1


async def test_revoking_cancels_upcoming_appointments(staff_client, account, session):
    provider = await create_provider(session)
    await create_appointment(account.client, account.self_member_id, provider)

    await set_verification(staff_client, provider, is_verified=False)

    assert [appointment["state"] for appointment in await list_items(account.client, "/appointments")] == ["cancelled"]


async def test_imported_provider_is_not_listed_until_verified(client, session):
    await import_providers(session)

    assert await list_items(client, "/providers", **CENTER) == []


async def test_import_updates_a_verified_provider(client, session):
    await create_provider(session, registration_number="MMC/1")

    await import_providers(session)

    [provider] = await list_items(client, "/providers", **CENTER)
    expected_fields = {"type": "physio", "closesAt": "18:30", "openWeekdays": [1, 2, 3, 4, 5], "feePaise": 45_000}
    assert provider == provider | expected_fields


async def test_repeated_import_changes_nothing(session):
    await import_providers(session)

    assert (await import_providers(session)).format_summary() == "0 added, 0 updated, 1 unchanged"
