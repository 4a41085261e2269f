"""Joins the current mesoscale discussions into one text product, with a section for each."""

import asyncio
import re
from datetime import UTC, datetime, timedelta

from echotop.core.errors import ProviderError
from echotop.products.schemas import (
    ProductContent,
    ProductText,
    ProductTextBlock,
    ProductTextSection,
)
from echotop.products.text.parser import parse_product_text
from echotop.providers.nws.client import NwsClient

# Winter discussions have the longest validity.
MAX_VALIDITY = timedelta(hours=6)
MAX_LISTED_COUNT = 30
VALID_TO_PATTERN = re.compile(r"^Valid \d{6}Z - \d\d([01]\d|2[0-3])([0-5]\d)Z", re.I | re.M)
AREA_PATTERN = re.compile(r"^Areas affected\.\.\.(.+?)\n\s*\n", re.I | re.M | re.S)
LABEL_PATTERN = re.compile(
    r"(Concerning|Probability of Watch Issuance|SUMMARY|DISCUSSION)\.\.\.(.+)", re.S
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
    text = ProductText(
        byline=None,
        sections=[_build_section(text) for text in issue_times_by_text],
        original="\n\n".join(text.strip() for text in issue_times_by_text),
    )
    return ProductContent(issued_at=max(issue_times_by_text.values()), text=text)


def _find_expiry(text: str, issued_at: datetime) -> datetime:
    match = VALID_TO_PATTERN.search(text)
    if match is None:
        return issued_at + MAX_VALIDITY
    expiry = issued_at.astimezone(UTC).replace(hour=int(match[1]), minute=int(match[2]))
    return expiry if expiry >= issued_at else expiry + timedelta(days=1)


def _build_section(text: str) -> ProductTextSection:
    area_match = AREA_PATTERN.search(text)
    parsed = parse_product_text(TRAILER_PATTERN.sub("", AREA_PATTERN.sub("", text)))
    blocks = [block for section in parsed.sections for block in section.blocks]
    return ProductTextSection(
        title=" ".join(area_match[1].split()) if area_match else parsed.byline,
        blocks=[part for block in blocks for part in _split_label(block)],
    )


def _split_label(block: ProductTextBlock) -> list[ProductTextBlock]:
    match = LABEL_PATTERN.fullmatch(block.text)
    if match is None:
        return [block]
    return [
        ProductTextBlock(kind="subheading", text=match[1].capitalize()),
        ProductTextBlock(kind="paragraph", text=match[2]),
    ]
