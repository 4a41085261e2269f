import pytest

from tests.support.observation_series import build_received_report, check_reports


@pytest.mark.parametrize(("sky", "expected"), [("CLR", True), ("OVC///", False), ("", False)])
def test_report_states_whether_its_ceiling_is_known(sky, expected):
    (report,) = check_reports([build_received_report(0, sky=sky)], hours=1).reports

    assert report.is_ceiling_known is expected
