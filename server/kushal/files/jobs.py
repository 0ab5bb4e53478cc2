from kushal.core.jobs import Job

FILE_JOBS: list[Job] = []
