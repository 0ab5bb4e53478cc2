"""Change notifications, delivered to every worker by PostgreSQL's NOTIFY when the transaction commits."""

from collections.abc import Mapping
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.asyncio import AsyncSession

from kushal.core.schemas import ApiModel

EVENT_CHANNEL = "kushal_events"
NOTIFY_EVENTS = select(func.pg_notify(EVENT_CHANNEL, func.unnest(bindparam("payloads", type_=ARRAY(Text)))))


class PushTopic(StrEnum):
    ACCOUNT = "account"
    MEMBERS = "members"
    BOOKINGS = "bookings"
    APPOINTMENTS = "appointments"
    MEDICINES = "medicines"
    REFILLS = "refills"
    COMMUNITY = "community"


class PushMessage(ApiModel):
    """Names a record that changed. It carries no data, so the app refetches."""

    topic: PushTopic
    record_id: UUID


class Event(ApiModel):
    user_id: UUID
    message: PushMessage


async def publish_events(session: AsyncSession, *, topic: PushTopic, user_id_by_record_id: Mapping[UUID, UUID]) -> None:
    payloads = [
        Event(user_id=user_id, message=PushMessage(topic=topic, record_id=record_id)).model_dump_json()
        for record_id, user_id in user_id_by_record_id.items()
    ]
    # Without a flush, a record that is changed again after its event is still written by one UPDATE.
    with session.no_autoflush:
        await session.execute(NOTIFY_EVENTS, {"payloads": payloads})


async def publish_event(session: AsyncSession, *, user_id: UUID, topic: PushTopic, record_id: UUID) -> None:
    await publish_events(session, topic=topic, user_id_by_record_id={record_id: user_id})
