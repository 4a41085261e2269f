"""The worker's job: stores each new MRMS file with its motion."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from echotop.core.clock import MAX_CLOCK_SKEW, Clock
from echotop.core.database import Database
from echotop.core.errors import ProviderError
from echotop.nowcast import repository
from echotop.nowcast.analysis import Analysis
from echotop.nowcast.decoding import decode_mosaic, decode_snow_mask
from echotop.nowcast.field import Array
from echotop.nowcast.mosaic import Mosaic
from echotop.nowcast.motion import estimate_motion
from echotop.nowcast.schedule import RETENTION, find_motion_reference, select_past_times
from echotop.providers.mrms.client import PRECIP_FLAG, PRECIP_RATE, MrmsClient
from echotop.providers.mrms.grib import InvalidFileError

logger = logging.getLogger(__name__)

PUBLISH_TIMEOUT_SECONDS = 50
# Per run, so that a provider outage does not cause a request for every listed file.
MAX_SKIPPED_FILE_COUNT = 3
# The type file of a time can be published after its rate file.
MAX_TYPE_AGE = timedelta(minutes=10)


class AnalysisPublisher:
    def __init__(self, database: Database, client: MrmsClient, clock: Clock, domain: str) -> None:
        self._database = database
        self._client = client
        self._clock = clock
        self._domain = domain
        self._invalid_times: set[datetime] = set()

    async def publish_missing_analyses(self) -> None:
        """Publish the loop's frames, the oldest first, because motion needs an earlier frame."""
        now = self._clock()
        listed_times = await self._client.list_times(self._domain, PRECIP_RATE, now - RETENTION)
        self._invalid_times.intersection_update(listed_times)
        times = {time for time in listed_times if time <= now + MAX_CLOCK_SKEW}
        times -= self._invalid_times
        skipped_count = 0
        while skipped_count < MAX_SKIPPED_FILE_COUNT:
            async with self._database.begin_session(PUBLISH_TIMEOUT_SECONDS) as session:
                if not await repository.try_lock_domain(session, self._domain):
                    return
                stored_times = await repository.list_times(session, self._domain)
                time = min(set(select_past_times(times)).difference(stored_times), default=None)
                if time is None:
                    return
                if not await self._try_publish(session, time, stored_times):
                    # The next iteration selects an adjacent file instead.
                    times.remove(time)
                    skipped_count += 1

    async def _try_publish(
        self, session: AsyncSession, time: datetime, stored_times: list[datetime]
    ) -> bool:
        try:
            rate_file = await self._client.fetch_file(self._domain, PRECIP_RATE, time)
            is_snow = await self._fetch_snow_mask(time)
            mosaic = await asyncio.to_thread(decode_mosaic, rate_file, time, is_snow)
        except ProviderError as error:
            logger.warning("Skipped %s at %s: %s", self._domain, time, error)
            if isinstance(error, InvalidFileError):
                self._invalid_times.add(time)
            return False
        motion = await self._estimate_motion(session, mosaic, time, stored_times)
        analysis = Analysis(time, self._clock(), is_snow is not None, mosaic, motion)
        session.add(analysis.convert_to_row(self._domain))
        return True

    async def _fetch_snow_mask(self, time: datetime) -> Array | None:
        """Return None if the type is unavailable, because the rate is useful without it."""
        try:
            times = await self._client.list_times(self._domain, PRECIP_FLAG, time - MAX_TYPE_AGE)
            flag_time = max((other for other in times if other <= time), default=time)
            flag_file = await self._client.fetch_file(self._domain, PRECIP_FLAG, flag_time)
            return await asyncio.to_thread(decode_snow_mask, flag_file)
        except ProviderError as error:
            logger.warning("No precipitation type for %s at %s: %s", self._domain, time, error)
            return None

    async def _estimate_motion(
        self, session: AsyncSession, mosaic: Mosaic, time: datetime, stored_times: list[datetime]
    ) -> Array | None:
        reference_time = find_motion_reference(stored_times, time)
        if reference_time is None:
            return None
        row = await repository.get_analysis(session, self._domain, reference_time)
        if row is None or (reference := Mosaic(row.mosaic)).grid != mosaic.grid:
            return None
        interval_minutes = (time - reference_time) / timedelta(minutes=1)
        return await asyncio.to_thread(estimate_motion, reference, mosaic, interval_minutes)


async def prune_analyses(database: Database, clock: Clock) -> None:
    async with database.begin_session() as session:
        await repository.delete_analyses_before(session, clock() - RETENTION)
