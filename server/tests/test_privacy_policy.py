import json
from html import escape

from echotop.privacy.page import POLICY_PATH


async def test_policy_is_a_titled_html_page(client):
    response = await client.get("/privacy")

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "<title>Echotop privacy policy</title>" in response.text


async def test_page_contains_every_paragraph(client):
    policy = json.loads(POLICY_PATH.read_bytes())
    sections = [*policy["items"].values(), *policy["practices"].values()]
    texts = [policy["summary"], *(text for section in sections for text in section.values())]

    html = (await client.get("/privacy")).text

    assert [text for text in texts if escape(text) not in html] == []
