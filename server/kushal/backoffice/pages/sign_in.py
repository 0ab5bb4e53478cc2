import secrets
from typing import Annotated

from fastapi import APIRouter, Depends, Form, Query, Request, Response
from fastapi.responses import RedirectResponse

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.cookies import (
    ROOT_PATH,
    SESSION_COOKIE,
    compute_csrf_token,
    get_session_token,
    set_cookie,
    verify_csrf_token,
)
from kushal.backoffice.error_pages import SIGN_IN_PATH
from kushal.backoffice.templating import render_template
from kushal.core.dependencies import ClientIpDep, NowDep, SessionDep, SettingsDep
from kushal.staff.schemas import Credentials
from kushal.staff.sessions import authenticate_staff, create_staff_session

router = APIRouter()


def _render_form(request: Request, *, email: str = "", error_message: str | None = None) -> Response:
    # Before sign-in the cookie holds a token that has no session row and only keys the CSRF token.
    session_token = get_session_token(request) or secrets.token_urlsafe()
    csrf_token = compute_csrf_token(request, session_token=session_token)
    variables = {"csrf_token": csrf_token, "flash": None, "email": email, "error_message": error_message}
    response = render_template(request, "sign_in.html", variables, status_code=401 if error_message else 200)
    set_cookie(response, name=SESSION_COOKIE, value=session_token)
    return response


@router.get("/sign-in")
async def show_sign_in_form(request: Request) -> Response:
    return _render_form(request)


@router.post("/sign-in", dependencies=[Depends(verify_csrf_token)])
async def sign_in_staff(
    credentials: Annotated[Credentials, Form()],
    request: Request,
    session: SessionDep,
    settings: SettingsDep,
    client_ip: ClientIpDep,
    now: NowDep,
    next_path: Annotated[str, Query(alias="next")] = "",
) -> Response:
    staff = await authenticate_staff(session, settings=settings, credentials=credentials, client_ip=client_ip, now=now)
    if staff is None:
        return _render_form(request, email=credentials.email, error_message="That email or password isn't right.")
    response = RedirectResponse(next_path if next_path.startswith(f"{ROOT_PATH}/") else f"{ROOT_PATH}/", 303)
    set_cookie(response, name=SESSION_COOKIE, value=create_staff_session(session, staff=staff, now=now))
    return response


@router.post("/sign-out")
async def sign_out_staff(context: StaffContextDep) -> Response:
    await context.session.delete(context.staff_session)
    return RedirectResponse(SIGN_IN_PATH, status_code=303)
