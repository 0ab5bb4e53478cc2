from uuid import uuid4

import pytest

from kushal.medicines import revisions, service
from tests.support.medicines import (
    build_medicine,
    build_schedule,
    create_medicine,
    log_dose,
    post_medicine,
)
from tests.support.members import create_member
from tests.support.responses import get_refusal, list_items


async def test_medicine_of_second_member_is_not_listed_for_self(account, client):
    parent = await create_member(client)

    await create_medicine(account, memberId=parent["id"])

    assert await list_items(client, "/medicines", memberId=account.self_member_id) == []


async def test_retry_with_same_idempotency_key_creates_one_medicine(account, client):
    for name in ("Telma", "Telma 40"):
        body = build_medicine(memberId=account.self_member_id, name=name)
        await client.post("/medicines", json=body, headers={"Idempotency-Key": "key"})

    assert [item["name"] for item in await list_items(client, "/medicines")] == ["Telma 40"]


async def test_schedules_can_have_different_doses(account):
    schedules = [build_schedule(dose=10, unit="unit"), build_schedule(dose=14, unit="unit", times=["08:00"])]

    medicine = await create_medicine(account, schedules=schedules)

    assert [(item["times"], item["dose"]) for item in medicine["schedules"]] == [(["08:00"], 14), (["20:00"], 10)]


async def test_schedules_cannot_share_a_due_time(account):
    response = await post_medicine(account, schedules=[build_schedule(), build_schedule(dose=2, weekdays=[3])])

    assert get_refusal(response) == (422, "duplicate_dose_time")


async def test_schedules_cannot_mix_units(account):
    response = await post_medicine(account, schedules=[build_schedule(), build_schedule(unit="ml", times=["08:00"])])

    assert get_refusal(response) == (422, "mixed_dose_units")


@pytest.mark.parametrize(
    "overrides",
    [
        {"dose": 0},
        {"dose": -1},
        {"dose": "abc"},
        {"dose": 0.125},
        {"times": []},
        {"times": ["24:00"]},
        {"weekdays": []},
        {"weekdays": [0]},
        {"endDate": "2027-01-10"},
    ],
    ids=str,
)
async def test_invalid_schedule_is_refused(account, overrides):
    response = await post_medicine(account, schedules=[build_schedule(**overrides)])

    assert get_refusal(response) == (422, "invalid_input")


async def test_unknown_pharmacy_is_refused(account):
    response = await post_medicine(account, pharmacyId=str(uuid4()))

    assert get_refusal(response) == (409, "pharmacy_unavailable")


async def test_medicine_count_is_limited(account, medicine, monkeypatch):
    monkeypatch.setattr(service, "MAX_MEDICINES", 1)

    assert get_refusal(await post_medicine(account)) == (409, "medicine_limit_reached")


async def test_schedule_changes_are_rate_limited(client, medicine, monkeypatch):
    monkeypatch.setattr(revisions, "MAX_REVISIONS_PER_HOUR", 1)

    response = await client.put(f"/medicines/{medicine['id']}", json=build_medicine(schedules=[]))

    assert get_refusal(response) == (429, "rate_limit_exceeded")


async def test_deleting_medicine_deletes_its_logs(account, client, medicine):
    await log_dose(client, medicine, "2027-01-11 20:00")

    await client.delete(f"/medicines/{medicine['id']}")

    assert await list_items(client, "/dose-logs", memberId=account.self_member_id) == []


@pytest.mark.parametrize(("method", "suffix"), [("PUT", ""), ("DELETE", ""), ("POST", "/pause"), ("POST", "/resume")])
async def test_medicine_of_another_account_is_not_found(other_account, medicine, method, suffix):
    response = await other_account.client.request(method, f"/medicines/{medicine['id']}{suffix}", json=build_medicine())

    assert response.status_code == 404


async def test_medicine_cannot_be_added_to_member_of_another_account(account, other_account):
    assert (await post_medicine(account, memberId=other_account.self_member_id)).status_code == 404


@pytest.mark.parametrize("path", ["/medicines", "/dose-logs", "/adherence"])
async def test_member_of_another_account_is_not_found(client, other_account, path):
    response = await client.get(path, params={"memberId": other_account.self_member_id, "days": 7})

    assert response.status_code == 404


async def test_deleting_a_member_deletes_their_medicines(account, client):
    parent = await create_member(client)
    await log_dose(client, await create_medicine(account, memberId=parent["id"]), "2027-01-11 20:00")

    await client.delete(f"/members/{parent['id']}")

    assert await list_items(client, "/medicines") == []
