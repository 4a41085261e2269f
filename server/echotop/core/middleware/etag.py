import asyncio
import hashlib

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# A larger body is hashed in a worker thread, so that it does not block the event loop.
MAX_INLINE_HASH_BYTES = 512 * 1024


class ETagMiddleware:
    """Adds `ETag` to a GET response with status 200, and returns 304 for `If-None-Match`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_message: Message | None = None

        async def send_with_etag(message: Message) -> None:
            nonlocal start_message
            if message["type"] == "http.response.start" and message["status"] == 200:
                start_message = message
                return
            if start_message is not None:
                if not message.get("more_body"):
                    await _apply_etag(Headers(scope=scope), start_message, message)
                await send(start_message)
                start_message = None
            await send(message)

        await self._app(scope, receive, send_with_etag if scope.get("method") == "GET" else send)


async def _apply_etag(
    request_headers: Headers, start_message: Message, body_message: Message
) -> None:
    body = body_message["body"]
    is_small = len(body) <= MAX_INLINE_HASH_BYTES
    digest = hashlib.sha256(body) if is_small else await asyncio.to_thread(hashlib.sha256, body)
    headers = MutableHeaders(scope=start_message)
    # The ETag is weak because the gzip and identity encodings share it.
    headers["ETag"] = f'W/"{digest.hexdigest()[:24]}"'
    if headers["ETag"] in request_headers.get("If-None-Match", ""):
        start_message["status"], body_message["body"] = 304, b""
        del headers["Content-Length"]
