from datetime import datetime

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        json_schema_serialization_defaults_required=True,
    )


class SourcedResponse(ApiModel):
    source: str = Field(description="Name of the data provider.")
    fetched_at: datetime = Field(description="Time at which the provider answered.")
