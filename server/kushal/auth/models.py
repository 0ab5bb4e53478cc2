from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kushal.core.database import Base, Record


class User(Record):
    __tablename__ = "users"

    phone: Mapped[str] = mapped_column(unique=True)
    # Both are null until profile setup.
    city: Mapped[str | None]
    pincode: Mapped[str | None]
    created_at: Mapped[datetime]


class SignInCode(Base):
    __tablename__ = "sign_in_codes"

    phone: Mapped[str] = mapped_column(primary_key=True)
    code_hash: Mapped[str]
    failed_attempt_count: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(index=True)


class AuthToken(Record):
    """A JWT is valid while the row named by its `jti` claim exists."""

    __tablename__ = "auth_tokens"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
