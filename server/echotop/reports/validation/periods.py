"""The times and probabilities of TAF periods."""

from datetime import datetime, timedelta

from echotop.reports.taf.changes import Change, resolve_change_times
from echotop.reports.validation.scope import Errors, IndexedGroups, create_error, select_values

MAX_VALIDITY_HOURS = 30
VALID_PROBABILITIES_PCT = (None, 30, 40)


def check_periods(groups: IndexedGroups, valid_from: datetime, valid_to: datetime) -> Errors:
    (validity_index, _), *changes = select_values(groups, Change)
    if not timedelta() < valid_to - valid_from <= timedelta(hours=MAX_VALIDITY_HOURS):
        message = f"A forecast ends after it starts, and within {MAX_VALIDITY_HOURS} hours."
        yield create_error("invalid_period", [validity_index], message)
        return
    previous_from = valid_from
    for index, change in changes:
        start, end = resolve_change_times(change, valid_from)
        if change.probability_pct not in VALID_PROBABILITIES_PCT:
            yield create_error("invalid_period", [index], "The chance is either PROB30 or PROB40.")
        if start is None or change.indicator == "BASE":
            message = "These times need TEMPO, BECMG or PROB before them."
            yield create_error("invalid_period", [index], message)
        elif end and end <= start:
            yield create_error("invalid_period", [index], "A period must end after it starts.")
        elif start < valid_from or (end or start) > valid_to:
            message = "This period is outside the time that the forecast covers."
            yield create_error("period_outside_validity", [validity_index, index], message)
        elif change.indicator == "FM":
            if start < previous_from:
                yield create_error("group_order", [index], "FM groups go from earliest to latest.")
            previous_from = start
