"""Checks that need only one report: the decoder's validation rules, and the report's time."""

from echotop.observations.observation import Observation, has_time_mismatch
from echotop.observations.schemas import QcReason
from echotop.reports.schemas import AviationReport, ReportValidationError


def apply_report_checks(observation: Observation) -> None:
    report = observation.report
    if report is None:
        return
    for error in report.validation_errors:
        for field in error.suspect_fields:
            observation.reasons[field].append(_convert_error(error, report))
    if has_time_mismatch(report, observation.time):
        time_text = next(group.text for group in report.groups if group.kind == "time")
        reason = QcReason(code="time_mismatch", group_text=time_text)
        for field, value in observation.values.items():
            if value is not None:
                observation.reasons[field].append(reason)


def _convert_error(error: ReportValidationError, report: AviationReport) -> QcReason:
    """The code of an error that has `suspect_fields` is also a QcReasonCode."""
    group_text = " ".join(report.groups[index].text for index in error.group_indexes)
    return QcReason(code=error.code, compared_value=error.compared_value, group_text=group_text)
