from echotop.body_limit import MAX_BODY_BYTES


async def test_oversized_body_returns_413_with_common_error_body(client):
    response = await client.post("/aviation/decode", json={"raw": "x" * MAX_BODY_BYTES})

    assert response.status_code == 413
    assert str(MAX_BODY_BYTES) in response.json()["message"]
