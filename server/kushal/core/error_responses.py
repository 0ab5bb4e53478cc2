"""Maps exceptions to the API's one error body."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import Field
from pydantic.alias_generators import to_snake
from pydantic.config import JsonDict
from starlette.exceptions import HTTPException

from kushal.core.errors import (
    InvalidInputError,
    MalformedRequestError,
    NotFoundError,
    RefusalError,
    RequestTooLargeError,
    ServiceUnavailableError,
)
from kushal.core.schemas import ApiModel

logger = logging.getLogger(__name__)

REFUSAL_TYPE_BY_STATUS: dict[int, type[RefusalError]] = {404: NotFoundError, 413: RequestTooLargeError}


def _add_error_code_enum(schema: JsonDict) -> None:
    schema["enum"] = [*sorted(refusal_type.error_code for refusal_type in RefusalError.__subclasses__())]


class ErrorResponse(ApiModel):
    error_code: str = Field(json_schema_extra=_add_error_code_enum)
    message: str
    params: dict[str, str | int]


def build_error_response(refusal: RefusalError) -> JSONResponse:
    body = ErrorResponse(error_code=refusal.error_code, message=refusal.message, params=refusal.params)
    return JSONResponse(body.model_dump(by_alias=True), status_code=refusal.status_code)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(RefusalError)
    async def handle_refusal(request: Request, refusal: RefusalError) -> JSONResponse:
        if refusal.status_code >= 500:
            logger.warning("%s caused by %s", refusal.error_code, type(refusal.__cause__).__name__)
        return build_error_response(refusal)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> JSONResponse:
        first_error = error.errors()[0]
        field_name = [part for part in first_error["loc"] if isinstance(part, str)][-1]
        reason = first_error["msg"].removeprefix("Value error, ")
        return build_error_response(InvalidInputError(field=to_snake(field_name).replace("_", " "), reason=reason))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> JSONResponse:
        response = build_error_response(REFUSAL_TYPE_BY_STATUS.get(error.status_code, MalformedRequestError)())
        response.status_code = error.status_code
        response.headers.update(error.headers or {})
        return response

    # Starlette re-raises after this handler responds, so Uvicorn still logs the traceback.
    @app.exception_handler(500)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return build_error_response(ServiceUnavailableError())
