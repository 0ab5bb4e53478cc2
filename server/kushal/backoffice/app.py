"""The staff pages. They are a separate application, which keeps them out of the API's OpenAPI document."""

from fastapi import Depends, FastAPI, Response
from fastapi.responses import RedirectResponse
from fastapi.staticfiles import StaticFiles

from kushal.backoffice.context import get_staff_context
from kushal.backoffice.cookies import ROOT_PATH
from kushal.backoffice.error_pages import register_error_pages
from kushal.backoffice.pages import (
    appointments,
    audit_log,
    booking_actions,
    bookings,
    challenges,
    imports,
    labs,
    packages,
    providers,
    refills,
    service_areas,
    sign_in,
)
from kushal.core.headers import DefaultHeadersMiddleware

PROTECTED_ROUTERS = [
    bookings.router,
    booking_actions.router,
    refills.router,
    appointments.router,
    labs.router,
    packages.router,
    service_areas.router,
    imports.router,
    providers.router,
    challenges.router,
    audit_log.router,
]

SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; script-src 'none'; form-action 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "same-origin",
    "X-Content-Type-Options": "nosniff",
}


async def redirect_to_start_page() -> Response:
    return RedirectResponse(f"{ROOT_PATH}/bookings", status_code=303)


def mount_backoffice(app: FastAPI) -> None:
    backoffice = FastAPI(openapi_url=None)
    backoffice.state.runtime = app.state.runtime
    backoffice.add_middleware(DefaultHeadersMiddleware, headers=SECURITY_HEADERS)
    register_error_pages(backoffice)
    static_files = StaticFiles(packages=[("kushal.backoffice", "static")])
    backoffice.mount("/static", DefaultHeadersMiddleware(static_files, headers={"Cache-Control": "no-cache"}))
    backoffice.add_api_route("/", redirect_to_start_page)
    backoffice.include_router(sign_in.router)
    for router in PROTECTED_ROUTERS:
        backoffice.include_router(router, dependencies=[Depends(get_staff_context)])
    app.mount(ROOT_PATH, backoffice)
