import asyncio
from datetime import timedelta
from unittest.mock import AsyncMock

import pytest

from echotop.core.errors import ProviderError
from echotop.core.feeds.models import FeedBody
from echotop.core.feeds.polled_feed import FeedDefinition, FeedEnvironment, PolledFeed


def parse_body(body, _fetched_at):
    if not body:
        raise ProviderError("body is empty")
    return body.decode()


@pytest.fixture
def fetch_body():
    return AsyncMock(return_value=b"first")


@pytest.fixture
def create_feed(services, clock, fetch_body):
    environment = FeedEnvironment(services.database, clock, provider_timeout_seconds=8)
    definition = FeedDefinition("example", timedelta(minutes=1), fetch_body, parse_body)
    return lambda: PolledFeed(environment, definition)


async def test_two_processes_make_one_provider_call(create_feed, fetch_body):
    snapshots = await asyncio.gather(create_feed().get_snapshot(), create_feed().get_snapshot())

    assert [snapshot.data for snapshot in snapshots] == ["first", "first"]
    assert fetch_body.await_count == 1


@pytest.mark.parametrize(("elapsed_seconds", "expected_data"), [(45, "first"), (60, "second")])
async def test_refresh_polls_once_per_interval(
    create_feed, fetch_body, clock, elapsed_seconds, expected_data
):
    feed = create_feed()
    await feed.get_snapshot()
    fetch_body.return_value = b"second"
    clock.advance_time(seconds=elapsed_seconds)

    assert (await feed.refresh_snapshot()).data == expected_data


async def test_rejected_body_does_not_replace_stored_body(create_feed, fetch_body, clock):
    feed = create_feed()
    expected_snapshot = await feed.get_snapshot()
    fetch_body.return_value = b""
    clock.advance_time(minutes=1)

    with pytest.raises(ProviderError):
        await feed.refresh_snapshot()

    assert await feed.get_snapshot() == await create_feed().get_snapshot() == expected_snapshot


async def test_requests_do_not_repeat_a_failed_first_poll(create_feed, fetch_body):
    feed = create_feed()
    fetch_body.return_value = b""

    for _ in range(3):
        with pytest.raises(ProviderError):
            await feed.get_snapshot()

    assert fetch_body.await_count == 1


async def test_unreadable_stored_body_is_replaced(create_feed, services, clock):
    async with services.database.begin_session() as session:
        session.add(FeedBody(name="example", body=b"", fetched_at=clock()))

    assert (await create_feed().get_snapshot()).data == "first"


async def test_new_process_serves_the_stored_body_while_the_provider_hangs(
    create_feed, fetch_body, clock
):
    await create_feed().get_snapshot()
    clock.advance_time(minutes=1)
    call_event = asyncio.Event()
    body_future = asyncio.Future()

    async def wait_for_body():
        call_event.set()
        return await body_future

    fetch_body.side_effect = wait_for_body
    feed = create_feed()
    poll = asyncio.create_task(feed.refresh_snapshot())
    await call_event.wait()

    snapshot = await feed.get_snapshot()
    body_future.set_result(b"second")

    assert (snapshot.data, (await poll).data) == ("first", "second")
