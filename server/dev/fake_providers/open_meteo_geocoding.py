import unicodedata
from typing import Annotated

from fastapi import APIRouter, Query

from dev.fake_providers.sample_places import SAMPLE_PLACES, SamplePlace

MIN_PREFIX_LENGTH = 3
INTERNAL_FIELDS = {"admin1_code", "postcode", "january_temp_c", "july_temp_c", "scenario"}


def create_geocoding_router() -> APIRouter:
    router = APIRouter(prefix="/geocoding-api.open-meteo.com")

    @router.get("/v1/search")
    async def search_places(
        name: str,
        count: Annotated[int, Query(ge=1, le=100)] = 10,
        country_code: Annotated[str | None, Query(alias="countryCode")] = None,
    ) -> dict[str, object]:
        results = [
            place.model_dump(exclude=INTERNAL_FIELDS)
            for place in SAMPLE_PLACES
            if _matches_query(place, name) and country_code in (None, place.country_code)
        ]
        # The provider omits `results` when nothing matches.
        return {"generationtime_ms": 0.5, **({"results": results[:count]} if results else {})}

    return router


def _matches_query(place: SamplePlace, query: str) -> bool:
    name, qualifier, *_ = [_fold_text(part) for part in f"{query},".split(",")]
    qualifiers = (place.admin1, place.admin1_code, place.country, place.country_code)
    if qualifier and qualifier not in map(_fold_text, qualifiers):
        return False
    is_prefix = len(name) >= MIN_PREFIX_LENGTH and _fold_text(place.name).startswith(name)
    return is_prefix or name == _fold_text(place.postcode)


def _fold_text(text: str) -> str:
    """Remove case and diacritics."""
    return unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode().lower().strip()
