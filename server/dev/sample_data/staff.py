from datetime import datetime

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_data.logins import STAFF_EMAIL, STAFF_PASSWORD
from kushal.staff.accounts import save_staff_account
from kushal.staff.schemas import StaffAccountInput


async def seed_staff(session: AsyncSession, *, now: datetime) -> None:
    account_input = StaffAccountInput(email=STAFF_EMAIL, name="Neha Joshi", password=STAFF_PASSWORD)
    await save_staff_account(session, account_input=account_input, now=now)
