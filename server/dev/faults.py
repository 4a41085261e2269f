"""Fault injection, controlled with `PUT /dev/faults`."""

import asyncio
from typing import Literal

from fastapi import FastAPI
from pydantic import Field
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from echotop.core.error_handlers import create_error_response
from echotop.core.errors import ProviderError, RateLimitError
from echotop.core.schemas import ApiModel

CONTROL_PATH = "/dev/faults"


class Fault(ApiModel):
    mode: Literal["none", "delay", "error", "rate_limit"] = "none"
    path_prefix: str = "/"
    delay_seconds: float = Field(default=15, ge=0, le=120)
    # Limits the fault to one client, so that browser tests can run in parallel.
    user_agent: str | None = None


NO_FAULT = Fault()


class FaultMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        fault = _find_fault(scope)
        handler = self._app
        if fault.mode == "delay":
            await asyncio.sleep(fault.delay_seconds)
        elif fault.mode == "error":
            handler = create_error_response(ProviderError("Injected failure"))
        elif fault.mode == "rate_limit":
            error = RateLimitError("Injected rate limit", retry_after_seconds=2)
            handler = create_error_response(error)
        await handler(scope, receive, send)


def _find_fault(scope: Scope) -> Fault:
    if scope["type"] != "http" or scope["path"] == CONTROL_PATH:
        return NO_FAULT
    faults: dict[str | None, Fault] = scope["app"].state.faults_by_user_agent
    fault = faults.get(Headers(scope=scope).get("User-Agent")) or faults[None]
    return fault if scope["path"].startswith(fault.path_prefix) else NO_FAULT


def add_fault_injection(app: FastAPI) -> None:
    app.state.faults_by_user_agent = {None: NO_FAULT}
    app.add_middleware(FaultMiddleware)

    @app.put(CONTROL_PATH, include_in_schema=False)
    async def set_fault(fault: Fault) -> Fault:
        app.state.faults_by_user_agent[fault.user_agent] = fault
        return fault
