from collections.abc import Awaitable, Callable
from datetime import timedelta
from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request, Response, params

from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.core.settings.miss_limits import MissLimitName


def provide_service(name: str) -> Callable[[Request], Awaitable[object]]:
    """Return a dependency for the attribute `name` of the lifespan's `Services`."""

    async def get_service(request: Request) -> object:
        return getattr(request.state.services, name)

    return get_service


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address or the IPv6 /64 network that per-client limits count against."""
    # Uvicorn has already applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))


ClockDep = Annotated[Clock, Depends(provide_service("clock"))]
ClientAddressDep = Annotated[str, Depends(get_client_address)]


def provide_quota(limit_name: MissLimitName) -> Callable[..., Awaitable[ClientQuota]]:
    async def get_quota(request: Request, address: ClientAddressDep) -> ClientQuota:
        return ClientQuota(request.state.services.miss_limiter, limit_name, address)

    return get_quota


OtherQuotaDep = Annotated[ClientQuota, Depends(provide_quota("other"))]


def set_max_age(response: Response, max_age: timedelta) -> None:
    response.headers["Cache-Control"] = f"public, max-age={max(0, int(max_age.total_seconds()))}"


def allow_caching(*, seconds: int) -> params.Depends:
    """Return a route dependency that sets `Cache-Control` on a successful response."""

    async def set_header(response: Response) -> None:
        set_max_age(response, timedelta(seconds=seconds))

    return params.Depends(set_header)
