from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.backoffice.cookies import ROOT_PATH, compute_csrf_token, get_session_token, verify_csrf_token
from kushal.backoffice.flash import FLASH_COOKIE, Flash, read_flash, redirect_with_flash
from kushal.backoffice.templating import render_template
from kushal.core.dependencies import NowDep, SessionDep
from kushal.staff.audit import add_audit_entry
from kushal.staff.models import StaffSession
from kushal.staff.sessions import find_staff_session


class SignInRequiredError(Exception):
    """The request has no valid staff session."""


@dataclass(frozen=True)
class StaffContext:
    """A request of a signed-in staff member."""

    request: Request
    session: AsyncSession
    staff_session: StaffSession
    now: datetime

    def render_page(self, template_name: str, **variables: object) -> Response:
        flash = read_flash(self.request, staff_session=self.staff_session)
        page_variables = {
            "staff": self.staff_session.staff,
            "now": self.now,
            "flash": flash,
            "csrf_token": compute_csrf_token(self.request, session_token=get_session_token(self.request)),
        }
        response = render_template(self.request, template_name, page_variables | variables)
        if flash is not None:
            response.delete_cookie(FLASH_COOKIE, path=ROOT_PATH, secure=True)
        return response

    async def finish_action(self, *, subject: str, action: str, path: str | None = None) -> Response:
        """Write the audit entry, and confirm it on `path` or on the page that held the form.

        `subject` names the record ("Booking K-100001") and `action` the change ("Marked as collected"). Neither may
        identify a customer.
        """
        staff_id = self.staff_session.staff_id
        add_audit_entry(self.session, staff_id=staff_id, subject=subject, action=action, now=self.now)
        flash = Flash(message=f"{subject}: {action}")
        return await redirect_with_flash(self.session, request=self.request, flash=flash, path=path)


async def get_staff_context(request: Request, session: SessionDep, now: NowDep) -> StaffContext:
    staff_session = await find_staff_session(session, token=get_session_token(request), now=now)
    if staff_session is None:
        raise SignInRequiredError
    if request.method != "GET":
        await verify_csrf_token(request)
    return StaffContext(request=request, session=session, staff_session=staff_session, now=now)


StaffContextDep = Annotated[StaffContext, Depends(get_staff_context)]
