from sqlalchemy import delete

from kushal.core.jobs import Job
from kushal.core.runtime import Runtime
from kushal.staff.models import StaffSession


async def delete_expired_staff_sessions(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        await session.execute(delete(StaffSession).where(StaffSession.expires_at <= runtime.clock.get_now()))


STAFF_JOBS = [Job(delete_expired_staff_sessions, interval_seconds=600)]
