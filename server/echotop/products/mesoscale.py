"""Joins the current mesoscale discussions into one text product, with a section for each."""

import asyncio
import re
from datetime import datetime, timedelta

from echotop.core.errors import ProviderError
from echotop.products.schemas import (
    ProductContent,
    ProductText,
    ProductTextBlock,
    ProductTextSection,
)
from echotop.products.text.reader import build_reader_text
from echotop.products.text.titles import format_headline, format_title
from echotop.products.text.validity import find_validity
from echotop.providers.nws.client import NwsClient

# Winter discussions have the longest validity.
MAX_VALIDITY = timedelta(hours=6)
MAX_LISTED_COUNT = 30
AREA_PATTERN = re.compile(r"^Areas affected\.\.\.(.+?)\n\s*\n", re.I | re.M | re.S)
LABEL_PATTERN = re.compile(
    r"(Concerning|Probability of Watch Issuance|Summary|Discussion)(?:\.{3}|: )(.+)", re.S
)
# The link to the graphic, the list of offices and the polygon.
TRAILER_PATTERN = re.compile(r"^(\.\.\.Please see|ATTN\.\.\.|LAT\.\.\.LON).*", re.I | re.M | re.S)


async def fetch_mesoscale_discussions(nws: NwsClient, now: datetime) -> ProductContent:
    references = await nws.fetch_product_list("SWO", "MCD", MAX_LISTED_COUNT)
    recent_references = sorted(
        (reference for reference in references if now - reference.issued_at < MAX_VALIDITY),
        key=lambda reference: reference.issued_at,
        reverse=True,
    )
    products = await asyncio.gather(*(nws.fetch_product(row.id) for row in recent_references))
    issue_times_by_text = {}
    for reference, product in zip(recent_references, products, strict=True):
        if not product.text:
            raise ProviderError(f"The listed discussion {reference.id} has no text")
        if _find_expiry(product.text, reference.issued_at) > now:
            issue_times_by_text[product.text] = reference.issued_at
    if not issue_times_by_text:
        return ProductContent(status="not_issued")
    sections = [_build_section(text, issued_at) for text, issued_at in issue_times_by_text.items()]
    text = ProductText(
        byline=None,
        lead=" · ".join(section.title for section in sections if section.title) or None,
        sections=sections,
        original="\n\n".join(text.strip() for text in issue_times_by_text),
    )
    return ProductContent(issued_at=max(issue_times_by_text.values()), text=text)


def _find_expiry(text: str, issued_at: datetime) -> datetime:
    validity = find_validity(text, issued_at)
    return validity.ends_at if validity else issued_at + MAX_VALIDITY


def _build_section(text: str, issued_at: datetime) -> ProductTextSection:
    area_match = AREA_PATTERN.search(text)
    parsed = build_reader_text(TRAILER_PATTERN.sub("", AREA_PATTERN.sub("", text)), issued_at)
    blocks = [block for section in parsed.sections for block in section.blocks]
    return ProductTextSection(
        title=format_title(" ".join(area_match[1].split())) if area_match else parsed.byline,
        blocks=[part for block in blocks for part in _split_label(block)],
    )


def _split_label(block: ProductTextBlock) -> list[ProductTextBlock]:
    match = LABEL_PATTERN.fullmatch(block.text)
    if match is None:
        return [block]
    label, text = match.groups()
    if label == "Concerning":
        return [ProductTextBlock(kind="headline", text=format_headline(text.rstrip(".")))]
    return [
        ProductTextBlock(kind="subheading", text=format_title(label)),
        ProductTextBlock(kind="paragraph", text=text),
    ]
