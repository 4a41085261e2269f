import asyncio
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime, timedelta

from echotop.core.cache.entry import Model
from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.providers.nexrad import storm_files
from echotop.providers.nexrad.client import NEXRAD_SOURCE, FileSeries, NexradClient
from echotop.providers.nexrad.decoder import Level3Decoder
from echotop.providers.nexrad.storm_files import AttributeFile, MesocycloneFile, TrackFile
from echotop.radar.file_index import LISTED_DURATION, FileIndex, NoRecentScanError
from echotop.radar.schemas import StormCells
from echotop.radar.storm_cells import build_storm_cells

# The files appear when a volume ends, so the newest can be two 10-minute volumes old.
MAX_VOLUME_AGE = timedelta(minutes=25)


@dataclass
class StormService:
    cache: ProviderCache
    index: FileIndex
    client: NexradClient
    decoder: Level3Decoder
    clock: Clock

    async def get_cells(self, site_id: str, time: datetime | None) -> StormCells:
        """Return the cells of the last volume that started at or before `time`."""
        time = time or self.clock()
        series = FileSeries(site_id, "NST")
        listing = await self.index.get_listing(series)
        volume_time = max((start for start in listing.times if start <= time), default=None)
        if volume_time is None or time - volume_time > MAX_VOLUME_AGE:
            self.index.raise_if_outdated(listing)
            raise NoRecentScanError(f"{site_id} has no storm analysis for {time.isoformat()}")
        # Outside `_get_file`, whose timeout is for the provider.
        await self.decoder.wait_until_started()
        tracks = await self._get_file(series, volume_time, TrackFile, storm_files.read_track_file)
        rotations, attributes = await asyncio.gather(
            self._find_file(
                FileSeries(site_id, "NMD"),
                volume_time,
                MesocycloneFile,
                storm_files.read_mesocyclone_file,
            ),
            self._find_file(
                FileSeries(site_id, "NCR"),
                volume_time,
                AttributeFile,
                storm_files.read_attribute_file,
            ),
        )
        return StormCells(
            source=NEXRAD_SOURCE,
            fetched_at=listing.fetched_at,
            volume_time=volume_time,
            is_complete=rotations is not None and _has_complete_table(attributes, tracks),
            cells=build_storm_cells(
                volume_time,
                tracks.cells,
                rotations.mesocyclones if rotations else [],
                attributes.rows if attributes else [],
            ),
        )

    async def _find_file(
        self,
        series: FileSeries,
        time: datetime,
        model_type: type[Model],
        read_file: Callable[[bytes], Model],
    ) -> Model | None:
        """Return None for a missing or failed file, so that the other files' dangers are shown."""
        with suppress(ProviderError):
            if time in (await self.index.get_listing(series)).times:
                return await self._get_file(series, time, model_type, read_file)
        return None

    async def _get_file(
        self,
        series: FileSeries,
        time: datetime,
        model_type: type[Model],
        read_file: Callable[[bytes], Model],
    ) -> Model:
        async def load_file() -> tuple[Model, datetime]:
            data = await self.client.fetch_file(series, time)
            return await self.decoder.decode_file(read_file, data), self.clock() + LISTED_DURATION

        # Only listed files are loaded, and each once, so they need no quota.
        key = f"nexrad-file:v1:{series.format_key(time)}"
        return await self.cache.get_or_load(key, model_type, load_file, quota=None)


def _has_complete_table(attributes: AttributeFile | None, tracks: TrackFile) -> bool:
    if attributes is None or attributes.has_invalid_rows:
        return False
    # The radar omits the rows of its weakest cells, but never all rows.
    return bool(attributes.rows) or not tracks.cells
