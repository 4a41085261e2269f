from ipaddress import IPv6Address, IPv6Network

from fastapi import Request


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address or the IPv6 /64 network that per-client limits count against."""
    # Uvicorn has already applied X-Forwarded-For if the peer is in FORWARDED_ALLOW_IPS.
    host = request.client.host if request.client else "unknown"
    try:
        address = IPv6Address(host)
    except ValueError:
        return host
    return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
