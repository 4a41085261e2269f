from typing import NamedTuple

from dev.fake_providers.aviation.sample_stations import SampleStation


class AirportLayout(NamedTuple):
    magnetic_variation: str
    # ID, dimensions in feet and true alignment of the first end.
    runways: list[tuple[str, str, int | None]]


DEFAULT_LAYOUT = AirportLayout("02E", [("18/36", "5500x100", 182)])
LAYOUTS = {
    "KMCI": AirportLayout(
        "02E",
        [("01L/19R", "10801x150", 13), ("01R/19L", "9500x150", 13), ("09/27", "9501x150", 96)],
    ),
    "KMKC": AirportLayout("02E", [("01/19", "6827x150", 13), ("04/22", "5050x100", 39)]),
    "KSTL": AirportLayout("01W", [("06/24", "7600x150", 63), ("12R/30L", "11000x200", 122)]),
    "KJFK": AirportLayout("13W", [("04L/22R", "12079x200", 31), ("13R/31L", "14511x200", 121)]),
    "KLAX": AirportLayout(
        "12E", [("06R/24L", "10885x150", 83), ("07L/25R", "12923x150", 83), ("H1", "60x60", None)]
    ),
    "KDEN": AirportLayout("08E", [("08/26", "12000x150", 91), ("16R/34L", "16000x200", 181)]),
    "EGLL": AirportLayout("0", [("09L/27R", "12802x164", 89), ("09R/27L", "12008x164", 89)]),
}


def build_airport(station: SampleStation) -> dict[str, object]:
    layout = LAYOUTS.get(station.icao, DEFAULT_LAYOUT)
    return {
        "icaoId": station.icao,
        "name": station.name.upper(),
        "source": "FAA" if station.uses_us_format else "Intl",
        "lat": station.lat,
        "lon": station.lon,
        "elev": station.elevation_m,
        "magdec": layout.magnetic_variation,
        "runways": [
            {"id": runway_id, "dimension": dimension, "surface": "C", "alignment": alignment_deg}
            for runway_id, dimension, alignment_deg in layout.runways
        ],
    }
