from tests.support.responses import list_all_pages
from tests.support.time import parse_ist

UNIT_BY_METRIC = {
    "steps": "steps",
    "heartRate": "bpm",
    "spo2": "%",
    "bpSys": "mmHg",
    "bpDia": "mmHg",
    "glucose": "mg/dL",
    "weight": "kg",
}


def build_sample(metric, value, at="2027-01-11 08:00", **overrides):
    """Return a health-store sample in its stored unit. `at` is in IST."""
    return {
        "metric": metric,
        "value": value,
        "unit": UNIT_BY_METRIC[metric],
        "at": parse_ist(at).isoformat(),
        "source": "healthStore",
    } | overrides


def build_pressure_samples(systolic, diastolic, **overrides):
    return [build_sample("bpSys", systolic, **overrides), build_sample("bpDia", diastolic, **overrides)]


async def post_samples(account, samples, member_id=None):
    body = {"memberId": member_id or account.self_member_id, "samples": samples}
    return await account.client.post("/health-samples", json=body)


async def store_samples(account, samples, member_id=None):
    response = await post_samples(account, samples, member_id)
    return response.raise_for_status().json()


async def store_steps(account, steps, **overrides):
    await store_samples(account, [build_sample("steps", steps, **overrides)])


async def list_readings(account, **params):
    return await list_all_pages(account.client, "/health-samples", memberId=account.self_member_id, **params)


async def delete_only_reading(account):
    [reading] = await list_readings(account)
    response = await account.client.delete(f"/health-samples/{reading['id']}")
    response.raise_for_status()


async def get_metric_summary(account, metric, day_count=7):
    params = {"memberId": account.self_member_id, "metric": metric, "days": day_count}
    response = await account.client.get("/health-summary", params=params)
    [summary] = response.raise_for_status().json()["metrics"]
    return summary


async def get_daily_values(account, metric):
    summary = await get_metric_summary(account, metric)
    return {day["day"]: day["value"] for day in summary["days"]}
