"""Sample JSON products. The providers send most numbers as strings."""

from datetime import datetime, timedelta

from dev.fake_providers.products.sample_texts import get_issue_time
from dev.fake_providers.products.seasons import TROPICAL_MONTHS

KP_THIRDS = [5, 4, 6, 7, 5, 3, 4, 6, 7, 8, 6, 7, 9, 10, 8, 11, 13, 16, 18, 15, 12, 11, 13, 15]


def build_active_storms(now: datetime) -> dict[str, object]:
    if now.month not in TROPICAL_MONTHS:
        return {"activeStorms": []}
    columns = {
        "id": (f"al01{now.year}", f"ep02{now.year}"),
        "binNumber": ("AT1", "EP2"),
        "name": ("Ana", "Blanca"),
        "classification": ("TS", "HU"),
        "intensity": ("45", "100"),
        "pressure": ("1001", "958"),
        "latitudeNumeric": (29.4, 16.8),
        "longitudeNumeric": (-58.2, -117.5),
        "movementDir": (40, 295),
        "movementSpeed": (14, 9),
        "lastUpdate": (f"{get_issue_time(now):%Y-%m-%dT%H:%M:%S}.000Z",) * 2,
    }
    rows = zip(*columns.values(), strict=True)
    return {"activeStorms": [dict(zip(columns, row, strict=True)) for row in rows]}


def build_kp_rows(now: datetime) -> list[dict[str, object]]:
    interval_start = now.replace(hour=now.hour // 3 * 3)
    values = KP_THIRDS * 2
    return [
        {
            "time_tag": f"{interval_start + timedelta(hours=3 * offset):%Y-%m-%dT%H}:00:00",
            "Kp": round(thirds / 3, 2),
            "station_count": 8,
        }
        for offset, thirds in enumerate(values, start=-len(values))
    ]


def build_scales(now: datetime) -> dict[str, object]:
    current = {"R": {"Scale": "0"}, "S": {"Scale": "0"}, "G": {"Scale": "1"}}
    forecasts = {
        str(index + 1): {
            **_build_time_stamps(now + timedelta(days=index)),
            "R": {"Scale": None, "MinorProb": str(35 - 5 * index), "MajorProb": "5"},
            "S": {"Scale": None, "Prob": "1"},
            "G": {"Scale": str(2 - index)},
        }
        for index in range(3)
    }
    return {"0": {**_build_time_stamps(now), **current}, **forecasts}


def _build_time_stamps(time: datetime) -> dict[str, str]:
    return {"DateStamp": f"{time:%Y-%m-%d}", "TimeStamp": f"{time:%H:%M}:00"}
