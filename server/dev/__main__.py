"""Dev entry point: migrates the database, then runs the worker and the API with fault injection."""

import argparse
import signal
from contextlib import ExitStack, suppress
from types import FrameType

import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.databases import (
    create_temporary_database,
    get_database_url,
    prepare_database,
    set_data_source,
)
from dev.fake_providers.server import serve_fake_providers
from dev.fake_providers.transport import FakeProviderTransport
from dev.faults import add_fault_injection
from dev.settings import create_fake_provider_settings
from dev.worker import start_worker
from echotop.core.provider_http.client import create_network_transport
from echotop.core.settings import Settings
from echotop.main import create_app


class DevServer(uvicorn.Server):
    def handle_exit(self, sig: int, frame: FrameType | None) -> None:
        """Never set `force_exit`: Ctrl-C reaches the API twice under `npm run dev`."""
        self.should_exit = True


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="127.0.0.1")
    parser.add_argument("--port", type=int, default=8000)
    parser.add_argument("--fake-provider-port", type=int, default=8001)
    parser.add_argument("--live", action="store_true", help="call the real providers")
    parser.add_argument("--temporary-database", action="store_true", help="drop all data on exit")
    return parser.parse_args()


def create_dev_app(settings: Settings, arguments: argparse.Namespace) -> FastAPI:
    if arguments.live:
        app = create_app(settings)
    else:
        transport = FakeProviderTransport(create_network_transport(), arguments.fake_provider_port)
        app = create_app(settings, transport)
    add_fault_injection(app)
    # Only the browser preview needs CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app


def main() -> None:
    arguments = parse_arguments()
    with ExitStack() as stack, suppress(KeyboardInterrupt):
        if arguments.temporary_database:
            database_url = stack.enter_context(create_temporary_database())
        else:
            database_url = get_database_url()
            prepare_database(database_url)
            set_data_source(database_url, "live" if arguments.live else "sample")
        if arguments.live:
            settings = Settings(database_url=database_url)
            stack.enter_context(start_worker(settings, fake_provider_port=None))
        else:
            settings = create_fake_provider_settings(database_url)
            stack.enter_context(serve_fake_providers(arguments.fake_provider_port))
            stack.enter_context(start_worker(settings, arguments.fake_provider_port))
        app = create_dev_app(settings, arguments)
        # Uvicorn handles SIGINT while it serves. `npm run dev` sends a second one during cleanup.
        signal.signal(signal.SIGINT, signal.SIG_IGN)
        config = uvicorn.Config(
            app,
            host=arguments.host,
            port=arguments.port,
            access_log=False,
            timeout_graceful_shutdown=1,
        )
        DevServer(config).run()


if __name__ == "__main__":
    main()
