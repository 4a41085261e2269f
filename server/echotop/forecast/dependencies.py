from typing import Annotated

from fastapi import Depends, Query

from echotop.core.dependencies import provide_quota, provide_service
from echotop.core.limits.miss_limiter import ClientQuota
from echotop.forecast.service import ForecastService

ForecastServiceDep = Annotated[ForecastService, Depends(provide_service("forecast"))]
ForecastQuotaDep = Annotated[ClientQuota, Depends(provide_quota("forecast"))]
ElevationQuery = Annotated[
    int | None,
    Query(
        alias="elevationM",
        ge=-500,
        le=9000,
        multiple_of=100,
        description="Elevation of the place. The default is the grid point's own elevation.",
    ),
]
