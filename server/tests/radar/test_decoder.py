import asyncio
import subprocess
import sys
from importlib import import_module
from pathlib import Path
from unittest.mock import patch

from tests.support.fake_clock import advance_loop_time
from tests.support.nexrad import STORMS_PATH

IMPORT_FUNCTION_PATH = "echotop.core.child_process._preload_module"


async def test_slow_import_is_excluded_from_provider_timeout(client):
    loop = asyncio.get_running_loop()

    def import_slowly(module_name):
        import_module(module_name)
        loop.call_soon_threadsafe(advance_loop_time, 60)

    with patch(IMPORT_FUNCTION_PATH, side_effect=import_slowly) as import_metpy:
        response = await client.get(STORMS_PATH)

    assert (import_metpy.call_count, response.status_code) == (1, 200)


def test_api_process_does_not_import_metpy():
    program = "import sys, echotop.main; sys.exit('metpy' in sys.modules)"

    assert subprocess.call([sys.executable, "-c", program], cwd=Path(__file__).parents[2]) == 0
