import json
from datetime import datetime
from pathlib import Path
from uuid import uuid4

import pytest

from kushal.medicines.expansion import list_doses
from kushal.medicines.models import Schedule
from kushal.medicines.schemas import ScheduleResponse
from tests.support.medicines import build_schedule

CASE_FILE = json.loads(Path(__file__).with_name("expansion_cases.json").read_text())


@pytest.mark.parametrize("case", CASE_FILE["cases"], ids=lambda case: case["name"])
def test_schedule_expands_to_expected_due_times(case):
    fields = build_schedule(id=uuid4(), revision=1, foodTiming="any") | CASE_FILE["defaultSchedule"] | case["schedule"]
    schedule = Schedule(**ScheduleResponse.model_validate(fields).model_dump())

    doses = list_doses([schedule], start=datetime.fromisoformat(case["start"]), end=datetime.fromisoformat(case["end"]))

    assert [dose.due_at for dose in doses] == [datetime.fromisoformat(due_at) for due_at in case["expected"]]
