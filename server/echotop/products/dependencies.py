from typing import Annotated

from fastapi import Depends, Path, Query

from echotop.core.dependencies import provide_service
from echotop.products.service import ProductService

ProductServiceDep = Annotated[ProductService, Depends(provide_service("products"))]
ProductIdPath = Annotated[str, Path(alias="productId")]
OptionalGridQuery = Annotated[
    str | None, Query(max_length=64, description="`lat,lon`. Required for a local product.")
]
