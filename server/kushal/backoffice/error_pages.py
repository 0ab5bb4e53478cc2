"""A refused form returns to its page with the reason and its values. Any other failure gets an error page."""

from urllib.parse import urlencode

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import RedirectResponse
from starlette.exceptions import HTTPException

from kushal.backoffice.context import SignInRequiredError
from kushal.backoffice.cookies import CSRF_FIELD, ROOT_PATH, CsrfTokenError
from kushal.backoffice.flash import Flash, RefusedForm, redirect_with_flash
from kushal.backoffice.templating import render_template
from kushal.backoffice.validation import describe_error
from kushal.core.dependencies import get_runtime
from kushal.core.errors import NotFoundError, RefusalError, ServiceUnavailableError
from kushal.staff.errors import StaffActionError

SIGN_IN_PATH = f"{ROOT_PATH}/sign-in"
FIELD_ERRORS_MESSAGE = "Nothing was saved. Check the marked fields."


def _render_error_page(request: Request, message: str, *, status_code: int) -> Response:
    return render_template(request, "error.html", {"message": message}, status_code=status_code)


async def _refuse_request(
    request: Request, message: str, *, status_code: int, field_errors: dict[str, str] | None = None
) -> Response:
    # The sign-in form is excluded, so that a password is never stored.
    if request.method == "GET" or request.url.path == SIGN_IN_PATH:
        return _render_error_page(request, message, status_code=status_code)
    form = await request.form()
    submitted = {
        name: [value for value in form.getlist(name) if isinstance(value, str)] for name in form if name != CSRF_FIELD
    }
    refused_form = RefusedForm(action=request.url.path, submitted=submitted, errors=field_errors or {})
    async with get_runtime(request).session_factory.begin() as session:
        flash = Flash(message=message, refused_form=refused_form)
        return await redirect_with_flash(session, request=request, flash=flash, path=None)


def register_error_pages(app: FastAPI) -> None:
    @app.exception_handler(SignInRequiredError)
    async def redirect_to_sign_in(request: Request, error: SignInRequiredError) -> Response:
        next_path = request.url.replace(scheme="", netloc="")
        query = f"?{urlencode({'next': next_path})}" if request.method == "GET" else ""
        return RedirectResponse(SIGN_IN_PATH + query, status_code=303)

    @app.exception_handler(CsrfTokenError)
    async def handle_csrf_error(request: Request, error: CsrfTokenError) -> Response:
        return _render_error_page(request, "That form has expired. Reload its page and try again.", status_code=403)

    @app.exception_handler(RefusalError)
    async def handle_refusal(request: Request, refusal: RefusalError) -> Response:
        return await _refuse_request(request, refusal.message, status_code=refusal.status_code)

    @app.exception_handler(StaffActionError)
    async def handle_staff_action_error(request: Request, error: StaffActionError) -> Response:
        if error.field_name is None:
            return await _refuse_request(request, error.message, status_code=409)
        field_errors = {error.field_name: error.message}
        return await _refuse_request(request, FIELD_ERRORS_MESSAGE, status_code=422, field_errors=field_errors)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        message = FIELD_ERRORS_MESSAGE
        field_errors = {}
        for details in error.errors():
            match details["loc"]:
                case ("body", field_name, *_):
                    field_errors[field_name] = describe_error(details)
                case ("body",):
                    message = describe_error(details)
                case _:
                    message = "That address isn't valid. Check the link."
        return await _refuse_request(request, message, status_code=422, field_errors=field_errors)

    @app.exception_handler(HTTPException)
    async def handle_http_exception(request: Request, error: HTTPException) -> Response:
        message = NotFoundError().message if error.status_code == 404 else error.detail
        return _render_error_page(request, message, status_code=error.status_code)

    @app.exception_handler(500)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return _render_error_page(request, ServiceUnavailableError().message, status_code=503)
