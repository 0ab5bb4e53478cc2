from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.events import PushTopic, publish_event
from kushal.medicines.models import Medicine


async def publish_medicine_change(session: AsyncSession, *, medicine: Medicine) -> None:
    """Make the account's open apps refetch, which also replans their reminders."""
    await publish_event(session, user_id=medicine.user_id, topic=PushTopic.MEDICINES, record_id=medicine.id)
