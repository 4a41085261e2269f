from datetime import datetime
from typing import Literal

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse

NowcastPrecipType = Literal["rain", "snow"]


class NowcastPart(ApiModel):
    """Each list has one value per `stepMinutes`, starting at `analysisTime`."""

    rates_mm_per_hour: list[float | None] = Field(
        description="Liquid equivalent. Null where no radar has observed the arriving air."
    )
    precip_types: list[NowcastPrecipType] | None = Field(
        description="Applies where the rate is above 0. Null if the type is unknown or if no "
        "rate is above 0."
    )


class Nowcast(SourcedResponse):
    analysis_time: datetime | None = Field(description="Null outside every radar mosaic.")
    is_in_coverage_area: bool = Field(description="Whether radar observes any part of the cell.")
    step_minutes: int
    parts: list[NowcastPart] = Field(
        description="The cell's 10 × 10 parts of 0.01°, in rows from the northwest corner. "
        "Empty without coverage."
    )
