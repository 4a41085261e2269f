import asyncio
import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures import BrokenExecutor, Executor, ProcessPoolExecutor
from functools import partial
from importlib import import_module
from threading import Thread
from typing import TypeVar

from echotop.core.errors import ProviderError

Result = TypeVar("Result")


class Level3Decoder:
    """Reads files in a child process, because MetPy holds the GIL."""

    def __init__(self) -> None:
        self._executor: Executor | None = None
        self._is_started = False

    async def start_process(self) -> None:
        """Start the process unless it is running, and wait until it has imported MetPy."""
        if not self._is_started:
            await self._run_task(_import_metpy)
            self._is_started = True

    async def decode_file(self, read_file: Callable[[bytes], Result], data: bytes) -> Result:
        return await self._run_task(partial(read_file, data))

    def close(self) -> None:
        if self._executor:
            self._executor.shutdown(cancel_futures=True)

    async def _run_task(self, task: Callable[[], Result]) -> Result:
        executor = self._executor = self._executor or create_executor()
        try:
            return await asyncio.wrap_future(executor.submit(task))
        except BrokenExecutor as error:
            if self._executor is executor:
                self._executor, self._is_started = None, False
            raise ProviderError("The Level III decoder process has exited") from error
        # MetPy reports a malformed file with AssertionError, IndexError, struct.error and others.
        except Exception as error:
            raise ProviderError(f"The Level III file is invalid: {error!r}") from error


def create_executor() -> Executor:
    # A forked child would inherit the server's sockets and memory.
    return ProcessPoolExecutor(1, multiprocessing.get_context("spawn"), _initialize_process)


def _import_metpy() -> None:
    import_module("metpy.io")


def _initialize_process() -> None:
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """A killed API process does not call `close`."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(0)
