import hashlib
from datetime import timedelta

from echotop.cache.entry import CacheEntry, create_cache_entry
from echotop.context import AppContext
from echotop.places.schemas import PlaceResult, PlaceSearch
from echotop.places.search_text import list_search_attempts, normalize_query
from echotop.providers.open_meteo_geocoding import GEOCODING_SOURCE, OpenMeteoGeocodingClient

SEARCH_TTL = timedelta(days=1)


class PlacesService:
    def __init__(self, context: AppContext) -> None:
        self._cache = context.cache
        self._clock = context.clock
        self._client = OpenMeteoGeocodingClient(context)

    async def search_places(self, query: str) -> CacheEntry:
        normalized_query = normalize_query(query)
        # Users can type a street address, so the table holds a digest and not the text.
        key = f"places:v1:{hashlib.sha256(normalized_query.encode()).hexdigest()}"
        return await self._cache.get_or_load(key, lambda: self._load_search(normalized_query))

    async def _load_search(self, normalized_query: str) -> CacheEntry:
        places = await self._find_places(normalized_query)
        now = self._clock()
        body = PlaceSearch(source=GEOCODING_SOURCE, fetched_at=now, places=places)
        return create_cache_entry(body, now + SEARCH_TTL)

    async def _find_places(self, normalized_query: str) -> list[PlaceResult]:
        for attempt in list_search_attempts(normalized_query):
            if places := await self._client.search_places(attempt.name, attempt.country_code):
                return places
        return []
