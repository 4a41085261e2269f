import csv
from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from pydantic import BaseModel

from echotop.core.cache.provider_cache import ProviderCache
from echotop.core.clock import Clock
from echotop.core.errors import LOAD_ERRORS
from echotop.imagery.areas import RADAR_SITE_ROWS
from echotop.providers.nexrad.client import NEXRAD_SOURCE
from echotop.providers.nws.client import NwsClient
from echotop.radar.products import PRODUCTS
from echotop.radar.schemas import RadarSite, RadarSites

STATUS_TTL = timedelta(minutes=2)
MAX_STATUS_AGE = timedelta(minutes=15)
MAX_DATA_AGE = timedelta(minutes=30)


def _read_sites() -> dict[str, RadarSite]:
    with Path(__file__).with_name("site_names.csv").open(encoding="utf-8") as csv_file:
        names = {row["id"]: f"{row['city']}, {row['state']}" for row in csv.DictReader(csv_file)}
    return {
        row["id"]: RadarSite(
            id=row["id"],
            name=names[row["id"]],
            lat=float(row["lat"]),
            lon=float(row["lon"]),
            status="unknown",
            last_data_at=None,
        )
        for row in RADAR_SITE_ROWS
    }


SITES = _read_sites()


class LastDataTimes(BaseModel):
    fetched_at: datetime
    times_by_site_id: dict[str, datetime]


@dataclass
class SiteService:
    cache: ProviderCache
    nws: NwsClient
    clock: Clock

    async def list_sites(self) -> RadarSites:
        try:
            times = await self.cache.get_or_load(
                "radar-status:v1", LastDataTimes, self._load_times, quota=None
            )
        except LOAD_ERRORS:
            # Sweeps come from another provider, so the sites stay usable without a status.
            times = LastDataTimes(fetched_at=self.clock(), times_by_site_id={})
        return RadarSites(
            source=NEXRAD_SOURCE,
            fetched_at=times.fetched_at,
            sites=[self._add_status(site, times) for site in SITES.values()],
            products=[product.convert_to_schema() for product in PRODUCTS],
        )

    def _add_status(self, site: RadarSite, times: LastDataTimes) -> RadarSite:
        """The provider's own status can be `Operate` for a radar that sends nothing."""
        last_data_at = times.times_by_site_id.get(site.id)
        if last_data_at is None or self.clock() - times.fetched_at > MAX_STATUS_AGE:
            return site
        status = "down" if times.fetched_at - last_data_at > MAX_DATA_AGE else "operating"
        return site.model_copy(update={"status": status, "last_data_at": last_data_at})

    async def _load_times(self) -> tuple[LastDataTimes, datetime]:
        times = {
            station.id: station.last_data_at.astimezone(UTC)
            for station in await self.nws.fetch_radar_stations()
            if station.last_data_at
        }
        now = self.clock()
        return LastDataTimes(fetched_at=now, times_by_site_id=times), now + STATUS_TTL
