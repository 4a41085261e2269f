"""Sample observations, which agree with the sample forecast of the nearest place."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from itertools import count
from typing import NamedTuple

from dev.fake_providers.aviation import report_groups
from dev.fake_providers.aviation.sample_stations import SampleStation
from dev.fake_providers.aviation.situations import SITUATIONS
from dev.fake_providers.weather_model import HOUR, WeatherModel

ROUTINE_MINUTE = 53
OUTAGE_DURATION = 3 * HOUR
CORRECTED_STATION_ID = "KMCI"
TEMPERATURE_SPIKE_C = 15.5
# Keyed by station ID and the index of the routine report, counted from the newest.
FAULTS = {
    ("KMCI", 1): "no_dew_point",
    ("KMCI", 4): "no_altimeter",
    ("KMCI", 8): "temperature_spike",
    ("KMCI", 15): "no_dew_point",
    ("KMCI", 30): "no_report",
}


class SampleReport(NamedTuple):
    text: str
    time: datetime


def generate_metars(station: SampleStation, now: datetime) -> Iterator[SampleReport]:
    """Yield the station's reports indefinitely, newest first."""
    model = station.create_weather_model(now)
    end_time = now - OUTAGE_DURATION if station.situation == "outage" else now
    if station.situation in SITUATIONS:
        # Routine reports after the SPECI are omitted. Beyond 15 minutes they would count as missed.
        end_time = now.replace(second=0) - timedelta(minutes=now.minute % 5 + 11)
        yield SampleReport(_format_speci(station, model, end_time), end_time)

    minutes_since_routine = (end_time.minute - ROUTINE_MINUTE) % 60
    newest_time = end_time.replace(second=0) - timedelta(minutes=minutes_since_routine)
    for report_index in count():
        time = newest_time - report_index * HOUR
        fault = FAULTS.get((station.icao, report_index))
        if fault != "no_report":
            yield SampleReport(_format_metar(station, model, time, fault), time)


def _format_speci(station: SampleStation, model: WeatherModel, time: datetime) -> str:
    modifier = "COR " if station.icao == CORRECTED_STATION_ID else ""
    situation = SITUATIONS[station.situation]
    temp_c = model.compute_variables(time)["temperature_2m"] + situation.temp_offset_c
    body = situation.speci.format(
        temps=report_groups.format_temperatures((temp_c, temp_c - situation.dew_point_spread_c)),
        peak=f"{time - timedelta(minutes=11):%H%M}",
    )
    return f"SPECI {station.icao} {time:%d%H%M}Z {modifier}{body}"


def _format_metar(
    station: SampleStation, model: WeatherModel, time: datetime, fault: str | None
) -> str:
    variables = model.compute_variables(time)
    temp_c = variables["temperature_2m"]
    if fault == "temperature_spike":
        temp_c += TEMPERATURE_SPIKE_C
    temps_c = (temp_c,) if fault == "no_dew_point" else (temp_c, variables["dew_point_2m"])
    remarks = f"RMK AO2 {report_groups.format_precise_temperatures(temps_c)}"
    groups = [
        f"METAR {station.icao} {time:%d%H%M}Z",
        report_groups.format_wind(variables),
        report_groups.format_visibility(station, variables, is_taf=False),
        report_groups.format_weather_and_sky(variables),
        report_groups.format_temperatures(temps_c),
        None if fault == "no_altimeter" else report_groups.format_altimeter(station, variables),
        remarks if station.uses_us_format else "NOSIG",
    ]
    return " ".join(filter(None, groups))
