from typing import Annotated

from fastapi import Depends

from echotop.core.dependencies import provide_service
from echotop.nowcast.service import NowcastService

NowcastServiceDep = Annotated[NowcastService, Depends(provide_service("nowcast"))]
