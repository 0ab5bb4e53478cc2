from uuid import UUID

from fastapi import APIRouter, Response, UploadFile

from kushal.auth.dependencies import UserIdDep
from kushal.core.dependencies import NowDep, SessionDep, SettingsDep, limit_concurrency
from kushal.core.runtime import ExternalService
from kushal.files import service
from kushal.files.downloads import build_download_response
from kushal.files.errors import FileStorageUnavailableError
from kushal.files.models import FileKind
from kushal.files.schemas import FileResponse

router = APIRouter(
    tags=["files"],
    dependencies=[limit_concurrency(ExternalService.FILE_STORAGE, refusal_type=FileStorageUnavailableError)],
)


@router.post("/files", status_code=201, max_body_size=service.MAX_UPLOAD_BODY_BYTES)
async def upload_file(
    file: UploadFile, session: SessionDep, settings: SettingsDep, user_id: UserIdDep, now: NowDep
) -> FileResponse:
    content = await file.read()
    stored_file = await service.upload_prescription(
        session, settings=settings, user_id=user_id, content=content, now=now
    )
    return FileResponse.model_validate(stored_file)


@router.get("/files/{file_id}/metadata")
async def get_file_metadata(file_id: UUID, session: SessionDep, user_id: UserIdDep) -> FileResponse:
    return FileResponse.model_validate(await service.get_file(session, user_id=user_id, file_id=file_id))


@router.get(
    "/files/{file_id}",
    response_class=Response,
    responses={200: {"content": {mime: {} for mime in sorted(service.ALLOWED_MIME_TYPES[FileKind.PRESCRIPTION])}}},
)
async def download_file(file_id: UUID, session: SessionDep, settings: SettingsDep, user_id: UserIdDep) -> Response:
    stored_file = await service.get_file(session, user_id=user_id, file_id=file_id)
    return await build_download_response(settings, stored_file=stored_file)
