import os
import subprocess
import sys
from contextlib import closing
from pathlib import Path

import psutil
import pytest

from echotop.core.errors import ProviderError
from echotop.providers.nexrad.decoder import Level3Decoder, create_executor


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


def test_api_process_does_not_import_metpy():
    program = "import sys, echotop.main; sys.exit('metpy' in sys.modules)"

    assert subprocess.call([sys.executable, "-c", program], cwd=Path(__file__).parents[2]) == 0
