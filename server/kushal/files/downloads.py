from mimetypes import guess_extension

from fastapi import Response

from kushal.core.settings import Settings
from kushal.files.models import StoredFile
from kushal.files.storage import read_content


async def build_download_response(settings: Settings, *, stored_file: StoredFile) -> Response:
    headers = {
        "Content-Disposition": f'inline; filename="{stored_file.kind}{guess_extension(stored_file.mime)}"',
        "X-Content-Type-Options": "nosniff",
    }
    return Response(await read_content(settings, file_id=stored_file.id), media_type=stored_file.mime, headers=headers)
