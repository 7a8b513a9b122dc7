import json
from collections.abc import Awaitable, Callable
from typing import Any

from django.conf import settings
from django.utils.http import parse_header_parameters
from rest_framework.exceptions import APIException, ParseError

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
                await send_error(send, PayloadTooLargeError(settings.DATA_UPLOAD_MAX_MEMORY_SIZE))
                return {"type": "http.disconnect"}
            return message

        await self.application(scope, receive_within_limit, send)


class MalformedRequestMiddleware:
    """ASGI middleware that answers 400 to requests for which Django would answer 500."""

    def __init__(self, application: Callable[..., Awaitable[None]]) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        try:
            validate_scope(scope)
        except ParseError as error:
            await send_error(send, error)
        else:
            await self.application(scope, receive, send)


def validate_scope(scope: dict[str, Any]) -> None:
    if b"%00" in scope["query_string"]:
        raise ParseError("The query string contains a NUL character.")
    content_types = [value for name, value in scope["headers"] if name == b"content-type"]
    try:
        parse_header_parameters(b",".join(content_types).decode("latin-1"))
    except ValueError as error:
        raise ParseError("The Content-Type header has an invalid parameter.") from error


async def send_error(send: Send, error: APIException) -> None:
    body = json.dumps(build_error_body(error.default_code, str(error))).encode()
    headers = [(b"content-type", b"application/json")]
    await send({"type": "http.response.start", "status": error.status_code, "headers": headers})
    await send({"type": "http.response.body", "body": body})
