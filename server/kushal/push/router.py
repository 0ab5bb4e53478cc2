import asyncio
import logging
from uuid import UUID

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, WebSocketException, status
from pydantic import ValidationError

from kushal.auth.tokens import authenticate_token
from kushal.core.dependencies import get_runtime
from kushal.core.errors import RefusalError
from kushal.push.hub import PushHub
from kushal.push.schemas import PushRegistration, ServerMessage

logger = logging.getLogger(__name__)

router = APIRouter()
# OpenAPI cannot describe a WebSocket, so its messages are declared as a webhook, which adds no route.
message_router = APIRouter(tags=["push"], generate_unique_id_function=lambda route: route.name)

REGISTRATION_TIMEOUT_SECONDS = 10
MAX_SOCKETS_PER_ACCOUNT = 10


async def _receive_token(websocket: WebSocket) -> str:
    try:
        frame = await asyncio.wait_for(websocket.receive(), REGISTRATION_TIMEOUT_SECONDS)
        if frame["type"] == "websocket.disconnect":
            raise WebSocketDisconnect(frame["code"])
        return PushRegistration.model_validate_json(frame.get("text") or "").token
    except (TimeoutError, ValidationError) as error:
        raise WebSocketException(status.WS_1008_POLICY_VIOLATION, "token_invalid") from error


async def _authenticate_socket(websocket: WebSocket, *, token: str) -> UUID:
    runtime = get_runtime(websocket)
    async with runtime.autocommit_session_factory() as session:
        try:
            identity = await authenticate_token(
                session, settings=runtime.settings, token=token, now=runtime.clock.get_now()
            )
        except RefusalError as refusal:
            raise WebSocketException(status.WS_1008_POLICY_VIOLATION, refusal.error_code) from refusal
    return identity.user_id


async def _send_messages(websocket: WebSocket, *, token: str) -> None:
    hub: PushHub = websocket.app.state.push_hub
    user_id = await _authenticate_socket(websocket, token=token)
    if hub.count_subscriptions(user_id) >= MAX_SOCKETS_PER_ACCOUNT:
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "too_many_sockets")
    with hub.subscribe(user_id) as queue:
        while True:
            message = await queue.get()
            # The token may have been revoked since the previous message.
            await _authenticate_socket(websocket, token=token)
            await websocket.send_text(message.model_dump_json(by_alias=True))


async def _serve_socket(websocket: WebSocket) -> None:
    token = await _receive_token(websocket)
    # A client sends nothing after its token, so the next frame is its disconnection.
    tasks = [asyncio.create_task(_send_messages(websocket, token=token)), asyncio.create_task(websocket.receive())]
    try:
        finished_tasks, _ = await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
        for task in finished_tasks:
            task.result()
    finally:
        for task in tasks:
            task.cancel()


@router.websocket("/push")
async def stream_push_messages(websocket: WebSocket) -> None:
    await websocket.accept()
    try:
        await _serve_socket(websocket)
    except WebSocketDisconnect as disconnect:
        logger.debug("Push client left with code=%s", disconnect.code)


@message_router.post("push")
async def receive_push_message(message: ServerMessage) -> None:
    """A frame that the server sends on the WebSocket at `/push`, after the client has sent `{"token": "..."}`."""
