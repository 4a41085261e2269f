import json

import pytest

from echotop.core.settings.ai import AiSettings
from tests.support.ai_requests import QUESTION, ask_ai


def build_payload(finish_reason="stop", **message):
    return {"choices": [{"message": message, "finish_reason": finish_reason}]}


async def test_answer_has_remaining_count_and_local_midnight(client):
    body = (await ask_ai(client)).json()

    assert "lowest layer" in body["answer"]
    assert (body["remainingCount"], body["resetsAt"]) == (19, "2027-05-15T05:00:00Z")


@pytest.mark.parametrize("field", ["max_tokens", "max_completion_tokens"])
async def test_provider_receives_text_and_one_token_limit(
    create_client, settings, providers, field
):
    await ask_ai(
        await create_client(ai=settings.ai.model_copy(update={"token_limit_field": field}))
    )

    body = json.loads(providers.requests[0].content)
    assert body.keys() == {"model", "messages", field}
    assert body["messages"][1] == {"role": "user", "content": QUESTION}


@pytest.mark.parametrize(
    "message",
    [
        {"content": " Overcast.\n"},
        {"content": [{"type": "thinking", "thinking": []}, {"type": "text", "text": "Overcast."}]},
        {"content": None, "refusal": "Overcast."},
    ],
)
async def test_answer_is_read_from_each_message_format(client, providers, message):
    providers.stub_response("/chat/completions", json=build_payload(**message))

    assert (await ask_ai(client)).json()["answer"] == "Overcast."


async def test_answer_at_token_limit_is_marked_truncated(client, providers):
    providers.stub_response("/chat/completions", json=build_payload("length", content="The"))

    assert (await ask_ai(client)).json()["isTruncated"] is True


@pytest.mark.parametrize(
    ("status_code", "payload"),
    [
        (429, {"error": {"code": 429}}),
        (401, None),
        (500, None),
        (200, {"error": {"message": "Upstream failure"}}),
        (200, {"choices": []}),
        (200, build_payload("length", content=None)),
        (200, build_payload("error", content="The")),
    ],
)
async def test_provider_failure_is_503_and_not_retried(client, providers, status_code, payload):
    providers.stub_response("/chat/completions", status_code, json=payload)

    response = await ask_ai(client)

    assert (response.status_code, response.json()["code"]) == (503, "provider_unavailable")
    assert providers.count_requests() == 1


async def test_missing_provider_settings_return_ai_not_configured(create_client):
    response = await ask_ai(await create_client(ai=AiSettings(base_url="")))

    assert (response.status_code, response.json()["code"]) == (503, "ai_not_configured")


async def test_text_length_is_counted_in_code_points(client):
    assert (await ask_ai(client, text="\U0001f327" * 4000)).status_code == 200


@pytest.mark.parametrize(
    ("options", "expected_parameter"),
    [
        ({"text": "x" * 4001}, "text"),
        ({"text": " \n"}, "text"),
        ({"device_id": "phone"}, "X-Device-Id"),
        ({"time_zone": "America"}, "X-Time-Zone"),
        ({"time_zone": ""}, "X-Time-Zone"),
    ],
)
async def test_invalid_input_is_rejected_without_provider_call(
    client, providers, options, expected_parameter
):
    response = await ask_ai(client, **options)

    assert (response.status_code, response.json()["parameter"]) == (422, expected_parameter)
    assert providers.count_requests() == 0
