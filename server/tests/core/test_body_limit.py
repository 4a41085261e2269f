import asyncio

from echotop.core.middleware.body_limit import MAX_BODY_BYTES


async def test_oversized_body_returns_413_with_common_error_body(client):
    response = await client.post("/aviation/decode", json={"raw": "x" * MAX_BODY_BYTES})

    assert response.status_code == 413
    assert str(MAX_BODY_BYTES) in response.json()["message"]


async def test_stalled_body_returns_408(client, monkeypatch):
    monkeypatch.setattr("echotop.core.middleware.body_limit.BODY_TIMEOUT_SECONDS", 0.01)

    async def generate_chunks():
        yield b'{"raw":'
        await asyncio.Event().wait()

    assert (await client.post("/aviation/decode", content=generate_chunks())).status_code == 408
