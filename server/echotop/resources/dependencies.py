from typing import Annotated

from fastapi import Depends, Path

from echotop.core.dependencies import provide_service
from echotop.resources.service import ResourceService

ResourceServiceDep = Annotated[ResourceService, Depends(provide_service("resources"))]
CameraIdPath = Annotated[str, Path(alias="cameraId")]
