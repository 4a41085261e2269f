import asyncio

import shapely

from echotop.core.clock import Clock
from echotop.core.errors import ProviderError
from echotop.geo.grid import GridPoint
from echotop.imagery.areas import RADAR_AREAS, Area
from echotop.nowcast.analysis import Analysis
from echotop.nowcast.cell_forecast import STEP_MINUTES, build_parts, forecast_cell
from echotop.nowcast.schemas import Nowcast
from echotop.nowcast.store import AnalysisStore
from echotop.providers.mrms.client import SOURCE_NAME


class NowcastService:
    def __init__(self, store: AnalysisStore, clock: Clock) -> None:
        self._store = store
        self._clock = clock

    async def get_nowcast(self, point: GridPoint) -> Nowcast:
        area = _find_area(point)
        if area is None:
            return Nowcast(
                source=SOURCE_NAME,
                fetched_at=self._clock(),
                analysis_time=None,
                is_in_coverage_area=False,
                step_minutes=STEP_MINUTES,
                parts=[],
            )
        analysis = await self._store.get_current_analysis(area.name)
        return await asyncio.to_thread(build_nowcast, analysis, point)


def build_nowcast(analysis: Analysis, point: GridPoint) -> Nowcast:
    if analysis.motion is None:
        raise ProviderError(f"{SOURCE_NAME} has no earlier mosaic to estimate the motion from")
    forecast = forecast_cell(analysis.mosaic, analysis.motion, point)
    is_covered = bool(forecast.is_covered[:, 0].any())
    return Nowcast(
        source=SOURCE_NAME,
        fetched_at=analysis.fetched_at,
        analysis_time=analysis.time,
        is_in_coverage_area=is_covered,
        step_minutes=STEP_MINUTES,
        parts=build_parts(forecast, analysis.has_precip_type) if is_covered else [],
    )


def _find_area(point: GridPoint) -> Area | None:
    """Where domains overlap, return the one whose radars are nearest."""
    position = shapely.Point(point.lon, point.lat)
    areas = [area for area in RADAR_AREAS if area.bounds.contains_point(point.lat, point.lon)]
    return min(areas, key=lambda area: area.coverage.distance(position), default=None)
