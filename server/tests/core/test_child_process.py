import os
import time
from contextlib import closing
from functools import partial
from unittest.mock import patch

import psutil
import pytest

from echotop.core.child_process import ChildProcess, ProcessExitError, create_executor
from tests.support.jobs import run_jobs


@pytest.fixture
def use_real_processes(monkeypatch):
    monkeypatch.setattr("echotop.core.child_process.create_executor", create_executor)


@pytest.fixture
def child(use_real_processes):
    with closing(ChildProcess("json")) as child:
        yield child


def kill_process(process_id):
    """`Process.wait` would return before the executor has detected the exit."""
    process = psutil.Process(process_id)
    process.kill()
    while process.is_running():
        time.sleep(0.01)


async def test_task_runs_in_another_process(child):
    assert await child.run_task(os.getpid) != os.getpid()


async def test_exited_process_is_replaced(child):
    with pytest.raises(ProcessExitError):
        await child.run_task(partial(os._exit, 1))

    assert await child.run_task(partial(len, b"abc")) == 3


async def test_exit_of_an_idle_process_fails_no_task(child):
    kill_process(await child.run_task(os.getpid))

    assert await child.run_task(partial(len, b"abc")) == 3


async def test_start_process_replaces_an_exited_process(child):
    await child.start_process()
    kill_process(await child.run_task(os.getpid))
    earlier_children = set(psutil.Process().children())

    await child.start_process()

    assert set(psutil.Process().children()) - earlier_children


@pytest.mark.usefixtures("use_real_processes")
async def test_long_report_is_returned_from_the_child_process(client):
    raw = "METAR KMCI 141753Z 18005KT 4SM BR OVC008 ".ljust(4000, "X")

    assert (await client.post("/aviation/decode", json={"raw": raw})).json()["category"] == "IFR"


@pytest.mark.parametrize(
    ("job_name", "expected_module"),
    [("radar.decoder", "metpy.io"), ("reports.decoder", "echotop.reports.decoder")],
)
async def test_job_imports_the_module_without_a_request(services, job_name, expected_module):
    with patch("echotop.core.child_process._preload_module") as preload_module:
        await run_jobs(services, job_name)

    preload_module.assert_called_once_with(expected_module)
