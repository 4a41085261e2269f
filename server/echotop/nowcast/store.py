from datetime import datetime
from functools import partial

from cachetools import LRUCache

from echotop.core.clock import Clock
from echotop.core.database import Database
from echotop.core.errors import ProviderError
from echotop.core.single_flight import SingleFlight
from echotop.nowcast import repository
from echotop.nowcast.analysis import Analysis
from echotop.nowcast.schedule import MAX_ANALYSIS_AGE

MAX_CACHE_BYTES = 48 * 1024 * 1024


def _measure_analysis(analysis: Analysis) -> int:
    return len(analysis.mosaic.archive) + (0 if analysis.motion is None else analysis.motion.nbytes)


class AnalysisStore:
    """An API process's view of what the worker has published."""

    def __init__(self, database: Database, clock: Clock) -> None:
        self._database = database
        self._clock = clock
        self._single_flight: SingleFlight[Analysis | None] = SingleFlight()
        self._cache: LRUCache[str, Analysis] = LRUCache(MAX_CACHE_BYTES, _measure_analysis)

    async def list_times(self, domain: str) -> list[datetime]:
        return await self._database.run_statement(partial(repository.list_times, domain=domain))

    async def get_current_analysis(self, domain: str) -> Analysis:
        """Raise ProviderError unless the newest analysis is within MAX_ANALYSIS_AGE."""
        cutoff = self._clock() - MAX_ANALYSIS_AGE
        times = [time for time in await self.list_times(domain) if time >= cutoff]
        analysis = await self.find_analysis(domain, times[-1]) if times else None
        if analysis is None:
            raise ProviderError(f"echotop.worker has published no {domain} mosaic since {cutoff}")
        return analysis

    async def find_analysis(self, domain: str, time: datetime) -> Analysis | None:
        key = f"{domain}/{time.timestamp()}"

        async def load_and_store() -> Analysis | None:
            get_row = partial(repository.get_analysis, domain=domain, time=time)
            row = await self._database.run_statement(get_row)
            if row is None:
                return None
            analysis = self._cache[key] = Analysis.from_row(row)
            return analysis

        return self._cache.get(key) or await self._single_flight.run_once(key, load_and_store)
