import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import SQLAlchemyError

from jalon.auth.tokens import authenticate_token
from jalon.errors import ApiError, ErrorResponse
from jalon.realtime.schemas import LiveAuthentication, LiveSignal
from jalon.realtime.signals import SignalQueue
from jalon.resources import Resources, ResourcesDep

AUTHENTICATION_TIMEOUT_SECONDS = 10
CLOSE_UNAUTHORIZED = 4401

router = APIRouter()
webhooks = APIRouter()


@webhooks.post(
    "live",
    operation_id="live",
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    response_model=LiveAuthentication,
)
def describe_live_messages(body: LiveSignal) -> None:
    """OpenAPI cannot describe a WebSocket. This entry names the two messages of `/live`."""


@router.websocket("/live")
async def stream_signals(websocket: WebSocket, resources: ResourcesDep) -> None:
    await websocket.accept()
    close_code = None
    try:
        await _serve_socket(websocket, resources)
    except* WebSocketDisconnect:
        pass
    except* (ApiError, ValidationError, TimeoutError):
        close_code = CLOSE_UNAUTHORIZED
    except* SQLAlchemyError:
        close_code = status.WS_1013_TRY_AGAIN_LATER
    if close_code:
        # The client may have left meanwhile, which Uvicorn reports as either of these.
        with suppress(WebSocketDisconnect, RuntimeError):
            await websocket.close(close_code)


async def _serve_socket(websocket: WebSocket, resources: Resources) -> None:
    async with asyncio.timeout(AUTHENTICATION_TIMEOUT_SECONDS):
        token = LiveAuthentication.model_validate_json(await _receive_text(websocket)).token
    user = await authenticate_token(resources, token)
    with resources.signals.subscribe(user.id) as queue:
        await websocket.send_text(LiveSignal(type="ready").model_dump_json())
        async with asyncio.TaskGroup() as task_group:
            task_group.create_task(_forward_signals(websocket, queue, resources, token))
            while True:
                await _receive_text(websocket)


async def _forward_signals(
    websocket: WebSocket, queue: SignalQueue, resources: Resources, token: str
) -> None:
    while True:
        await websocket.send_text(LiveSignal(type=await queue.get()).model_dump_json())
        # Checked after the send, so that a deleted account's devices pull and learn of it.
        await authenticate_token(resources, token)


async def _receive_text(websocket: WebSocket) -> str:
    message = await websocket.receive()
    if message["type"] == "websocket.disconnect":
        raise WebSocketDisconnect(message["code"])
    return message.get("text") or ""
