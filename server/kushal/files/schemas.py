from uuid import UUID

from kushal.core.schemas import ApiModel
from kushal.files.models import FileKind


class FileResponse(ApiModel):
    id: UUID
    kind: FileKind
    mime: str
    size_bytes: int
    url: str
