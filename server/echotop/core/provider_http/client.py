import asyncio
import math
from collections import defaultdict
from collections.abc import Callable, Mapping
from contextlib import aclosing, nullcontext
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from urllib.parse import urlencode
from urllib.request import getproxies

import aiohttp
import httpx
from httpx_aiohttp import AiohttpTransport

from echotop.core.clock import Clock
from echotop.core.errors import ProviderBusyError, ProviderError
from echotop.core.provider_http.body import read_body
from echotop.core.provider_http.call_queue import CallQueue
from echotop.core.provider_http.response import ProviderResponse, ProviderStatusError
from echotop.core.settings import Settings

QueryParams = Mapping[str, str | int | float]

MEBIBYTE = 1024 * 1024
MAX_REDIRECT_COUNT = 3
# Caps Retry-After, so that an erroneous value cannot pause a provider indefinitely.
MAX_PAUSE_SECONDS = 3600
# Each provider has its own limit. Hanging providers could exhaust a shared one.
CONNECTION_LIMITS = httpx.Limits(max_connections=None)
CALL_ERRORS = (
    TimeoutError,
    httpx.HTTPError,
    aiohttp.ClientError,
    # A malformed Location header.
    httpx.InvalidURL,
    # A reason phrase that is not UTF-8.
    UnicodeError,
)


@dataclass(frozen=True)
class Provider:
    name: str
    headers: Mapping[str, str] = field(default_factory=dict)
    # Per host.
    max_concurrency: int = 8
    # Applies after a 429 without a valid Retry-After header.
    default_pause_seconds: int = 10
    # The provider's other hosts. A redirect elsewhere fails, so `headers` reach no third party.
    redirect_hosts: tuple[str, ...] = ()


def create_network_transport() -> httpx.AsyncBaseTransport:
    """Return an aiohttp transport, which takes less CPU time than the default one."""
    return AiohttpTransport(limits=CONNECTION_LIMITS)


def create_connection_pool(
    settings: Settings, transport: httpx.AsyncBaseTransport | None
) -> httpx.AsyncClient:
    # httpx applies HTTPS_PROXY, HTTP_PROXY, ALL_PROXY and NO_PROXY only to its default transport.
    has_proxy = any(scheme in getproxies() for scheme in ("https", "http", "all"))
    if transport is None and not has_proxy:
        transport = create_network_transport()
    return httpx.AsyncClient(
        transport=transport,
        limits=CONNECTION_LIMITS,
        headers={"User-Agent": settings.provider_user_agent},
        # ProviderHttpClient applies one timeout to the whole call.
        timeout=None,
    )


class ProviderHttpClient:
    """Bounds the duration, concurrency and size of calls to one provider.

    Every failure is a ProviderError whose message omits the URL, which can contain a location.
    """

    def __init__(
        self, provider: Provider, pool: httpx.AsyncClient, clock: Clock, timeout_seconds: float
    ) -> None:
        self.provider = provider
        self._pool = pool
        self._headers = {
            "Accept": "*/*",
            "Accept-Encoding": "gzip",
            "User-Agent": pool.headers["User-Agent"],
            **provider.headers,
        }
        self._clock = clock
        self._timeout_seconds = timeout_seconds
        self._paused_until = datetime.min.replace(tzinfo=UTC)
        self._queues_by_host: dict[str, CallQueue] = defaultdict(
            lambda: CallQueue(provider.name, provider.max_concurrency, timeout_seconds)
        )

    def raise_if_busy(self, base_url: str) -> None:
        """Raise the ProviderBusyError that a call would get, before it is added to a CallBudget."""
        self._raise_if_paused()
        self._queues_by_host[httpx.URL(base_url).host].raise_if_full()

    async def fetch_response(
        self,
        base_url: str,
        path: str,
        params: QueryParams | None = None,
        *,
        headers: Mapping[str, str] | None = None,
        json_body: object = None,
        max_bytes: int = 4 * MEBIBYTE,
        is_poll: bool = False,
    ) -> ProviderResponse:
        """Send a GET request, or a POST request when `json_body` is given.

        `is_poll` bypasses the queue, so that client requests cannot delay a feed.
        """
        request = httpx.Request(
            "GET" if json_body is None else "POST",
            # With `params`, httpx would parse the URL twice.
            base_url.rstrip("/") + path + (f"?{urlencode(params)}" if params else ""),
            headers={**self._headers, **(headers or {})},
            json=json_body,
        )
        slot = nullcontext() if is_poll else self._queues_by_host[request.url.host].acquire_slot()
        try:
            async with asyncio.timeout(self._timeout_seconds), slot:
                return await self._send_request(request, max_bytes)
        except CALL_ERRORS as error:
            message = f"{self.provider.name} request failed with {type(error).__name__}"
            raise ProviderError(message) from error

    async def _send_request(self, request: httpx.Request, max_bytes: int) -> ProviderResponse:
        name, own_hosts = self.provider.name, (request.url.host, *self.provider.redirect_hosts)
        self._raise_if_paused()
        for _ in range(MAX_REDIRECT_COUNT + 1):
            async with aclosing(await self._pool.send(request, stream=True)) as response:
                if response.is_success:
                    body = await read_body(response, name, max_bytes)
                    return ProviderResponse(name, response.status_code, response.headers, body)
            redirect = response.next_request
            if not (redirect and redirect.url.scheme == "https" and redirect.url.host in own_hosts):
                break
            request = redirect
        self._pause_calls(response)
        raise ProviderStatusError(ProviderResponse(name, response.status_code, response.headers))

    def _raise_if_paused(self) -> None:
        if (pause_seconds := math.ceil((self._paused_until - self._clock()).total_seconds())) > 0:
            message = f"{self.provider.name} is rate limited until {self._paused_until.isoformat()}"
            raise ProviderBusyError(message, retry_after_seconds=pause_seconds)

    def _pause_calls(self, response: httpx.Response) -> None:
        now = self._clock()
        try:
            pause_seconds = _parse_retry_after(response.headers.get("Retry-After", ""), now)
        except (ValueError, OverflowError):
            is_rate_limited = response.status_code == 429
            pause_seconds = self.provider.default_pause_seconds if is_rate_limited else 0
        pause = timedelta(seconds=min(pause_seconds, MAX_PAUSE_SECONDS))
        self._paused_until = max(self._paused_until, now + pause)


HttpClientFactory = Callable[[Provider], ProviderHttpClient]


def _parse_retry_after(value: str, now: datetime) -> float:
    """Return seconds. Raise ValueError unless `value` is an integer or an HTTP date."""
    if value.isdecimal():
        return int(value)
    return (parsedate_to_datetime(value).replace(tzinfo=UTC) - now).total_seconds()
