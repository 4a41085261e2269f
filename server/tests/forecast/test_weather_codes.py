import pytest

from echotop.forecast.schemas import HourlyPoint
from echotop.forecast.weather_codes import classify_precipitation, derive_daily_weather_code


def create_hours(count, weather_code, precip_mm=0, is_day=True):
    hour = HourlyPoint.model_construct(
        weather_code=weather_code, precip_mm=precip_mm, is_day=is_day
    )
    return [hour] * count


@pytest.mark.parametrize(
    ("weather_code", "total_mm", "liquid_mm", "snowfall_cm", "expected_type"),
    [
        (56, 0, 0, 0, "freezing"),
        (67, 2, 1, 0.7, "freezing"),
        (71, 0.2, 0.1, 0.07, "mixed"),
        (71, 0.1, 0.04, 0.07, "snow"),
        (61, 0.1, 0.1, 0.03, "snow"),
        (85, 0, 0, 0, "snow"),
        (3, 0.1, 0.1, 0, "rain"),
        (51, 0, 0, 0, "rain"),
        (95, 0, 0, 0, "none"),
        (0, 0, 0, 0, "none"),
        (3, None, 0, 0, "none"),
        (95, None, 0, 0, None),
        (68, None, 0, 0, None),
        (None, None, 0, 0, None),
    ],
)
def test_precipitation_type(weather_code, total_mm, liquid_mm, snowfall_cm, expected_type):
    precip_type = classify_precipitation(
        weather_code=weather_code, total_mm=total_mm, liquid_mm=liquid_mm, snowfall_cm=snowfall_cm
    )

    assert precip_type == expected_type


@pytest.mark.parametrize(
    ("hours", "expected_code"),
    [
        pytest.param(create_hours(1, 45) + create_hours(11, 0), 0, id="one foggy hour"),
        pytest.param(create_hours(6, 45) + create_hours(6, 0), 45, id="half of daytime foggy"),
        pytest.param(create_hours(6, 75, 1) + create_hours(1, 80, 1), 75, id="snow over showers"),
        pytest.param(create_hours(1, 67, 1) + create_hours(6, 80, 1), 67, id="freezing rain"),
        pytest.param(create_hours(1, 95) + create_hours(11, 0), 95, id="one thunderstorm hour"),
        pytest.param(create_hours(2, 65, 8) + create_hours(2, 80, 1), 65, id="heaviest rain"),
        pytest.param(create_hours(1, 51, 0.1) + create_hours(11, 1), 1, id="trace of drizzle"),
        pytest.param(create_hours(12, 3, is_day=False) + create_hours(12, 0), 0, id="night cloud"),
        pytest.param(create_hours(24, 2, is_day=False), 2, id="polar night"),
        pytest.param(create_hours(24, None), None, id="missing codes"),
    ],
)
def test_daily_weather_code(hours, expected_code):
    assert derive_daily_weather_code(hours) == expected_code
