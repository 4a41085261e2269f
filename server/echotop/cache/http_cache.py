"""Answers a repeated GET before routing, which costs more than the rest of a cached request."""

import re
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime

from cachetools import LRUCache
from starlette.datastructures import Headers
from starlette.routing import BaseRoute
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from echotop.clock import Clock

PUBLIC_MAX_AGE_PATTERN = re.compile(r"public, max-age=([1-9]\d*)")
# The only request headers on which a public response depends.
KEY_HEADER_NAMES = (b"accept-encoding", b"if-none-match")
# Approximate size of the headers, the response object and the LRU bookkeeping.
RESPONSE_OVERHEAD_BYTES = 1500


@dataclass(frozen=True, slots=True)
class StoredResponse:
    route: BaseRoute
    status: int
    headers: list[tuple[bytes, bytes]]
    body: bytes
    stored_at: datetime
    max_age_seconds: int
    size_bytes: int


class HttpCacheMiddleware:
    """Follows each response's `Cache-Control` header, as a CDN would."""

    def __init__(self, app: ASGIApp, clock: Clock, max_bytes: int) -> None:
        self._app = app
        self._clock = clock
        self._responses: LRUCache[tuple[bytes, ...], StoredResponse] = LRUCache(
            max_bytes, getsizeof=lambda response: response.size_bytes
        )

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope.get("method") != "GET":
            await self._app(scope, receive, send)
        elif not await self._send_stored_response(scope, send):
            await self._call_app_and_store(scope, receive, send)

    async def _send_stored_response(self, scope: Scope, send: Send) -> bool:
        """Return False when no fresh response is stored."""
        response = self._responses.get(_build_key(scope))
        if response is None:
            return False
        age_seconds = (self._clock() - response.stored_at).total_seconds()
        if not 0 <= age_seconds < response.max_age_seconds:
            return False
        # The access log reads the route template from the scope.
        scope["route"] = response.route
        headers = [*response.headers, (b"age", b"%d" % age_seconds)]
        await send({"type": "http.response.start", "status": response.status, "headers": headers})
        await send({"type": "http.response.body", "body": response.body})
        return True

    async def _call_app_and_store(self, scope: Scope, receive: Receive, send: Send) -> None:
        messages: list[Message] = []

        async def record_and_send(message: Message) -> None:
            # A copy, because outer middleware can replace the headers.
            messages.append(dict(message))
            await send(message)

        await self._app(scope, receive, record_and_send)
        start, *chunks = messages
        cache_control = Headers(raw=start["headers"]).get("Cache-Control", "")
        if match := PUBLIC_MAX_AGE_PATTERN.match(cache_control):
            key, body = _build_key(scope), b"".join(chunk["body"] for chunk in chunks)
            # LRUCache raises ValueError for a response that exceeds its whole capacity.
            with suppress(ValueError):
                self._responses[key] = StoredResponse(
                    route=scope["route"],
                    status=start["status"],
                    headers=start["headers"],
                    body=body,
                    stored_at=self._clock(),
                    max_age_seconds=int(match[1]),
                    size_bytes=len(body) + sum(map(len, key)) + RESPONSE_OVERHEAD_BYTES,
                )


def _build_key(scope: Scope) -> tuple[bytes, ...]:
    headers = dict(scope["headers"])
    header_values = [headers.get(name, b"") for name in KEY_HEADER_NAMES]
    return scope["path"].encode(), scope["query_string"], *header_values
