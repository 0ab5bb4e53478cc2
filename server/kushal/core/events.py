"""Change notifications, delivered to every worker by PostgreSQL's NOTIFY when the transaction commits."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.schemas import ApiModel

EVENT_CHANNEL = "kushal_events"


class PushTopic(StrEnum):
    BOOKINGS = "bookings"
    APPOINTMENTS = "appointments"
    REFILLS = "refills"
    COMMUNITY = "community"


class PushMessage(ApiModel):
    """Names a record that changed. It carries no data, so the app refetches."""

    topic: PushTopic
    record_id: UUID


class Event(ApiModel):
    user_id: UUID
    message: PushMessage


async def publish_event(session: AsyncSession, *, user_id: UUID, topic: PushTopic, record_id: UUID) -> None:
    event = Event(user_id=user_id, message=PushMessage(topic=topic, record_id=record_id))
    await session.execute(select(func.pg_notify(EVENT_CHANNEL, event.model_dump_json())))
