from typing import Annotated

from fastapi import Depends

from echotop.alerts.service import AlertsService
from echotop.core.dependencies import provide_service

AlertsServiceDep = Annotated[AlertsService, Depends(provide_service("alerts"))]
