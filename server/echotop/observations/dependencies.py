from typing import Annotated

from fastapi import Depends, Query

from echotop.core.dependencies import provide_service
from echotop.observations.service import MAX_HOURS, MIN_HOURS, ObservationService

ObservationServiceDep = Annotated[ObservationService, Depends(provide_service("observations"))]
HoursQuery = Annotated[int, Query(ge=MIN_HOURS, le=MAX_HOURS)]
