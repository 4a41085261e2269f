from hypothesis import given, settings
from hypothesis import strategies as st

from tests.support.reports import decode_pasted, decode_text

# With derandomize, each test has a fixed seed.
seeded = settings(derandomize=True, max_examples=300, deadline=None, database=None)

REPORTS = [
    "KMCI 141753Z 18005KT 10SM FEW040",
    "METAR KSTL 141751Z 27010G20KT 1 1/2SM -RA BR OVC007 12/11 A2992",
    "SPECI KORD 141729Z AUTO 00000KT 1/4SM FG VV001 05/05 A3001 RMK AO2 PK WND 28045/15 T00500050",
    "CYYZ 141700Z CCA 04006KT 3/4SM -SN VV003 M05/M06 A3006",
    "EDDM 141720Z /////KT 0200 FZFG OVC001 M01/M01 Q1028 TEMPO 0800",
    "LFPG 141730Z 24008KT CAVOK 18/09 Q1015 NOSIG",
    "TAF KMCI 141720Z 1418/1524 18010KT P6SM SKC FM150300 09005KT 5SM BR FEW020",
    "TAF KNLC 1415/1515 05008KT 9999 FEW045 TEMPO 1420/1422 3000 SHRA SCT015 QNH2992INS",
    "EGLL 141700Z 1418/1524 22012KT 9999 SCT030 PROB30 TEMPO 1502/1506 4000 RA BKN009",
    "MCI UA /OV MCI090015/TM 1712/FL070/TP C172",
    "STL UUA /OV STL /TM 1730 /FL120 /TP B738 /SK SCT040/BKN080 /WX FV02SM HZ",
    "ARP ABC123 5130N 03000W 1720 F370 MS54 270/105",
]
WORDS = ["meet", "hangar", "elev", "yesterday", "probably", "because", "runway", "Friday"]
CODE_LIKE_WORDS = ["1400", "2027", "GS", "up", "RA", "SA", "10/12", "1/2SM", "OVC002", "30015KT"]

reports = st.sampled_from(REPORTS)
# One word between groups is indistinguishable from a mistyped group, so prose starts with two.
sentences = st.builds(
    lambda first_words, later_words: " ".join(first_words + later_words),
    st.lists(st.sampled_from(WORDS), min_size=2, max_size=2),
    st.lists(st.sampled_from(WORDS + CODE_LIKE_WORDS), max_size=8),
)
separators = st.sampled_from([" ", "\n", "\r\n\r\n", "=\n", ". ", '" '])


@seeded
@given(st.lists(st.sampled_from(WORDS + CODE_LIKE_WORDS)), separators, reports)
def test_preceding_text_never_changes_a_report(words, separator, report):
    assert decode_pasted(" ".join(words) + separator + report).reports == [decode_text(report)]


@seeded
@given(reports, separators, sentences)
def test_following_text_never_changes_a_value(report, separator, sentence):
    # Text on the same line as remarks is a remark, which extends these fields.
    text_fields = {"id", "raw", "groups"}

    [actual] = decode_pasted(report + separator + sentence).reports

    expected = decode_text(report)
    assert actual.model_dump(exclude=text_fields) == expected.model_dump(exclude=text_fields)


@seeded
@given(st.lists(reports, min_size=2, max_size=5), separators)
def test_each_of_several_reports_equals_the_report_alone(texts, separator):
    assert decode_pasted(separator.join(texts)).reports == [decode_text(text) for text in texts]


@seeded
@given(reports, st.data())
def test_line_wrapping_never_changes_a_report(report, data):
    whitespace = st.sampled_from([" ", "\n", "\r\n     "])

    text = "".join(token + data.draw(whitespace) for token in report.split())

    assert decode_pasted(text).reports == [decode_text(report)]


@seeded
@given(st.text(st.characters()), reports, st.text(st.characters()))
def test_any_surrounding_characters_give_a_serializable_response(prefix, report, suffix):
    assert decode_pasted(f"{prefix} {report} {suffix}").model_dump_json()
