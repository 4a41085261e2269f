import gzip
from datetime import datetime

from fastapi import Request, Response

from echotop.cache.entry import CacheEntry


def create_cached_response(request: Request, entry: CacheEntry, now: datetime) -> Response:
    max_age_seconds = max(0, int((entry.expires_at - now).total_seconds()))
    headers = {
        "ETag": entry.etag,
        "Cache-Control": f"public, max-age={max_age_seconds}",
        "Vary": "Accept-Encoding",
    }
    if entry.etag in request.headers.get("If-None-Match", ""):
        return Response(status_code=304, headers=headers)
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        headers["Content-Encoding"] = "gzip"
        return Response(entry.gzip_body, headers=headers, media_type="application/json")
    body = gzip.decompress(entry.gzip_body)
    return Response(body, headers=headers, media_type="application/json")
