from echotop.core.scheduler import run_job
from echotop.jobs import list_jobs


async def run_jobs(services, name_prefix=""):
    for job in list_jobs(services):
        if job.name.startswith(name_prefix):
            await run_job(job)
