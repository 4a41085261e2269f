from typing import Literal

from pydantic import BaseModel, NonNegativeFloat

from echotop.providers.open_meteo.columns import VariableColumns

AirQualityScale = Literal["us", "european"]
Pollutant = Literal[
    "pm2_5", "pm10", "ozone", "nitrogen_dioxide", "sulphur_dioxide", "carbon_monoxide"
]

POLLUTANTS_BY_SCALE: dict[AirQualityScale, tuple[Pollutant, ...]] = {
    "us": ("pm2_5", "pm10", "ozone", "nitrogen_dioxide", "sulphur_dioxide", "carbon_monoxide"),
    "european": ("pm2_5", "pm10", "ozone", "nitrogen_dioxide", "sulphur_dioxide"),
}


def get_index_variable(scale: AirQualityScale, pollutant: Pollutant | None = None) -> str:
    """Return the name of the component index of `pollutant`, or else of the overall index."""
    return f"{scale}_aqi_{pollutant}" if pollutant else f"{scale}_aqi"


INDEX_VARIABLES = [
    get_index_variable(scale, pollutant)
    for scale, pollutants in POLLUTANTS_BY_SCALE.items()
    for pollutant in (None, *pollutants)
]


class IndexColumns(VariableColumns):
    """The extra fields are the columns of `INDEX_VARIABLES`."""

    __pydantic_extra__: dict[str, list[NonNegativeFloat | None]]


class AirQualityPayload(BaseModel):
    timezone: str
    hourly: IndexColumns
