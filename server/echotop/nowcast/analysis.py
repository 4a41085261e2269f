from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from io import BytesIO

import numpy as np

from echotop.imagery.schemas import MultiPolygonCoordinates
from echotop.nowcast.coverage import trace_coverage
from echotop.nowcast.field import Array
from echotop.nowcast.models import RadarAnalysis
from echotop.nowcast.mosaic import Mosaic


@dataclass(frozen=True, eq=False)
class Analysis:
    """A decoded RadarAnalysis row."""

    time: datetime
    fetched_at: datetime
    has_precip_type: bool
    mosaic: Mosaic
    motion: Array | None

    @classmethod
    def from_row(cls, row: RadarAnalysis) -> "Analysis":
        motion = np.load(BytesIO(row.motion)) if row.motion else None
        return cls(row.time, row.fetched_at, row.has_precip_type, Mosaic(row.mosaic), motion)

    def convert_to_row(self, domain: str) -> RadarAnalysis:
        motion_file = BytesIO()
        if self.motion is not None:
            np.save(motion_file, self.motion)
        return RadarAnalysis(
            domain=domain,
            time=self.time,
            fetched_at=self.fetched_at,
            has_precip_type=self.has_precip_type,
            mosaic=self.mosaic.archive,
            motion=motion_file.getvalue() or None,
        )

    @cached_property
    def coverage(self) -> MultiPolygonCoordinates:
        return trace_coverage(self.mosaic)
