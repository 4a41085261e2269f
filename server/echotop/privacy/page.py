"""Renders the privacy policy. `npm run api:generate` copies its text from the app's strings."""

from functools import cache
from html import escape
from pathlib import Path
from string import Template

from echotop.core.schemas import ApiModel

POLICY_PATH = Path(__file__).with_name("policy.generated.json")
TEMPLATE_PATH = Path(__file__).with_name("template.html")


class Section(ApiModel):
    title: str
    content: str
    recipient: str | None = None


class Policy(ApiModel):
    page_title: str
    summary: str
    recipient_label: str
    items: dict[str, Section]
    practices: dict[str, Section]


def _render_section(section: Section, recipient_label: str) -> str:
    html = f"<h2>{escape(section.title)}</h2><p>{escape(section.content)}</p>"
    if section.recipient:
        html += f"<h3>{escape(recipient_label)}</h3><p>{escape(section.recipient)}</p>"
    return f"<section>{html}</section>"


@cache
def render_policy_page() -> str:
    policy = Policy.model_validate_json(POLICY_PATH.read_bytes())
    sections = [*policy.items.values(), *policy.practices.values()]
    return Template(TEMPLATE_PATH.read_text(encoding="utf-8")).substitute(
        title=escape(policy.page_title),
        summary=escape(policy.summary),
        sections="\n".join(_render_section(item, policy.recipient_label) for item in sections),
    )
