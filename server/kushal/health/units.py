from dataclasses import dataclass, field
from enum import StrEnum

from kushal.health.errors import ReadingOutOfRangeError, ReadingUnitError
from kushal.health.models import HealthMetric


class HealthUnit(StrEnum):
    STEPS = "steps"
    BPM = "bpm"
    PERCENT = "%"
    FRACTION = "fraction"
    MMHG = "mmHg"
    MG_PER_DL = "mg/dL"
    MMOL_PER_L = "mmol/L"
    KG = "kg"
    LB = "lb"


@dataclass(frozen=True)
class MetricScale:
    """How a metric is stored. The range only excludes typing and sensor errors, and has no medical meaning."""

    unit: HealthUnit
    min_value: int
    max_value: int
    decimal_places: int = 0
    factor_by_other_unit: dict[HealthUnit, float] = field(default_factory=dict)


SCALE_BY_METRIC = {
    HealthMetric.STEPS: MetricScale(HealthUnit.STEPS, 1, 150_000),
    HealthMetric.HEART_RATE: MetricScale(HealthUnit.BPM, 20, 300),
    HealthMetric.BLOOD_PRESSURE: MetricScale(HealthUnit.MMHG, 20, 300),
    HealthMetric.GLUCOSE: MetricScale(
        HealthUnit.MG_PER_DL, 10, 1_000, factor_by_other_unit={HealthUnit.MMOL_PER_L: 18.016}
    ),
    HealthMetric.SPO2: MetricScale(HealthUnit.PERCENT, 30, 100, factor_by_other_unit={HealthUnit.FRACTION: 100}),
    HealthMetric.WEIGHT: MetricScale(
        HealthUnit.KG, 1, 500, decimal_places=1, factor_by_other_unit={HealthUnit.LB: 0.45359237}
    ),
}


def convert_to_stored_unit(metric: HealthMetric, *, value: float, unit: HealthUnit) -> float:
    scale = SCALE_BY_METRIC[metric]
    factor = 1 if unit is scale.unit else scale.factor_by_other_unit.get(unit)
    if factor is None:
        raise ReadingUnitError(unit=scale.unit)
    stored_value = round(value * factor, scale.decimal_places)
    if not scale.min_value <= stored_value <= scale.max_value:
        raise ReadingOutOfRangeError(min=scale.min_value, max=scale.max_value, unit=scale.unit)
    return stored_value
