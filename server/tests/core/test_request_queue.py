import asyncio

from echotop.core.request_queue import RequestQueue

ALERTS_PATH = "/alerts?grid=51.5,-0.1"


async def test_alert_check_overtakes_queued_requests(client):
    completed_paths = []

    async def send_request(path):
        (await client.get(path)).raise_for_status()
        completed_paths.append(path)

    await asyncio.gather(*map(send_request, ["/products"] * 8 + [ALERTS_PATH]))

    assert completed_paths.index(ALERTS_PATH) <= 1


async def test_map_items_yields_to_other_work_after_each_turn(monkeypatch):
    monkeypatch.setattr("echotop.core.request_queue.MAX_TURN_SECONDS", 0)
    queue, items = RequestQueue(), []

    await asyncio.gather(queue.map_items(items.append, "ab"), queue.map_items(items.append, "12"))

    assert items == ["a", "1", "b", "2"]


async def test_request_that_waits_for_a_provider_does_not_block_the_queue(client, providers):
    call_event, release_event = asyncio.Event(), asyncio.Event()

    async def respond_after_release(request):
        call_event.set()
        await release_event.wait()
        return await providers.send_to_fake(request)

    providers.stub_handler("/v1/search", respond_after_release)
    search = asyncio.create_task(client.get("/places?query=harbor"))
    await call_event.wait()

    await client.get("/products")
    release_event.set()

    assert (await search).status_code == 200
