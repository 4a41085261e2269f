import asyncio
from collections import Counter

import pytest

from echotop.core.errors import ProviderBusyError
from echotop.core.provider_http.call_queue import CallQueue

TIMEOUT_SECONDS = 8
CALLS_PER_SECOND = 25
DURATION_SECONDS = 120


async def count_outcomes(call_seconds):
    """Overload a queue on a simulated event loop clock."""
    loop, queue = asyncio.get_running_loop(), CallQueue("Example", 4, TIMEOUT_SECONDS)
    now_seconds, tasks = 0, []
    loop.time = lambda: now_seconds

    async def run_call():
        start_seconds = now_seconds
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS), queue.acquire_slot():
                await asyncio.sleep(call_seconds)
        except ProviderBusyError:
            return "rejected immediately" if now_seconds == start_seconds else "rejected late"
        except TimeoutError:
            return "timed out"
        return "completed"

    for call_index in range((DURATION_SECONDS + 2 * TIMEOUT_SECONDS) * CALLS_PER_SECOND):
        now_seconds = call_index / CALLS_PER_SECOND
        if now_seconds < DURATION_SECONDS:
            tasks.append(asyncio.create_task(run_call()))
        # Runs the expired timers and the tasks that they wake.
        for _ in range(5):
            await asyncio.sleep(0)
    return Counter(task.result() for task in tasks)


def simulate_overload(call_seconds):
    with asyncio.Runner(loop_factory=asyncio.new_event_loop) as runner:
        return runner.run(count_outcomes(call_seconds))


@pytest.mark.parametrize("call_seconds", [0.3, 2, 5])
def test_over_90_pct_of_started_calls_complete(call_seconds):
    outcomes = simulate_overload(call_seconds)

    assert outcomes["completed"] > 9 * outcomes["timed out"]


def test_excess_calls_are_rejected_immediately():
    assert set(simulate_overload(0.3)) == {"completed", "rejected immediately"}
