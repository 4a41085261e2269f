import asyncio
import os
import subprocess
import sys
from contextlib import closing
from importlib import import_module
from pathlib import Path
from unittest.mock import patch

import psutil
import pytest

from echotop.core.errors import ProviderError
from echotop.providers.nexrad.decoder import Level3Decoder, create_executor
from tests.support.fake_clock import advance_loop_time
from tests.support.jobs import run_jobs
from tests.support.nexrad import STORMS_PATH

IMPORT_FUNCTION_PATH = "echotop.providers.nexrad.decoder._import_metpy"


@pytest.fixture
def decoder(monkeypatch):
    monkeypatch.setattr("echotop.providers.nexrad.decoder.create_executor", create_executor)
    with closing(Level3Decoder()) as decoder:
        yield decoder


async def test_file_is_read_in_child_process(decoder):
    earlier_children = psutil.Process().children()

    assert await decoder.decode_file(len, b"abc") == 3
    assert set(psutil.Process().children()) - set(earlier_children)


async def test_exited_process_is_replaced(decoder):
    with pytest.raises(ProviderError, match="exited"):
        await decoder.decode_file(os._exit, 1)

    assert await decoder.decode_file(len, b"abc") == 3


async def test_job_imports_metpy_once_without_a_request(services):
    with patch(IMPORT_FUNCTION_PATH) as import_metpy:
        await run_jobs(services, "radar")
        await run_jobs(services, "radar")

    import_metpy.assert_called_once()


async def test_slow_import_is_excluded_from_provider_timeout(client):
    loop = asyncio.get_running_loop()

    def import_slowly():
        import_module("metpy.io")
        loop.call_soon_threadsafe(advance_loop_time, 60)

    with patch(IMPORT_FUNCTION_PATH, side_effect=import_slowly) as import_metpy:
        response = await client.get(STORMS_PATH)

    assert (import_metpy.call_count, response.status_code) == (1, 200)


def test_api_process_does_not_import_metpy():
    program = "import sys, echotop.main; sys.exit('metpy' in sys.modules)"

    assert subprocess.call([sys.executable, "-c", program], cwd=Path(__file__).parents[2]) == 0
