from fastapi import APIRouter, Response

from kushal.backoffice.context import StaffContextDep
from kushal.backoffice.paging import PageNumberQuery, fetch_page
from kushal.core.schemas import SearchText
from kushal.staff.audit import SELECT_AUDIT_ENTRIES
from kushal.staff.models import AuditEntry

router = APIRouter(prefix="/audit-log")


@router.get("")
async def list_audit_entries(
    context: StaffContextDep, q: SearchText = "", page_number: PageNumberQuery = 1
) -> Response:
    statement = SELECT_AUDIT_ENTRIES.where(AuditEntry.subject.icontains(q, autoescape=True))
    page = await fetch_page(context.session, statement, page_number=page_number)
    return context.render_page("audit_log.html", page=page)
