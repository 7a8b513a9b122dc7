import json
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings

from core.errors import build_error_body
from core.parsers import PayloadTooLargeError

Message = dict[str, Any]
Receive = Callable[[], Awaitable[Message]]
Send = Callable[[Message], Awaitable[None]]


class BodySizeLimitMiddleware:
    """ASGI middleware that stops reading a request at DATA_UPLOAD_MAX_MEMORY_SIZE.

    Django checks that setting only after it has spooled the whole body, of any size, to disk.
    """

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes > settings.DATA_UPLOAD_MAX_MEMORY_SIZE:
                await send_size_error(send)
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


async def send_size_error(send: Send) -> None:
    error = PayloadTooLargeError(settings.DATA_UPLOAD_MAX_MEMORY_SIZE)
    body = json.dumps(build_error_body(error.default_code, str(error))).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
