import asyncio
from datetime import datetime, timedelta
from uuid import UUID

import magic
from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.errors import NotFoundError
from kushal.core.rate_limits import enforce_account_rate_limit
from kushal.core.settings import Settings
from kushal.files.errors import FileTooLargeError, FileTypeUnsupportedError, PrescriptionNotFoundError
from kushal.files.models import FileKind, StoredFile
from kushal.files.storage import write_content

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
# Above the file limit, so that a file somewhat too large gets an explanation and not a bare 413.
MAX_UPLOAD_BODY_BYTES = 3 * MAX_FILE_BYTES
MAX_UPLOADS_PER_DAY = 20
UNATTACHED_FILE_LIFETIME = timedelta(hours=24)

ALLOWED_MIME_TYPES = {
    FileKind.PRESCRIPTION: {"image/jpeg", "image/png", "application/pdf"},
    FileKind.REPORT: {"application/pdf"},
}


async def store_file(
    session: AsyncSession, *, settings: Settings, user_id: UUID, kind: FileKind, content: bytes, now: datetime
) -> StoredFile:
    """Store `content` for `user_id`. Its type is read from its bytes."""
    if len(content) > MAX_FILE_BYTES:
        raise FileTooLargeError(megabytes=MAX_FILE_MEGABYTES)
    mime = await asyncio.to_thread(magic.from_buffer, content, mime=True)
    if mime not in ALLOWED_MIME_TYPES[kind]:
        raise FileTypeUnsupportedError
    stored_file = StoredFile(owner_user_id=user_id, kind=kind, mime=mime, size_bytes=len(content), created_at=now)
    session.add(stored_file)
    await session.flush()
    await write_content(settings, file_id=stored_file.id, content=content)
    return stored_file


async def upload_prescription(
    session: AsyncSession, *, settings: Settings, user_id: UUID, content: bytes, now: datetime
) -> StoredFile:
    """Store a prescription, which is deleted unless a booking attaches it within UNATTACHED_FILE_LIFETIME."""
    await enforce_account_rate_limit(
        session,
        user_id=user_id,
        action="file_upload",
        max_requests=MAX_UPLOADS_PER_DAY,
        window=timedelta(days=1),
        now=now,
    )
    stored_file = await store_file(
        session, settings=settings, user_id=user_id, kind=FileKind.PRESCRIPTION, content=content, now=now
    )
    stored_file.delete_after = now + UNATTACHED_FILE_LIFETIME
    return stored_file


async def attach_prescription(session: AsyncSession, *, user_id: UUID, file_id: UUID) -> None:
    """Exempt the prescription `file_id` from deletion."""
    attached_id = await session.scalar(
        update(StoredFile)
        .where(StoredFile.id == file_id, StoredFile.owner_user_id == user_id, StoredFile.kind == FileKind.PRESCRIPTION)
        .values(delete_after=None)
        .returning(StoredFile.id)
    )
    if attached_id is None:
        raise PrescriptionNotFoundError


async def get_file(session: AsyncSession, *, user_id: UUID, file_id: UUID) -> StoredFile:
    stored_file = await session.scalar(
        select(StoredFile).where(StoredFile.id == file_id, StoredFile.owner_user_id == user_id)
    )
    if stored_file is None:
        raise NotFoundError
    return stored_file


async def erase_file(session: AsyncSession, *, file_id: UUID, now: datetime) -> None:
    """Make `file_id` unreadable. The job deletes its content after the commit, so a rollback loses nothing."""
    await session.execute(
        update(StoredFile).where(StoredFile.id == file_id).values(owner_user_id=None, delete_after=now)
    )


async def erase_user_files(session: AsyncSession, *, user_id: UUID, now: datetime) -> None:
    """Do as erase_file for every file of `user_id`. Call it before deleting the user."""
    await session.execute(
        update(StoredFile).where(StoredFile.owner_user_id == user_id).values(owner_user_id=None, delete_after=now)
    )
