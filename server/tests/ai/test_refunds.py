from datetime import UTC
from unittest.mock import AsyncMock
from uuid import uuid4

import httpx
import pytest

from echotop.ai.quotas import Caller
from tests.support.ai_requests import QUESTION, ask_ai, read_usage_rows


async def read_counts(services):
    rows = await read_usage_rows(services)
    return {row.quota_key.partition(":")[0]: row.request_count for row in rows}


def raise_timeout(_request):
    raise httpx.ReadTimeout("timed out")


def send_empty_answer(_request):
    return httpx.Response(200, json={"choices": [{"message": {"content": ""}}]})


@pytest.mark.parametrize("handler", [raise_timeout, send_empty_answer])
async def test_billable_failure_refunds_only_the_device(client, services, providers, handler):
    providers.stub_handler("/chat/completions", handler)

    await ask_ai(client)

    assert await read_counts(services) == {"device": 0, "address": 1, "global": 1}


async def test_rejected_request_refunds_every_count(client, services, providers):
    providers.stub_response("/chat/completions", 429)

    await ask_ai(client)

    assert await read_counts(services) == {"device": 0, "address": 0, "global": 0}


async def test_disconnect_refunds_only_the_device(services):
    caller = Caller(uuid4(), UTC, "192.0.2.1")

    await services.ai.fetch_answer(QUESTION, caller, is_disconnected=AsyncMock(return_value=True))

    assert await read_counts(services) == {"device": 0, "address": 1, "global": 1}
