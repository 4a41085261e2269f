import asyncio

from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

# 4,000 characters take at most 48,000 bytes as escaped JSON.
MAX_BODY_BYTES = 128 * 1024
# Uvicorn's shutdown waits for every request, including one whose upload has stalled.
BODY_TIMEOUT_SECONDS = 8


class BodyLimitMiddleware:
    """Raises HTTPException, so that the 408 and the 413 have the common error body."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        byte_count = 0
        deadline: float | None = asyncio.get_running_loop().time() + BODY_TIMEOUT_SECONDS

        async def receive_within_limits() -> Message:
            nonlocal byte_count, deadline
            try:
                async with asyncio.timeout_at(deadline):
                    message = await receive()
            except TimeoutError as error:
                detail = f"The request body is incomplete after {BODY_TIMEOUT_SECONDS} seconds"
                raise HTTPException(408, detail, {"Connection": "close"}) from error
            byte_count += len(message.get("body", b""))
            if byte_count > MAX_BODY_BYTES:
                raise HTTPException(413, f"The request body exceeds {MAX_BODY_BYTES} bytes")
            if not message.get("more_body"):
                deadline = None
            return message

        await self._app(scope, receive_within_limits if scope["type"] == "http" else receive, send)
