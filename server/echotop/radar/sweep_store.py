from datetime import datetime
from functools import partial

from cachetools import LRUCache

from echotop.core.cache.failure_backoff import FailureBackoff
from echotop.core.clock import Clock
from echotop.core.single_flight import SingleFlight
from echotop.providers.nexrad.client import FileSeries, NexradClient
from echotop.providers.nexrad.decoder import Level3Decoder
from echotop.providers.nexrad.sweep import Sweep, read_sweep


class SweepStore:
    """Fetches and decodes a sweep once for all of its tiles, palettes and viewers."""

    def __init__(
        self, client: NexradClient, decoder: Level3Decoder, clock: Clock, max_bytes: int
    ) -> None:
        self._client = client
        self._decoder = decoder
        self._backoff = FailureBackoff(clock)
        self._single_flight: SingleFlight[Sweep] = SingleFlight()
        self._cache: LRUCache[str, Sweep] = LRUCache(max_bytes, lambda sweep: sweep.byte_count)

    async def get_sweep(
        self, series: FileSeries, time: datetime, product_codes: tuple[int, ...]
    ) -> Sweep:
        key = series.format_key(time)

        async def load_and_store() -> Sweep:
            with self._backoff.guard_load(key):
                data = await self._client.fetch_file(series, time)
                read_file = partial(read_sweep, product_codes=product_codes)
                sweep = self._cache[key] = await self._decoder.decode_file(read_file, data)
            return sweep

        return self._cache.get(key) or await self._single_flight.run_once(key, load_and_store)
