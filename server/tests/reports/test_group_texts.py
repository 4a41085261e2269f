import pytest

from tests.support.reports import decode_metar_body, decode_taf_body, decode_text, get_group

BODY_TEXTS = {
    "00000KT": "Wind calm",
    "VRB03KT": "Wind variable at 3 kt",
    "24008G15MPS": "Wind from 240° true at 8 m/s (16 kt), gusting to 15 m/s (29 kt)",
    "270P99KT": "Wind from 270° true at more than 99 kt",
    "M1/4SM": "Visibility less than 1/4 statute mile",
    "1200SW": "Visibility 1,200 m to the southwest",
    "R06L/2000VP6000FT/U": "Runway 06L visual range 2,000 ft to more than 6,000 ft, improving",
    "+FC": "Tornado or waterspout",
    "FC": "Funnel cloud",
    "+TSRAGR": "Thunderstorm with heavy rain and hail",
    "-FZDZ": "Light freezing drizzle",
    "VCSH": "Showers in the vicinity",
    "-VCTSRA": "Light rain and a thunderstorm in the vicinity",
    "R24/4/98//": "Runway 24: dry snow, 40 cm deep or more",
    "RETS": "Recent thunderstorm",
    "SCT025TCU": "Scattered clouds at 2,500 ft, towering cumulus",
    "M05/": "Temperature -5 °C, dew point not reported",
    "Q0998": "Altimeter QNH 998 hPa (29.47 inHg)",
    "WS R27": "Wind shear on runway 27",
    "R24/451293": "Runway 24: dry snow, 26–50% covered, 12 mm deep, braking action medium",
    "R88/CLRD62": "All runways: contamination cleared, friction coefficient 0.62",
    "77799391": "Runway 27R: ice, 51–100% covered, 15 cm deep, braking action poor",
    "W12/H25": "Sea temperature 12 °C, significant wave height 2.5 m",
    "W///S5": "Sea temperature not reported, sea rough",
    "CB/NE/E": "Cumulonimbus to the northeast and east",
}
REMARK_TEXTS = {
    "A02": "Automated station that can tell rain from snow",
    "$": "The station needs maintenance",
    "CHINO RWY19L": "The cloud height sensor at runway 19L is not working",
    "PK WND 280105/1715": "Peak wind from 280° true at 105 kt, at 17:15 UTC",
    "WSHFT 30 FROPA": "Wind shift at 30 min past the hour, as a front passed",
    "WIND 1400FT 16012KT": "Wind at 1,400 ft from 160° true at 12 kt",
    "TWR VIS 1 1/2": "Tower visibility 1 1/2 statute miles",
    "VIS 3/4V2 1/2": "Visibility varies between 3/4 statute mile and 2 1/2 statute miles",
    "CIG 005V010": "Ceiling varies between 500 ft and 1,000 ft",
    "TSB1705E1720": "Thunderstorm began at 17:05 UTC and ended at 17:20 UTC",
    "RAE1720SNB1720": "Rain ended at 17:20 UTC; snow began at 17:20 UTC",
    "TORNADO B1713 6 NE": "Tornado (began at 17:13 UTC) 6 miles to the northeast",
    "FUNNEL CLOUD": "Funnel cloud",
    "GR 1 3/4": "Largest hailstones 1 3/4 in across",
    "GR LESS THAN 1/4": "Largest hailstones less than 1/4 in across",
    "VIS 0800V1600": "Visibility varies between 800 m and 1,600 m",
    "VC RA": "Nearby rain",
    "SLP982": "Sea-level pressure 998.2 hPa",
    "SLP512": "Sea-level pressure 1051.2 hPa",
    "57032": "Pressure fell: -3.2 hPa in the last 3 hours",
    "P0000": "Precipitation in the last hour: a trace",
    "60217": "Precipitation in the last 3 or 6 hours: 2.17 in",
    "7////": "Precipitation in the last 24 hours: could not be measured",
    "I3012": "Ice accretion in the last 3 hours: 0.12 in",
    "4/021": "Snow depth 21 in",
    "933036": "Water in the snow cover: 3.6 in",
    "T10061022": "Precise temperature -0.6 °C, dew point -2.2 °C",
    "21012": "Lowest temperature in the last 6 hours -1.2 °C",
    "401001015": "24-hour high 10.0 °C, low -1.5 °C",
    "8/60/": "Low cloud: stratus; middle cloud: none; high cloud: not visible",
    "FG2SC5": "Sky covered by fog 2/8, stratocumulus 5/8",
    "3CU025": "3/8 of the sky covered by cumulus at 2,500 ft",
    "QFE745/0993": "Pressure at field elevation (QFE) 745 mmHg (993 hPa)",
    "DENSITY ALT 2400FT": "Density altitude 2,400 ft",
    "OCNL LTGICCG OHD": "Occasional in-cloud and cloud-to-ground lightning overhead",
    "TS SW-W AND N MOV E": "Thunderstorm to the southwest through west and north moving east",
}
TAF_TEXTS = {
    "FM150130": "From 01:30 UTC on the 15th",
    "PROB30 1421/1424": "30% chance between 21:00 UTC on the 14th and 24:00 UTC on the 14th",
    "WS020/24045KT": "Wind shear up to 2,000 ft, where the wind is from 240° true at 45 kt",
    "TNM03/1511Z": "Minimum temperature -3 °C at 11:00 UTC on the 15th",
    "QNH2985INS": "Lowest altimeter setting 29.85 inHg",
    "620304": "Light icing in cloud from 3,000 ft to 7,000 ft",
    "510005": "Light turbulence from 0 ft to 5,000 ft",
    "AMD LTD TO CLD VIS AND WIND": "Amendments are limited to cloud, visibility and wind",
}
PIREP_TEXTS = {
    "/OV MCI270020": "Location: 20 nm from MCI on a bearing of 270° magnetic",
    "/OV 5 SW OF KMCI": "Location: 5 nm southwest of KMCI",
    "/OV 3918N 9443W": "Location: 39°18'N 94°43'W",
    "/OV 3918N12005W": "Location: 39°18'N 120°05'W",
    "/SK OVC-TOP085": "Overcast, tops 8,500 ft above sea level",
    "/WX FV99SM": "Flight visibility unrestricted",
    "/TB OCNL LGT-MOD CHOP BLO 090": "Turbulence: occasional light to moderate chop below 9,000 ft",
    "/IC MOD CLR 080-100": "Icing: moderate clear from 8,000 ft to 10,000 ft",
    "/RM LLWS -15KT ON FINAL": "Low-level wind shear with a loss of 15 kt on final approach",
    "/TB MOD SFC-130": "Turbulence: moderate from the surface to 13,000 ft",
    "/TB MOD BLO 500 FT": "Turbulence: moderate below 500 ft",
    "/TB MOD 300-500FT": "Turbulence: moderate from 300 ft to 500 ft",
    "/RM BASES 400 AGL": "Cloud base at 400 ft above ground",
    "/RM LLWS +20-25KT": "Low-level wind shear with a gain of 20 to 25 kt",
    "/RM LLWS AT 004": "Low-level wind shear at 400 ft",
    "/RM NOT VMC": "Not in visual conditions",
    "/RM NO TURB": "No turbulence",
    "/RM NEG ICE": "No icing",
    "/RM LLWS +15/-10KTS": "Low-level wind shear with a gain of 15 kt and loss of 10 kt",
    "/RM WIND SHEAR 20KT LOSS": "Wind shear with a loss of 20 kt",
    "/RM LOSS OF 10 KNOTS 004-SFC": "Airspeed loss of 10 kt from 400 ft to the surface",
    "/WV +/- 10 KTS": "Airspeed gain and loss of 10 kt",
    "/RM MTW +/-500FPM": "Mountain wave with a gain and loss of 500 ft per minute",
    "/RM DURD ILS RY1": "During descent on the ILS approach to runway 1",
    "/RM DURD JHAWK8 ARR": "During descent on the JHAWK8 arrival",
    "/RM BROKE OUT 008 2NM FINAL": "Broke out of the clouds at 800 ft on a 2 nm final",
    "/RM BA MEDIUM TO POOR RWY 19L": "Braking action medium to poor at runway 19L",
    "/RM RWY 9 IN SIGHT": "Runway 9 in sight",
    "/RM BASES OVC011 MSL": "Overcast, base 1,100 ft above sea level",
    "/RM TOPS FL300": "Cloud tops at 30,000 ft",
    "/RM MOD TURB 300-340": "Moderate turbulence from 30,000 ft to 34,000 ft",
    "/RM LLWS 10KT GAIN OR LOSS": "Low-level wind shear with a gain and loss of 10 kt",
    "/RM LLWS + OR - 10KT": "Low-level wind shear with a gain and loss of 10 kt",
    "/RM NEVER BROKE OUT": "Never broke out of the clouds",
    "/RM MCI ATCT": "Relayed by the MCI control tower",
}


