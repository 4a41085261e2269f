from datetime import UTC, datetime, timedelta

from hypothesis import given, settings
from hypothesis import strategies as st

from echotop.reports.decoder import decode_report
from tests.support.reports import decode_metar_body, decode_text

# With derandomize, each test has a fixed seed.
seeded = settings(derandomize=True, max_examples=300, deadline=None, database=None)

SAMPLE_REPORTS = [
    "SPECI KMCI 141829Z COR 22014G24KT 190V250 1 1/2SM R19L/2400V4000FT -TSRA OVC008CB 24/M02 "
    "A2978 RMK AO2 PK WND 23031/1818 VIS 1/2V2 FRQ LTGICCG DSNT W-N RAB05E20 58012 T02441017 $",
    "METAR UUEE 141830Z 24004MPS 4000 1200SW VV002 M01/M02 Q0998 R24L/451293 W12/S4 BLU "
    "TEMPO FM1900 0300 RMK QFE745/0993 SC5AC2 8/57/ 3CU025",
    "TAF AMD KMCI 141720Z 1418/1524 18010KT P6SM BKN020 WS020/24045KT 620304 TX25/1421Z "
    "PROB30 TEMPO 1420/1422 1SM FM150030 CAVOK BECMG 1510/1512 NSW RMK NXT FCST BY 150000Z",
    "MCI UUA /OV MCI270020-3918N 9443W/TM 1815/FL085/TP C172/SK BKN004-TOP060/WX FV02SM/TA M02"
    "/WV 25030KT/TB MOD-SEV 080-100/IC NEG/RM LLWS +/-15KT ZKC",
    "ARP ABC123 5130N 03000W 1820 F370 MS54 270/105 5200N 02000W 1905 DOGAL TB LGT IC RM DURC",
]
SAMPLE_TOKENS = sorted({token for report in SAMPLE_REPORTS for token in report.split()})
CATEGORY_RANKS = {"LIFR": 0, "IFR": 1, "MVFR": 2, "VFR": 3}

reference_times = st.integers(0, 3_000_000).map(
    lambda minutes: datetime(2024, 1, 1, tzinfo=UTC) + timedelta(minutes=minutes)
)
insertions = st.one_of(
    st.text("0123456789/ -+MPVZ", max_size=3),
    st.sampled_from(SAMPLE_TOKENS).map(" {} ".format),
)


@st.composite
def generate_corrupted_report(draw):
    text = draw(st.sampled_from(SAMPLE_REPORTS))
    for _ in range(draw(st.integers(1, 8))):
        start = draw(st.integers(0, len(text)))
        text = text[:start] + draw(insertions) + text[start + draw(st.integers(0, 3)) :]
    return text


@seeded
@given(st.sampled_from(["", *SAMPLE_REPORTS]), st.text(st.characters()), reference_times)
def test_any_text_gives_a_serializable_report(prefix, suffix, reference_time):
    assert decode_report(f"{prefix} {suffix}", reference_time).model_dump_json()


@seeded
@given(generate_corrupted_report(), reference_times)
def test_groups_cover_raw_in_order(raw, reference_time):
    report = decode_report(raw, reference_time)

    group_text = "".join(group.text for group in report.groups)
    assert group_text.replace(" ", "") == report.raw.replace(" ", "")


@seeded
@given(generate_corrupted_report())
def test_only_unknown_groups_lack_decoded_text(raw):
    for group in decode_text(raw).groups:
        assert bool(group.decoded_text) == (group.kind != "unknown")


@seeded
@given(generate_corrupted_report(), st.sampled_from(["  ", "\n", "\r\n\t", "\u00a0"]))
def test_case_and_whitespace_do_not_matter(raw, separator):
    assert decode_text(raw.lower().replace(" ", separator)) == decode_text(raw)


@seeded
@given(st.sampled_from(["RMK", "TEMPO"]), st.lists(st.sampled_from(SAMPLE_TOKENS)))
def test_later_sections_never_change_the_observation(separator, tokens):
    report = decode_metar_body(f"18005KT 4SM BKN012 {separator} {' '.join(tokens)}")

    assert (report.type, report.vis_sm, report.ceiling_ft) == ("METAR", 4, 1200)
    assert (report.weather, report.temp_c, report.altimeter) == ([], None, None)


@seeded
@given(st.integers(0, 9000), st.integers(0, 999), st.integers(0, 50), st.integers(0, 50))
def test_category_is_monotonic(visibility_m, added_m, height, added_height):
    lower = decode_metar_body(f"{visibility_m:04} OVC{height:03}")
    higher = decode_metar_body(f"{visibility_m + added_m:04} OVC{height + added_height:03}")

    assert CATEGORY_RANKS[lower.category] <= CATEGORY_RANKS[higher.category]


@seeded
@given(reference_times, st.integers(-60, 25 * 24 * 60))
def test_time_round_trips_within_25_days(observed_at, age_minutes):
    reference_time = observed_at + timedelta(minutes=age_minutes)

    assert decode_report(f"KMCI {observed_at:%d%H%M}Z", reference_time).observed_at == observed_at
