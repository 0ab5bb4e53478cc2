from kushal.core.jobs import Job

MEDICINE_JOBS: list[Job] = []
