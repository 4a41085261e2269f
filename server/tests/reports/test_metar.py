import pytest

from tests.support.reports import decode_metar_body, decode_text, get_group, list_undecoded_texts


def test_decodes_every_value_of_a_special_report():
    report = decode_text(
        "SPECI KMCI 141829Z 22014G24KT 190V250 4SM -TSRA BR OVC008CB 24/22 A2978 "
        "RMK AO2 SLP081 T02440217"
    )

    assert (report.type, report.station_icao) == ("SPECI", "KMCI")
    assert (report.wind.direction_deg, report.wind.speed_kt, report.wind.gust_kt) == (220, 14, 24)
    assert (report.wind.variable_from_deg, report.wind.variable_to_deg) == (190, 250)
    assert [weather.code for weather in report.weather] == ["-TSRA", "BR"]
    assert (report.vis_sm, report.ceiling_ft, report.cloud_layers[0].cloud_type) == (4, 800, "CB")
    assert (report.temp_c, report.dew_point_c) == (24, 22)
    assert (report.precise_temp_c, report.precise_dew_point_c) == (24.4, 21.7)
    assert (report.altimeter.pressure_hpa, report.sea_level_pressure_hpa) == (1008.5, 1008.1)


@pytest.mark.parametrize(
    ("text", "expected_sm"), [("1 1/2SM", 1.5), ("11/2SM", 1.5), ("3/16SM", 0.1875)]
)
def test_whole_miles_and_fraction_are_one_visibility(text, expected_sm):
    report = decode_metar_body(f"18005KT {text} BR")

    assert (report.vis_sm, get_group(report, text).kind) == (expected_sm, "visibility")


@pytest.mark.parametrize(
    ("text", "expected"), [("M1/4SM", "below"), ("P6SM", "above"), ("9999", "above")]
)
def test_keeps_visibility_bound(text, expected):
    assert decode_metar_body(text).visibility.bound == expected


@pytest.mark.parametrize(
    ("text", "expected_kt"), [("18010MPS", 19.4), ("18036KMH", 19.4), ("18010", 10)]
)
def test_takes_wind_unit_from_the_group(text, expected_kt):
    assert decode_metar_body(text).wind.speed_kt == expected_kt


def test_four_digits_are_meters_at_a_us_station():
    visibility = decode_metar_body("18005KT 0800").visibility

    assert (visibility.distance_m, visibility.unit) == (800, "m")


@pytest.mark.parametrize(
    "text", ["4000NDV", "4000NE", "4000 1200SW", "4000 1200", "4000 R24/0600N"]
)
def test_prevailing_visibility_variants(text):
    assert decode_metar_body(f"18005KT {text}").visibility.distance_m == 4000


@pytest.mark.parametrize("body", ["//// R17/P2000N OVC040", "FEW030 28/21 1007"])
def test_other_groups_do_not_replace_missing_visibility(body):
    assert decode_metar_body(body).vis_sm is None


@pytest.mark.parametrize("text", ["CAVOK", "CAVOK //////"])
def test_cavok_supplies_visibility_and_sky(text):
    report = decode_metar_body(text)

    assert (report.visibility.distance_m, report.category) == (10_000, "VFR")


def test_slashes_are_missing_values():
    report = decode_metar_body("AUTO /////KT //// // ////// ///// Q////")

    values = [report.wind.speed_kt, report.vis_sm, report.temp_c, report.altimeter]
    assert values == [None] * 4
    assert not report.is_ceiling_known
    assert list_undecoded_texts(report) == []


def test_zeros_are_values():
    report = decode_metar_body("00000KT 0000 FG VV000 00/M00")

    values = [
        report.wind.speed_kt,
        report.vis_sm,
        report.ceiling_ft,
        report.temp_c,
        report.dew_point_c,
    ]
    assert values == [0] * 5


@pytest.mark.parametrize(
    ("separator", "expected_section"),
    [
        ("TEMPO", "trend"),
        ("BECMG", "trend"),
        ("INTER", "trend"),
        ("FM1900", "trend"),
        ("BLU", "trend"),
        ("RMK", "remarks"),
    ],
)
def test_later_sections_do_not_change_the_observation(separator, expected_section):
    report = decode_metar_body(f"9999 FEW040 18/09 Q1015 {separator} 27030KT 0500 +SHRA BKN003")

    assert (report.wind, report.weather, report.category) == (None, [], "VFR")
    assert report.groups[-1].section == expected_section


def test_runway_state_digits_are_not_a_wind():
    report = decode_metar_body("24290155")

    assert (report.wind, report.groups[-1].kind) == (None, "runway_state")


@pytest.mark.parametrize(
    "header",
    [
        "METAR COR CYYZ 141800Z",
        "COR CYYZ 141800Z",
        "CYYZ 141800Z COR",
        "CYYZ 141800Z AUTO COR",
        "CYYZ 141800Z CCA",
        "SPECI CYYZ 141800Z CCB",
    ],
)
def test_correction_variants(header):
    report = decode_text(f"{header} 18005KT 15SM SKC")

    assert (report.is_correction, report.station_icao) == (True, "CYYZ")


def test_word_that_starts_with_cor_is_not_a_correction():
    assert not decode_metar_body("10SM CLR RMK CORN FIELD FIRE").is_correction


def test_nil_report_has_no_category():
    report = decode_metar_body("NIL")

    assert (report.is_nil, report.category) == (True, "Unknown")


@pytest.mark.parametrize("token", ["99010KT", "1/0SM", "123/M06", "400V020"])
def test_invalid_token_is_undecoded_and_decoding_continues(token):
    report = decode_metar_body(f"{token} OVC012 A2992")

    assert list_undecoded_texts(report) == [token]
    assert (report.ceiling_ft, report.altimeter.pressure_in_hg) == (1200, 29.92)


def test_pasted_text_equals_clean_text():
    pasted = "\ufeff metar\u00a0kmci 141753z\r\n\t18005kt  2sm –ra\u200b ovc008 =\n"

    assert decode_text(pasted) == decode_metar_body("18005KT 2SM -RA OVC008")


@pytest.mark.parametrize("header", ["KSTL 141751Z", "TAF AMD KMCI 141720Z 1418/1524"])
def test_second_report_in_a_provider_record_is_discarded(header):
    report = decode_metar_body(f"18005KT 10SM CLR {header} 27020KT 1SM OVC002")

    assert report == decode_metar_body("18005KT 10SM CLR")


def test_provider_record_without_a_recognized_header_is_decoded():
    assert decode_text("METAR KMCI 14175 2SM BR OVC008").category == "IFR"


def test_slashes_before_the_temperature_do_not_replace_it():
    assert decode_metar_body("AUTO 22031KT 9999 /// 08/03 Q1014").temp_c == 8


def test_t_group_that_contradicts_the_body_gives_no_precise_value():
    report = decode_metar_body("22/12 A3001 RMK T12170122")

    assert (report.precise_temp_c, report.precise_dew_point_c) == (None, 12.2)


def test_t_group_is_kept_when_the_body_is_out_of_range():
    assert decode_metar_body("96/03 A3001 RMK T00670033").precise_temp_c == 6.7
