from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from kushal.core.database import Base, Record


class StaffAccount(Record):
    __tablename__ = "staff_accounts"

    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    password_hash: Mapped[str]
    # A disabled account is kept, because audit entries refer to it.
    is_enabled: Mapped[bool]
    created_at: Mapped[datetime]


class StaffSession(Base):
    __tablename__ = "staff_sessions"

    token_digest: Mapped[str] = mapped_column(primary_key=True)
    staff_id: Mapped[UUID] = mapped_column(ForeignKey("staff_accounts.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # The result of the latest form submission. A refused form's values can exceed a cookie's size limit.
    flash_json: Mapped[str | None]

    staff: Mapped[StaffAccount] = relationship(lazy="raise", viewonly=True)


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Null for a change made from the command line.
    staff_id: Mapped[UUID | None] = mapped_column(ForeignKey("staff_accounts.id"), index=True)
    subject: Mapped[str] = mapped_column(index=True)
    action: Mapped[str]
    created_at: Mapped[datetime]

    staff: Mapped[StaffAccount | None] = relationship(lazy="raise", viewonly=True)
