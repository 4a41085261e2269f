from contextlib import suppress

from pydantic import JsonValue, RootModel, ValidationError

from echotop.core.errors import ProviderError
from echotop.core.provider_http.response import Payload

RowList = RootModel[list[JsonValue]]


def parse_document(body: bytes, payload_type: type[Payload]) -> Payload:
    try:
        return payload_type.model_validate_json(body)
    except ValidationError as error:
        raise ProviderError(f"The provider's body is not a {payload_type.__name__}") from error


def parse_valid_rows(rows: list[JsonValue], row_type: type[Payload]) -> list[Payload]:
    """Skip invalid rows. If all of them are invalid, the provider's format has changed."""
    valid_rows = []
    for row in rows:
        with suppress(ValidationError):
            valid_rows.append(row_type.model_validate(row))
    if rows and not valid_rows:
        raise ProviderError(f"None of {len(rows)} rows is a valid {row_type.__name__}")
    return valid_rows
