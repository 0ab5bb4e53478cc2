from tests.support.medicines import build_schedule, create_medicine, log_dose, update_medicine
from tests.support.responses import list_items


async def test_old_dose_keeps_its_food_timing_after_an_edit(account, client, clock):
    medicine = await create_medicine(account, schedules=[build_schedule(foodTiming="after_food")])
    clock.advance(hours=11)
    await log_dose(client, medicine, "2027-01-11 20:00")
    await update_medicine(client, medicine, schedules=[build_schedule(foodTiming="before_food")])
    clock.advance(days=30)

    [log] = await list_items(client, "/dose-logs", memberId=account.self_member_id, date="2027-01-11")

    assert log["foodTiming"] == "after_food"
