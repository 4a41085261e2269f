from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from echotop.cache.responses import create_cached_response
from echotop.context import AppContext
from echotop.places.schemas import PlaceSearch
from echotop.places.service import PlacesService

SearchQuery = Annotated[
    str,
    Query(max_length=100, description="A town, with or without its state, or a postal code."),
]


def create_places_router(context: AppContext) -> APIRouter:
    router = APIRouter(tags=["places"])
    service = PlacesService(context)

    @router.get("/places", response_model=PlaceSearch)
    async def search_places(request: Request, query: SearchQuery) -> Response:
        """Search for places by name or postal code."""
        entry = await service.search_places(query)
        return create_cached_response(request, entry, context.clock())

    return router
