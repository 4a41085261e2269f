import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from echotop.core.errors import DatabaseUnavailableError, ProviderBusyError
from echotop.core.limits.call_budget import CallBudget, CallLimit

LIMIT = CallLimit("example", timedelta(days=1), max_count=10, setting_name="EXAMPLE_LIMIT")


async def test_concurrent_calls_get_exactly_max_count(services):
    calls = (services.providers.budget.add_calls([LIMIT], 1) for _ in range(40))

    assert (await asyncio.gather(*calls, return_exceptions=True)).count(None) == LIMIT.max_count


async def test_call_over_the_limit_is_rejected_when_its_decrement_fails(clock):
    database = AsyncMock()
    database.run_statement.side_effect = [LIMIT.max_count + 1, DatabaseUnavailableError()]

    with pytest.raises(ProviderBusyError):
        await CallBudget(database, clock).add_calls([LIMIT], 1)
