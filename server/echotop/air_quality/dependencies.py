from typing import Annotated

from fastapi import Depends

from echotop.air_quality.service import AirQualityService
from echotop.core.dependencies import provide_quota, provide_service
from echotop.core.limits.miss_limiter import ClientQuota

AirQualityServiceDep = Annotated[AirQualityService, Depends(provide_service("air_quality"))]
AirQualityQuotaDep = Annotated[ClientQuota, Depends(provide_quota("forecast"))]
