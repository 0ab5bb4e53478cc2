from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Base, Record, build_trigram_index


class PackageCategory(StrEnum):
    FULL_BODY = "full_body"
    DIABETES = "diabetes"
    THYROID = "thyroid"
    HEART = "heart"
    VITAMINS = "vitamins"
    INFECTION = "infection"
    BLOOD = "blood"
    LIVER = "liver"
    KIDNEY = "kidney"
    WOMEN = "women"
    HORMONES = "hormones"
    BONES = "bones"
    ALLERGY = "allergy"
    OTHER = "other"


class Lab(Record):
    __tablename__ = "labs"

    name: Mapped[str] = mapped_column(unique=True)
    city: Mapped[str]
    is_certified: Mapped[bool]


class Package(Record):
    __tablename__ = "packages"
    __table_args__ = (
        CheckConstraint("offer_price_paise > 0 AND offer_price_paise <= list_price_paise", name="price_order"),
        CheckConstraint("turnaround_hours IN (24, 48)", name="turnaround_hours"),
        Index("uq_packages_lab_id_code", "lab_id", "code", unique=True),
        Index("ix_packages_listing", "sort_order", "id", postgresql_where=text("is_active")),
        Index("ix_packages_category_listing", "category", "sort_order", "id", postgresql_where=text("is_active")),
        build_trigram_index("compact_terms"),
        build_trigram_index("search_words"),
    )

    lab_id: Mapped[UUID] = mapped_column(ForeignKey("labs.id"))
    code: Mapped[str]
    name: Mapped[str]
    category: Mapped[PackageCategory]
    tests: Mapped[list[str]]
    aliases: Mapped[list[str]]
    list_price_paise: Mapped[int]
    offer_price_paise: Mapped[int]
    fasting_hours: Mapped[int]
    turnaround_hours: Mapped[int]
    is_active: Mapped[bool]
    sort_order: Mapped[int]

    # Written by search.build_search_columns. They cannot be generated columns: array_to_string is not immutable.
    compact_name: Mapped[str]
    compact_terms: Mapped[str]
    search_words: Mapped[str]


class ServiceArea(Base):
    __tablename__ = "service_areas"
    __table_args__ = (
        CheckConstraint("slot_capacity > 0", name="slot_capacity"),
        Index("ix_service_areas_city_centers", "city", postgresql_include=["lat", "lng"]),
    )

    pincode: Mapped[str] = mapped_column(primary_key=True)
    city: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    slot_capacity: Mapped[int]
