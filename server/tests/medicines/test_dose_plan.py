from tests.support.medicines import create_medicine, log_dose, log_unscheduled_dose
from tests.support.members import create_member

DUE_AT = "2027-01-11 20:00"


async def get_total_points(client):
    return (await client.get("/community/profile")).json()["totalPoints"]


async def test_taking_all_doses_of_any_one_member_earns_10_points(account, client, medicine):
    parent = await create_member(client)

    await log_dose(client, await create_medicine(account, memberId=parent["id"]), DUE_AT)

    assert await get_total_points(client) == 10


async def test_unlogged_dose_leaves_the_plan_incomplete(account, client, medicine):
    await create_medicine(account, name="Pan 40")

    await log_dose(client, medicine, DUE_AT)

    assert await get_total_points(client) == 0


async def test_skipped_dose_leaves_the_plan_incomplete(account, client, medicine):
    await log_dose(client, await create_medicine(account, name="Pan 40"), DUE_AT, "skipped")

    await log_dose(client, medicine, DUE_AT)

    assert await get_total_points(client) == 0


async def test_unscheduled_dose_earns_no_points(account, client):
    await log_unscheduled_dose(client, await create_medicine(account, schedules=[]))

    assert await get_total_points(client) == 0