@pytest.mark.parametrize(("text", "expected"), BODY_TEXTS.items())
def test_body_group(text, expected):
    assert get_group(decode_metar_body(text), text).decoded_text == expected


@pytest.mark.parametrize(("text", "expected"), REMARK_TEXTS.items())
def test_remark_group(text, expected):
    assert get_group(decode_metar_body(f"RMK {text}"), text).decoded_text == expected


@pytest.mark.parametrize(("text", "expected"), TAF_TEXTS.items())
def test_taf_group(text, expected):
    assert get_group(decode_taf_body(text), text).decoded_text == expected


@pytest.mark.parametrize(("text", "expected"), PIREP_TEXTS.items())
def test_pirep_field(text, expected):
    assert get_group(decode_text(f"MCI UA {text}"), text).decoded_text == expected


@pytest.mark.parametrize(
    "text",
    ["1012", "953", "ZZZ123", "VIS 800", "CLOSED UNTIL MON", "FUEL UNAVAILABLE AS OF MONDAY"],
)
def test_unknown_remark_has_no_text(text):
    group = get_group(decode_metar_body(f"RMK {text}"), text)

    assert (group.kind, group.decoded_text) == ("unknown", None)


@pytest.mark.parametrize(
    ("subject", "value"),
    [
        ("TAILWIND", "- 40KT"),
        ("WIND", "20 -25KT"),
        ("ON DEPARTURE", "250 KTS"),
        ("ON DEPARTURE", "230 TO 250KTS"),
    ],
)
def test_speed_in_pirep_remark_is_neither_a_loss_nor_a_height(subject, value):
    groups = decode_text(f"MCI UA /RM {subject} {value}").groups

    words = {word for group in groups for word in (group.decoded_text or "").split()}
    assert words.isdisjoint({"loss", "ft"})
