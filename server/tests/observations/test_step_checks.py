import pytest

from tests.support.observation_series import build_received_report, check_reports, list_failures


def check_hourly_groups(name, texts, hours=6):
    reports = [build_received_report(age, **{name: text}) for age, text in enumerate(texts[::-1])]
    return check_reports(reports, hours)


@pytest.mark.parametrize(
    ("name", "texts", "field", "value"),
    [
        ("temperatures", ["00/M05", "10/M05", "21/M05"], "temperature", 21),
        ("temperatures", ["30/M20", "30/M01", "30/19"], "dew_point", 19),
        ("wind", ["18005KT", "18025KT", "18046KT"], "wind", 46),
        ("altimeter", ["Q1020", "Q1010", "Q0999"], "altimeter", 999),
    ],
)
def test_only_change_above_hourly_limit_is_suspect(name, texts, field, value):
    assert list_failures(check_hourly_groups(name, texts)) == [(field, value, "step")]


@pytest.mark.parametrize("first", ["10/00", "16/00"])
def test_spike_flags_neither_neighbor(first):
    series = check_hourly_groups("temperatures", [first, "25/00", "13/00", "12/00"])

    assert list_failures(series) == [("temperature", 25, "spike")]


def test_lasting_change_is_flagged_once():
    series = check_hourly_groups("temperatures", ["25/00", "10/00", "09/00"])

    assert list_failures(series) == [("temperature", 10, "step")]


def test_value_that_failed_another_check_is_not_compared():
    series = check_hourly_groups("wind", ["18010KT", "180120G25KT", "18012KT"])

    assert list_failures(series) == [("wind", 120, "gust_below_wind")]


def test_oldest_value_is_compared_with_one_before_the_span():
    series = check_hourly_groups("temperatures", ["10/00", "25/00", "11/00"], hours=2)

    assert list_failures(series) == [("temperature", 25, "spike")]


@pytest.mark.parametrize(("interval_hours", "temperatures"), [(0.1, "12/M05"), (2, "02/M05")])
def test_limit_scales_with_intervals_above_one_hour_only(interval_hours, temperatures):
    earlier = build_received_report(interval_hours, temperatures=temperatures)

    assert list_failures(check_reports([earlier, build_received_report(0)])) == []


@pytest.mark.parametrize("sample_count", [2, 4])
def test_spike_of_several_samples_flags_each_and_neither_neighbor(sample_count):
    series = check_hourly_groups("temperatures", ["10/00", *["35/00"] * sample_count, "10/00"])

    assert list_failures(series) == [("temperature", 35, "spike")] * sample_count


def test_step_with_a_gradual_return_is_not_a_spike():
    series = check_hourly_groups("temperatures", ["30/00", "17/00", "18/00", "24/00", "30/00"])

    assert list_failures(series) == [("temperature", 17, "step")]
