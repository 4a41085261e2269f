import pytest

from tests.support.reports import decode_text, get_group, list_undecoded_texts

PIREP = (
    "MCI UA /OV MCI270020/TM 1815/FL085/TP C172/SK BKN004-TOP060/WX FV02SM -RA/TA M02"
    "/WV 25030KT/TB LGT CHOP/IC TRACE RIME/RM DURC"
)
AIREP = (
    "ARP ABC123 5130N 03000W 1820 F370 MS54 270/105 5200N 02000W 1905 DOGAL "
    "KT N123AB DDL XXA 141821 F10A"
)


def test_decodes_every_value_of_a_pirep():
    report = decode_text(PIREP)

    assert (report.type, report.station_icao, report.is_urgent) == ("PIREP", "MCI", False)
    assert (report.altitude_ft, report.aircraft, report.temp_c) == (8500, "C172", -2)
    assert (report.cloud_layers[0].base_ft, report.cloud_layers[0].top_ft) == (400, 6000)
    assert (report.vis_sm, report.wind.speed_kt, report.wind.is_magnetic) == (2, 30, True)
    assert list_undecoded_texts(report) == []


def test_cloud_heights_above_sea_level_give_no_category():
    report = decode_text(PIREP)

    assert (report.ceiling_ft, report.category) == (None, "Unknown")


def test_decodes_every_value_of_an_airep():
    report = decode_text(AIREP)

    assert (report.type, report.aircraft, report.altitude_ft) == ("AIREP", "ABC123", 37_000)
    assert (report.temp_c, report.wind.speed_kt, report.wind.is_magnetic) == (-54, 105, False)
    assert f"{report.observed_at:%d%H%M}" == "141820"
    assert list_undecoded_texts(report) == []


def test_airep_is_detected_without_its_prefix():
    report = decode_text("ABC123 3700S17400E 1803 F037 PS09 285/18")

    assert (report.type, report.altitude_ft, report.temp_c) == ("AIREP", 3700, 9)


def test_label_inside_airep_remarks_starts_no_field():
    report = decode_text("ARP ABC123 3200N 07800W 1808 F310 TB MOD IC RM SVR TB FL310-290")

    assert get_group(report, "TB MOD").kind == "turbulence"
    assert get_group(report, "IC").decoded_text == "Icing not reported"
    assert get_group(report, "RM SVR TB FL310-290").section == "remarks"


@pytest.mark.parametrize(
    "raw", ["MCI UUA /OV MCI/TB SEV", "UUA/OV MCI", "ARS ABC123 5130N03000W 1820 F370 SEV TURB"]
)
def test_urgent_reports(raw):
    assert decode_text(raw).is_urgent


@pytest.mark.parametrize(
    ("field", "expected_ft"), [("FL000", 0), ("FL60", 6000), ("FLUNKN", None), ("FLDURD", None)]
)
def test_pirep_altitude(field, expected_ft):
    report = decode_text(f"MCI UA /OV MCI /TM 1815 /{field} /TP B738")

    assert (report.altitude_ft, list_undecoded_texts(report)) == (expected_ft, [])


def test_free_text_is_one_undecoded_group():
    report = decode_text("MCI UA /OV MCI/RM DURD LOVELY SUNSET TONIGHT ZKC")

    assert list_undecoded_texts(report) == ["LOVELY SUNSET TONIGHT"]


def test_attached_center_signature_does_not_hide_the_last_field():
    report = decode_text("MCI UA /OV MCI/IC MOD RIME/ZKC")

    assert [group.decoded_text for group in report.groups[-2:]] == [
        "Icing: moderate rime",
        "Relayed by Kansas City Center",
    ]


@pytest.mark.parametrize(
    ("field", "expected"),
    [
        ("RM LLWS -10KT AT 300", "AT 300"),
        ("SK BKN 500 FT", "500 FT"),
        ("SK OVC 800", "800"),
        ("RM BASES 400", "400"),
        ("RM DURC OVC 400", "OVC 400"),
        ("RM BASES 300-400", "300-400"),
    ],
)
def test_height_in_feet_is_not_decoded_as_a_flight_level(field, expected):
    assert list_undecoded_texts(decode_text(f"MCI UA /OV MCI/{field}")) == [expected]


def test_only_the_station_of_the_report_is_recognized_in_remarks():
    report = decode_text("MCI UA /OV MCI/RM DURC KMCI DURD FAST")

    assert list_undecoded_texts(report) == ["FAST"]


def test_english_word_is_not_a_cloud_type():
    report = decode_text("MCI UA /OV MCI/RM DURD BEGAN AS MOD CHOP")

    assert list_undecoded_texts(report) == ["BEGAN AS"]


@pytest.mark.parametrize(
    ("sky", "expected_bases_ft"),
    [
        ("SCT040/BKN080", [4000, 8000]),
        ("SCT040 / BKN080", [4000, 8000]),
        ("BKN020-TOP050/OVC070-TOP090/CLR ABV", [2000, 7000]),
        ("020 BKN 050/070 OVC", [2000, 7000]),
        ("SCT/BKN030", [3000]),
    ],
)
def test_slash_separates_cloud_layers(sky, expected_bases_ft):
    report = decode_text(f"MCI UA /OV MCI/SK {sky}/TA 05")

    assert [layer.base_ft for layer in report.cloud_layers] == expected_bases_ft
    assert list_undecoded_texts(report) == []


@pytest.mark.parametrize(
    "remark",
    [
        "NO TURB OR LLWS",
        "NO TURB, LLWS",
        "NO SIG TURB",
        "LLWS NOT OBSERVED",
        "WITHOUT LLWS",
        "FREE OF TURB",
        "ZERO TURB",
        "CLEAR OF RAIN",
    ],
)
def test_partly_decoded_negation_is_undecoded(remark):
    assert list_undecoded_texts(decode_text(f"MCI UA /OV MCI/RM {remark}")) == [f"/RM {remark}"]


def test_negation_ends_with_its_sentence():
    report = decode_text("MCI UA /OV MCI/RM NO TURB OR LLWS. TOPS 080")

    assert list_undecoded_texts(report) == ["/RM NO TURB OR LLWS."]
