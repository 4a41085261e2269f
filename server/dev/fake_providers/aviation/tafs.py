from datetime import datetime, timedelta

from dev.fake_providers.aviation import report_groups
from dev.fake_providers.aviation.metars import SampleReport
from dev.fake_providers.aviation.sample_stations import SampleStation
from dev.fake_providers.aviation.situations import SITUATIONS
from dev.fake_providers.weather_model import HOUR, WeatherModel

VALIDITY_HOURS = 24
ISSUE_LEAD_TIME = timedelta(minutes=40)
CHANGE_HOUR_OFFSETS = (3, 6, 11, 18)


def build_taf(station: SampleStation, now: datetime) -> SampleReport:
    model = station.create_weather_model(now)
    issue_time = model.current_hour - ISSUE_LEAD_TIME
    hours = [f"{model.current_hour + offset * HOUR:%d%H}" for offset in range(VALIDITY_HOURS + 1)]
    if station.situation in SITUATIONS:
        body = SITUATIONS[station.situation].taf.format(h=hours)
    else:
        body = _format_conditions(station, model, 0) + "".join(
            f" FM{hours[offset]}00 {_format_conditions(station, model, offset)}"
            for offset in CHANGE_HOUR_OFFSETS
        )
    header = f"TAF {station.icao} {issue_time:%d%H%M}Z {hours[0]}/{hours[-1]}"
    return SampleReport(f"{header} {body}", issue_time)


def _format_conditions(station: SampleStation, model: WeatherModel, hour_offset: int) -> str:
    # The model's precipitation describes the hour that ends at the given time.
    variables = model.compute_variables(model.current_hour + (hour_offset + 1) * HOUR)
    groups = [
        report_groups.format_wind(variables),
        report_groups.format_visibility(station, variables, is_taf=True),
        report_groups.format_weather_and_sky(variables),
    ]
    return " ".join(groups)
