from pathlib import Path

import shapely

from echotop.geo.bbox import Bbox

CONTIGUOUS_BOUNDS = Bbox(-132, 22, -63, 51)
# US land from Census boundaries, plus about 0.3° of coastal water. Borders are within 0.03°.
UNITED_STATES_AREA = shapely.from_wkt(Path(__file__).with_suffix(".wkt").read_text("utf-8"))
shapely.prepare(UNITED_STATES_AREA)
