import pytest

from tests.support.reports import decode_pasted, decode_text

METAR = "KMCI 141753Z 18005KT 1 1/2SM -RA OVC007"
TAF = "TAF KMCI 141720Z 1418/1524 18010KT P6SM SKC FM150300 09005KT 1SM BR OVC004"
PIREP = "MCI UA /OV MCI090015/TM 1712/FL070/TP C172"
OBSERVATION_BODY = "31011KT 1/4SM FG VV001 03/03 A3001"


@pytest.mark.parametrize("report", [METAR, f"{METAR} 12/11 A2992 RMK T01220111", TAF, PIREP])
@pytest.mark.parametrize(
    "template",
    [
        '"{}"',
        "“{}”",
        "\u2018{}\u2019",
        "It's '{}', I think",
        "{}.",
        "({})",
        "**{}**",
        "- {} -",
        "<code>{}</code><br>",
        '{{"rawOb":"{}","elev":1026}}',
        "> {}\n>\n> Sent from my phone at 1400",
        "Kansas City Intl elev 1026 ft\nVFR 12m ago\n{}\nWind 270° at 15 kts\nVisibility\n10 sm",
        "2027/05/14 17:53\n{}\n2027/05/14 17:53",
        "\x01\r\r\n455\r\r\nSAUS70 KWBC 141800 RRA\r\r\n{}=\r\r\n\x03",
        "{}\n456\nFTUS43 KEAX 141720",
    ],
)
def test_formatting_around_a_report_is_ignored(template, report):
    assert decode_pasted(template.format(report)).reports == [decode_text(report)]


@pytest.mark.parametrize(
    "text",
    [
        METAR.lower(),
        "KMCI 141753Z 18005KT 1 ½SM –RA OVC\u200b007",
        "> KMCI 141753Z 18005KT 1\n> 1/2SM -RA\n>\n> OVC007",
        "KMCI, 141753Z, 18005KT, 1 1/2SM, -RA, OVC007",
    ],
)
def test_formatting_inside_a_report_is_ignored(text):
    assert decode_pasted(text).reports == [decode_text(METAR)]


@pytest.mark.parametrize(("heading", "report"), [("METAR and TAF", METAR), ("METAR", TAF[4:])])
def test_heading_does_not_decide_the_type(heading, report):
    assert decode_pasted(f"{heading}\n{report}").reports == [decode_text(report)]


def test_translation_between_taf_periods_is_ignored():
    text = TAF.replace(" FM", "\nForecast period: 1800 to 0300 UTC\nCeiling: 1200 feet\nText: FM")

    assert decode_pasted(text).raw == TAF


def test_category_labels_do_not_end_a_taf():
    text = TAF.replace(" FM", " VFR\nFM") + " LIFR"

    assert decode_pasted(text).raw == TAF


def test_line_with_a_mistyped_change_group_stays_in_a_taf():
    report = decode_pasted(TAF.replace(" FM", "\nFN"))

    assert [period.category for period in report.periods] == ["VFR", "LIFR"]


def test_time_without_a_station_starts_a_report():
    reports = decode_pasted(f"{METAR} 141653Z 18005KT 1/4SM FG VV001").reports

    assert [report.category for report in reports] == ["IFR", "LIFR"]


@pytest.mark.parametrize("report", [METAR, f"{METAR} 12/11 A2992 RMK AO2", TAF, PIREP])
@pytest.mark.parametrize("station_prefix", ["", "KSTJ ", "METAR KSTJ "])
def test_observation_without_a_time_is_a_second_report(report, station_prefix):
    observation = station_prefix + OBSERVATION_BODY

    reports = decode_pasted(f"{report}\n{observation}").reports

    assert reports == [decode_text(report), decode_text(observation)]


def test_atis_before_a_report_is_listed():
    reports = decode_pasted(f"STJ ATIS INFO R 1753Z. {OBSERVATION_BODY}\n{TAF}").reports

    assert [report.raw for report in reports] == [OBSERVATION_BODY, TAF]


def test_trend_without_an_indicator_is_not_a_second_report():
    raw = "ETNL 141720Z 24008KT 9999 FEW030 18/09 Q1015 BLU 27015KT 4000 RA BKN008"

    assert [report.raw for report in decode_pasted(raw).reports] == [raw]


@pytest.mark.parametrize("station_prefix", ["STJ", "TAF STJ"])
def test_taf_with_a_short_station_id_and_no_issue_time_is_a_second_report(station_prefix):
    second = f"{station_prefix} 1418/1518 VRB03KT 1/4SM FG VV001"

    assert [report.raw for report in decode_pasted(f"{TAF}\n{second}").reports] == [TAF, second]


def test_from_in_full_starts_a_taf_period():
    report = decode_pasted(TAF.replace(" FM", "\nFrom "))

    assert [period.category for period in report.periods] == ["VFR", "LIFR"]


def test_lower_of_two_visibilities_decides_the_category():
    assert decode_pasted("KMCI 141753Z 18005KT 10SM 1/2SM FG OVC040").category == "LIFR"


@pytest.mark.parametrize(("layer", "expected_category"), [("BRK008", "Unknown"), ("BRK080", "VFR")])
def test_undecoded_layer_after_the_ceiling_matters_only_if_lower(layer, expected_category):
    assert decode_pasted(f"KMCI 141753Z 18005KT 10SM BKN040 {layer}").category == expected_category


def test_wrapped_negation_stays_in_a_remark():
    assert decode_pasted(f"{PIREP}/RM LLWS\nNOT OBSERVED").ignored_texts == []


def test_comment_inside_a_metar_is_ignored():
    report = decode_pasted("KMCI 141753Z 18005KT 10SM FEW004 (very low) BKN008 05/03 A3001")

    assert (report.ceiling_ft, report.ignored_texts) == (800, ["VERY LOW"])


@pytest.mark.parametrize(
    "raw",
    [
        "KMCI 141753Z 18005KT 10SM FEW004 BRK008",
        "KMCI 141753Z 18005KT 10SM FEW004 BRK 008",
        "KMCI 141753Z 18005KT 2SM LIGHT RAIN OVC004 05/03 A3001",
        "KMCI 141753Z 18005KT 10SM 05/03 A3001 OVC004",
        "KMCI 1753Z 18005KT 10SM CLR",
        "KMCI 18005KT 10SM CLR",
        f"{TAF} TEMPO 1504/1506 2SM STRA BKN002CB",
    ],
)
def test_mistyped_group_stays_in_the_report(raw):
    assert decode_pasted(raw).raw == raw


@pytest.mark.parametrize(
    "notices",
    ["(TWO NINER NINER TWO). ILS RWY 19R GS OTS. TWY SS CLSD.", "GS OTS", "RWY 19R GS OTS"],
)
def test_only_the_observation_of_an_atis_is_decoded(notices):
    body = "18005KT 10SM SCT200 20/10 A2992"

    report = decode_pasted(f"MCI ATIS INFO B 1753Z. {body} {notices}")

    assert (report.raw, report.validation_errors) == (body, [])


@pytest.mark.parametrize(
    "text",
    [
        "Meet at the gate at 1400",
        "The TAF says 1400 is fine",
        "KMCI",
        "ILS GS OTS",
        "FM150300 09005KT 1SM BR OVC004",
    ],
)
def test_text_without_a_report_has_no_weather(text):
    response = decode_pasted(text)

    assert (response.reports, response.vis_sm, response.category) == ([], None, "Unknown")
