from datetime import datetime

from pydantic import Field

from echotop.core.schemas import ApiModel, SourcedResponse
from echotop.providers.open_meteo.air_quality_payloads import AirQualityScale, Pollutant


class AirQualityPoint(ApiModel):
    """A model estimate for the hour that starts at `time`, not a monitor reading."""

    time: datetime
    index: int | None
    leading_pollutant: Pollutant | None = Field(description="The component that sets `index`.")


class AirQuality(SourcedResponse):
    scale: AirQualityScale = Field(description="European index in Europe, otherwise the US index.")
    current: AirQualityPoint = Field(description="The hour that contains `fetchedAt`.")
    hourly: list[AirQualityPoint]
