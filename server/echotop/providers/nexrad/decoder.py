from collections.abc import Callable
from functools import partial

from echotop.core.child_process import ChildProcess, Result
from echotop.core.errors import ProviderError


class Level3Decoder(ChildProcess):
    def __init__(self) -> None:
        super().__init__("metpy.io")

    async def decode_file(self, read_file: Callable[[bytes], Result], data: bytes) -> Result:
        try:
            return await self.run_task(partial(read_file, data))
        # MetPy reports a malformed file with AssertionError, IndexError, struct.error and others.
        except Exception as error:
            raise ProviderError(f"Decoding a Level III file failed: {error!r}") from error
