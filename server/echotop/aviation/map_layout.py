import shapely

from echotop.aviation.map_thinning import group_stations
from echotop.geo.bbox import Bbox
from echotop.geo.geodesy import LatLon


class MapLayout:
    """An R-tree and the marker groups of `positions`, which are in order of precedence."""

    def __init__(self, positions: dict[str, LatLon]) -> None:
        self.positions = positions
        self._station_ids = list(positions)
        lats = [lat for lat, _ in positions.values()]
        lons = [lon for _, lon in positions.values()]
        self._tree = shapely.STRtree(shapely.points(lons, lats))
        self._groups_by_zoom: dict[int, dict[str, list[str]]] = {}

    def list_station_ids(self, bbox: Bbox) -> list[str]:
        """Return the stations in `bbox`, in order of precedence."""
        _, indexes = self._tree.query([shapely.box(*box) for box in bbox.split_at_antimeridian()])
        return [self._station_ids[index] for index in sorted(indexes.tolist())]

    def get_groups(self, zoom: int) -> dict[str, list[str]]:
        # Grouping covers the world, so that panning does not change which stations are shown.
        if zoom not in self._groups_by_zoom:
            self._groups_by_zoom[zoom] = group_stations(self.positions, zoom)
        return self._groups_by_zoom[zoom]
