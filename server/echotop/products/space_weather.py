from datetime import UTC, datetime, timedelta

from echotop.core.errors import ProviderError
from echotop.products.schemas import KpReading, ProductContent, SpaceWeatherDay, SpaceWeatherScales
from echotop.providers.swpc.client import KpRow, ScalesPayload, ScalesRow

KP_INTERVAL = timedelta(hours=3)
KP_HISTORY = timedelta(days=3)


def build_kp_content(rows: list[KpRow], now: datetime) -> ProductContent:
    readings = [
        KpReading(
            time=row.time_tag.replace(tzinfo=UTC),
            kp=row.kp,
            storm_level=_compute_storm_level(row.kp),
        )
        for row in rows
        if row.kp is not None and 0 <= row.kp <= 9
    ]
    if not readings:
        raise ProviderError("SWPC sent no Kp value between 0 and 9")
    readings.sort(key=lambda reading: reading.time)
    latest_time = readings[-1].time
    return ProductContent(
        issued_at=min(latest_time + KP_INTERVAL, now),
        kp_index=[reading for reading in readings if latest_time - reading.time < KP_HISTORY],
    )


def build_scales_content(payload: ScalesPayload) -> ProductContent:
    current, days = payload.current, (payload.day_1, payload.day_2, payload.day_3)
    scales = SpaceWeatherScales(
        radio_blackout_level=current.r.scale,
        radiation_level=current.s.scale,
        geomagnetic_level=current.g.scale,
        forecast=[_convert_day(row) for row in days if row],
    )
    issued_at = datetime.combine(current.date_stamp, current.time_stamp, UTC)
    return ProductContent(issued_at=issued_at, scales=scales)


def _compute_storm_level(kp: float) -> int:
    """Kp has steps of one third. G1 starts at 5− (4.67), and 9− (8.67) is still G4."""
    return 5 if kp == 9 else min(4, max(0, round(kp) - 4))


def _convert_day(row: ScalesRow) -> SpaceWeatherDay:
    return SpaceWeatherDay(
        date=row.date_stamp,
        minor_blackout_pct=row.r.minor_prob,
        major_blackout_pct=row.r.major_prob,
        radiation_storm_pct=row.s.prob,
        geomagnetic_level=row.g.scale,
    )
