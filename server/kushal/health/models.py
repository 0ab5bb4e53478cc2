from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Base, Record


class HealthMetric(StrEnum):
    STEPS = "steps"
    HEART_RATE = "heartRate"
    BLOOD_PRESSURE = "bloodPressure"
    GLUCOSE = "glucose"
    SPO2 = "spo2"
    WEIGHT = "weight"


class HealthSource(StrEnum):
    HEALTH_STORE = "healthStore"
    MANUAL = "manual"


class HealthSample(Base):
    """One reading in its metric's stored unit. A blood pressure is one row, so that its pair cannot be split."""

    __tablename__ = "health_samples"
    __table_args__ = (
        # Enforces the duplicate rule, and covers the daily aggregates.
        UniqueConstraint(
            "member_id",
            "metric",
            "at",
            "value",
            "diastolic",
            "is_daily_total",
            name="uq_health_samples_reading",
            postgresql_nulls_not_distinct=True,
        ),
        Index("uq_health_samples_daily_total", "member_id", "at", unique=True, postgresql_where=text("is_daily_total")),
        Index(None, "member_id", "at"),
        Index("ix_health_samples_manual", "member_id", "at", postgresql_where=text("source = 'manual'")),
        CheckConstraint("(metric = 'bloodPressure') = (diastolic IS NOT NULL)", name="pressure_pair"),
    )

    # Sequential, because random keys slow down bulk inserts as their index grows.
    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    metric: Mapped[HealthMetric]
    # The systolic pressure, for a blood pressure.
    value: Mapped[float]
    diastolic: Mapped[float | None]
    at: Mapped[datetime]
    source: Mapped[HealthSource]
    # True for the health store's step total of a day, whose `at` is that day's IST midnight.
    is_daily_total: Mapped[bool]


class HealthSampleTombstone(Record):
    """A deleted health-store reading, which the store may still hold and upload again."""

    __tablename__ = "health_sample_tombstones"
    __table_args__ = (Index(None, "member_id", "at"),)

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    metric: Mapped[HealthMetric]
    value: Mapped[float]
    diastolic: Mapped[float | None]
    at: Mapped[datetime]
