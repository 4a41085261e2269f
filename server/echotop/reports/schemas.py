from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Literal

from pydantic import ConfigDict, Field, with_config

from echotop.core.schemas import ApiModel

ReportType = Literal["METAR", "SPECI", "TAF", "PIREP", "AIREP"]
FlightCategory = Literal["VFR", "MVFR", "IFR", "LIFR", "Unknown"]
CategoryReason = Literal[
    "ceiling",
    "visibility",
    "ceiling_and_visibility",
    "ceiling_unknown",
    "visibility_unknown",
    "ceiling_and_visibility_unknown",
]
ChangeIndicator = Literal["BASE", "FM", "BECMG", "TEMPO", "PROB"]
CloudCover = Literal["SKC", "CLR", "NSC", "NCD", "FEW", "SCT", "BKN", "OVC", "VV"]
Bound = Literal["below", "above"]
Section = Literal["body", "trend", "remarks"]
GroupKind = Literal[
    "report_type",
    "modifier",
    "station",
    "time",
    "validity",
    "change",
    "wind",
    "wind_shear",
    "visibility",
    "runway_visual_range",
    "weather",
    "cloud",
    "temperature",
    "altimeter",
    "pressure",
    "precipitation",
    "lightning",
    "runway_state",
    "sea_state",
    "color_state",
    "station_status",
    "icing",
    "turbulence",
    "location",
    "altitude",
    "aircraft",
    "remark",
    "unknown",
]
MeasuredField = Literal["temperature", "dew_point", "wind", "visibility", "altimeter"]
ValidationCode = Literal[
    "out_of_range",
    "gust_below_wind",
    "implausible_gust",
    "dew_point_above_temperature",
    "invalid_wind",
    "invalid_weather",
    "unreportable_value",
    "malformed_group",
    "missing_group",
    "duplicate_group",
    "group_order",
    "cloud_order",
    "sky_conflict",
    "weather_visibility_mismatch",
    "weather_sky_mismatch",
    "weather_temperature_mismatch",
    "remark_mismatch",
    "invalid_period",
    "period_outside_validity",
    "no_report_found",
]


# A dataclass is several times cheaper to construct than a model, and a report has many groups.
@with_config(ApiModel.model_config)
@dataclass(frozen=True)
class ReportGroup:
    """One or more tokens that have one meaning."""

    text: str
    section: Annotated[Section, Field(description="The change periods of a TAF are in `trend`.")]
    kind: GroupKind
    decoded_text: Annotated[str | None, Field(description="Null when the group is not understood.")]
    period_index: Annotated[int | None, Field(description="Index into a TAF's `periods`.")] = None


class FrozenModel(ApiModel):
    model_config = ConfigDict(frozen=True)


class ReportValidationError(FrozenModel):
    code: ValidationCode
    group_indexes: list[int] = Field(description="Into `groups`. Empty for a missing group.")
    message: str = Field(description="For display, in English.")
    # Observation review reads these two. They are not serialized.
    suspect_fields: tuple[MeasuredField, ...] = Field(default=(), exclude=True)
    compared_value: float | None = Field(default=None, exclude=True)


class ReportElement(FrozenModel):
    description: str = Field(description="The value in plain English.")


class ReportWind(ReportElement):
    direction_deg: int | None = Field(description="Null when variable or missing; 0 when calm.")
    speed_kt: float | None
    gust_kt: float | None = None
    is_variable: bool = False
    is_magnetic: bool = Field(default=False, description="True in a PIREP; otherwise true north.")
    variable_from_deg: int | None = None
    variable_to_deg: int | None = None


class ReportVisibility(ReportElement):
    distance_sm: float
    distance_m: float
    unit: Literal["sm", "m"] = Field(description="The unit that the report uses.")
    bound: Bound | None = Field(description="Side of the distance on which the true value lies.")


class ReportWeather(ReportElement):
    code: str = Field(description="Such as `+TSRA`.")


class CloudLayer(ReportElement):
    cover: CloudCover | None = Field(description="Null when the amount is not reported.")
    base_ft: int | None = Field(description="Above ground; above sea level in a PIREP.")
    top_ft: int | None = None
    cloud_type: str | None = Field(default=None, description="Such as `CB` or `TCU`.")


class ReportAltimeter(ReportElement):
    pressure_hpa: float
    pressure_in_hg: float
    unit: Literal["hPa", "inHg"] = Field(description="The unit that the report uses.")


class Conditions(FrozenModel):
    wind: ReportWind | None = None
    visibility: ReportVisibility | None = None
    weather: list[ReportWeather] = Field(default_factory=list)
    cloud_layers: list[CloudLayer] = Field(
        default_factory=list, description="Empty when the sky is not reported."
    )
    ceiling_ft: int | None = Field(default=None, description="Lowest BKN, OVC or VV layer.")
    is_ceiling_known: bool = Field(
        default=False, description="With a null `ceilingFt`, true means that there is no ceiling."
    )
    vis_sm: float | None = None
    ceiling_category: FlightCategory = "Unknown"
    visibility_category: FlightCategory = "Unknown"
    category: FlightCategory = "Unknown"
    category_reason: CategoryReason = Field(
        default="ceiling_and_visibility_unknown",
        description="The element that decides `category`, or whose absence makes it Unknown.",
    )


class TafPeriod(Conditions):
    """Values include what the period inherits.

    BASE, FM and BECMG periods follow each other without overlap. TEMPO and PROB overlay them.
    """

    change_indicator: ChangeIndicator
    valid_from: datetime | None
    valid_to: datetime | None
    transition_end: datetime | None = Field(description="When a BECMG change is complete.")
    probability_pct: int | None
    continued_period_index: int | None = Field(
        default=None,
        description="A TEMPO or PROB is split where a value that it inherits changes. "
        "Each later part has the index of the first part, to which the groups refer.",
    )


class AviationReport(Conditions):
    """The conditions of a TAF are those of its BASE period."""

    id: str
    type: ReportType
    raw: str = Field(description="The report in upper case, with single spaces.")
    groups: list[ReportGroup]
    station_icao: str | None
    observed_at: datetime | None = Field(description="Observation time, or a TAF's issue time.")
    is_correction: bool = False
    is_amendment: bool = False
    is_automated: bool = False
    is_nil: bool = Field(default=False, description="The report states that it is missing.")
    is_cancelled: bool = False
    is_urgent: bool = False
    temp_c: float | None = None
    dew_point_c: float | None = None
    precise_temp_c: float | None = Field(
        default=None, description="From the remark T group, unless it contradicts the body."
    )
    precise_dew_point_c: float | None = None
    altimeter: ReportAltimeter | None = None
    sea_level_pressure_hpa: float | None = None
    valid_from: datetime | None = None
    valid_to: datetime | None = None
    periods: list[TafPeriod] = Field(default_factory=list)
    altitude_ft: int | None = None
    aircraft: str | None = Field(default=None, description="PIREP type or AIREP call sign.")
    validation_errors: list[ReportValidationError] = Field(default_factory=list)


class DecodeResponse(AviationReport):
    """The top level is the first report of the text, or an empty report if there is none."""

    reports: list[AviationReport] = Field(
        default_factory=list, description="Every report in order, including the first."
    )
    ignored_texts: list[str] = Field(
        default_factory=list, description="The parts of the text that belong to no report."
    )
