import asyncio

import httpx2
from django.conf import settings

from autocharge.errors import NetworkError, NetworkTimeoutError

MAX_RESPONSE_BYTES = 8 * 1024 * 1024


class BoundedTransport(httpx2.BaseTransport):
    """Carries every request to a network. Raises `NetworkError` on any failure or redirect.

    httpx2's timeouts apply to each read, so a peer that keeps sending never reaches them. The
    exchange runs in an event loop so that one timeout can cover all of it.
    """

    def handle_request(self, request: httpx2.Request) -> httpx2.Response:
        timeout_seconds = settings.NETWORK_TIMEOUT_SECONDS
        try:
            return asyncio.run(asyncio.wait_for(fetch_response(request), timeout_seconds))
        except TimeoutError as error:
            raise NetworkTimeoutError(f"No response within {timeout_seconds} s.") from error
        except httpx2.HTTPError as error:
            raise NetworkError(f"The request failed with {type(error).__name__}.") from error


async def fetch_response(request: httpx2.Request) -> httpx2.Response:
    # Nothing is decompressed, so MAX_RESPONSE_BYTES also bounds memory.
    request.headers["Accept-Encoding"] = "identity"
    request.extensions["timeout"] = httpx2.Timeout(None).as_dict()
    body = bytearray()
    async with httpx2.AsyncHTTPTransport() as transport:
        response = await transport.handle_async_request(request)
        if response.is_redirect:
            raise NetworkError(f"HTTP status {response.status_code}: redirects are not followed.")
        async for chunk in response.aiter_raw():
            body += chunk
            if len(body) > MAX_RESPONSE_BYTES:
                raise NetworkError(f"The response exceeds {MAX_RESPONSE_BYTES} bytes.")
    response.headers.pop("Content-Encoding", None)
    return httpx2.Response(response.status_code, headers=response.headers, content=bytes(body))
