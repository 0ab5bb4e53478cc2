import asyncio
from datetime import datetime

from passlib.context import CryptContext
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.staff.errors import StaffActionError
from kushal.staff.models import StaffAccount, StaffSession
from kushal.staff.schemas import StaffAccountInput

PASSWORD_CONTEXT = CryptContext(schemes=["argon2"])


async def find_staff_account(session: AsyncSession, *, email: str) -> StaffAccount | None:
    accounts = await session.scalars(select(StaffAccount).where(StaffAccount.email == email.lower()))
    return accounts.one_or_none()


async def _revoke_sessions(session: AsyncSession, *, staff: StaffAccount) -> None:
    await session.execute(delete(StaffSession).where(StaffSession.staff_id == staff.id))


async def save_staff_account(session: AsyncSession, *, account_input: StaffAccountInput, now: datetime) -> StaffAccount:
    """Create an account, or enable the one with the same email, replace its password and revoke its sessions."""
    staff = await find_staff_account(session, email=account_input.email)
    staff = staff or StaffAccount(email=account_input.email, created_at=now)
    staff.name = account_input.name
    staff.password_hash = await asyncio.to_thread(PASSWORD_CONTEXT.hash, account_input.password)
    staff.is_enabled = True
    session.add(staff)
    await session.flush()
    await _revoke_sessions(session, staff=staff)
    return staff


async def disable_staff_account(session: AsyncSession, *, email: str) -> None:
    staff = await find_staff_account(session, email=email)
    if staff is None:
        raise StaffActionError(f"No staff account has the email {email}.")
    staff.is_enabled = False
    await _revoke_sessions(session, staff=staff)
