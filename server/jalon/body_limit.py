from http import HTTPStatus

from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_BODY_BYTES = 6 * 1024 * 1024


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text, without our error code or the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        received_byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal received_byte_count
            _check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_byte_count += len(message.get("body", b""))
            _check_size(received_byte_count)
            return message

        await self._app(scope, receive_within_limit if scope["type"] == "http" else receive, send)


def _check_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        # FastAPI turns any other exception raised while it reads a body into a 400.
        raise HTTPException(
            HTTPStatus.REQUEST_ENTITY_TOO_LARGE, f"the request body exceeds {MAX_BODY_BYTES} bytes"
        )
