from kushal.community.challenge_admin import create_weekly_challenge
from kushal.core.jobs import Job
from kushal.core.runtime import Runtime


async def ensure_weekly_challenge(runtime: Runtime) -> None:
    async with runtime.session_factory.begin() as session:
        await create_weekly_challenge(session, now=runtime.clock.get_now())


COMMUNITY_JOBS = [Job(ensure_weekly_challenge, interval_seconds=60)]
