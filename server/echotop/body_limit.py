from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# 4,000 characters take at most 48,000 bytes as escaped JSON.
MAX_BODY_BYTES = 128 * 1024


class BodyLimitMiddleware:
    """Starlette's own limit answers in plain text; this one reaches the common error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0

        async def receive_within_limit() -> Message:
            nonlocal byte_count
            message = await receive()
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes")
            return message

        await self._app(scope, receive_within_limit, send)
