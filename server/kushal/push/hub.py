"""Delivers the events of all workers to the WebSockets of this one."""

import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import asynccontextmanager, contextmanager
from uuid import UUID

import asyncpg
from fastapi import FastAPI

from kushal.core.events import EVENT_CHANNEL, Event
from kushal.push.schemas import RESYNC_MESSAGE, ServerMessage

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
HEALTH_CHECK_INTERVAL_SECONDS = 2
HEALTH_CHECK_TIMEOUT_SECONDS = 10


class PushHub:
    def __init__(self) -> None:
        self._queues_by_user_id: dict[UUID, set[asyncio.Queue[ServerMessage]]] = {}

    def count_subscriptions(self, user_id: UUID) -> int:
        return len(self._queues_by_user_id.get(user_id, ()))

    @contextmanager
    def subscribe(self, user_id: UUID) -> Iterator[asyncio.Queue[ServerMessage]]:
        queue = asyncio.Queue[ServerMessage]()
        queue.put_nowait(RESYNC_MESSAGE)
        queues = self._queues_by_user_id.setdefault(user_id, set())
        queues.add(queue)
        try:
            yield queue
        finally:
            queues.remove(queue)
            if not queues:
                del self._queues_by_user_id[user_id]

    def deliver_event(self, event: Event) -> None:
        for queue in self._queues_by_user_id.get(event.user_id, ()):
            queue.put_nowait(event.message)

    def request_resync(self) -> None:
        for queues in self._queues_by_user_id.values():
            for queue in queues:
                queue.put_nowait(RESYNC_MESSAGE)


async def _listen_until_disconnected(hub: PushHub, *, database_url: str) -> None:
    def handle_notification(connection: object, pid: int, channel: str, payload: object) -> None:
        hub.deliver_event(Event.model_validate_json(str(payload)))

    connection = await asyncpg.connect(
        database_url, command_timeout=HEALTH_CHECK_TIMEOUT_SECONDS, server_settings={"application_name": "kushal_push"}
    )
    try:
        await connection.add_listener(EVENT_CHANNEL, handle_notification)
        hub.request_resync()
        while True:
            # A connection that only listens never raises when it is lost.
            await asyncio.sleep(HEALTH_CHECK_INTERVAL_SECONDS)
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()


async def _listen_forever(hub: PushHub, *, database_url: str) -> None:
    while True:
        try:
            await _listen_until_disconnected(hub, database_url=database_url)
        except (OSError, asyncpg.PostgresError, asyncpg.InterfaceError, asyncpg.InternalClientError) as error:
            logger.warning("Listening on channel=%s failed with %s", EVENT_CHANNEL, type(error).__name__)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_push_hub(app: FastAPI) -> AsyncIterator[None]:
    app.state.push_hub = hub = PushHub()
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(_listen_forever(hub, database_url=app.state.runtime.settings.database_url))
        yield
        listener.cancel()
