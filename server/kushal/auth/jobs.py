from sqlalchemy import delete

from kushal.auth.codes import CODE_LIFETIME
from kushal.auth.models import AuthToken, SignInCode
from kushal.core.jobs import Job
from kushal.core.runtime import Runtime


async def delete_expired_credentials(runtime: Runtime) -> None:
    now = runtime.clock.get_now()
    async with runtime.session_factory.begin() as session:
        await session.execute(delete(SignInCode).where(SignInCode.created_at <= now - CODE_LIFETIME))
        await session.execute(delete(AuthToken).where(AuthToken.expires_at <= now))


AUTH_JOBS = [Job(delete_expired_credentials, interval_seconds=60)]
