import asyncio
import multiprocessing
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from multiprocessing.synchronize import Event

from dev.fake_providers.transport import FakeProviderTransport
from echotop.core.middleware.access_log import configure_logging
from echotop.core.provider_http.client import create_network_transport
from echotop.core.settings import Settings

FIRST_CYCLE_TIMEOUT_SECONDS = 90


@contextmanager
def start_worker(settings: Settings, fake_provider_port: int | None) -> Iterator[None]:
    """Run the worker in a child process, against the real providers if the port is None."""
    first_cycle_event = multiprocessing.Event()
    arguments = (settings, fake_provider_port, first_cycle_event)
    process = multiprocessing.Process(target=_run_worker, args=arguments, daemon=True)
    process.start()
    try:
        # Browser tests start when the API responds, and expect the sample mosaic to be there.
        if fake_provider_port is not None:
            first_cycle_event.wait(FIRST_CYCLE_TIMEOUT_SECONDS)
        yield
    finally:
        process.kill()


def _run_worker(
    settings: Settings, fake_provider_port: int | None, first_cycle_event: Event
) -> None:
    # A top-level import would load ecCodes into the API process.
    from echotop.worker import open_worker_jobs, repeat_cycles, run_cycle

    async def run_cycles() -> None:
        transport = None
        if fake_provider_port is not None:
            transport = FakeProviderTransport(create_network_transport(), fake_provider_port)
        async with open_worker_jobs(settings, transport) as jobs:
            await run_cycle(jobs)
            first_cycle_event.set()
            await repeat_cycles(jobs)

    configure_logging()
    with suppress(KeyboardInterrupt):
        asyncio.run(run_cycles())
