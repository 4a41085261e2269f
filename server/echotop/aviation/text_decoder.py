from datetime import datetime
from functools import partial

from echotop.core.child_process import ChildProcess
from echotop.reports.decoder import decode_pasted_text
from echotop.reports.schemas import DecodeResponse

# A longer text would delay alert checks, also from a thread.
MAX_INLINE_DECODE_LENGTH = 1000


class TextDecoder(ChildProcess):
    def __init__(self) -> None:
        super().__init__(decode_pasted_text.__module__)

    async def decode_text(self, raw: str, reference_time: datetime) -> DecodeResponse:
        if len(raw) <= MAX_INLINE_DECODE_LENGTH:
            return decode_pasted_text(raw, reference_time)
        return await self.run_task(partial(decode_pasted_text, raw, reference_time))
