"""Request logging without client addresses, grid points, tile indexes or search text."""

import logging
import time

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger("echotop.access")

LOG_FORMAT = "%(asctime)s %(levelname)s %(name)s %(message)s"


def configure_logging() -> None:
    logging.basicConfig(format=LOG_FORMAT)
    logging.getLogger("echotop").setLevel(logging.INFO)
    # Both loggers write complete URLs; uvicorn adds the client address.
    logging.getLogger("uvicorn.access").disabled = True
    logging.getLogger("httpx").disabled = True


class AccessLogMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_template = getattr(scope.get("route"), "path", "(no route)")
                duration_ms = (time.perf_counter() - start_time) * 1000
                status_code = message["status"]
                logger.info(
                    "%s %s %d %.1f ms", scope["method"], route_template, status_code, duration_ms
                )
            await send(message)

        await self._app(scope, receive, log_and_send)
