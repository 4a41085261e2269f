from typing import Annotated

from fastapi import Depends

from echotop.core.dependencies import provide_service
from echotop.outlooks.service import OutlookService

OutlookServiceDep = Annotated[OutlookService, Depends(provide_service("outlooks"))]
