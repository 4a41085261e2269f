from fastapi import APIRouter

from echotop.core.dependencies import OtherQuotaDep, allow_caching
from echotop.places.dependencies import PlacesServiceDep, SearchQuery
from echotop.places.schemas import PlaceSearch

router = APIRouter(tags=["places"], dependencies=[allow_caching(seconds=3600)])


@router.get("/places")
async def search_places(
    service: PlacesServiceDep, quota: OtherQuotaDep, query: SearchQuery
) -> PlaceSearch:
    """Search for places by name or postal code."""
    return await service.search_places(query, quota)
