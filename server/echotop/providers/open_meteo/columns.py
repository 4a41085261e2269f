from datetime import datetime
from typing import Self

from pydantic import BaseModel, model_validator


class VariableColumns(BaseModel, extra="allow", allow_inf_nan=False):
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
