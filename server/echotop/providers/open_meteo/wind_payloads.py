from datetime import datetime
from typing import NamedTuple, Self

from pydantic import BaseModel, RootModel, model_validator

LEVEL_VARIABLES = ("geopotential_height", "wind_direction", "wind_speed", "temperature")
FREEZING_LEVEL_VARIABLE = "freezing_level_height"


class LevelValues(NamedTuple):
    """In the order of LEVEL_VARIABLES."""

    height_m: float
    direction_deg: float
    speed_kt: float
    temp_c: float


def list_level_variables(level_hpa: int) -> list[str]:
    return [f"{name}_{level_hpa}hPa" for name in LEVEL_VARIABLES]


class WindColumns(BaseModel, extra="allow", allow_inf_nan=False):
    """The extra fields are the columns of the requested variables."""

    __pydantic_extra__: dict[str, list[float | None]]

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

    def get_level_values(self, level_hpa: int, row_index: int) -> LevelValues | None:
        values = [self.get_value(name, row_index) for name in list_level_variables(level_hpa)]
        numbers = [value for value in values if value is not None]
        return LevelValues(*numbers) if numbers == values else None


class WindPayload(BaseModel):
    elevation: float
    hourly: WindColumns


# The response for a single coordinate is not an array.
WindResponse = RootModel[list[WindPayload] | WindPayload]
