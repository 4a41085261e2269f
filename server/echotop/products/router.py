from fastapi import APIRouter

from echotop.context import AppContext


def create_products_router(context: AppContext) -> APIRouter:
    return APIRouter(tags=["products"])
