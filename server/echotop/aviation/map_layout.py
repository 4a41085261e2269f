from echotop.aviation.map_thinning import group_stations
from echotop.geo.bbox import Bbox
from echotop.geo.geodesy import LatLon
from echotop.geo.point_index import PointIndex


class MapLayout:
    """An R-tree and the marker groups of `positions`, which are in order of precedence."""

    def __init__(self, positions: dict[str, LatLon]) -> None:
        self.positions = positions
        self._index = PointIndex((position, key) for key, position in positions.items())
        self._groups_by_zoom: dict[int, dict[str, list[str]]] = {}

    def list_station_ids(self, bbox: Bbox) -> list[str]:
        """Return the stations in `bbox`, in order of precedence."""
        return [station_id for station_id, _ in self._index.list_in_bbox(bbox)]

    def get_groups(self, zoom: int) -> dict[str, list[str]]:
        # Grouping covers the world, so that panning does not change which stations are shown.
        if zoom not in self._groups_by_zoom:
            self._groups_by_zoom[zoom] = group_stations(self.positions, zoom)
        return self._groups_by_zoom[zoom]
