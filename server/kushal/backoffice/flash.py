"""Carries a form's result to the next page. The session row holds it, and a cookie marks it as not yet shown."""

from urllib.parse import urlsplit

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from pydantic import BaseModel
from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.cookies import ROOT_PATH, get_session_token, set_cookie
from kushal.staff.models import StaffSession
from kushal.staff.sessions import compute_token_digest

FLASH_COOKIE = "kushal_flash"


class RefusedForm(BaseModel):
    action: str
    submitted: dict[str, list[str]]
    errors: dict[str, str]


class Flash(BaseModel):
    message: str
    refused_form: RefusedForm | None = None


def _get_referring_path(request: Request) -> str:
    referrer = urlsplit(request.headers.get("Referer", ""))._replace(scheme="", netloc="").geturl()
    return referrer if referrer.startswith(f"{ROOT_PATH}/") else f"{ROOT_PATH}/"


async def redirect_with_flash(session: AsyncSession, *, request: Request, flash: Flash, path: str | None) -> Response:
    """Redirect to `path`, or to the page that held the form if `path` is None."""
    await session.execute(
        update(StaffSession)
        .where(StaffSession.token_digest == compute_token_digest(get_session_token(request)))
        .values(flash_json=flash.model_dump_json())
    )
    response = RedirectResponse(path or _get_referring_path(request), status_code=303)
    set_cookie(response, name=FLASH_COOKIE, value="1")
    return response


def read_flash(request: Request, *, staff_session: StaffSession) -> Flash | None:
    if FLASH_COOKIE not in request.cookies or staff_session.flash_json is None:
        return None
    return Flash.model_validate_json(staff_session.flash_json)
