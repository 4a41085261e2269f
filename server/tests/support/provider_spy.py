import asyncio
import inspect

import httpx

from dev.fake_providers.transport import FakeProviderTransport
from dev.faults import Fault
from tests.support.fake_clock import advance_loop_time

APP_TIMEOUT_SECONDS = 10


class ProviderSpy(httpx.AsyncBaseTransport):
    """Records provider requests and routes them to a stub or to the fake providers."""

    def __init__(self, fake_provider_app):
        self.requests = []
        self._stubs = {}
        self._app = fake_provider_app
        self._transport = FakeProviderTransport(httpx.ASGITransport(self._app))
        self.inject_fault("none")

    def stub_response(self, url_part, status_code=200, **response_options):
        self.stub_handler(url_part, lambda _: httpx.Response(status_code, **response_options))

    def stub_handler(self, url_part, handler):
        """Handle requests whose URL contains `url_part` with `handler`, which can be async."""
        self._stubs[url_part] = handler

    def stub_hang(self, url_part):
        """Never respond, and skip to the time at which the app would cancel its request."""

        async def wait_forever(_request):
            advance_loop_time(APP_TIMEOUT_SECONDS)
            await asyncio.Event().wait()

        self.stub_handler(url_part, wait_forever)

    def clear_stubs(self):
        self._stubs.clear()

    def inject_fault(self, mode, **options):
        self._app.state.faults_by_user_agent[None] = Fault(mode=mode, **options)

    def count_requests(self, url_part=""):
        return sum(url_part in str(request.url) for request in self.requests)

    async def handle_async_request(self, request):
        self.requests.append(request)
        for url_part, handler in self._stubs.items():
            if url_part in str(request.url):
                response = handler(request)
                return await response if inspect.isawaitable(response) else response
        return await self.send_to_fake(request)

    async def send_to_fake(self, request):
        return await self._transport.handle_async_request(request)
