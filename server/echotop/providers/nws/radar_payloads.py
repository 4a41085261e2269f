from pydantic import AliasPath, AwareDatetime, BaseModel, Field, OnErrorOmit


class RadarStation(BaseModel):
    id: str = Field(validation_alias=AliasPath("properties", "id"))
    last_data_at: AwareDatetime | None = Field(
        default=None,
        validation_alias=AliasPath("properties", "latency", "levelTwoLastReceivedTime"),
    )


class RadarStationListPayload(BaseModel):
    features: list[OnErrorOmit[RadarStation]] = Field(min_length=1)
