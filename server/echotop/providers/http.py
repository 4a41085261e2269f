"""The HTTP rules that every provider client shares."""

import asyncio
from collections.abc import Mapping
from contextlib import suppress
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from email.utils import parsedate_to_datetime
from typing import TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from echotop.context import AppContext
from echotop.errors import ProviderError

Payload = TypeVar("Payload", bound=BaseModel)
QueryParams = Mapping[str, str | int | float]

# One wrong header must not disable a provider until the next restart.
MAX_RETRY_AFTER_SECONDS = 3600


@dataclass(frozen=True)
class ProviderEndpoint:
    name: str
    base_url: str
    headers: Mapping[str, str] = field(default_factory=dict)
    max_concurrency: int = 8
    max_response_bytes: int = 4 * 1024 * 1024


@dataclass(frozen=True)
class ProviderResponse:
    headers: httpx.Headers
    body: bytes

    @property
    def media_type(self) -> str:
        content_type: str = self.headers.get("Content-Type", "")
        return content_type.partition(";")[0].strip().lower()


class ProviderStatusError(ProviderError):
    def __init__(self, provider_name: str, provider_status_code: int) -> None:
        super().__init__(f"{provider_name} answered with status {provider_status_code}")
        self.provider_status_code = provider_status_code


class ProviderHttpClient:
    """Bounds the duration, concurrency and size of calls to one provider.

    Every failure is a ProviderError whose message omits the URL, which can contain a location.
    """

    def __init__(self, context: AppContext, endpoint: ProviderEndpoint) -> None:
        self._context = context
        self._endpoint = endpoint
        self._semaphore = asyncio.Semaphore(endpoint.max_concurrency)
        self._suspended_until = datetime.min.replace(tzinfo=UTC)

    async def fetch_json(
        self, path: str, payload_type: type[Payload], params: QueryParams | None = None
    ) -> Payload:
        return self.parse_json(await self.fetch_response(path, params), payload_type)

    async def fetch_response(
        self, path: str, params: QueryParams | None = None, *, json_body: object = None
    ) -> ProviderResponse:
        """Send a GET request, or a POST request when `json_body` is given."""
        request = self._context.http_client.build_request(
            "GET" if json_body is None else "POST",
            self._endpoint.base_url.rstrip("/") + path,
            params=params,
            headers=self._endpoint.headers,
            json=json_body,
        )
        timeout_seconds = self._context.settings.provider_timeout_seconds
        try:
            async with asyncio.timeout(timeout_seconds), self._semaphore:
                return await self._send_request(request)
        except (TimeoutError, httpx.HTTPError) as error:
            message = f"{self._endpoint.name} request failed with {type(error).__name__}"
            raise ProviderError(message) from error

    def parse_json(self, response: ProviderResponse, payload_type: type[Payload]) -> Payload:
        try:
            return payload_type.model_validate_json(response.body)
        except ValidationError as error:
            message = f"{self._endpoint.name} sent a body that is not a {payload_type.__name__}"
            raise ProviderError(message) from error

    async def _send_request(self, request: httpx.Request) -> ProviderResponse:
        if self._context.clock() < self._suspended_until:
            raise ProviderError(
                f"{self._endpoint.name} is rate limited until {self._suspended_until.isoformat()}"
            )
        response = await self._context.http_client.send(request, stream=True)
        try:
            if not response.is_success:
                self._apply_retry_after(response)
                raise ProviderStatusError(self._endpoint.name, response.status_code)
            return ProviderResponse(response.headers, await self._read_body(response))
        finally:
            await response.aclose()

    def _apply_retry_after(self, response: httpx.Response) -> None:
        now = self._context.clock()
        with suppress(ValueError):
            delay_seconds = _parse_retry_after(response.headers.get("Retry-After", ""), now)
            delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_AFTER_SECONDS))
            self._suspended_until = now + delay

    async def _read_body(self, response: httpx.Response) -> bytes:
        max_bytes = self._endpoint.max_response_bytes
        body = bytearray()
        async for chunk in response.aiter_bytes():
            body += chunk
            if len(body) > max_bytes:
                raise ProviderError(f"{self._endpoint.name} sent more than {max_bytes} bytes")
        return bytes(body)


def _parse_retry_after(value: str, now: datetime) -> float:
    """Return seconds. Raise ValueError unless `value` is an integer or an HTTP date."""
    if value.isdecimal():
        return int(value)
    return (parsedate_to_datetime(value).replace(tzinfo=UTC) - now).total_seconds()
