from datetime import datetime
from typing import Any

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


def _add_factory_defaults(schema: dict[str, Any], model: type) -> None:
    """Publish a `default_factory` of list or dict, which the app applies to an absent field."""
    # A nested dataclass inherits `json_schema_extra` from its model.
    if not issubclass(model, BaseModel):
        return
    for field in model.model_fields.values():
        if field.default_factory in (list, dict) and field.alias in schema["properties"]:
            schema["properties"][field.alias]["default"] = (
                [] if field.default_factory is list else {}
            )


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
        json_schema_extra=_add_factory_defaults,
    )


class SourcedResponse(ApiModel):
    source: str = Field(description="Name of the data provider.")
    fetched_at: datetime = Field(description="Time at which the provider answered.")
