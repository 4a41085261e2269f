"""Fault injection, controlled with `PUT /dev/faults`."""

import asyncio
from typing import Literal

from fastapi import FastAPI
from pydantic import Field
from starlette.types import ASGIApp, Receive, Scope, Send

from echotop.error_handlers import create_error_response
from echotop.errors import ProviderError, RateLimitError
from echotop.schemas import ApiModel

CONTROL_PATH = "/dev/faults"


class Fault(ApiModel):
    mode: Literal["none", "delay", "error", "rate_limit"] = "none"
    path_prefix: str = "/"
    delay_seconds: float = Field(default=15, ge=0, le=120)


class FaultMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault: Fault = scope["app"].state.fault
        path = scope.get("path", CONTROL_PATH)
        handler = self._app
        if path != CONTROL_PATH and path.startswith(fault.path_prefix):
            if fault.mode == "delay":
                await asyncio.sleep(fault.delay_seconds)
            elif fault.mode == "error":
                handler = create_error_response(ProviderError("Injected failure"))
            elif fault.mode == "rate_limit":
                error = RateLimitError("Injected rate limit", retry_after_seconds=2)
                handler = create_error_response(error)
        await handler(scope, receive, send)


def add_fault_injection(app: FastAPI) -> None:
    app.state.fault = Fault()
    app.add_middleware(FaultMiddleware)

    @app.put(CONTROL_PATH, include_in_schema=False)
    async def set_fault(fault: Fault) -> Fault:
        app.state.fault = fault
        return fault
