from sqlmodel import select

from echotop.ai.models import AiUsage

DEVICE_ID = "0b9f6c1e-52d7-4a38-9c41-7e5d2a80f3b6"
QUESTION = "What is a ceiling?"
REPORT = {"reason": "wrong", "question": "What does BR mean?", "answer": "Broken clouds."}


async def ask_ai(client, text=QUESTION, device_id=DEVICE_ID, time_zone="America/Chicago"):
    headers = {"X-Device-Id": str(device_id), "X-Time-Zone": time_zone}
    return await client.post("/ai", json={"text": text}, headers=headers)


async def report_answer(client, **changes):
    return await client.post("/ai/reports", json=REPORT | changes)


async def read_usage_rows(services):
    async with services.database.begin_session() as session:
        return (await session.exec(select(AiUsage))).all()
