from kushal.core.jobs import Job

STAFF_JOBS: list[Job] = []
