from echotop.aviation.map_thinning import group_stations
from echotop.aviation.severity import Severity
from echotop.geo.bbox import Bbox
from echotop.geo.geodesy import LatLon
from echotop.geo.point_index import PointIndex


class MapLayout:
    """An R-tree and marker groups. Precedence is by severity, then by the order of `positions`."""

    def __init__(self, positions: dict[str, LatLon], severities: dict[str, Severity]) -> None:
        station_ids = sorted(positions, key=lambda key: severities[key], reverse=True)
        self.positions = {station_id: positions[station_id] for station_id in station_ids}
        self.severities = severities
        self._index = PointIndex((position, key) for key, position in self.positions.items())
        self._groups_by_zoom: dict[int, dict[str, list[str]]] = {}

    def list_station_ids(self, bbox: Bbox) -> list[str]:
        """Return the stations in `bbox`, in order of precedence."""
        return [station_id for station_id, _ in self._index.list_in_bbox(bbox)]

    def get_groups(self, zoom: int) -> dict[str, list[str]]:
        # Grouping covers the world, so that panning does not change which stations are shown.
        if zoom not in self._groups_by_zoom:
            self._groups_by_zoom[zoom] = group_stations(self.positions, zoom)
        return self._groups_by_zoom[zoom]
