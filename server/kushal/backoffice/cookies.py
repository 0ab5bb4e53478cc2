"""The session cookie, and the CSRF token that is derived from it."""

import hmac

from fastapi import Request, Response

from kushal.core.dependencies import get_runtime
from kushal.core.digests import compute_keyed_digest

ROOT_PATH = "/backoffice"
SESSION_COOKIE = "kushal_staff"
CSRF_FIELD = "csrf_token"


class CsrfTokenError(Exception):
    """The submitted form has no CSRF token, or one of another session."""


def set_cookie(response: Response, *, name: str, value: str) -> None:
    response.set_cookie(name, value, path=ROOT_PATH, secure=True, httponly=True, samesite="lax")


def get_session_token(request: Request) -> str:
    return request.cookies.get(SESSION_COOKIE, "")


def compute_csrf_token(request: Request, *, session_token: str) -> str:
    return compute_keyed_digest(get_runtime(request).settings, "csrf", session_token)


async def verify_csrf_token(request: Request) -> None:
    session_token = get_session_token(request)
    submitted_token = str((await request.form()).get(CSRF_FIELD))
    expected_token = compute_csrf_token(request, session_token=session_token)
    if not session_token or not hmac.compare_digest(submitted_token.encode(), expected_token.encode()):
        raise CsrfTokenError
