from xml.etree import ElementTree

from echotop.core.errors import ProviderError


def parse_listing_keys(body: bytes, provider_name: str) -> list[str]:
    """Return the object keys of an S3 ListObjectsV2 response."""
    try:
        root = ElementTree.fromstring(body)
    except (ElementTree.ParseError, ValueError) as error:
        raise ProviderError(f"{provider_name} sent a listing that is not XML") from error
    if not root.tag.endswith("ListBucketResult"):
        raise ProviderError(f"{provider_name} sent a listing that is not a ListBucketResult")
    return [element.text or "" for element in root.iterfind("{*}Contents/{*}Key")]
