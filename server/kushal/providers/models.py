from datetime import time
from enum import StrEnum

from sqlalchemy import CheckConstraint, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Record, build_trigram_index


class ProviderType(StrEnum):
    DOCTOR = "doctor"
    CLINIC = "clinic"
    LAB = "lab"
    PHYSIO = "physio"
    CHEMIST = "chemist"


class Provider(Record):
    __tablename__ = "providers"
    __table_args__ = (
        CheckConstraint("rating BETWEEN 1 AND 5", name="rating"),
        CheckConstraint("opens_at < closes_at", name="opening_hours"),
        # Covers every column that a search filters and sorts by, so that only the returned rows are read.
        Index(
            "ix_providers_location",
            "lat",
            "lng",
            postgresql_include=["type", "specialty", "id"],
            postgresql_where=text("is_verified"),
        ),
        Index("ix_providers_directory", "is_verified", "name", "id"),
        build_trigram_index("name"),
    )

    registration_number: Mapped[str] = mapped_column(unique=True)
    type: Mapped[ProviderType]
    name: Mapped[str]
    specialty: Mapped[str | None]
    address: Mapped[str]
    phone: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    fee_paise: Mapped[int | None]
    rating: Mapped[float | None]
    rating_count: Mapped[int]
    # IST clock times and ISO weekdays.
    opens_at: Mapped[time]
    closes_at: Mapped[time]
    open_weekdays: Mapped[list[int]] = mapped_column(ARRAY(SmallInteger))
    is_verified: Mapped[bool]
