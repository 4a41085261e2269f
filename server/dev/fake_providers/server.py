import multiprocessing
import socket
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import uvicorn

from dev.fake_providers.app import create_fake_provider_app
from echotop.core.clock import get_system_time


@contextmanager
def serve_fake_providers(port: int) -> Iterator[None]:
    """Serve the fake providers from a child process, so that they cannot slow the API down."""
    # Listening before the child starts queues the API's first requests instead of refusing them.
    with socket.create_server(("127.0.0.1", port)) as listener:
        process = multiprocessing.Process(target=_run_server, args=(listener,), daemon=True)
        process.start()
        try:
            yield
        finally:
            process.kill()


def _run_server(listener: socket.socket) -> None:
    config = uvicorn.Config(create_fake_provider_app(get_system_time), log_level="warning")
    with suppress(KeyboardInterrupt):
        uvicorn.Server(config).run(sockets=[listener])
