"""File content, kept under FILE_STORAGE_URL."""

import asyncio
from uuid import UUID

import fsspec

from kushal.core.settings import Settings
from kushal.files.errors import FileStorageUnavailableError


def _get_url(settings: Settings, file_id: UUID) -> str:
    # The prefix spreads files over 256 directories.
    return f"{settings.file_storage_url.rstrip('/')}/{file_id.hex[:2]}/{file_id.hex}"


async def write_content(settings: Settings, *, file_id: UUID, content: bytes) -> None:
    def write_file() -> None:
        with fsspec.open(_get_url(settings, file_id), "wb") as stream:
            stream.write(content)

    try:
        await asyncio.to_thread(write_file)
    except OSError as error:
        raise FileStorageUnavailableError from error


async def read_content(settings: Settings, *, file_id: UUID) -> bytes:
    filesystem, path = fsspec.url_to_fs(_get_url(settings, file_id))
    try:
        content: bytes = await asyncio.to_thread(filesystem.cat_file, path)
    except OSError as error:
        raise FileStorageUnavailableError from error
    return content


async def delete_content(settings: Settings, *, file_id: UUID) -> None:
    filesystem, path = fsspec.url_to_fs(_get_url(settings, file_id))
    # An earlier run may have deleted the content and then failed to commit.
    if await asyncio.to_thread(filesystem.exists, path):
        await asyncio.to_thread(filesystem.rm_file, path)
