"""Local weather that the sample forecast does not resolve, such as the Kansas City squall line."""

from typing import NamedTuple


class Situation(NamedTuple):
    # The groups after the time. `{peak}` is the time of the peak wind.
    speci: str
    # The groups after the validity. `{h[n]}` is the day and hour, n hours after its start.
    taf: str = ""


CLEARING_FORECAST = "FM{h[8]}00 30012KT 5SM -RA BR BKN018 FM{h[13]}00 32010KT P6SM SCT045"

SITUATIONS = {
    "ahead_of_line": Situation(
        "21013G21KT 10SM VCTS SCT040CB BKN110 27/21 A2979 RMK AO2 LTG DSNT W-NW PRESFR",
        "21013G21KT P6SM VCTS SCT040CB FM{h[2]}00 27018G30KT 2SM TSRA OVC012CB "
        "TEMPO {h[2]}/{h[4]} 28025G45KT 1/2SM +TSRA OVC006CB " + CLEARING_FORECAST,
    ),
    "thunderstorm": Situation(
        "22014G24KT 4SM -TSRA BR OVC008CB 24/22 A2978 RMK AO2 PK WND 23031/{peak} LTG DSNT W",
        "22014G24KT 4SM -TSRA BR OVC008CB TEMPO {h[1]}/{h[4]} 27025G45KT 1/2SM +TSRA OVC004CB "
        "FM{h[5]}00 29010KT 2SM RA BR OVC004 "
        + CLEARING_FORECAST
        + " PROB30 {h[17]}/{h[21]} 4SM -SHRA BKN025",
    ),
    "heavy_thunderstorm": Situation(
        "28026G44KT 1/2SM +TSRA FG BKN004 OVC012CB 20/19 A2986 RMK AO2 PK WND 28048/{peak} PRESRR",
        "28022G40KT 3/4SM +TSRA OVC004CB FM{h[2]}00 29014KT 2SM RA BR OVC008 " + CLEARING_FORECAST,
    ),
    "trailing_rain": Situation(
        "30013KT 4SM RA BR BKN016 OVC035 19/18 A2988 RMK AO2 LTG DSNT E P0021",
        "30013KT 4SM RA BR BKN016 TEMPO {h[0]}/{h[3]} 2SM RA BKN009 " + CLEARING_FORECAST,
    ),
    "behind_line": Situation(
        "32015G22KT 10SM SCT035 BKN090 20/14 A2992 RMK AO2",
        "32015G22KT P6SM SCT035 BKN090 FM{h[6]}00 33008KT P6SM FEW060",
    ),
    "fog": Situation(
        "00000KT M1/4SM FG VV001 10/10 A3002 RMK AO2",
        "VRB03KT 1/4SM FG VV001 BECMG {h[3]}/{h[5]} 19012KT 4SM -RA BR OVC012",
    ),
    "sensor_fault": Situation("AUTO 20011KT 10SM 27/20 A2981 RMK AO2 PWINO $"),
}
