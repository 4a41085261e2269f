"""The payload of `/alerts/active`. An invalid optional field must not hide its alert."""

from datetime import UTC
from enum import StrEnum
from typing import Annotated, TypeVar

from pydantic import (
    AfterValidator,
    AliasPath,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    OnErrorOmit,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticUseDefault

Value = TypeVar("Value")


class AlertSeverity(StrEnum):
    """In descending order."""

    EXTREME = "Extreme"
    SEVERE = "Severe"
    MODERATE = "Moderate"
    MINOR = "Minor"
    UNKNOWN = "Unknown"


def _use_default_on_error(value: object, validate: ValidatorFunctionWrapHandler) -> object:
    try:
        return validate(value)
    except (ValidationError, OverflowError) as error:
        raise PydanticUseDefault from error


OnErrorDefault = Annotated[Value, WrapValidator(_use_default_on_error)]
SameCode = Annotated[str, Field(pattern=r"^[0-9]{6}$")]
UtcDatetime = Annotated[AwareDatetime, AfterValidator(lambda time: time.astimezone(UTC))]


class AlertReference(BaseModel):
    identifier: str


class AlertProperties(BaseModel):
    model_config = ConfigDict(alias_generator=to_camel)

    id: OnErrorDefault[str] = ""
    event: OnErrorDefault[str] = ""
    # The request has `status=actual`.
    status: OnErrorDefault[str] = "Actual"
    effective: OnErrorDefault[UtcDatetime | None] = None
    expires: OnErrorDefault[UtcDatetime | None] = None
    onset: OnErrorDefault[UtcDatetime | None] = None
    ends: OnErrorDefault[UtcDatetime | None] = None
    message_type: OnErrorDefault[str | None] = None
    severity: OnErrorDefault[AlertSeverity] = AlertSeverity.UNKNOWN
    urgency: OnErrorDefault[str | None] = None
    headline: OnErrorDefault[str | None] = None
    description: OnErrorDefault[str] = ""
    instruction: OnErrorDefault[str | None] = None
    area_desc: OnErrorDefault[str | None] = None
    sender_name: OnErrorDefault[str | None] = None
    affected_zones: OnErrorDefault[list[OnErrorOmit[str]]] = []
    same_codes: OnErrorDefault[list[OnErrorOmit[SameCode]]] = Field(
        [], validation_alias=AliasPath("geocode", "SAME")
    )
    references: OnErrorDefault[list[OnErrorOmit[AlertReference]]] = []
    parameters: OnErrorDefault[dict[str, OnErrorOmit[list[str]]]] = {}


class AlertFeature(BaseModel):
    properties: AlertProperties
    geometry: object = None


class AlertListPayload(BaseModel):
    # Validated one by one, so that a malformed feature does not reject the others.
    features: list[object]
    updated: OnErrorDefault[UtcDatetime | None] = None
