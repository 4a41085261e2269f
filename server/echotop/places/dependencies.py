from typing import Annotated

from fastapi import Depends, Query

from echotop.core.dependencies import provide_service
from echotop.places.service import PlacesService

PlacesServiceDep = Annotated[PlacesService, Depends(provide_service("places"))]
SearchQuery = Annotated[
    str, Query(max_length=100, description="A town, with or without its state, or a postal code.")
]
