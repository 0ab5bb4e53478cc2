from kushal.core.jobs import Job

COMMUNITY_JOBS: list[Job] = []
