import hashlib
from dataclasses import dataclass
from datetime import datetime, timedelta

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.places.schemas import PlaceResult, PlaceSearch
from echotop.places.search_text import filter_by_region, list_search_attempts, normalize_query
from echotop.providers.open_meteo.client import GEOCODING_SOURCE, OpenMeteoClient
from echotop.providers.open_meteo.geocoding_payloads import GeocodingResult

SEARCH_TTL = timedelta(days=1)
MAX_RESULT_COUNT = 15
# The geocoder's maximum.
MAX_CANDIDATE_COUNT = 100


@dataclass
class PlacesService:
    cache: ProviderCache
    client: OpenMeteoClient
    clock: Clock

    async def search_places(self, query: str, quota: ClientQuota) -> PlaceSearch:
        text = normalize_query(query)
        # `query` can be a street address, so the table holds only its digest.
        key = f"places:v2:{hashlib.sha256(text.encode()).hexdigest()}"
        return await self.cache.get_or_load(
            key, PlaceSearch, lambda: self._load_search(text), quota
        )

    async def _load_search(self, normalized_query: str) -> tuple[PlaceSearch, datetime]:
        for attempt in list_search_attempts(normalized_query):
            count = MAX_CANDIDATE_COUNT if attempt.abbreviation else MAX_RESULT_COUNT
            candidates = await self.client.search_places(attempt.name, attempt.country_code, count)
            if results := filter_by_region(candidates, attempt.abbreviation)[:MAX_RESULT_COUNT]:
                break
        now, places = self.clock(), [_convert_result(result) for result in results]
        return PlaceSearch(source=GEOCODING_SOURCE, fetched_at=now, places=places), now + SEARCH_TTL


def _convert_result(result: GeocodingResult) -> PlaceResult:
    # GeoNames marks an unknown elevation with ±9999.
    has_elevation = result.elevation is not None and -500 <= result.elevation <= 9000
    return PlaceResult(
        id=str(result.id),
        name=result.name,
        lat=result.latitude,
        lon=result.longitude,
        elevation_m=result.elevation if has_elevation else None,
        time_zone=result.timezone,
        district=result.admin2,
        region=result.admin1,
        country=result.country,
    )
