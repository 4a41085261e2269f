from datetime import datetime, timedelta
from typing import Literal

from fastapi import APIRouter, Response
from PIL import Image

from dev.fake_providers.imagery.archive import Archive, Schedule, list_layers
from echotop.imagery.relay.definition import LayerDefinition
from echotop.imagery.tile_images import TILE_DIMENSIONS, encode_png

RADAR_SCHEDULE = Schedule(cadence_minutes=2, latency_minutes=2, frame_count=60)
SCHEDULES_BY_AREA = {
    "goes": Schedule(cadence_minutes=5, latency_minutes=8, frame_count=100),
    "global": Schedule(cadence_minutes=60, latency_minutes=100, frame_count=7),
    "network": Schedule(cadence_minutes=15, latency_minutes=5, frame_count=25),
}


def create_wms_router(archive: Archive, source_id: str, path: str) -> APIRouter:
    router = APIRouter()

    def list_times(layer: LayerDefinition) -> list[datetime]:
        if layer.kind != "radar":
            return archive.list_times(SCHEDULES_BY_AREA[layer.area.name])
        # Radar times are irregular, so a client cannot calculate them.
        times = archive.list_times(RADAR_SCHEDULE)
        return [time + timedelta(seconds=time.minute % 17) for time in times]

    def describe_layer(name: str, layer: LayerDefinition) -> str:
        times = ",".join(f"{time:%Y-%m-%dT%H:%M:%S}.000Z" for time in list_times(layer))
        return f'<Layer><Name>{name}</Name><Dimension name="time">{times}</Dimension></Layer>'

    @router.get(path)
    def handle_request(
        workspace: str,
        service: Literal["WMS"],
        version: Literal["1.3.0"],
        request: Literal["GetCapabilities", "GetMap"],
        layers: str = "",
        crs: str = "",
        bbox: str = "",
        time: datetime | None = None,
    ) -> Response:
        workspace_layers = {
            name.removeprefix(f"{workspace}:"): layer
            for name, layer in list_layers(source_id).items()
            if name.startswith(f"{workspace}:")
        }
        if request == "GetCapabilities":
            descriptions = "".join(describe_layer(*item) for item in workspace_layers.items())
            return _create_xml_response(
                '<WMS_Capabilities xmlns="http://www.opengis.net/wms" version="1.3.0">'
                f"<Capability><Layer>{descriptions}</Layer></Capability></WMS_Capabilities>"
            )
        if layers not in workspace_layers or crs != "EPSG:3857":
            code = "InvalidCRS" if layers in workspace_layers else "LayerNotDefined"
            return _create_xml_response(
                f'<ServiceExceptionReport><ServiceException code="{code}"/>'
                "</ServiceExceptionReport>"
            )
        layer = workspace_layers[layers]
        times = list_times(layer)
        if time is not None and time < times[0]:
            return Response(encode_png(Image.new("RGBA", TILE_DIMENSIONS)), media_type="image/png")
        min_x, min_y, max_x, max_y = map(float, bbox.split(","))
        return archive.render_response(layer, time or times[-1], (min_x, min_y, max_x, max_y))

    return router


def _create_xml_response(body: str) -> Response:
    return Response(body, media_type="text/xml")
