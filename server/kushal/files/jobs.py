from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.jobs import Job, process_due_rows
from kushal.core.runtime import Runtime
from kushal.files.models import StoredFile
from kushal.files.storage import delete_content


async def delete_due_files(runtime: Runtime) -> None:
    async def delete_file(session: AsyncSession, stored_file: StoredFile) -> None:
        await delete_content(runtime.settings, file_id=stored_file.id)
        await session.delete(stored_file)

    is_due = StoredFile.delete_after <= runtime.clock.get_now()
    await process_due_rows(runtime, model=StoredFile, is_due=is_due, process_row=delete_file)


FILE_JOBS = [Job(delete_due_files, interval_seconds=15)]
