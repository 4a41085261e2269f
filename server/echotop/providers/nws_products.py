from http import HTTPStatus

from pydantic import AwareDatetime, BaseModel, Field

from echotop.context import AppContext
from echotop.providers.http import ProviderEndpoint, ProviderHttpClient, ProviderStatusError
from echotop.providers.media_types import fetch_checked_json

MAX_RESPONSE_BYTES = 512 * 1024


class TextProductPayload(BaseModel):
    issued_at: AwareDatetime | None = Field(default=None, alias="issuanceTime")
    text: str | None = Field(default=None, alias="productText")


class NwsProductsClient:
    def __init__(self, context: AppContext) -> None:
        endpoint = ProviderEndpoint(
            name="NWS products",
            base_url=context.settings.nws.url,
            headers={"Accept": "application/ld+json"},
            max_response_bytes=MAX_RESPONSE_BYTES,
        )
        self._http = ProviderHttpClient(context, endpoint)

    async def fetch_latest(self, type_code: str, location_code: str) -> TextProductPayload:
        """The payload has no text if nothing was issued in the provider's 7-day retention."""
        path = f"/products/types/{type_code}/locations/{location_code}/latest"
        try:
            return await fetch_checked_json(self._http, path, TextProductPayload)
        except ProviderStatusError as error:
            if error.provider_status_code != HTTPStatus.NOT_FOUND:
                raise
            return TextProductPayload()
