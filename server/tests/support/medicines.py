from tests.support.responses import list_items
from tests.support.time import parse_ist


def build_schedule(**overrides):
    return {
        "dose": 1,
        "unit": "tablet",
        "times": ["20:00"],
        "weekdays": [1, 2, 3, 4, 5, 6, 7],
        "startDate": "2027-01-11",
    } | overrides


def build_medicine(**overrides):
    return {"name": "Telma 40", "form": "tablet", "schedules": [build_schedule()]} | overrides


async def post_medicine(account, **overrides):
    return await account.client.post("/medicines", json=build_medicine(memberId=account.self_member_id) | overrides)


async def create_medicine(account, **overrides):
    return (await post_medicine(account, **overrides)).raise_for_status().json()


async def update_medicine(client, medicine, **overrides):
    response = await client.put(f"/medicines/{medicine['id']}", json=build_medicine(**overrides))
    return response.raise_for_status().json()


async def get_medicine(client, medicine):
    return next(item for item in await list_items(client, "/medicines") if item["id"] == medicine["id"])


async def put_dose_log(client, medicine, due_at, status="taken", at=None):
    """Log a dose of `medicine`'s latest schedule. `due_at` and `at` are IST, and `at` defaults to `due_at`."""
    body = {
        "scheduleId": medicine["schedules"][-1]["id"],
        "dueAt": parse_ist(due_at).isoformat(),
        "status": status,
        "at": parse_ist(at or due_at).isoformat(),
    }
    return await client.put("/dose-logs", json=body)


async def log_dose(client, medicine, due_at, status="taken", at=None):
    return (await put_dose_log(client, medicine, due_at, status, at)).raise_for_status().json()


async def put_unscheduled_dose_log(client, medicine, taken_at="2027-01-11 08:30", at=None, **overrides):
    """`taken_at` and `at` are IST, and `at` defaults to `taken_at`."""
    body = {
        "medicineId": medicine["id"],
        "dueAt": parse_ist(taken_at).isoformat(),
        "dose": 1,
        "status": "taken",
        "at": parse_ist(at or taken_at).isoformat(),
    }
    return await client.put("/unscheduled-dose-logs", json=body | overrides)


async def log_unscheduled_dose(client, medicine, **overrides):
    return (await put_unscheduled_dose_log(client, medicine, **overrides)).raise_for_status().json()
