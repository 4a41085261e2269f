from datetime import datetime
from typing import Literal, Self

from pydantic import BaseModel, NonNegativeFloat, model_validator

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


class IndexColumns(BaseModel, extra="allow", allow_inf_nan=False):
    """The extra fields are the columns of `INDEX_VARIABLES`."""

    __pydantic_extra__: dict[str, list[NonNegativeFloat | None]]

    time: list[datetime]

    @model_validator(mode="after")
    def check_column_lengths(self) -> Self:
        for name, column in self.__pydantic_extra__.items():
            if len(column) != len(self.time):
                raise ValueError(f"{name} has {len(column)} rows, expected {len(self.time)}")
        return self

    def get_value(self, variable: str, row_index: int) -> float | None:
        column = self.__pydantic_extra__.get(variable)
        return column[row_index] if column else None


class AirQualityPayload(BaseModel):
    timezone: str
    hourly: IndexColumns
