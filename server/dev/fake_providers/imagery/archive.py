"""The frames of the fake imagery providers."""

from datetime import UTC, datetime, timedelta
from typing import NamedTuple

from fastapi import Response

from dev.fake_providers.imagery.rendering import render_tile
from echotop.core.clock import Clock
from echotop.geo.tiles import Extent
from echotop.imagery.relay.catalog import LAYERS
from echotop.imagery.relay.definition import LayerDefinition

EPOCH = datetime.fromtimestamp(0, UTC)


class Schedule(NamedTuple):
    cadence_minutes: int
    latency_minutes: int
    frame_count: int


def list_layers(source_id: str) -> dict[str, LayerDefinition]:
    """Return the layers of a source by the provider's name for them."""
    layers = LAYERS.values()
    return {layer.provider_layer_name: layer for layer in layers if layer.source.id == source_id}


class Archive:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        # A frame is drawn relative to a fixed time, so that its tiles never change.
        self._start_time = clock()

    def list_times(self, schedule: Schedule) -> list[datetime]:
        cadence = timedelta(minutes=schedule.cadence_minutes)
        published_until = self._clock() - timedelta(minutes=schedule.latency_minutes)
        newest_time = published_until - (published_until - EPOCH) % cadence
        return [newest_time - index * cadence for index in reversed(range(schedule.frame_count))]

    def render_response(self, layer: LayerDefinition, time: datetime, extent_m: Extent) -> Response:
        hours = (time - self._start_time) / timedelta(hours=1)
        return Response(render_tile(layer, extent_m, time, hours), media_type="image/png")
