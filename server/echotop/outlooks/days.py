"""Assigns outlook files to days by their times, because the files roll over one at a time."""

from collections.abc import Callable
from datetime import UTC, date, datetime, time, timedelta

from echotop.outlooks.risk_files import Contour, Period, RiskFile
from echotop.outlooks.schemas import OutlookDay, OutlookLayer, RiskArea

DAY = timedelta(days=1)
PERIOD_START = time(12, tzinfo=UTC)

AreaSelector = Callable[[list[Contour]], list[RiskArea]]


def build_days(
    files: list[RiskFile], day_count: int, now: datetime, select_areas: AreaSelector
) -> list[OutlookDay]:
    current_files = [file for file in files if file.period is None or file.period.valid_to > now]
    first_date = _find_first_date(current_files, now)
    return [
        _build_day(current_files, first_date + index * DAY, index + 1, select_areas)
        for index in range(day_count)
    ]


def _get_date(period: Period) -> date:
    return (period.valid_to - DAY).date()


def _find_first_date(files: list[RiskFile], now: datetime) -> date:
    # Hours before a period ends, the day 1 file already describes the next one.
    for file in files:
        if file.period and (file.slot.day_number, file.slot.kind) == (1, "category"):
            return _get_date(file.period)
    return (now - timedelta(hours=PERIOD_START.hour)).date()


def _build_day(
    files: list[RiskFile], day_date: date, day_number: int, select_areas: AreaSelector
) -> OutlookDay:
    def is_for_day(file: RiskFile) -> bool:
        if file.period is None:
            return file.slot.day_number == day_number
        return _get_date(file.period) == day_date

    start = datetime.combine(day_date, PERIOD_START)
    period = Period(None, start, start + DAY)
    day_files = [file for file in files if is_for_day(file)]
    layers = []
    if categories := [file for file in day_files if file.slot.kind == "category"]:
        # A file with times takes precedence, and then the lower day number, which is newer.
        latest = min(categories, key=lambda file: (file.period is None, file.slot.day_number))
        day_number, period = latest.slot.day_number, latest.period or period
        layers = [
            OutlookLayer(kind=file.slot.kind, areas=select_areas(file.contours))
            for file in day_files
            if file.slot.day_number == day_number
        ]
    return OutlookDay(date=day_date, day_number=day_number, layers=layers, **vars(period))
