import pytest

from tests.support.reports import decode_taf_body, decode_text, get_group

BASE = "18010KT 4SM -RA BKN020"


def format_range(period):
    return f"{period.valid_from:%d%H%M}/{period.valid_to:%d%H%M}"


def test_prevailing_periods_cover_validity_and_temporary_periods_overlay_them():
    report = decode_taf_body(
        f"{BASE} TEMPO 1420/1422 1SM FM150030 P6SM SKC PROB30 1503/1505 2SM BECMG 1510/1512 OVC009"
    )

    assert [(period.change_indicator, format_range(period)) for period in report.periods] == [
        ("BASE", "141800/150030"),
        ("TEMPO", "142000/142200"),
        ("FM", "150030/151000"),
        ("PROB", "150300/150500"),
        ("BECMG", "151000/160000"),
    ]


def test_becmg_keeps_the_end_of_its_transition():
    period = decode_taf_body(f"{BASE} BECMG 1510/1512 OVC009").periods[1]

    assert f"{period.transition_end:%d%H}" == "1512"


def test_probability_and_tempo_are_one_period():
    [_, period] = decode_taf_body(f"{BASE} PROB40 TEMPO 1420/1422 0800 FG").periods

    assert (period.change_indicator, period.probability_pct) == ("TEMPO", 40)


def test_fm_replaces_every_element():
    period = decode_taf_body(f"{BASE} FM150000 P6SM").periods[1]

    assert (period.wind, period.weather, period.category) == (None, [], "Unknown")


def test_becmg_replaces_only_stated_elements():
    period = decode_taf_body(f"{BASE} BECMG 1420/1422 OVC007").periods[1]

    assert (period.wind.speed_kt, period.vis_sm, period.ceiling_ft) == (10, 4, 700)
    assert period.weather[0].code == "-RA"


@pytest.mark.parametrize("code", ["NSW", "CAVOK"])
def test_weather_ends(code):
    assert decode_taf_body(f"{BASE} BECMG 1420/1422 {code}").periods[1].weather == []


def test_temporary_values_are_not_inherited():
    report = decode_taf_body(f"{BASE} TEMPO 1419/1420 OVC002 BECMG 1421/1422 27005KT")

    assert report.periods[2].ceiling_ft == 2000


def test_tempo_inherits_from_the_period_in_effect_at_its_start():
    report = decode_taf_body(f"{BASE} FM150600 27005KT P6SM SKC TEMPO 1420/1422 2SM")

    assert report.periods[2].ceiling_ft == 2000


@pytest.mark.parametrize("change", ["TEMPO 142/1422", "FM15060", "BEGMG 1420/1422"])
def test_malformed_change_group_does_not_alter_the_previous_period(change):
    base, changed = decode_taf_body(f"{BASE} {change} OVC002").periods

    assert (base.ceiling_ft, format_range(base)) == (2000, "141800/160000")
    assert changed.ceiling_ft == 200


def test_issue_time_is_optional():
    report = decode_text(f"TAF KNLC 1415/1515 {BASE}")

    assert (report.observed_at, format_range(report)) == (None, "141500/151500")


def test_taf_is_detected_without_its_prefix():
    assert decode_text(f"KMCI 141720Z 1418/1524 {BASE}").type == "TAF"


@pytest.mark.parametrize(
    ("raw", "flag"),
    [("TAF KMCI 141720Z NIL", "is_nil"), ("TAF AMD KMCI 141720Z 1418/1524 CNL", "is_cancelled")],
)
def test_missing_or_cancelled_forecast_has_no_periods(raw, flag):
    report = decode_text(raw)

    assert (getattr(report, flag), report.periods, report.category) == (True, [], "Unknown")


def test_amd_marks_an_amendment():
    assert decode_text(f"TAF AMD KMCI 141720Z 1418/1524 {BASE}").is_amendment


def test_amendment_schedule_remark_is_not_an_amendment():
    assert not decode_taf_body(f"{BASE} AMD NOT SKED").is_amendment


def test_group_refers_to_its_period():
    group = get_group(decode_taf_body(f"{BASE} FM150000 P6SM SKC"), "SKC")

    assert (group.section, group.period_index) == ("trend", 1)


@pytest.mark.parametrize("visibility", ["800", "1/0SM"])
def test_malformed_visibility_is_not_inherited(visibility):
    report = decode_taf_body(f"18010KT P6SM SKC TEMPO 1420/1422 {visibility} FG")

    assert (report.periods[1].vis_sm, report.periods[1].category) == (None, "Unknown")


@pytest.mark.parametrize(
    ("change", "expected_range"),
    [
        ("TEMPO 1822", "141800/142200"),
        ("PROB30 2202", "142200/150200"),
        ("TEMPO 1420 1422", "142000/142200"),
        ("BECMG 0406", "150400/160000"),
        ("FM0230", "150230/160000"),
    ],
)
def test_four_digit_change_times_are_not_a_visibility(change, expected_range):
    period = decode_taf_body(f"{BASE} {change} 1/2SM FG").periods[1]

    assert (format_range(period), period.vis_sm) == (expected_range, 0.5)


def test_six_digit_validity_ends_on_the_next_day():
    assert format_range(decode_text(f"TAF KMCI 141720Z 141818 {BASE}")) == "141800/151800"


def test_times_of_an_amendment_remark_start_no_period():
    assert len(decode_taf_body(f"{BASE} AMD NOT SKED 1503/1511").periods) == 1


def list_tempo_categories(body):
    periods = decode_taf_body(body).periods
    return [
        (format_range(item), item.category) for item in periods if item.change_indicator == "TEMPO"
    ]


def test_tempo_inherits_a_deterioration_from_the_start_of_its_transition():
    body = "18010KT P6SM SKC TEMPO 1420/1504 27025KT BECMG 1422/1424 BKN004"

    assert list_tempo_categories(body) == [("142000/142200", "VFR"), ("142200/150400", "LIFR")]


def test_tempo_inherits_an_improvement_from_the_end_of_its_transition():
    body = "18010KT P6SM BKN004 TEMPO 1420/1504 27025KT BECMG 1422/1424 SKC"

    assert list_tempo_categories(body) == [("142000/150000", "LIFR"), ("150000/150400", "VFR")]


def test_tempo_is_not_split_at_a_change_that_it_overrides():
    body = "18010KT P6SM SKC TEMPO 1420/1504 27025KT BECMG 1422/1424 09005KT"

    assert list_tempo_categories(body) == [("142000/150400", "VFR")]


def test_continuation_refers_to_the_period_that_has_the_groups():
    report = decode_taf_body(f"{BASE} TEMPO 1420/1504 27025KT FM150000 09005KT P6SM SKC")

    assert [period.continued_period_index for period in report.periods] == [None, None, 1, None]
    assert [get_group(report, text).period_index for text in ("27025KT", "SKC")] == [1, 3]
