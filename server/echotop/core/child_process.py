import asyncio
import multiprocessing
import os
import signal
from collections.abc import Callable
from concurrent.futures import BrokenExecutor, Executor, Future, ProcessPoolExecutor
from contextlib import suppress
from functools import partial
from importlib import import_module
from threading import Thread
from typing import TypeVar

from echotop.core.errors import ApiError

Result = TypeVar("Result")


class ProcessExitError(ApiError):
    status_code = 503


class ChildProcess:
    """One long-lived process for tasks that would hold the GIL, and so delay alert checks."""

    def __init__(self, module_name: str) -> None:
        self._module_name = module_name
        self._executor: Executor | None = None
        self._is_started = False

    async def start_process(self) -> None:
        """Start the process unless it is running, and wait until it has imported `module_name`."""
        await self.run_task(partial(_preload_module, self._module_name))
        self._is_started = True

    async def wait_until_started(self) -> None:
        """Unlike `start_process`, do not queue behind the tasks of a started process."""
        if not self._is_started:
            await self.start_process()

    async def run_task(self, task: Callable[[], Result]) -> Result:
        try:
            return await asyncio.wrap_future(self._submit_task(task))
        except BrokenExecutor as error:
            self._is_started = False
            raise ProcessExitError(f"The process for {self._module_name} has exited") from error

    def close(self) -> None:
        if self._executor:
            self._executor.shutdown(cancel_futures=True)

    def _submit_task(self, task: Callable[[], Result]) -> Future[Result]:
        if self._executor:
            # `submit` raises it if the process has exited since the previous task.
            with suppress(BrokenExecutor):
                return self._executor.submit(task)
        self._executor, self._is_started = create_executor(), False
        return self._executor.submit(task)


def create_executor() -> Executor:
    # A forked child would inherit the server's sockets and memory.
    return ProcessPoolExecutor(1, multiprocessing.get_context("spawn"), _initialize_process)


def _preload_module(module_name: str) -> None:
    """Return nothing, because a module cannot be pickled."""
    import_module(module_name)


def _initialize_process() -> None:
    signal.signal(signal.SIGINT, signal.SIG_IGN)
    Thread(target=_exit_with_parent, daemon=True).start()


def _exit_with_parent() -> None:
    """A killed API process does not call `close`."""
    if parent := multiprocessing.parent_process():
        parent.join()
        os._exit(0)
