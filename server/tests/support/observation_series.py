import asyncio
from datetime import timedelta

from echotop.core.request_queue import RequestQueue
from echotop.observations.builder import StationHistory, build_series
from echotop.observations.timeline import ReceivedReport
from tests.support.fake_clock import START_TIME

LAST_ROUTINE_TIME = START_TIME.replace(hour=17, minute=53)
DEFAULT_GROUPS = {
    "modifier": "",
    "wind": "18010KT",
    "visibility": "10SM",
    "sky": "CLR",
    "temperatures": "20/M05",
    "altimeter": "Q1013",
    "remarks": "",
}


def build_received_report(hours_ago, report_type="METAR", delay_minutes=3, **groups):
    time = LAST_ROUTINE_TIME - timedelta(hours=hours_ago)
    body = " ".join((DEFAULT_GROUPS | groups).values())
    return ReceivedReport(
        raw=f"{report_type} KMCI {time:%d%H%M}Z {body}",
        time=time,
        received_at=time + timedelta(minutes=delay_minutes),
    )


def check_reports(reports, hours=6, fetched_at=START_TIME):
    history = StationHistory(
        source="Test", fetched_at=fetched_at, station_id="KMCI", reports=reports
    )
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        return runner.run(build_series(history, hours, RequestQueue()))


def list_failures(series):
    return [(row.field, row.value, reason.code) for row in series.rows for reason in row.reasons]
