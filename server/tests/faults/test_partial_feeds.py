import gzip
import json

import pytest

from dev.fake_providers.aviation.cache_files import FILE_BUILDERS
from dev.fake_providers.resources.sample_lists import list_transmitters
from tests.support.api_client import create_api_client
from tests.support.fake_clock import START_TIME
from tests.support.jobs import run_jobs
from tests.support.provider_probes import PROBES


def build_one_row_file(file_name):
    lines = FILE_BUILDERS[file_name](START_TIME).splitlines()
    return {"content": gzip.compress("\n".join(lines[:2]).encode())}


ONE_TRANSMITTER = {
    "content": json.dumps(list_transmitters()[:1]),
    "headers": {"Content-Type": "text/javascript"},
}


@pytest.mark.parametrize(
    ("probe_name", "interval_minutes", "response_options"),
    [
        ("METARs", 1, build_one_row_file("metars.cache.csv.gz")),
        ("aircraft reports", 1, build_one_row_file("aircraftreports.cache.csv.gz")),
        ("radio", 60, ONE_TRANSMITTER),
        ("storm_reports", 2, {"json": {"features": []}}),
        ("river cameras", 60, {"json": []}),
    ],
)
async def test_partial_body_is_logged_and_does_not_replace_the_previous_one(
    services, providers, clock, caplog, monkeypatch, probe_name, interval_minutes, response_options
):
    # The sample feeds are far shorter than the real ones.
    monkeypatch.setattr("echotop.core.feeds.shrink_guard.MIN_GUARDED_ITEM_COUNT", 3)
    probe = PROBES[probe_name]
    client = create_api_client(services)

    async def poll_and_count_items():
        await run_jobs(services, probe.job_name_prefix)
        body = (await client.get(probe.request)).raise_for_status().json()
        return {name: len(value) for name, value in body.items() if isinstance(value, list)}

    expected_counts = await poll_and_count_items()
    providers.stub_response(probe.provider_url_part, **response_options)
    clock.advance_time(minutes=interval_minutes)

    assert await poll_and_count_items() == expected_counts
    assert "the previous body is kept" in caplog.text
