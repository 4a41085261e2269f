"""Local weather that the sample forecast does not resolve, such as the Kansas City squall line."""

from typing import NamedTuple


class Situation(NamedTuple):
    # The groups after the time. `{peak}` is the time of the peak wind.
    speci: str
    # The groups after the validity. `{h[n]}` is the day and hour, n hours after its start.
    taf: str = ""
    # `{temps}` is the sample forecast's temperature plus this offset, and the dew point.
    temp_offset_c: float = 0
    dew_point_spread_c: float = 6


CLEARING_FORECAST = "FM{h[8]}00 30012KT 5SM -RA BR BKN018 FM{h[13]}00 32010KT P6SM SCT045"

SITUATIONS = {
    "ahead_of_line": Situation(
        "21013G21KT 10SM VCTS SCT040CB BKN110 {temps} A2979 RMK AO2 LTG DSNT W-NW PRESFR",
        "21013G21KT P6SM VCTS SCT040CB FM{h[1]}00 27018G30KT 2SM TSRA OVC008CB "
        "TEMPO {h[3]}/{h[5]} 28025G45KT 1/2SM +TSRA OVC006CB "
        "FM{h[5]}00 25010KT 5SM -RA BR OVC028 " + CLEARING_FORECAST,
    ),
    "thunderstorm": Situation(
        "22014G24KT 4SM -TSRA BR OVC008CB {temps} A2978 RMK AO2 PK WND 23031/{peak} LTG DSNT W",
        "22014G24KT 4SM -TSRA BR OVC008CB TEMPO {h[1]}/{h[4]} 27025G45KT 1/2SM +TSRA OVC004CB "
        "FM{h[5]}00 29010KT 2SM RA BR OVC004 "
        + CLEARING_FORECAST
        + " PROB30 {h[17]}/{h[21]} 4SM -SHRA BKN025",
        temp_offset_c=-2,
        dew_point_spread_c=2,
    ),
    "heavy_thunderstorm": Situation(
        "28026G44KT 1/2SM +TSRA FG BKN004 OVC012CB {temps} A2986 RMK AO2 PK WND 28048/{peak}",
        "28022G40KT 3/4SM +TSRA OVC004CB FM{h[2]}00 29014KT 2SM RA BR OVC008 " + CLEARING_FORECAST,
        temp_offset_c=-4,
        dew_point_spread_c=1,
    ),
    "trailing_rain": Situation(
        "30013KT 4SM RA BR BKN016 OVC035 {temps} A2988 RMK AO2 LTG DSNT E P0021",
        "30013KT 4SM RA BR BKN016 TEMPO {h[0]}/{h[3]} 2SM RA BKN009 " + CLEARING_FORECAST,
        temp_offset_c=-5,
        dew_point_spread_c=1,
    ),
    "behind_line": Situation(
        "32015G22KT 10SM SCT035 BKN090 {temps} A2992 RMK AO2",
        "32015G22KT P6SM SCT035 BKN090 FM{h[6]}00 33008KT P6SM FEW060",
        temp_offset_c=-5,
    ),
    "warm_sector": Situation(
        "18011KT 9SM BKN032 {temps} A2985 RMK AO2",
        "19012KT 6SM HZ BKN028 FM{h[5]}00 26016G28KT 3SM TSRA OVC015CB " + CLEARING_FORECAST,
    ),
    "fog": Situation(
        "00000KT M1/4SM FG VV001 {temps} A3002 RMK AO2",
        "VRB03KT 1/4SM FG VV001 BECMG {h[3]}/{h[5]} 19012KT 4SM -RA BR OVC012",
        dew_point_spread_c=0,
    ),
    "sensor_fault": Situation("AUTO 20011KT 10SM {temps} A2981 RMK AO2 PWINO $"),
}
