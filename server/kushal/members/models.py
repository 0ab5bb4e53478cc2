from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Record


class Sex(StrEnum):
    FEMALE = "female"
    MALE = "male"
    OTHER = "other"


class Relation(StrEnum):
    SELF = "self"
    SPOUSE = "spouse"
    CHILD = "child"
    PARENT = "parent"
    OTHER = "other"


class Member(Record):
    __tablename__ = "members"
    __table_args__ = (
        UniqueConstraint("user_id", "idempotency_key"),
        Index("uq_members_self", "user_id", unique=True, postgresql_where=text("relation = 'self'")),
    )

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    name: Mapped[str]
    dob: Mapped[date]
    sex: Mapped[Sex]
    relation: Mapped[Relation]
    pharmacy_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id"))
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]

    @property
    def is_self(self) -> bool:
        return self.relation is Relation.SELF


class Address(Record):
    __tablename__ = "addresses"
    __table_args__ = (UniqueConstraint("user_id", "idempotency_key"),)

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    label: Mapped[str]
    line: Mapped[str]
    pincode: Mapped[str]
    contact_phone: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    idempotency_key: Mapped[str | None]
    created_at: Mapped[datetime]
