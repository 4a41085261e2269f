"""Conversion of a station's reports to a series without duplicates or silent gaps."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from statistics import mode

from echotop.core.request_queue import RequestQueue
from echotop.core.schemas import ApiModel
from echotop.observations.observation import Observation, create_observation, has_time_mismatch
from echotop.reports.decoder import decode_report

HOUR = timedelta(hours=1)
# A report reaches the provider some minutes after its observation time.
DELIVERY_DELAY = timedelta(minutes=15)
# Some countries label a routine report SPECI when it meets the criteria for one.
MAX_SPECIAL_REPORT_OFFSET = timedelta(minutes=5)


class ReceivedReport(ApiModel):
    raw: str
    time: datetime
    received_at: datetime


async def decode_observations(
    received_reports: list[ReceivedReport], queue: RequestQueue
) -> list[Observation]:
    """Return the last version of each report, oldest first. A correction outranks its original."""
    decoded = await queue.map_items(
        lambda item: (item, decode_report(item.raw, item.time)), received_reports
    )
    decoded.sort(key=lambda pair: (pair[0].time, pair[1].is_correction, pair[0].received_at))
    # The key includes the report's own time, so that a misdated report replaces nothing.
    latest = {(item.time, report.observed_at): report for item, report in decoded}
    return [create_observation(time, report) for (time, _), report in latest.items()]


def find_missed_times(
    observations: list[Observation], start_time: datetime, end_time: datetime
) -> Iterator[datetime]:
    """Yield each hour, at the station's usual minute, that has no routine report."""
    reports = [
        (item.time, item.report.type == "SPECI")
        for item in observations
        if item.report and not has_time_mismatch(item.report, item.time)
    ]
    routine_minutes = [time.minute for time, is_special in reports if not is_special]
    if not routine_minutes:
        return
    origin = start_time.replace(minute=mode(routine_minutes), second=0, microsecond=0)

    reported_times = set()
    for time, is_special in reports:
        due_time = origin + (time - origin + HOUR / 2) // HOUR * HOUR
        if not is_special or abs(time - due_time) <= MAX_SPECIAL_REPORT_OFFSET:
            reported_times.add(due_time)

    for hour_index in range((end_time - DELIVERY_DELAY - origin) // HOUR + 1):
        due_time = origin + hour_index * HOUR
        if due_time >= start_time and due_time not in reported_times:
            yield due_time
