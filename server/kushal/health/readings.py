"""Turns uploaded samples into validated readings."""

from collections import defaultdict
from collections.abc import Iterable, Iterator
from datetime import datetime, timedelta
from itertools import zip_longest
from typing import NamedTuple

from kushal.core.clock import combine_ist, get_ist_date
from kushal.core.errors import RefusalError
from kushal.health.errors import FutureReadingError, PressurePairError
from kushal.health.models import HealthMetric, HealthSource
from kushal.health.schemas import HealthSampleInput, SampleMetric
from kushal.health.units import SCALE_BY_METRIC, convert_to_stored_unit

# A phone whose clock runs slightly fast must still be able to save a reading taken now.
MAX_CLOCK_SKEW = timedelta(minutes=2)

PRESSURE_METRICS = {SampleMetric.BP_SYS, SampleMetric.BP_DIA}
# A lookup is several times faster than calling HealthMetric for each sample.
METRIC_BY_NAME = {metric.value: metric for metric in HealthMetric}


class Reading(NamedTuple):
    """The fields are columns of HealthSample."""

    metric: HealthMetric
    value: float
    diastolic: float | None
    at: datetime
    source: HealthSource
    is_daily_total: bool


def _group_by_reading(samples: Iterable[HealthSampleInput]) -> Iterator[list[HealthSampleInput]]:
    """Yield the samples of each reading: a systolic and a diastolic of one time and source, or a single sample."""
    pressure_samples: defaultdict[tuple[datetime, HealthSource], list[HealthSampleInput]] = defaultdict(list)
    for sample in samples:
        if sample.metric in PRESSURE_METRICS:
            pressure_samples[sample.at, sample.source].append(sample)
        else:
            yield [sample]

    for simultaneous_samples in pressure_samples.values():
        systolic_samples = [sample for sample in simultaneous_samples if sample.metric is SampleMetric.BP_SYS]
        diastolic_samples = [sample for sample in simultaneous_samples if sample.metric is SampleMetric.BP_DIA]
        for pair in zip_longest(systolic_samples, diastolic_samples):
            yield [sample for sample in pair if sample is not None]


def _build_pressure_reading(samples: list[HealthSampleInput]) -> Reading:
    metric = HealthMetric.BLOOD_PRESSURE
    scale = SCALE_BY_METRIC[metric]
    pressures = [round(sample.value) for sample in samples if sample.unit is scale.unit]
    if len(pressures) != 2 or not scale.max_value >= pressures[0] > pressures[1] >= scale.min_value:
        raise PressurePairError(min=scale.min_value, max=scale.max_value)
    systolic, diastolic = pressures
    return Reading(metric, systolic, diastolic, samples[0].at, samples[0].source, is_daily_total=False)


def _build_reading(samples: list[HealthSampleInput], *, latest_allowed_at: datetime) -> Reading:
    sample = samples[0]
    if sample.at > latest_allowed_at:
        raise FutureReadingError
    if sample.metric in PRESSURE_METRICS:
        return _build_pressure_reading(samples)

    metric = METRIC_BY_NAME[sample.metric]
    value = convert_to_stored_unit(metric, value=sample.value, unit=sample.unit)
    is_daily_total = metric is HealthMetric.STEPS and sample.source is HealthSource.HEALTH_STORE
    at = combine_ist(get_ist_date(sample.at)) if is_daily_total else sample.at
    return Reading(metric, value, None, at, sample.source, is_daily_total)


def build_readings(samples: Iterable[HealthSampleInput], *, now: datetime) -> tuple[list[Reading], int]:
    """Return the valid readings and the number of invalid health-store readings. An invalid manual reading raises."""
    latest_allowed_at = now + MAX_CLOCK_SKEW
    readings = []
    rejected_count = 0
    for reading_samples in _group_by_reading(samples):
        try:
            readings.append(_build_reading(reading_samples, latest_allowed_at=latest_allowed_at))
        except RefusalError:
            if reading_samples[0].source is HealthSource.MANUAL:
                raise
            rejected_count += 1
    return readings, rejected_count
