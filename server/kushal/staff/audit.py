from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from kushal.staff.models import AuditEntry

SELECT_AUDIT_ENTRIES = select(AuditEntry).options(joinedload(AuditEntry.staff)).order_by(AuditEntry.id.desc())


def add_audit_entry(session: AsyncSession, *, staff_id: UUID | None, subject: str, action: str, now: datetime) -> None:
    """Record a change. Entries outlive deleted accounts, so `subject` and `action` must not identify a customer."""
    session.add(AuditEntry(staff_id=staff_id, subject=subject, action=action, created_at=now))
