"""The Precipitation layer: the past hour and the next one, rendered from stored analyses."""

import asyncio
from datetime import datetime, timedelta

from echotop.core.errors import NotFoundError
from echotop.core.request_queue import RequestQueue
from echotop.geo.tiles import MAX_ZOOM, TileIndex
from echotop.imagery.areas import RADAR_AREAS, Area, classify_tile, convert_to_coordinates
from echotop.imagery.layer import Layer, build_frame, format_frame_id, parse_frame_id
from echotop.imagery.legends import PRECIPITATION
from echotop.imagery.schemas import ImageryBounds, ImageryFrames, ImageryLayer
from echotop.nowcast.analysis import Analysis
from echotop.nowcast.schedule import MAX_ANALYSIS_AGE, list_forecast_times, select_past_times
from echotop.nowcast.store import AnalysisStore
from echotop.nowcast.tile_rendering import get_uncovered_tile, render_tile
from echotop.providers.mrms.client import SOURCE_NAME

MINUTE = timedelta(minutes=1)


class PrecipitationLayer:
    source_id = "mrms"
    native_zoom = MAX_ZOOM

    def __init__(self, area: Area, store: AnalysisStore, request_queue: RequestQueue) -> None:
        self.id = f"{self.source_id}-precipitation-{area.name}"
        self._area = area
        self._store = store
        self._request_queue = request_queue

    def convert_to_schema(self) -> ImageryLayer:
        return ImageryLayer(
            id=self.id,
            kind="radar",
            product="precipitation",
            source_id=self.source_id,
            source=SOURCE_NAME,
            attribution="NOAA Multi-Radar Multi-Sensor system; forecast by Echotop",
            bounds=ImageryBounds(**self._area.bounds._asdict()),
            coverage=convert_to_coordinates(self._area.coverage),
            legend=PRECIPITATION,
            max_delay_minutes=MAX_ANALYSIS_AGE // MINUTE,
        )

    async def list_frames(self) -> ImageryFrames:
        analysis = await self._store.get_current_analysis(self._area.name)
        stored_times = await self._store.list_times(self._area.name)
        past_times = select_past_times([time for time in stored_times if time <= analysis.time])
        past_frames = [build_frame(self.id, format_frame_id(time), time) for time in past_times]
        forecast_frames = [
            build_frame(self.id, frame_id, time, is_forecast=True)
            for frame_id, time in _list_forecast_frames(analysis).items()
        ]
        return ImageryFrames(
            source=SOURCE_NAME,
            fetched_at=analysis.fetched_at,
            frames=past_frames + forecast_frames,
            coverage=await asyncio.to_thread(lambda: analysis.coverage),
        )

    async def load_tile(self, frame_id: str, tile: TileIndex) -> bytes:
        analysis, time = await self._get_frame(frame_id)
        if classify_tile(self._area, tile) == "outside_bounds":
            return get_uncovered_tile()
        await self._request_queue.wait_for_turn()
        return render_tile(analysis, (time - analysis.time) // MINUTE, tile)

    async def _get_frame(self, frame_id: str) -> tuple[Analysis, datetime]:
        analysis_id = frame_id.partition("-")[0]
        analysis_time = parse_frame_id(analysis_id)
        if analysis_time and (
            analysis := await self._store.find_analysis(self._area.name, analysis_time)
        ):
            times_by_frame_id = {analysis_id: analysis.time, **_list_forecast_frames(analysis)}
            if frame_id in times_by_frame_id:
                return analysis, times_by_frame_id[frame_id]
        message = f"frameId must be a current frame of {self.id}, got {frame_id!r}"
        raise NotFoundError(message, parameter="frameId")


def _list_forecast_frames(analysis: Analysis) -> dict[str, datetime]:
    """Return times by frame ID. An ID includes the analysis time, because tiles are immutable."""
    if analysis.motion is None:
        return {}
    analysis_id = format_frame_id(analysis.time)
    return {f"{analysis_id}-{time:%H%M}": time for time in list_forecast_times(analysis.time)}


class PrecipitationLayerCatalog:
    def __init__(self, store: AnalysisStore, request_queue: RequestQueue) -> None:
        layers = [PrecipitationLayer(area, store, request_queue) for area in RADAR_AREAS]
        self._layers = {layer.id: layer for layer in layers}

    def describe_layers(self) -> list[ImageryLayer]:
        return [layer.convert_to_schema() for layer in self._layers.values()]

    def find_layer(self, layer_id: str) -> Layer | None:
        return self._layers.get(layer_id)
