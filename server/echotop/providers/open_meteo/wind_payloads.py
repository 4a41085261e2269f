from typing import NamedTuple

from pydantic import BaseModel, RootModel

from echotop.providers.open_meteo.columns import VariableColumns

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


class WindColumns(VariableColumns):
    def get_level_values(self, level_hpa: int, row_index: int) -> LevelValues | None:
        values = [self.get_value(name, row_index) for name in list_level_variables(level_hpa)]
        numbers = [value for value in values if value is not None]
        return LevelValues(*numbers) if numbers == values else None


class WindPayload(BaseModel):
    elevation: float
    hourly: WindColumns


# The response for a single coordinate is not an array.
WindResponse = RootModel[list[WindPayload] | WindPayload]
