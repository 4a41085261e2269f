from collections import Counter
from datetime import timedelta
from typing import get_args

from echotop.core.request_queue import RequestQueue
from echotop.core.schemas import SourcedResponse
from echotop.observations.observation import Observation
from echotop.observations.report_checks import apply_report_checks
from echotop.observations.schemas import (
    ObservationReport,
    ObservationRow,
    ObservationSeries,
    QcStatus,
    QcSummary,
)
from echotop.observations.step_checks import apply_step_checks
from echotop.observations.timeline import ReceivedReport, decode_observations, find_missed_times
from echotop.reports.schemas import MeasuredField

FIELDS: tuple[MeasuredField, ...] = get_args(MeasuredField)


class StationHistory(SourcedResponse):
    station_id: str
    reports: list[ReceivedReport]


async def build_series(
    history: StationHistory, hours: int, queue: RequestQueue
) -> ObservationSeries:
    """Check all of `history` before selecting `hours`, so that no verdict depends on `hours`."""
    start_time, end_time = history.fetched_at - timedelta(hours=hours), history.fetched_at
    observations = await decode_observations(history.reports, queue)
    await queue.map_items(apply_report_checks, observations)
    apply_step_checks(observations)

    selected = [item for item in observations if item.time >= start_time]
    selected += map(Observation, find_missed_times(observations, start_time, end_time))
    selected.sort(key=lambda item: item.time)
    row_groups = await queue.map_items(
        lambda index: [_build_row(selected[index], field, index) for field in FIELDS],
        range(len(selected)),
    )
    rows = [row for group in row_groups for row in group]
    return ObservationSeries(
        source=history.source,
        fetched_at=history.fetched_at,
        station_id=history.station_id,
        start_time=start_time,
        end_time=end_time,
        reports=[_build_report(observation) for observation in selected],
        rows=rows,
        summary=[_summarize_field(rows, field) for field in FIELDS],
    )


def _build_row(observation: Observation, field: MeasuredField, index: int) -> ObservationRow:
    value, reasons = observation.values.get(field), observation.reasons[field]
    unflagged_status: QcStatus = "missing" if value is None else "pass"
    return ObservationRow(
        time=observation.time,
        field=field,
        value=value,
        qc="suspect" if reasons else unflagged_status,
        reasons=reasons,
        report_index=index,
    )


def _build_report(observation: Observation) -> ObservationReport:
    report = observation.report
    if report is None:
        return ObservationReport(time=observation.time)
    return ObservationReport(
        time=observation.time,
        raw=report.raw,
        is_special=report.type == "SPECI",
        is_correction=report.is_correction,
        wind_dir_deg=report.wind.direction_deg if report.wind else None,
        is_wind_variable=report.wind.is_variable if report.wind else False,
        wind_from_deg=report.wind.variable_from_deg if report.wind else None,
        wind_to_deg=report.wind.variable_to_deg if report.wind else None,
        gust_kt=report.wind.gust_kt if report.wind else None,
        visibility_bound=report.visibility.bound if report.visibility else None,
        ceiling_ft=report.ceiling_ft,
        is_ceiling_known=report.is_ceiling_known,
        cloud_layers=report.cloud_layers,
    )


def _summarize_field(rows: list[ObservationRow], field: MeasuredField) -> QcSummary:
    counts = Counter(row.qc for row in rows if row.field == field)
    return QcSummary(
        field=field,
        pass_count=counts["pass"],
        suspect_count=counts["suspect"],
        missing_count=counts["missing"],
    )
