import json

import pytest

from echotop.ai import quotas
from echotop.ai.export_reports import print_reports
from echotop.ai.repository import list_reports
from echotop.ai.schemas import AiReportRequest
from echotop.ai.usage import SharedLimitError
from tests.support.ai_requests import REPORT, ask_ai, report_answer
from tests.support.jobs import run_jobs


async def read_reports(services):
    async with services.database.begin_session() as session:
        return [report.model_dump(exclude={"id"}) for report in await list_reports(session)]


async def test_row_holds_only_the_body_and_the_date(client, services, clock):
    await report_answer(client)

    assert await read_reports(services) == [{**REPORT, "reported_on": clock.now.date()}]


async def test_report_uses_no_ai_request(client):
    await report_answer(client)

    assert (await ask_ai(client)).json()["remainingCount"] == 19


@pytest.mark.parametrize(
    ("name", "value"),
    [("question", "x" * 4001), ("answer", "x" * 4001), ("answer", " "), ("reason", "other")],
    ids=["long question", "long answer", "blank answer", "unknown reason"],
)
async def test_invalid_field_is_422(client, name, value):
    response = await report_answer(client, **{name: value})

    assert (response.status_code, response.json()["parameter"]) == (422, name)


async def test_nul_is_stored_as_replacement_character(client, services):
    await report_answer(client, question="a\0b")

    assert (await read_reports(services))[0]["question"] == "a\ufffdb"


async def test_report_21_of_an_address_is_429(client, services):
    responses = [await report_answer(client) for _ in range(21)]

    assert responses[-1].status_code == 429
    assert len(await read_reports(services)) == 20


async def test_global_limit_applies_across_addresses(services, monkeypatch):
    monkeypatch.setattr(quotas, "REPORT_GLOBAL_DAILY_LIMIT", 1)
    await services.ai_reports.save_report(AiReportRequest(**REPORT), "192.0.2.1")

    with pytest.raises(SharedLimitError):
        await services.ai_reports.save_report(AiReportRequest(**REPORT), "192.0.2.2")


@pytest.mark.parametrize(("elapsed_days", "expected_row_count"), [(29, 1), (30, 0)])
async def test_prune_job_deletes_reports_after_30_days(
    client, services, clock, elapsed_days, expected_row_count
):
    await report_answer(client)
    clock.advance_time(days=elapsed_days)

    await run_jobs(services, "ai")

    assert len(await read_reports(services)) == expected_row_count


async def test_export_prints_one_escaped_line_per_report(client, settings, capsys):
    answer = '=1+1\n"é" \x1b[2J \x9b2J'
    await report_answer(client, answer=answer)
    capsys.readouterr()

    await print_reports(settings)

    [line] = capsys.readouterr().out.splitlines()
    assert line.isprintable()
    assert json.loads(line)["answer"] == answer
