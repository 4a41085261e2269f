from datetime import UTC, datetime, timedelta

from echotop.forecast.trends import (
    build_pressure_series,
    compute_pressure_change_hpa,
    compute_yesterday_temp_c,
)
from echotop.providers.open_meteo.forecast_payloads import HourlyRow

START_TIME = datetime(2027, 1, 8, tzinfo=UTC)
CURRENT_TIME = START_TIME + timedelta(hours=25, minutes=30)
ROWS = [
    HourlyRow(
        time=START_TIME + timedelta(hours=index), temperature_2m=index, pressure_msl=1030 - index
    )
    for index in range(48)
]


def test_yesterday_temperature_is_interpolated_to_the_minute():
    assert compute_yesterday_temp_c(ROWS, CURRENT_TIME) == 1.5


def test_yesterday_temperature_is_null_without_past_rows():
    assert compute_yesterday_temp_c(ROWS[24:], CURRENT_TIME) is None


def test_pressure_change_spans_three_hours_across_midnight():
    assert compute_pressure_change_hpa(ROWS, CURRENT_TIME) == -3


def test_pressure_change_is_null_when_a_row_has_no_value():
    rows = [*ROWS[:22], HourlyRow(time=ROWS[22].time), *ROWS[23:]]

    assert compute_pressure_change_hpa(rows, CURRENT_TIME) is None


def test_pressure_series_is_centered_on_the_current_time():
    series = build_pressure_series(ROWS, CURRENT_TIME)

    assert (series[0].time, series[-1].time) == (ROWS[14].time, ROWS[37].time)
